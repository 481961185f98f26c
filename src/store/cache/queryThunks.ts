import { baseApi } from '../../services/baseApi';
import {
  createEntry,
  getQueryKey,
  type Query,
} from '../../services/cache/query';
import { isList } from '../../services/cache/records';
import { getCursorField, type FetchMode } from '../../services/cache/responses';
import { NOT_FOUND_FAILURE } from '../../services/errors';
import type { AppThunk } from '../createAppStore';
import { selectEntry, selectRequestState } from './cacheSelectors';
import { addCopies, copiesReplaced } from './copiesSlice';

const { fetchEntry } = baseApi.endpoints;

/** Shares a running request of the same mode, and follows one of another. A failure is left in the query's state. */
export function fetchQuery(
  query: Query,
  mode: FetchMode,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const runningRequest = dispatch(
      baseApi.util.getRunningQueryThunk('fetchEntry', { query, mode }),
    );
    if (runningRequest) {
      await runningRequest;
      if (runningRequest.arg.mode === mode) {
        return;
      }
    }
    const list = selectRequestState(getState(), getQueryKey(query))?.data
      ?.result;
    const cursorField = getCursorField(mode);
    const cursor = cursorField && isList(list) ? list[cursorField] : null;
    if (!cursorField || cursor) {
      await dispatch(
        fetchEntry.initiate(
          { query, mode, cursor },
          { subscribe: false, forceRefetch: true },
        ),
      );
    }
  };
}

/** Resolves to the server's current result, and rejects with its failure. For thunks and event handlers. */
export function loadQuery<Result>(
  query: Query<Result>,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    await dispatch(fetchQuery(query, 'background'));
    const request = selectRequestState(getState(), getQueryKey(query));
    if (request?.error || request?.data?.result === undefined) {
      throw request?.error ?? NOT_FOUND_FAILURE;
    }
    return request.data.result as Result;
  };
}

/** Gives a query that has no result the one that is known without asking. It is fetched when it comes into view. */
export function seedQuery<Result>(
  query: Query<Result>,
  result: Result,
): AppThunk {
  return (dispatch, getState) => {
    const key = getQueryKey(query);
    if (selectEntry(getState(), key)?.result === undefined) {
      const entry = { ...createEntry(query, result), isExpired: true };
      dispatch(copiesReplaced(addCopies(getState().copies, { [key]: entry })));
    }
  };
}

/** Loads the query if it is not in memory, and keeps it there. Returns the function that releases it. */
export function retainQuery(query: Query): AppThunk<() => void> {
  return dispatch =>
    dispatch(fetchEntry.initiate({ query, mode: 'background' })).unsubscribe;
}
