import {
  combineReducers,
  type Reducer,
  type StateFromReducersMapObject,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { baseApi } from '../services/baseApi';
import { billingSlice } from './billingSlice';
import { copiesSlice } from './cache/copiesSlice';
import { composersSlice } from './composersSlice';
import { connectionSlice } from './connectionSlice';
import { draftsSlice } from './draftsSlice';
import { countersSlice } from './notebook/countersSlice';
import { outboxSlice } from './outbox/outboxSlice';
import { patternReaderSlice } from './patternReaderSlice';
import { preferencesSlice } from './preferencesSlice';
import { recentSearchesSlice } from './recentSearchesSlice';
import { savedFormsSlice } from './savedFormsSlice';
import { savedPatternsSlice } from './savedPatternsSlice';
import { sessionSlice } from './sessionSlice';
import { signInsSlice } from './signInsSlice';
import { persistSlice, type AccountStorage } from './storage/persistSlice';
import { transfersSlice } from './transfersSlice';

function createReducers(account: AccountStorage) {
  return {
    api: baseApi.reducer,
    billing: persistSlice(account, billingSlice),
    composers: persistSlice(account, composersSlice),
    connection: connectionSlice.reducer,
    counters: persistSlice(account, countersSlice, ['undoSteps']),
    copies: copiesSlice.reducer,
    drafts: persistSlice(account, draftsSlice),
    outbox: persistSlice(account, outboxSlice, ['unattemptedIds']),
    patternReader: persistSlice(account, patternReaderSlice),
    preferences: persistSlice(account, preferencesSlice),
    recentSearches: persistSlice(account, recentSearchesSlice),
    savedForms: persistSlice(account, savedFormsSlice),
    savedPatterns: persistSlice(account, savedPatternsSlice, ['downloads']),
    session: sessionSlice.reducer,
    transfers: transfersSlice.reducer,
    signIns: persistSlice(account, signInsSlice),
  };
}

export type RootState = StateFromReducersMapObject<
  ReturnType<typeof createReducers>
>;

export function createRootReducer(
  account: AccountStorage,
): Reducer<RootState, UnknownAction, Partial<RootState>> {
  return combineReducers(createReducers(account));
}
