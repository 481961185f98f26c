import { runInNewContext } from 'node:vm';
import type { ImportPreview } from '@woolgather/domain/stash/records';
import { markDuplicates, type YarnIdentity } from './duplicates.ts';
import { FileRefusedError, type FileRefusal } from './parsing/file-errors.ts';
import { parseStashFile, type ParsedFile } from './parsing/parse-stash-file.ts';

const PARSE_TIMEOUT_MS = 10_000;

export interface PreviewTask {
  bytes: Uint8Array;
  ownerId: string;
  stash: YarnIdentity[];
}

export type PreviewOutcome =
  { preview: ImportPreview } | { refusal: FileRefusal };

/** Only `vm` can interrupt synchronous code. Unlike aborting the task, it does not count the time spent queued. */
function parseWithTimeout(bytes: Buffer): ParsedFile {
  return runInNewContext(
    'parse()',
    { parse: () => parseStashFile(bytes) },
    { timeout: PARSE_TIMEOUT_MS },
  );
}

export function buildPreview({
  bytes,
  ownerId,
  stash,
}: PreviewTask): PreviewOutcome {
  try {
    const file = parseWithTimeout(Buffer.from(bytes));
    return {
      preview: { ...file, rows: markDuplicates(file.rows, ownerId, stash) },
    };
  } catch (error) {
    if (error instanceof FileRefusedError) {
      return { refusal: error.refusal };
    }
    throw error;
  }
}
