import type { ReportDecision } from '@woolgather/domain/moderation/actions';
import type { ReportGroup } from '@woolgather/domain/moderation/records';
import { useConfirm } from '../../components/ui';
import { t } from '../../i18n';
import { useResolveReportMutation } from '../../services/moderationEndpoints';
import { useActionFeedback } from './useActionFeedback';

interface Decisions {
  /** Asks before a suspension. Resolves to whether the decision was applied. */
  sendDecision(action: ReportDecision): Promise<boolean>;
  isSending: boolean;
}

export function useDecisions({ id, owner }: ReportGroup): Decisions {
  const confirm = useConfirm();
  const showFeedback = useActionFeedback();
  const [resolveReport, { isLoading }] = useResolveReportMutation();

  function confirmSuspension(): Promise<boolean> {
    return confirm({
      title: t('Suspend {{username}}?', { username: owner?.username ?? '' }),
      message: t(
        'They’ll be signed out, and everything they posted will be hidden. You can undo this in the action log.',
      ),
      confirmLabel: t('Suspend member'),
      destructive: true,
    });
  }

  async function sendDecision(action: ReportDecision): Promise<boolean> {
    if (action === 'suspend' && !(await confirmSuspension())) {
      return false;
    }
    const request = resolveReport({ reportId: id, action });
    showFeedback(request);
    return !(await request).error;
  }

  return { sendDecision, isSending: isLoading };
}
