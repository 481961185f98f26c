import { createSelector } from '@reduxjs/toolkit';
import {
  applyChanges,
  getQueryKey,
  type Query,
} from '../../services/cache/query';
import type { FetchMode } from '../../services/cache/responses';
import { NOT_FOUND_FAILURE } from '../../services/errors';
import { selectPendingChanges } from '../outbox/outboxSelectors';
import type { RootState } from '../rootReducer';
import { selectEntry, selectRequestState } from './cacheSelectors';

export interface QueryState<Result> {
  /** The last known result, with the outbox's writes laid over it. Undefined before the first, and after a 404. */
  data: Result | undefined;
  /** Why the last request failed. It stays during an automatic retry, so that an error state does not flicker. */
  error: unknown;
  isFetching: boolean;
  /** `data` comes from the phone's storage, since the server has not answered yet. */
  isSavedCopy: boolean;
  /** Of the last request. */
  mode: FetchMode | undefined;
}

/** Without `query` the state is empty. */
export function createQueryStateSelector<Result>(
  query: Query<Result> | undefined,
): (state: RootState) => QueryState<Result> {
  const key = query ? getQueryKey(query) : '';
  const selectShownEntry = createSelector(
    [(state: RootState) => selectEntry(state, key), selectPendingChanges],
    (entry, changes) => entry && applyChanges(entry, changes),
    { devModeChecks: { identityFunctionCheck: 'never' } },
  );

  return state => {
    const entry = selectShownEntry(state);
    const request = selectRequestState(state, key);
    const isFetching = request?.status === 'pending';
    const mode = request?.originalArgs.mode;
    const failure =
      isFetching && mode === 'refresh' ? undefined : request?.error;
    return {
      data: entry?.result as Result | undefined,
      error: entry && entry.result === undefined ? NOT_FOUND_FAILURE : failure,
      isFetching,
      isSavedCopy: entry !== undefined && !request?.data,
      mode,
    };
  };
}
