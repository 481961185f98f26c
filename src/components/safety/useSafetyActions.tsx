import type { UserSummary } from '@woolgather/domain/users/records';
import { FlagIcon } from 'phosphor-react-native/src/icons/Flag';
import { ProhibitIcon } from 'phosphor-react-native/src/icons/Prohibit';
import { use, useMemo } from 'react';
import { t } from '../../i18n';
import { safetyEndpoints } from '../../services/safetyEndpoints';
import { useAppDispatch } from '../../store/hooks';
import { showErrorToast, showToast, useConfirm, type MenuAction } from '../ui';
import { OverlayHostContext } from '../ui/overlayContexts';
import { REPORT_TITLES } from './reportLabels';
import { ReportSheet, type ReportTarget } from './ReportSheet';

type BlockTarget = Pick<UserSummary, 'id' | 'username'>;

interface SafetyActions {
  openReport(target: ReportTarget): void;
  /** The Report and Block rows for `useActionMenu`. `onBlocked` should leave a screen that shows only `author`'s content. */
  createSafetyActions(options: {
    target: ReportTarget;
    author: BlockTarget;
    onBlocked?: () => void;
  }): MenuAction[];
}

export function useSafetyActions(): SafetyActions {
  const { showDialog } = use(OverlayHostContext);
  const confirm = useConfirm();
  const dispatch = useAppDispatch();

  return useMemo(() => {
    function openReport(target: ReportTarget): void {
      showDialog(close => <ReportSheet target={target} onClose={close} />);
    }

    /** Resolves to whether the user is now blocked. */
    async function confirmBlock({
      id,
      username,
    }: BlockTarget): Promise<boolean> {
      const isConfirmed = await confirm({
        title: t('Block {{username}}?', { username }),
        message: t(
          'You won’t see each other’s projects, videos, comments or messages, or join each other’s KALs. We won’t tell them, and you can unblock them in Settings.',
        ),
        confirmLabel: t('Block'),
        destructive: true,
      });
      if (!isConfirmed) {
        return false;
      }
      try {
        await dispatch(
          safetyEndpoints.endpoints.blockUser.initiate(id, { track: false }),
        ).unwrap();
        showToast(t('You blocked {{username}}', { username }));
        return true;
      } catch (error) {
        showErrorToast(error);
        return false;
      }
    }

    return {
      openReport,
      createSafetyActions: ({ target, author, onBlocked }) => [
        {
          label: t(REPORT_TITLES[target.type]),
          icon: FlagIcon,
          onPress: () => openReport(target),
        },
        {
          label: t('Block {{username}}', { username: author.username }),
          icon: ProhibitIcon,
          destructive: true,
          onPress: async () => {
            if (await confirmBlock(author)) {
              onBlocked?.();
            }
          },
        },
      ],
    };
  }, [showDialog, confirm, dispatch]);
}
