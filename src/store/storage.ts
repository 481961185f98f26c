import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Android cannot read a row over about 2 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 500_000;
const CHUNK_SEPARATOR = '#';

const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

const storage = createAsyncStorage('woolgather');

export function getAccountKeyPrefix(userId: string): string {
  return `account:${userId}:`;
}

function getChunkKey(key: string, index: number): string {
  return key + CHUNK_SEPARATOR + index;
}

/** Keeps surrogate pairs whole, since half of one cannot be stored as UTF-8. */
function splitIntoChunks(text: string): string[] {
  const chunks = [];
  for (let start = 0; start < text.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    if (HIGH_SURROGATE_PATTERN.test(text.charAt(end - 1))) {
      end += 1;
    }
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Stores text of any length in one transaction. The row `key` holds the number of chunks. */
export function writeText(key: string, text: string): Promise<void> {
  const chunks = splitIntoChunks(text);
  return storage.setMany({
    [key]: String(chunks.length),
    ...Object.fromEntries(
      chunks.map((chunk, index) => [getChunkKey(key, index), chunk]),
    ),
  });
}

export async function readText(key: string): Promise<string | null> {
  const chunkCount = await storage.getItem(key);
  if (chunkCount === null) {
    return null;
  }
  const chunkKeys = Array.from({ length: Number(chunkCount) }, (_, index) =>
    getChunkKey(key, index),
  );
  const chunksByKey = await storage.getMany(chunkKeys);
  return chunkKeys.map(chunkKey => chunksByKey[chunkKey]).join('');
}

/** The keys passed to `writeText` that start with `prefix`. */
export async function listKeys(prefix: string): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(
    key => key.startsWith(prefix) && !key.includes(CHUNK_SEPARATOR),
  );
}

export async function removeByKeyPrefix(prefix: string): Promise<void> {
  const keys = await storage.getAllKeys();
  await storage.removeMany(keys.filter(key => key.startsWith(prefix)));
}

export async function removeText(key: string): Promise<void> {
  await storage.removeItem(key);
  await removeByKeyPrefix(key + CHUNK_SEPARATOR);
}

/** Resolves to `undefined` if `key` is absent or was written with another `version`. */
export async function readVersioned<Value>(
  key: string,
  version: number,
): Promise<Value | undefined> {
  const entry = JSON.parse((await readText(key)) ?? 'null');
  return entry?.version === version ? entry.value : undefined;
}

export function writeVersioned(
  key: string,
  version: number,
  value: unknown,
): Promise<void> {
  return writeText(key, JSON.stringify({ version, value }));
}
