import { baseApi } from '../../services/baseApi';
import type { CacheEntry } from '../../services/cache/query';
import {
  getRecordId,
  type RecordKind,
  type Records,
} from '../../services/cache/recordKinds';
import { forEachRecord } from '../../services/cache/records';
import type { QueryFetch } from '../../services/cache/responses';
import type { RootState } from '../rootReducer';

/** What RTK Query holds for one query. */
export interface RequestState {
  status: 'uninitialized' | 'pending' | 'fulfilled' | 'rejected';
  /** Of the latest request. */
  originalArgs: QueryFetch;
  requestId: string;
  startedTimeStamp: number;
  data?: CacheEntry;
  /** Stays while the next request is pending. */
  error?: unknown;
}

export function selectRequestState(
  state: RootState,
  queryKey: string,
): RequestState | undefined {
  return state.api.queries[queryKey] as RequestState | undefined;
}

/** The entry in memory, or else the saved copy. */
export function selectEntry(
  state: RootState,
  queryKey: string,
): CacheEntry | undefined {
  return selectRequestState(state, queryKey)?.data ?? state.copies[queryKey];
}

/** The key of every query that has an entry in memory or a saved copy. */
export function listQueryKeys(state: RootState): string[] {
  const { queries } = state.api;
  const liveKeys = Object.keys(queries).filter(
    key => queries[key]?.endpointName === baseApi.endpoints.fetchEntry.name,
  );
  return [...new Set([...liveKeys, ...Object.keys(state.copies)])];
}

/** Returns a copy of the record from any result that holds one. */
export function findRecord<Kind extends RecordKind>(
  state: RootState,
  kind: Kind,
  id: string,
): Records[Kind] | undefined {
  let found: unknown;
  for (const key of listQueryKeys(state)) {
    const entry = selectEntry(state, key);
    if (entry && !found) {
      forEachRecord(entry, (record, recordKind) => {
        if (recordKind === kind && getRecordId(kind, record) === id) {
          found = record;
        }
      });
    }
  }
  return found as Records[Kind] | undefined;
}
