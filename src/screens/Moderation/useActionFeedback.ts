import type { ModerationLogEntry } from '@woolgather/domain/moderation/records';
import { showErrorToast, showUndoToast } from '../../components/ui';
import { t } from '../../i18n';
import { useUndoModerationActionMutation } from '../../services/moderationEndpoints';
import { ACTION_LABELS } from './moderationLabels';

/** Returns a function that awaits a moderator's request, then offers to undo it or shows its failure. */
export function useActionFeedback(): (request: {
  unwrap(): Promise<ModerationLogEntry>;
}) => Promise<void> {
  const [undoAction] = useUndoModerationActionMutation();
  return request =>
    request
      .unwrap()
      .then(
        ({ id, action }) =>
          showUndoToast(t(ACTION_LABELS[action]), () =>
            undoAction(id).unwrap().catch(showErrorToast),
          ),
        showErrorToast,
      );
}
