import type { StashServerEvents } from '@woolgather/domain/stash/events';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { confirmGuesses } from '@woolgather/domain/stash/requests';
import {
  addRecord,
  expireQueries,
  mergeRecords,
  updateRecords,
} from './cache/changes';
import type { CacheChange } from './cache/query';
import { editRecords } from './cache/records';

/** Expires what the server computes from the stash. */
export const MATCHING_CHANGES = [
  expireQueries('suggestion'),
  expireQueries('kal'),
];

/** For a change to the stash whose reply does not hold the yarns. */
export const STASH_CHANGES = [expireQueries('stashYarn'), ...MATCHING_CHANGES];

export function listYarnChanges(yarn: StashYarn): CacheChange[] {
  return [
    mergeRecords('stashYarn', yarn),
    addRecord('stashYarn', yarn),
    ...MATCHING_CHANGES,
  ];
}

export function listBulkUpdateChanges({
  ids,
  changes,
  updatedAt,
}: StashServerEvents['stash:updated']): CacheChange[] {
  const updatedIds = new Set(ids);
  const fields = { ...confirmGuesses(changes), updatedAt };
  return [
    updateRecords('stashYarn', yarn =>
      updatedIds.has(yarn.id) && yarn.updatedAt <= updatedAt ? fields : {},
    ),
    ...MATCHING_CHANGES,
  ];
}

/** Takes one pass over the stash, however many `ids` there are. */
export function listDeletedYarnChanges({
  ids,
}: StashServerEvents['stash:deleted']): CacheChange[] {
  const deletedIds = new Set<unknown>(ids);
  return [
    entry =>
      entry.kind === 'stashYarn'
        ? editRecords(entry, yarn => (deletedIds.has(yarn.id) ? null : yarn))
        : entry,
    ...MATCHING_CHANGES,
  ];
}

export const STASH_EVENT_HANDLERS = {
  'stash:yarn': listYarnChanges,
  'stash:updated': listBulkUpdateChanges,
  'stash:deleted': listDeletedYarnChanges,
  'stash:imported': (): CacheChange[] => STASH_CHANGES,
};
