import {
  sumCountDeltas,
  type CountDelta,
} from '@woolgather/domain/notebook/counters';
import {
  applyEntryChange,
  createEntryContent,
} from '@woolgather/domain/notebook/entry-changes';
import type { StashAmount } from '@woolgather/domain/notebook/events';
import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import type {
  CreateEntryRequest,
  EntryChange,
} from '@woolgather/domain/notebook/requests';
import { v4 as createUuid } from 'uuid';
import { t } from '../i18n';
import {
  addRecord,
  expireQueries,
  removeRecord,
  updateRecord,
} from './cache/changes';
import type { CacheChange } from './cache/query';
import { getErrorStatus, type ApiFailure } from './errors';
import {
  listAmountChanges,
  listEntryChanges,
  removeMovedEntries,
} from './notebookChanges';
import { getEntryUrl } from './notebookEndpoints';
import { STASH_CHANGES } from './stashChanges';
import type { PendingWrite, WriteDefinition } from './writeDefinition';

interface EntryKey {
  entryId: string;
}

interface StashEffect {
  /** What the stash is expected to hold afterwards. It shows until the server has settled it. */
  amounts: StashAmount[];
}

interface EntryCreation extends EntryKey, StashEffect {
  /** Its yarns and counters have ids. */
  fields: CreateEntryRequest;
}

interface EntryUpdate extends EntryKey, StashEffect {
  /** The yarns and counters that it adds have ids. */
  change: EntryChange;
  /** The entry after `change`, for the list that it moves to. */
  expectedEntry: NotebookEntry;
}

export function getEntryQueueId({ entryId }: EntryKey): string {
  return `entry:${entryId}`;
}

export function listMissingEntryChanges(
  { status }: ApiFailure,
  { entryId }: EntryKey,
): CacheChange[] {
  return status === 404 ? [removeRecord(entryId)] : [];
}

/** For a deletion, which a 404 shows to have happened. */
export function ignoreNotFound(error: unknown): void {
  if (getErrorStatus(error) !== 404) {
    throw error;
  }
}

export function createUnsentEntry({
  payload: { entryId, fields },
  createdAt,
}: Pick<PendingWrite<EntryCreation>, 'payload' | 'createdAt'>): NotebookEntry {
  return {
    ...createEntryContent(fields, { now: createdAt, createId: createUuid }),
    id: entryId,
    photo: null,
    sourceProject: null,
    publishedProjectId: null,
    revision: 0,
    recentChangeIds: [],
    createdAt,
  };
}

function applyUnsentChange(
  { id, payload, createdAt }: PendingWrite<EntryKey>,
  change: EntryChange,
): CacheChange {
  return updateRecord('notebookEntry', payload.entryId, entry =>
    entry.recentChangeIds.includes(id)
      ? {}
      : applyEntryChange(entry, change, {
          now: createdAt,
          createId: createUuid,
        }),
  );
}

function listConfirmedEffects({ amounts }: StashEffect): CacheChange[] {
  return [
    expireQueries('entryCounts'),
    ...(amounts.length > 0 ? STASH_CHANGES : []),
  ];
}

function listReplyChanges(
  entry: NotebookEntry,
  effect: StashEffect,
): CacheChange[] {
  return [...listEntryChanges(entry), ...listConfirmedEffects(effect)];
}

export const entryCreationWrite: WriteDefinition<EntryCreation, NotebookEntry> =
  {
    getQueueId: getEntryQueueId,
    send: ({ payload: { entryId, fields } }, { api }) =>
      api.request({
        url: '/notebook',
        method: 'POST',
        body: { ...fields, id: entryId },
      }),
    listPendingChanges: write => [
      addRecord('notebookEntry', createUnsentEntry(write)),
      ...listAmountChanges(write.payload.amounts),
    ],
    listChanges: listReplyChanges,
    describe: ({ fields }) => ({
      title: t('Your notebook entry'),
      text: fields.title,
    }),
  };

export const entryUpdateWrite: WriteDefinition<EntryUpdate, NotebookEntry> = {
  getQueueId: getEntryQueueId,
  send: ({ id, payload: { entryId, change } }, { api }) =>
    api.request({
      url: getEntryUrl(entryId),
      method: 'PATCH',
      body: { ...change, changeId: id },
    }),
  listPendingChanges: write => [
    applyUnsentChange(write, write.payload.change),
    ...(write.payload.change.status
      ? [
          addRecord('notebookEntry', write.payload.expectedEntry),
          removeMovedEntries,
        ]
      : []),
    ...listAmountChanges(write.payload.amounts),
  ],
  listChanges: listReplyChanges,
  listRefusalChanges: listMissingEntryChanges,
  describe: ({ expectedEntry }) => ({
    title: t('Your change to a notebook entry'),
    text: expectedEntry.title,
  }),
};

export const entryDeletionWrite: WriteDefinition<EntryKey & StashEffect> = {
  getQueueId: getEntryQueueId,
  send: ({ payload }, { api }) =>
    api
      .request({ url: getEntryUrl(payload.entryId), method: 'DELETE' })
      .catch(ignoreNotFound),
  listPendingChanges: ({ payload }) => [
    removeRecord(payload.entryId),
    ...listAmountChanges(payload.amounts),
  ],
  listChanges: (_result, payload) => [
    removeRecord(payload.entryId),
    ...listConfirmedEffects(payload),
  ],
};

/** Any number of unsent taps on an entry's counters become one write. */
export const countWrite: WriteDefinition<
  EntryKey & { countDeltas: CountDelta[] },
  NotebookEntry
> = {
  getQueueId: getEntryQueueId,
  send: ({ id, payload: { entryId, countDeltas } }, { api }) =>
    api.request({
      url: getEntryUrl(entryId),
      method: 'PATCH',
      body: { countDeltas, changeId: id },
    }),
  listPendingChanges: write => [
    applyUnsentChange(write, { countDeltas: write.payload.countDeltas }),
  ],
  listChanges: listEntryChanges,
  listRefusalChanges: listMissingEntryChanges,
  mergePayloads: (earlier, later) => ({
    ...earlier,
    countDeltas: sumCountDeltas([...earlier.countDeltas, ...later.countDeltas]),
  }),
};
