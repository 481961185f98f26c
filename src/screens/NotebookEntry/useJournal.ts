import type { JournalNote } from '@woolgather/domain/notebook/records';
import { useIsEntrySent } from '../../hooks/useNotebook';
import { usePagedList, type PagedList } from '../../hooks/usePagedList';
import { queryJournal } from '../../services/notebookEndpoints';
import { useAppSelector } from '../../store/hooks';
import { selectUnsentNotes } from '../../store/notebook/entrySelectors';

/** Newest first. Notes that wait in the outbox show even if the rest of the journal can't be loaded. */
export function useJournal(entryId: string): PagedList<JournalNote> {
  const isSent = useIsEntrySent(entryId);
  const list = usePagedList(isSent ? queryJournal(entryId) : undefined);
  const unsentNotes = useAppSelector(state =>
    selectUnsentNotes(state, entryId),
  );
  const showsUnsent = !list.items && (!isSent || unsentNotes.length > 0);
  return showsUnsent ? { ...list, items: unsentNotes } : list;
}
