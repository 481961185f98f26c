import type { Middleware, MiddlewareAPI } from '@reduxjs/toolkit';
import { baseApi } from '../../services/baseApi';
import {
  cacheChanged,
  mergeRecords,
  removeRecord,
} from '../../services/cache/changes';
import {
  applyChanges,
  getQueryKey,
  type CacheChange,
  type Query,
} from '../../services/cache/query';
import { getRecordId } from '../../services/cache/recordKinds';
import { isList } from '../../services/cache/records';
import { combineResponse } from '../../services/cache/responses';
import type { AppDispatch } from '../createAppStore';
import type { RootState } from '../rootReducer';
import {
  findRecord,
  listQueryKeys,
  selectEntry,
  selectRequestState,
} from './cacheSelectors';
import { addCopies, copiesReplaced, type Copies } from './copiesSlice';

type StoreAccess = MiddlewareAPI<AppDispatch, RootState>;

const { fetchEntry } = baseApi.endpoints;

function saveCopies({ dispatch, getState }: StoreAccess, copies: Copies): void {
  if (Object.keys(copies).length > 0) {
    dispatch(copiesReplaced(addCopies(getState().copies, copies)));
  }
}

function editEntries(store: StoreAccess, changes: CacheChange[]): void {
  const editedCopies: Copies = {};
  for (const key of listQueryKeys(store.getState())) {
    const entry = selectEntry(store.getState(), key);
    const value = entry && applyChanges(entry, changes);
    if (!value || value === entry) {
      continue;
    }
    const request = selectRequestState(store.getState(), key);
    if (request?.data) {
      store.dispatch(
        baseApi.util.patchQueryData('fetchEntry', request.originalArgs, [
          { op: 'replace', path: [], value },
        ]),
      );
    }
    if (key in store.getState().copies) {
      editedCopies[key] = value;
    }
  }
  saveCopies(store, editedCopies);
}

/** A 404 for a record removes it everywhere. One for a list says only that the viewer may not read the list. */
function listRemovals(state: RootState, query: Query): CacheChange[] {
  const { kind, subjectId } = query;
  const previous = selectEntry(state, getQueryKey(query))?.result;
  if (kind && previous && !isList(previous)) {
    return [removeRecord(subjectId ?? getRecordId(kind, previous))];
  }
  return kind && subjectId && findRecord(state, kind, subjectId)
    ? [removeRecord(subjectId)]
    : [];
}

/** Keeps every copy of a record equal to the last thing that the app learned of it. */
export const cacheMiddleware: Middleware<
  object,
  RootState,
  AppDispatch
> = store => {
  // A response may predate what was learned while it was under way, so those changes are applied to it as well.
  const changesByRequestId = new Map<string, CacheChange[]>();

  return next => action => {
    if (cacheChanged.match(action) && action.payload.length > 0) {
      changesByRequestId.forEach(changes => changes.push(...action.payload));
      editEntries(store, action.payload);
    } else if (fetchEntry.matchPending(action)) {
      changesByRequestId.set(action.meta.requestId, []);
    } else if (fetchEntry.matchRejected(action)) {
      changesByRequestId.delete(action.meta.requestId);
    }
    if (!fetchEntry.matchFulfilled(action)) {
      return next(action);
    }

    const { requestId, arg } = action.meta;
    const { query, mode } = arg.originalArgs;
    const key = getQueryKey(query);
    const missedChanges = changesByRequestId.get(requestId) ?? [];
    const response = applyChanges(action.payload, missedChanges, true);
    const cached = selectRequestState(store.getState(), key)?.data;
    // A saved copy is replaced as by a refresh, which keeps its unchanged records from rendering again.
    const entry = combineResponse(
      selectEntry(store.getState(), key),
      response,
      { query, mode: cached ? mode : 'refresh' },
    );
    const changes =
      response.result === undefined
        ? listRemovals(store.getState(), query)
        : [
            ...(query.kind
              ? [mergeRecords(query.kind, response.result as never)]
              : []),
            ...(query.listChanges?.(entry.result) ?? []),
          ];

    // A request that started after this one has a response at least as recent.
    for (const [otherId, otherChanges] of changesByRequestId) {
      if (otherId === requestId) {
        break;
      }
      otherChanges.push(...changes);
    }
    changesByRequestId.delete(requestId);

    const result = next({ ...action, payload: entry });
    saveCopies(store, query.isSaved ? { [key]: entry } : {});
    editEntries(store, changes);
    next(cacheChanged(changes));
    return result;
  };
};
