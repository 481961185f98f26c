import {
  showErrorToast,
  showToast,
  type ButtonProps,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { usePremiumAction } from '../../hooks/usePremiumAction';
import { t } from '../../i18n';
import { getErrorCode } from '../../services/errors';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refreshPremium } from '../../store/premiumThunks';
import { selectDownloadPercent } from '../../store/savedPatternsSlice';
import { savePattern } from '../../store/savedPatternThunks';

interface PatternSaving {
  /** Opens the Premium screen first for a viewer who is not subscribed. */
  startSaving: () => void;
  /** Undefined unless the pattern is being downloaded. */
  percent: number | undefined;
  /** For a button that starts saving, and shows the progress in place of `label`. */
  getButtonProps: (
    label: string,
  ) => Pick<ButtonProps, 'label' | 'loading' | 'onPress'>;
}

export function useSavePattern(projectId: string): PatternSaving {
  const dispatch = useAppDispatch();
  const runPremium = usePremiumAction();
  const { haptics } = useDevice();
  const percent = useAppSelector(state =>
    selectDownloadPercent(state, projectId),
  );

  async function saveAndReport(): Promise<void> {
    try {
      await dispatch(savePattern(projectId));
      haptics.trigger('success');
      showToast(t('Saved to this phone'), { tone: 'success' });
    } catch (error) {
      showErrorToast(error);
      if (getErrorCode(error) === 'premium_required') {
        dispatch(refreshPremium());
      }
    }
  }

  function startSaving(): void {
    runPremium({ benefit: 'offline' }, saveAndReport);
  }

  return {
    percent,
    startSaving,
    getButtonProps: label => ({
      label:
        percent === undefined ? label : t('Saving {{percent}}%', { percent }),
      loading: percent !== undefined,
      onPress: startSaving,
    }),
  };
}
