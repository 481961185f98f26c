import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import type { EntryChange } from '@woolgather/domain/notebook/requests';
import type { EntryStatus } from '@woolgather/domain/notebook/statuses';
import { getActiveTitle } from '../../components/notebook/entryText';
import { showUndoToast } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { changeNotebookEntry } from '../../store/notebook/entryThunks';

type FinishFields = Pick<EntryChange, 'finishedOn' | 'editedYarns'>;

function describeMove(entry: NotebookEntry, status: EntryStatus): string {
  const usesStash = entry.yarns.some(yarn => yarn.stashYarnId);
  return {
    queued: t('Moved to your queue'),
    active: getActiveTitle([entry]),
    paused: t('Paused'),
    finished: usesStash
      ? t('Finished! Your stash is up to date')
      : t('Finished!'),
    frogged: usesStash ? t('Frogged. The yarn is free again') : t('Frogged'),
  }[status];
}

/** Returns a function that gives `entry` another status, and offers to undo it. */
export function useMoveEntry(
  entry: NotebookEntry,
): (status: EntryStatus, fields?: FinishFields) => void {
  const dispatch = useAppDispatch();
  const { haptics } = useDevice();

  return (status, fields = {}) => {
    const undoChange: EntryChange = {
      status: entry.status,
      startedOn: entry.startedOn,
      finishedOn: entry.finishedOn,
      editedYarns: entry.yarns
        .filter(yarn => fields.editedYarns?.some(({ id }) => id === yarn.id))
        .map(({ id, yardsNeeded }) => ({ id, yardsNeeded })),
    };
    dispatch(changeNotebookEntry(entry.id, { ...fields, status }));
    haptics.trigger('success');
    showUndoToast(
      status === entry.status ? t('Corrected') : describeMove(entry, status),
      () => dispatch(changeNotebookEntry(entry.id, undoChange)),
    );
  };
}
