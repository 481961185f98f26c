import { createAsyncStorage } from '@react-native-async-storage/async-storage';

export const storage = createAsyncStorage('woolgather');

export function getAccountKeyPrefix(userId: string): string {
  return `account:${userId}:`;
}

export async function removeByKeyPrefix(prefix: string): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.startsWith(prefix)));
}

/** Resolves to `undefined` if `key` is absent or was written with another `version`. */
export async function readVersioned<Value>(
  key: string,
  version: number,
): Promise<Value | undefined> {
  const json = await storage.getItem(key);
  const entry = json === null ? undefined : JSON.parse(json);
  return entry?.version === version ? entry.value : undefined;
}

export function writeVersioned(
  key: string,
  version: number,
  value: unknown,
): Promise<void> {
  return storage.setItem(key, JSON.stringify({ version, value }));
}
