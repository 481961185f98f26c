import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import type {
  JournalNote,
  NotebookEntry,
} from '@woolgather/domain/notebook/records';
import { OPEN_STATUSES } from '@woolgather/domain/notebook/statuses';
import {
  applyChanges,
  createEntry,
  getQueryKey,
  type CacheChange,
  type CacheEntry,
} from '../../services/cache/query';
import { isList } from '../../services/cache/records';
import {
  queryJournal,
  queryOpenEntries,
} from '../../services/notebookEndpoints';
import { createUnsentEntry } from '../../services/notebookWrites';
import type { Write } from '../../services/writes';
import { findRecord, selectEntry } from '../cache/cacheSelectors';
import { selectPendingChanges, selectWrites } from '../outbox/outboxSelectors';
import type { RootState } from '../rootReducer';

function listItems<Item>(list: CacheEntry, changes: CacheChange[]): Item[] {
  const { result } = applyChanges(list, changes);
  return isList(result) ? (result.items as Item[]) : [];
}

const selectorsByStatus = OPEN_STATUSES.map(status => {
  const query = queryOpenEntries(status);
  const key = getQueryKey(query);
  // An entry started offline shows even if its list has never loaded.
  const emptyList = createEntry(query, { items: [] });
  return createSelector(
    [
      (state: RootState) => selectEntry(state, key) ?? emptyList,
      selectPendingChanges,
    ],
    listItems<NotebookEntry>,
  );
});

/** The active entries, then the paused, then the queue in its order, with unsent changes applied. */
export const selectOpenEntries: (state: RootState) => NotebookEntry[] =
  createSelector(selectorsByStatus, (...lists) => lists.flat());

export function selectUnsentCreation(
  state: RootState,
  entryId: string,
): Write<'entryCreation'> | undefined {
  return selectWrites(state, 'entryCreation').find(
    ({ payload, status }) =>
      payload.entryId === entryId && status === 'sending',
  );
}

const getUnsentEntry = weakMapMemoize(createUnsentEntry);

const applyPendingChanges = weakMapMemoize(
  (entry: NotebookEntry, changes: CacheChange[]) =>
    applyChanges(createEntry({ kind: 'notebookEntry' }, entry), changes)
      .result as NotebookEntry | undefined,
);

/** The entry as the phone knows it, with unsent changes applied. */
export function selectNotebookEntry(
  state: RootState,
  entryId: string,
): NotebookEntry | undefined {
  const openEntry = selectOpenEntries(state).find(({ id }) => id === entryId);
  if (openEntry) {
    return openEntry;
  }
  const creation = selectUnsentCreation(state, entryId);
  const entry =
    findRecord(state, 'notebookEntry', entryId) ??
    (creation && getUnsentEntry(creation));
  return entry && applyPendingChanges(entry, selectPendingChanges(state));
}

/** The notes that exist only in the outbox, newest first. */
export const selectUnsentNotes = createSelector(
  [selectPendingChanges, (_state: RootState, entryId: string) => entryId],
  (changes, entryId) =>
    listItems<JournalNote>(
      createEntry(queryJournal(entryId), { items: [] }),
      changes,
    ),
);
