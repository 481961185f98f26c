import type { ModerationLogEntry } from '@woolgather/domain/moderation/records';
import { showErrorToast, showUndoToast, useConfirm } from '../../components/ui';
import { t } from '../../i18n';
import { useUndoModerationActionMutation } from '../../services/moderationEndpoints';
import { ACTION_LABELS } from './moderationLabels';

export function useUndoAction(): {
  undoAction: (entry: ModerationLogEntry) => Promise<void>;
  isLoading: boolean;
} {
  const confirm = useConfirm();
  const [sendUndo, { isLoading }] = useUndoModerationActionMutation();

  async function undoAction({
    id,
    action,
    ownerUsername,
    ownerSuspensionCount,
  }: ModerationLogEntry): Promise<void> {
    const liftsOtherSuspensions =
      action === 'suspend' && ownerSuspensionCount > 1;
    const question = {
      title: t('Lift all {{total}} suspensions?', {
        total: ownerSuspensionCount,
      }),
      message: t(
        '{{username}} will be able to sign in again. What the other suspensions removed stays removed.',
        { username: ownerUsername ?? '' },
      ),
      confirmLabel: t('Lift them all'),
    };
    if (!liftsOtherSuspensions || (await confirm(question))) {
      await sendUndo(id).unwrap().catch(showErrorToast);
    }
  }

  return { undoAction, isLoading };
}

/** Returns a function that awaits a moderator's request, then offers to undo it or shows its failure. */
export function useActionFeedback(): (request: {
  unwrap(): Promise<ModerationLogEntry>;
}) => Promise<void> {
  const { undoAction } = useUndoAction();
  return request =>
    request
      .unwrap()
      .then(
        entry =>
          showUndoToast(t(ACTION_LABELS[entry.action]), () =>
            undoAction(entry),
          ),
        showErrorToast,
      );
}
