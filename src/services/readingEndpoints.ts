import {
  applyReadingChange,
  mergeReadingChanges,
} from '@woolgather/domain/readings/reading-changes';
import type { Reading, ReadingKey } from '@woolgather/domain/readings/records';
import type { ReadingChange } from '@woolgather/domain/readings/requests';
import { updateRecord } from './cache/changes';
import type { CacheChange, Query } from './cache/query';
import { getRecordId } from './cache/recordKinds';
import { getEntryQueueId } from './notebookWrites';
import type { WriteDefinition } from './writeDefinition';

export function queryReading({
  documentId,
  entryId,
}: ReadingKey): Query<Reading> {
  return {
    url: `/readings/${documentId}`,
    params: { entryId },
    kind: 'reading',
    isSaved: true,
  };
}

export function listReadingChanges(reading: Reading): CacheChange[] {
  return [
    updateRecord('reading', getRecordId('reading', reading), cached =>
      reading.revision > cached.revision ? reading : {},
    ),
  ];
}

export const readingWrite: WriteDefinition<
  ReadingKey & { change: ReadingChange },
  Reading
> = {
  // The entry may itself be waiting to be created.
  getQueueId: ({ documentId, entryId }) =>
    entryId ? getEntryQueueId({ entryId }) : `reading:${documentId}`,
  send({ payload }, { api }) {
    const { url, params } = queryReading(payload);
    return api.request({ url, params, method: 'PATCH', body: payload.change });
  },
  listPendingChanges: ({ payload }) => [
    updateRecord('reading', getRecordId('reading', payload), reading =>
      applyReadingChange(reading, payload.change),
    ),
  ],
  listChanges: listReadingChanges,
  mergePayloads: (earlier, later) =>
    earlier.documentId === later.documentId
      ? { ...later, change: mergeReadingChanges(earlier.change, later.change) }
      : undefined,
};
