import type { NotebookEntry } from './records.ts';
import { ENTRY_STATUSES } from './statuses.ts';

function getSortKey(entry: NotebookEntry): number {
  return entry.status === 'queued'
    ? entry.queuePosition
    : -Date.parse(entry.finishedOn ?? entry.statusChangedAt);
}

/** The order of `GET /notebook`: by status, then the queue as arranged and the others from the latest. */
export function compareEntries(
  first: NotebookEntry,
  second: NotebookEntry,
): number {
  return (
    ENTRY_STATUSES.indexOf(first.status) -
      ENTRY_STATUSES.indexOf(second.status) ||
    getSortKey(first) - getSortKey(second) ||
    (first.id < second.id ? -1 : 1)
  );
}
