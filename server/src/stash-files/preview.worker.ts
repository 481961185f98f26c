import { readFile } from 'node:fs/promises';
import { runInNewContext } from 'node:vm';
import type { ImportPreview } from '@woolgather/domain/stash/records';
import { eq } from 'drizzle-orm';
import type { Database } from '../core/database/database.ts';
import type { ThreadContext } from '../core/work/thread-task.ts';
import { stashYarns } from '../stash/stash.table.ts';
import { markDuplicates, type YarnIdentity } from './duplicates.ts';
import {
  FileRefusedError,
  toApiError,
  TOO_MUCH_CONTENT,
} from './parsing/file-errors.ts';
import { parseStashFile, type ParsedFile } from './parsing/parse-stash-file.ts';

const PARSE_TIMEOUT_MS = 10_000;

/** Only `vm` can interrupt synchronous code without ending the thread. */
export function parseWithTimeout(bytes: Buffer, timeoutMs: number): ParsedFile {
  try {
    return runInNewContext(
      'parse()',
      { parse: () => parseStashFile(bytes) },
      { timeout: timeoutMs },
    );
  } catch (error) {
    if (error instanceof FileRefusedError) {
      throw toApiError(error.refusal);
    }
    const { code } = error as NodeJS.ErrnoException;
    throw code === 'ERR_SCRIPT_EXECUTION_TIMEOUT'
      ? toApiError(TOO_MUCH_CONTENT)
      : error;
  }
}

function listYarnIdentities(
  database: Database,
  ownerId: string,
): Promise<YarnIdentity[]> {
  return database
    .select({
      id: stashYarns.id,
      brand: stashYarns.brand,
      name: stashYarns.name,
      colorName: stashYarns.colorName,
      colorHex: stashYarns.colorHex,
      dyeLot: stashYarns.dyeLot,
      weight: stashYarns.weight,
      yardsPerSkein: stashYarns.yardsPerSkein,
    })
    .from(stashYarns)
    .where(eq(stashYarns.ownerId, ownerId));
}

/** Returns an `ImportPreview` as JSON, which the main thread can send without reading. */
export async function buildPreview(
  { path, ownerId }: { path: string; ownerId: string },
  { database }: ThreadContext,
): Promise<Uint8Array> {
  const file = parseWithTimeout(await readFile(path), PARSE_TIMEOUT_MS);
  const stash = await listYarnIdentities(database, ownerId);
  const preview: ImportPreview = {
    ...file,
    rows: markDuplicates(file.rows, ownerId, stash),
  };
  return new TextEncoder().encode(JSON.stringify(preview));
}
