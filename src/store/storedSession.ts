import type { CurrentUser } from '@woolgather/domain/users/records';
import { readVersioned, removeText, writeVersioned } from './storage';

const SESSION_KEY = 'session';
const SESSION_VERSION = 1;

/** `user` is stored so that the app opens signed in without a connection. */
export interface StoredSession {
  refreshToken: string;
  user: CurrentUser;
}

export function readStoredSession(): Promise<StoredSession | undefined> {
  return readVersioned(SESSION_KEY, SESSION_VERSION);
}

export function writeStoredSession({
  refreshToken,
  user,
}: StoredSession): Promise<void> {
  return writeVersioned(SESSION_KEY, SESSION_VERSION, { refreshToken, user });
}

export function removeStoredSession(): Promise<void> {
  return removeText(SESSION_KEY);
}
