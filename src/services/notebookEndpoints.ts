import type {
  EntryCounts,
  EntryList,
  JournalNote,
  NotebookEntry,
} from '@woolgather/domain/notebook/records';
import type {
  EntryStatus,
  OpenStatus,
} from '@woolgather/domain/notebook/statuses';
import type { Page } from '@woolgather/domain/pagination';
import type { Query } from './cache/query';

/** Events keep the open entries current, and a reconnection expires them. */
const OPEN_ENTRIES_MAX_AGE_MS = 5 * 60_000;

export function getEntryUrl(entryId: string, path: string = ''): string {
  return `/notebook/${encodeURIComponent(entryId)}${path}`;
}

/** Not paged, so that the phone keeps all of it. */
export function queryOpenEntries(status: OpenStatus): Query<EntryList> {
  return {
    url: '/notebook/all',
    params: { status },
    kind: 'notebookEntry',
    match: { status },
    isSaved: true,
    maxAgeMs: OPEN_ENTRIES_MAX_AGE_MS,
  };
}

export function queryClosedEntries(
  status: Exclude<EntryStatus, OpenStatus>,
): Query<Page<NotebookEntry>> {
  return {
    url: '/notebook',
    params: { status },
    kind: 'notebookEntry',
    match: { status },
    isSaved: true,
  };
}

export function queryEntrySearch(q: string): Query<Page<NotebookEntry>> {
  return { url: '/notebook', params: { q }, kind: 'notebookEntry' };
}

export function queryEntry(entryId: string): Query<NotebookEntry> {
  return {
    url: getEntryUrl(entryId),
    kind: 'notebookEntry',
    subjectId: entryId,
    isSaved: true,
  };
}

export function queryEntryCounts(): Query<EntryCounts> {
  return { url: '/notebook/counts', kind: 'entryCounts', isSaved: true };
}

export function queryJournal(entryId: string): Query<Page<JournalNote>> {
  return {
    url: getEntryUrl(entryId, '/notes'),
    kind: 'journalNote',
    subjectId: entryId,
    match: { entryId },
    isSaved: true,
  };
}
