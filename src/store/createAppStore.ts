import {
  configureStore,
  createListenerMiddleware,
  type Middleware,
  type Store,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistStore, type Persistor } from 'redux-persist';
import { baseApi } from '../services/baseApi';
import type { AppDependencies } from '../services/dependencies';
import { cacheMiddleware } from './cache/cacheMiddleware';
import { createRootReducer, type RootState } from './rootReducer';
import type { SessionState } from './sessionSlice';
import { loadCopies, startCopyWriter } from './storage/storedCopies';
import { getAccountKeyPrefix } from './storage/textStorage';
import { startSync } from './sync';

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

export interface RunningStore {
  store: AppStore;
  /** Resolves once every change so far is stored. */
  flush(): Promise<unknown>;
  /** Disconnects the store at once, and resolves when it has stopped writing to storage. */
  stop(): Promise<unknown>;
}

/** Creates the store of `session.viewer`, loads what it has stored, and connects it to the server. */
export async function createAppStore(
  dependencies: AppDependencies,
  session: SessionState,
  sessionMiddleware: Middleware,
): Promise<RunningStore> {
  const account = {
    storage: dependencies.device.storage,
    keyPrefix: getAccountKeyPrefix(session.viewer?.id ?? 'guest'),
  };
  const store = configureStore({
    reducer: createRootReducer(account),
    preloadedState: { session, copies: await loadCopies(account) },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: dependencies },
        // Both checks traverse every cached page on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(
        createListenerMiddleware().middleware,
        cacheMiddleware as Middleware,
        baseApi.middleware,
        sessionMiddleware,
      ),
    // The default waits for an animation frame, and the app gets none in the background.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
  const persistor = await new Promise<Persistor>(resolve => {
    const created = persistStore(store, null, () => resolve(created));
  });
  const stopCopyWriter = startCopyWriter(store, account);
  const stopSync = startSync(store, dependencies);

  return {
    store,
    flush: () => persistor.flush(),
    stop() {
      stopSync();
      persistor.pause();
      return Promise.all([persistor.flush(), stopCopyWriter()]);
    },
  };
}
