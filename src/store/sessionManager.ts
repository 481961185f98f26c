import type { Middleware } from '@reduxjs/toolkit';
import { t } from '../i18n';
import { accountEndpoints } from '../services/accountEndpoints';
import type { Credentials, SessionEvent } from '../services/api';
import { isSignInAction } from '../services/authEndpoints';
import type { AppDependencies } from '../services/dependencies';
import type { ApiFailure } from '../services/errors';
import { updateRequirementChanged } from './connectionSlice';
import {
  createAppStore,
  type AppStore,
  type RunningStore,
} from './createAppStore';
import { queueWrite } from './outbox/outboxThunks';
import type { RootState } from './rootReducer';
import { signedOut, viewerUpdated } from './sessionSlice';
import { accountDeleted, sessionRefreshed } from './signInsSlice';
import { migrateStorage } from './storage/migrateStorage';
import { reportStorageFailure } from './storage/storageFailure';
import {
  readStoredSession,
  removeStoredSession,
  writeStoredSession,
  type StoredSession,
} from './storage/storedSession';
import {
  getAccountKeyPrefix,
  listKeys,
  removeTexts,
} from './storage/textStorage';

/** The only refusal that erases the account's data on the phone. */
const ACCOUNT_DELETED: ApiFailure = {
  code: 'account_deleted',
  message: t('Your account has been deleted'),
};

/**
 * Restores the stored session and keeps it current. Calls `onStoreReady` with a new store at launch and at each sign-in
 * and sign-out, so neither cached data nor a late response can reach another account. Resolves to the function that
 * stops it. Rejects, having changed nothing, if storage can't be read or migrated.
 */
export async function startSessionManager(
  dependencies: AppDependencies,
  onStoreReady: (store: AppStore) => void,
): Promise<() => Promise<unknown>> {
  const { api, device } = dependencies;
  const { storage } = device;
  let session: StoredSession | undefined;
  let member: RunningStore | undefined;
  // Also runs beside a member's store, because its outbox holds the sign-outs that the server has yet to receive.
  let guest: RunningStore | undefined;

  async function replaceGuestStore(
    revocation?: ApiFailure,
  ): Promise<RunningStore> {
    await guest?.stop();
    const state = { viewer: null, revocation };
    guest = await createAppStore(dependencies, state, sessionMiddleware);
    return guest;
  }

  function saveSession(nextSession: StoredSession): void {
    session = nextSession;
    writeStoredSession(storage, nextSession).catch(reportStorageFailure);
  }

  async function startSession(
    nextSession: StoredSession & Credentials,
    isNewSignIn: boolean,
  ): Promise<void> {
    const stopping = member?.stop();
    saveSession(nextSession);
    api.setCredentials(nextSession);
    await stopping;
    const state = { viewer: nextSession.user, isNewSignIn };
    member = await createAppStore(dependencies, state, sessionMiddleware);
    onStoreReady(member.store);
  }

  async function eraseAccount(userId: string): Promise<void> {
    await removeTexts(
      storage,
      await listKeys(storage, getAccountKeyPrefix(userId)),
    );
    await device.files.remove(userId);
  }

  /** Without `revocation` the user signed out. The stored session goes last, so that the next launch repeats what was interrupted. */
  async function endSession(revocation?: ApiFailure): Promise<void> {
    if (!session) {
      return;
    }
    const { refreshToken, user } = session;
    session = undefined;
    api.setCredentials(null);
    await member?.stop();
    member = undefined;
    const { store, flush } = await replaceGuestStore(revocation);
    if (!revocation) {
      store.dispatch(queueWrite('signOut', { refreshToken }));
      await flush();
    } else if (revocation.code === ACCOUNT_DELETED.code) {
      store.dispatch(accountDeleted(user.username));
      await eraseAccount(user.id).catch(reportStorageFailure);
    }
    await removeStoredSession(storage).catch(reportStorageFailure);
    onStoreReady(store);
  }

  function handleSessionEvent(event: SessionEvent): void {
    if (event.type === 'revoked') {
      endSession(event.failure);
    } else if (event.type === 'outdated') {
      (member ?? guest)?.store.dispatch(updateRequirementChanged(true));
    } else {
      saveSession(event.session);
      guest?.store.dispatch(sessionRefreshed(event.session));
      member?.store.dispatch(viewerUpdated(event.session.user));
    }
  }

  const sessionMiddleware: Middleware<object, RootState> =
    ({ getState }) =>
    next =>
    action => {
      const previousViewer = getState().session.viewer;
      const result = next(action);
      const { viewer } = getState().session;
      if (isSignInAction(action)) {
        startSession(action.payload, true);
      } else if (!viewer || viewer.id !== session?.user.id) {
        return result;
      } else if (signedOut.match(action)) {
        endSession();
      } else if (
        accountEndpoints.endpoints.deleteAccount.matchFulfilled(action)
      ) {
        endSession(ACCOUNT_DELETED);
      } else if (viewer !== previousViewer) {
        saveSession({ ...session, user: viewer });
      }
      return result;
    };

  await migrateStorage(device);
  const storedSession = await readStoredSession(storage);
  const unsubscribe = api.subscribeToSession(handleSessionEvent);
  const [{ store: guestStore }] = await Promise.all([
    replaceGuestStore(),
    storedSession && startSession(storedSession, false),
  ]);
  if (!storedSession) {
    onStoreReady(guestStore);
  }

  return () => {
    unsubscribe();
    return Promise.all([member?.stop(), guest?.stop()]);
  };
}
