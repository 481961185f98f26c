import type { CurrentUser } from '@woolgather/domain/users/records';
import type { KeyValueStorage } from '../../device/storage';
import { readText, removeTexts, writeTexts } from './textStorage';

export const SESSION_KEY = 'session';

/** `user` is stored so that the app opens signed in without a connection. */
export interface StoredSession {
  refreshToken: string;
  user: CurrentUser;
}

export function parseSession(
  text: string | undefined,
): StoredSession | undefined {
  return text ? JSON.parse(text).value : undefined;
}

export function serializeSession({
  refreshToken,
  user,
}: StoredSession): string {
  return JSON.stringify({ value: { refreshToken, user } });
}

export async function readStoredSession(
  storage: KeyValueStorage,
): Promise<StoredSession | undefined> {
  return parseSession(await readText(storage, SESSION_KEY));
}

export function writeStoredSession(
  storage: KeyValueStorage,
  session: StoredSession,
): Promise<void> {
  return writeTexts(storage, { [SESSION_KEY]: serializeSession(session) });
}

export function removeStoredSession(storage: KeyValueStorage): Promise<void> {
  return removeTexts(storage, [SESSION_KEY]);
}
