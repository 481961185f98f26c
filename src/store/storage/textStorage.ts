import type { KeyValueStorage } from '../../device/storage';

// Android cannot read a row over about 2 MB, and a UTF-16 code unit takes up to 3 bytes.
const MAX_CHUNK_LENGTH = 500_000;
const CHUNK_SEPARATOR = '#';

const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;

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

/** Stores texts of any length in one transaction. The row of each key holds its number of chunks. */
export function writeTexts(
  storage: KeyValueStorage,
  textsByKey: Record<string, string>,
): Promise<void> {
  const rows: Record<string, string> = {};
  for (const [key, text] of Object.entries(textsByKey)) {
    const chunks = splitIntoChunks(text);
    rows[key] = String(chunks.length);
    chunks.forEach((chunk, index) => (rows[getChunkKey(key, index)] = chunk));
  }
  return storage.setMany(rows);
}

/** Omits a key that is not stored. */
export async function readTexts(
  storage: KeyValueStorage,
  keys: string[],
): Promise<Record<string, string>> {
  const chunkCounts = await storage.getMany(keys);
  const storedKeys = keys.filter(key => chunkCounts[key]);
  const listChunkKeys = (key: string) =>
    Array.from({ length: Number(chunkCounts[key]) }, (_, index) =>
      getChunkKey(key, index),
    );
  const chunks = await storage.getMany(storedKeys.flatMap(listChunkKeys));
  return Object.fromEntries(
    storedKeys.map(key => [
      key,
      listChunkKeys(key)
        .map(chunkKey => chunks[chunkKey])
        .join(''),
    ]),
  );
}

export async function readText(
  storage: KeyValueStorage,
  key: string,
): Promise<string | undefined> {
  return (await readTexts(storage, [key]))[key];
}

/** The keys passed to `writeTexts` that start with `prefix`. */
export async function listKeys(
  storage: KeyValueStorage,
  prefix: string,
): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter(
    key => key.startsWith(prefix) && !key.includes(CHUNK_SEPARATOR),
  );
}

export async function removeTexts(
  storage: KeyValueStorage,
  keys: string[],
): Promise<void> {
  const removedKeys = new Set(keys);
  const rowKeys = await storage.getAllKeys();
  await storage.removeMany(
    rowKeys.filter(key => removedKeys.has(key.split(CHUNK_SEPARATOR)[0])),
  );
}
