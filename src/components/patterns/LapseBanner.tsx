import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import type { ReactElement } from 'react';
import { usePremiumAction } from '../../hooks/usePremiumAction';
import { useViewer } from '../../hooks/useViewer';
import { t, tPlural } from '../../i18n';
import { useAppSelector } from '../../store/hooks';
import {
  isUnpublished,
  selectSavedFiles,
  selectVisibleCopies,
  selectVisiblePatterns,
} from '../../store/savedPatternsSlice';
import { Banner } from '../ui';

/** Renders nothing unless renewing Premium would keep a copy or bring one back. */
export function LapseBanner(): ReactElement | null {
  const { premium } = useViewer();
  const runPremium = usePremiumAction();
  const hasCopies = useAppSelector(selectVisibleCopies).length > 0;
  const restorableCount =
    useAppSelector(selectSavedFiles).length +
    useAppSelector(selectVisiblePatterns).filter(
      pattern => !isUnpublished(pattern),
    ).length;
  if (premium || (!hasCopies && restorableCount === 0)) {
    return null;
  }
  return (
    <Banner
      tone="accent"
      icon={LockSimpleIcon}
      title={t('Your Premium has ended')}
      message={
        hasCopies
          ? t(
              'The offline copies will be removed the next time you open Woolgather. Your files, marks and counts stay.',
            )
          : tPlural(
              restorableCount,
              'Renew to bring {{count}} pattern back to this phone. Your marks and counts are kept.',
              'Renew to bring {{count}} patterns back to this phone. Your marks and counts are kept.',
            )
      }
      action={{
        label: t('Renew'),
        onPress: () => runPremium({ benefit: 'offline' }),
      }}
    />
  );
}
