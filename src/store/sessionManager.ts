import type { Middleware } from '@reduxjs/toolkit';
import { t } from '../i18n';
import type { Credentials, SessionEvent } from '../services/api';
import type { ApiFailure } from '../services/errors';
import {
  createAppStore,
  type AppStore,
  type PersistedStore,
} from './createAppStore';
import type { AppDependencies } from './dependencies';
import {
  accountDeleted,
  signedIn,
  signedOut,
  viewerUpdated,
  type SessionState,
} from './sessionSlice';
import { getAccountKeyPrefix, removeByKeyPrefix } from './storage';
import { reportStorageFailure } from './storageFailure';
import {
  readStoredSession,
  removeStoredSession,
  writeStoredSession,
  type StoredSession,
} from './storedSession';

/**
 * Restores the stored session and keeps it current. Calls `onStoreReady` with a new store at launch and at each sign-in
 * and sign-out, so neither cached data nor a late response can reach another account. Returns the function that stops it.
 */
export function startSessionManager(
  dependencies: AppDependencies,
  onStoreReady: (store: AppStore) => void,
): () => void {
  const { api, device } = dependencies;
  let session: StoredSession | undefined;
  let current: PersistedStore | undefined;

  async function replaceStore(state: SessionState): Promise<void> {
    current?.persistor.pause();
    await current?.persistor.flush();
    current = await createAppStore(dependencies, state, sessionMiddleware);
    onStoreReady(current.store);
  }

  function saveSession(nextSession: StoredSession): void {
    session = nextSession;
    writeStoredSession(nextSession).catch(reportStorageFailure);
  }

  function startSession(
    nextSession: StoredSession & Credentials,
    isNewSignIn: boolean,
  ): void {
    saveSession(nextSession);
    api.setCredentials(nextSession);
    replaceStore({ viewer: nextSession.user, isNewSignIn });
  }

  function endSession(revocation?: ApiFailure): Promise<void> {
    session = undefined;
    api.setCredentials(null);
    removeStoredSession().catch(reportStorageFailure);
    return replaceStore({ viewer: null, revocation });
  }

  function signOut({ refreshToken }: StoredSession): void {
    endSession();
    // Signing out must work offline. The discarded token then expires on its own.
    api
      .request({ url: '/auth/logout', method: 'POST', body: { refreshToken } })
      .catch(error => console.warn('POST /auth/logout failed', error));
  }

  async function eraseAccount({ user }: StoredSession): Promise<void> {
    await endSession({
      code: 'account_deleted',
      message: t('Your account has been deleted'),
    });
    await removeByKeyPrefix(getAccountKeyPrefix(user.id));
    await device.files.remove(user.id);
  }

  function handleSessionEvent(event: SessionEvent): void {
    if (event.type === 'revoked') {
      endSession(event.failure);
    } else {
      saveSession(event.session);
      current?.store.dispatch(viewerUpdated(event.session.user));
    }
  }

  const sessionMiddleware: Middleware = () => next => action => {
    const result = next(action);
    if (signedIn.match(action)) {
      startSession(action.payload, true);
    } else if (session && signedOut.match(action)) {
      signOut(session);
    } else if (session && accountDeleted.match(action)) {
      eraseAccount(session).catch(reportStorageFailure);
    } else if (
      viewerUpdated.match(action) &&
      session?.user.id === action.payload.id
    ) {
      saveSession({ ...session, user: action.payload });
    }
    return result;
  };

  readStoredSession()
    .catch(reportStorageFailure)
    .then(stored =>
      stored ? startSession(stored, false) : replaceStore({ viewer: null }),
    );

  return api.subscribeToSession(handleSessionEvent);
}
