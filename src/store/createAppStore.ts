import {
  configureStore,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import { baseApi } from '../services/baseApi';
import type { AppDependencies } from './dependencies';
import { createRootReducer, type RootState } from './rootReducer';
import type { SessionState } from './sessionSlice';
import { getAccountKeyPrefix } from './storage';

export type AppDispatch = ThunkDispatch<
  RootState,
  AppDependencies,
  UnknownAction
>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  AppDependencies,
  UnknownAction
>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export interface PersistedStore {
  store: AppStore;
  persistor: Persistor;
}

/** Creates the store of `session.viewer`, and resolves once its persisted slices are loaded. */
export function createAppStore(
  dependencies: AppDependencies,
  session: SessionState,
  sessionMiddleware: Middleware,
): Promise<PersistedStore> {
  const store = configureStore({
    reducer: createRootReducer(
      getAccountKeyPrefix(session.viewer?.id ?? 'guest'),
    ),
    preloadedState: { session },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse every cached page on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, sessionMiddleware),
  });
  return new Promise(resolve => {
    const persistor = persistStore(store, null, () =>
      resolve({ store, persistor }),
    );
  });
}
