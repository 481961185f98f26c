import { readFile } from 'node:fs/promises';
import { runInNewContext } from 'node:vm';
import type { ImportLayout } from '@woolgather/domain/stash/import-layout';
import type { ImportPreview } from '@woolgather/domain/stash/records';
import type { ThreadContext } from '../core/work/thread-task.ts';
import { listStashRows } from '../stash/stash.queries.ts';
import { markDuplicates } from './duplicates.ts';
import {
  FileRefusedError,
  toApiError,
  TOO_MUCH_CONTENT,
} from './parsing/file-errors.ts';
import { parseStashFile, type ParsedFile } from './parsing/parse-stash-file.ts';

const PARSE_TIMEOUT_MS = 10_000;

/** Only `vm` can interrupt synchronous code without ending the thread. */
export function parseWithTimeout(
  bytes: Buffer,
  timeoutMs: number,
  layout?: ImportLayout,
): ParsedFile {
  try {
    return runInNewContext(
      'parse()',
      { parse: () => parseStashFile(bytes, layout) },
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

interface PreviewInput {
  path: string;
  layout: ImportLayout;
  ownerId: string;
}

/** Returns an `ImportPreview` as JSON, which the main thread can send without reading. */
export async function buildPreview(
  { path, layout, ownerId }: PreviewInput,
  { database }: ThreadContext,
): Promise<Uint8Array> {
  const file = parseWithTimeout(await readFile(path), PARSE_TIMEOUT_MS, layout);
  const stash = await listStashRows(database, ownerId);
  const preview: ImportPreview = {
    ...file,
    rows: markDuplicates(file.rows, ownerId, stash),
  };
  return new TextEncoder().encode(JSON.stringify(preview));
}
