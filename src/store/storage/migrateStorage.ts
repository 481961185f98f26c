import type { Device } from '../../device/device';
import { MIGRATIONS, type StoredSlices } from './migrations';
import { parseSession, serializeSession, SESSION_KEY } from './storedSession';
import {
  getAccountKeyPrefix,
  listKeys,
  readText,
  readTexts,
  removeTexts,
  writeTexts,
} from './textStorage';

const VERSION_KEY = 'version';

/** Version 1 has no row of its own. */
const STORAGE_VERSION = MIGRATIONS.length + 1;

const SLICE_KEY_PATTERN = /^account:([^:]+):(\w+)$/;

function mapValues<Value, Mapped>(
  object: Record<string, Value>,
  convert: (value: Value) => Mapped,
): Record<string, Mapped> {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, convert(value)]),
  );
}

// redux-persist stores a slice as an object of JSON strings.

function parseSlice(text: string): Record<string, unknown> {
  return mapValues<string, unknown>(JSON.parse(text), field =>
    JSON.parse(field),
  );
}

function serializeSlice(slice: Record<string, unknown> = {}): string {
  return JSON.stringify(mapValues(slice, field => JSON.stringify(field)));
}

function groupSlicesByUserId(
  textsByKey: Record<string, string>,
): Record<string, StoredSlices> {
  const slicesByUserId: Record<string, StoredSlices> = {};
  for (const [key, text] of Object.entries(textsByKey)) {
    const [, userId, name] = SLICE_KEY_PATTERN.exec(key)!;
    (slicesByUserId[userId] ??= {})[name] = parseSlice(text);
  }
  return slicesByUserId;
}

/**
 * Brings the session and every account's data to the current version, in one transaction. Copies of server data are
 * removed instead, since the server has them in their new shape.
 */
export async function migrateStorage({
  storage,
  files,
}: Pick<Device, 'storage' | 'files'>): Promise<void> {
  const version = Number((await readText(storage, VERSION_KEY)) ?? 1);
  if (version > STORAGE_VERSION) {
    throw new Error(
      `Storage has version ${version}, and this app reads up to ${STORAGE_VERSION}`,
    );
  }
  const migrations = MIGRATIONS.slice(version - 1);
  if (migrations.length === 0) {
    return;
  }

  const accountKeys = await listKeys(storage, 'account:');
  const sliceKeys = accountKeys.filter(key => SLICE_KEY_PATTERN.test(key));
  const slicesByUserId = groupSlicesByUserId(
    await readTexts(storage, sliceKeys),
  );
  const session = parseSession(await readText(storage, SESSION_KEY));

  for (const { userDefaults, accountSteps } of migrations) {
    if (session) {
      session.user = { ...userDefaults, ...session.user };
    }
    for (const [userId, slices] of Object.entries(slicesByUserId)) {
      for (const runStep of accountSteps) {
        await runStep({ userId, slices, files });
      }
    }
  }

  const rows: Record<string, string> = {
    [VERSION_KEY]: String(STORAGE_VERSION),
  };
  if (session) {
    rows[SESSION_KEY] = serializeSession(session);
  }
  for (const [userId, slices] of Object.entries(slicesByUserId)) {
    for (const [name, slice] of Object.entries(slices)) {
      rows[getAccountKeyPrefix(userId) + name] = serializeSlice(slice);
    }
  }
  await removeTexts(
    storage,
    accountKeys.filter(key => !sliceKeys.includes(key)),
  );
  await writeTexts(storage, rows);
}
