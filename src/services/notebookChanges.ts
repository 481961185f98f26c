import type {
  NotebookServerEvents,
  StashAmount,
} from '@woolgather/domain/notebook/events';
import type {
  JournalNote,
  NotebookEntry,
} from '@woolgather/domain/notebook/records';
import {
  addRecord,
  expireQueries,
  mergeRecords,
  removeRecord,
  updateRecords,
} from './cache/changes';
import type { CacheChange } from './cache/query';
import { isList, replaceItems } from './cache/records';
import { MATCHING_CHANGES } from './stashChanges';

/** Takes out of each status's list the entries that have moved to another. */
export const removeMovedEntries: CacheChange = entry => {
  const { kind, match, result } = entry;
  if (kind !== 'notebookEntry' || !match || !isList(result)) {
    return entry;
  }
  const items = result.items.filter(item => item.status === match.status);
  return items.length < result.items.length
    ? replaceItems(entry, items)
    : entry;
};

export function listEntryChanges(entry: NotebookEntry): CacheChange[] {
  return [
    mergeRecords('notebookEntry', entry),
    addRecord('notebookEntry', entry),
    removeMovedEntries,
  ];
}

export function listNoteChanges(note: JournalNote): CacheChange[] {
  return [mergeRecords('journalNote', note), addRecord('journalNote', note)];
}

export function listAmountChanges(amounts: StashAmount[]): CacheChange[] {
  return amounts.length === 0
    ? []
    : [
        updateRecords(
          'stashYarn',
          yarn => amounts.find(({ id }) => id === yarn.id) ?? {},
        ),
      ];
}

export const NOTEBOOK_EVENT_HANDLERS: {
  [Name in keyof NotebookServerEvents]: (
    payload: NotebookServerEvents[Name],
  ) => CacheChange[];
} = {
  'notebook:entry': entry => [
    ...listEntryChanges(entry),
    expireQueries('entryCounts'),
  ],
  'notebook:entry-deleted': ({ id }) => [
    removeRecord(id),
    expireQueries('entryCounts'),
  ],
  'notebook:note': listNoteChanges,
  'notebook:note-deleted': ({ id }) => [removeRecord(id)],
  'notebook:stash-amounts': amounts => [
    ...listAmountChanges(amounts),
    ...MATCHING_CHANGES,
  ],
};
