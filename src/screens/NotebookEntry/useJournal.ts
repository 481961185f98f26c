import type { JournalNote } from '@woolgather/domain/notebook/records';
import { useIsEntrySent } from '../../hooks/useNotebook';
import { usePagedList, type PagedList } from '../../hooks/usePagedList';
import { queryJournal } from '../../services/notebookEndpoints';
import { createQueryStateSelector } from '../../store/cache/queryState';
import { useAppSelector } from '../../store/hooks';
import { useMemo } from 'react';

/** Newest first. The journal of an entry that the server does not have yet is read without asking for it. */
export function useJournal(entryId: string): PagedList<JournalNote> {
  const list = usePagedList(
    useIsEntrySent(entryId) ? queryJournal(entryId) : undefined,
  );
  const selectJournal = useMemo(
    () => createQueryStateSelector(queryJournal(entryId)),
    [entryId],
  );
  return {
    ...list,
    items: useAppSelector(state => selectJournal(state).data?.items),
  };
}
