import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import { useState } from 'react';
import { queryEntry } from '../services/notebookEndpoints';
import { useAppSelector } from '../store/hooks';
import {
  selectNotebookEntry,
  selectOpenEntries,
  selectUnsentCreation,
} from '../store/notebook/entrySelectors';
import { useFocusedSelector } from './useFocusedSelector';
import { useQuery } from './useQuery';

/** The active entries, then the paused, then the queue. The phone keeps them all, with their counts. */
export function useOpenEntries(): NotebookEntry[] {
  return useFocusedSelector(selectOpenEntries);
}

/** The open entry that matches, such as that of a project or a KAL. Of several, one counted on this phone comes first. */
export function useOpenEntry(
  isMatch: (entry: NotebookEntry) => boolean,
): NotebookEntry | undefined {
  return useFocusedSelector(state => {
    const entries = selectOpenEntries(state).filter(isMatch);
    return (
      entries.find(({ id }) => id in state.counters.selectedIds) ?? entries[0]
    );
  });
}

/** False until the server has the entry, and so while its routes would answer 404. */
export function useIsEntrySent(entryId: string): boolean {
  return useAppSelector(state => !selectUnsentCreation(state, entryId));
}

interface EntryState {
  entry: NotebookEntry | undefined;
  error: unknown;
  refetch: () => void;
}

/** An entry of any status, with unsent changes applied. Pass undefined to skip it. */
export function useNotebookEntry(entryId: string | undefined): EntryState {
  const isSent = useIsEntrySent(entryId ?? '');
  const { error, refetch } = useQuery(
    entryId && isSent ? queryEntry(entryId) : undefined,
  );
  const entry = useFocusedSelector(state =>
    entryId ? selectNotebookEntry(state, entryId) : undefined,
  );
  return { entry, error, refetch };
}

/** The active entries, by when each had last been worked on as it first showed. A tap never moves the card under the thumb. */
export function useActiveEntries(): NotebookEntry[] {
  const entries = useOpenEntries().filter(({ status }) => status === 'active');
  const [timesById, setTimesById] = useState<Record<string, number>>({});
  if (entries.some(({ id }) => !(id in timesById))) {
    const times = entries.map(({ id, workedAt, statusChangedAt }) => [
      id,
      Math.max(
        Date.parse(workedAt ?? statusChangedAt),
        Date.parse(statusChangedAt),
      ),
    ]);
    setTimesById({ ...Object.fromEntries(times), ...timesById });
  }
  return entries.sort(
    (first, second) => timesById[second.id] - timesById[first.id],
  );
}
