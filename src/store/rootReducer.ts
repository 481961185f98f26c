import {
  combineReducers,
  type Reducer,
  type StateFromReducersMapObject,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { baseApi } from '../services/baseApi';
import { draftsSlice } from './draftsSlice';
import { likesSlice } from './likesSlice';
import { outboxSlice } from './outboxSlice';
import { patternReaderSlice } from './patternReaderSlice';
import { persistSlice } from './persistSlice';
import { preferencesSlice } from './preferencesSlice';
import { savedPatternsSlice } from './savedPatternsSlice';
import { sessionSlice } from './sessionSlice';

function createReducers(accountPrefix: string) {
  return {
    api: baseApi.reducer,
    drafts: persistSlice(accountPrefix, draftsSlice, {
      version: 1,
      blacklist: ['uploads'],
    }),
    likes: likesSlice.reducer,
    outbox: persistSlice(accountPrefix, outboxSlice, { version: 1 }),
    patternReader: persistSlice(accountPrefix, patternReaderSlice, {
      version: 1,
    }),
    preferences: persistSlice(accountPrefix, preferencesSlice, { version: 1 }),
    savedPatterns: persistSlice(accountPrefix, savedPatternsSlice, {
      version: 1,
      blacklist: ['downloads'],
    }),
    session: sessionSlice.reducer,
  };
}

export type RootState = StateFromReducersMapObject<
  ReturnType<typeof createReducers>
>;

export function createRootReducer(
  accountPrefix: string,
): Reducer<RootState, UnknownAction, Partial<RootState>> {
  return combineReducers(createReducers(accountPrefix));
}
