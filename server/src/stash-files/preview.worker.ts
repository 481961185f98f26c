import { runInNewContext } from 'node:vm';
import type { ImportPreview } from '@woolgather/domain/stash/records';
import { markDuplicates, type YarnIdentity } from './duplicates.ts';
import {
  FileRefusedError,
  TOO_MUCH_CONTENT,
  type FileRefusal,
} from './parsing/file-errors.ts';
import { parseStashFile, type ParsedFile } from './parsing/parse-stash-file.ts';

export interface PreviewTask {
  bytes: Uint8Array;
  ownerId: string;
  stash: YarnIdentity[];
  timeoutMs: number;
}

export type PreviewOutcome =
  { preview: ImportPreview } | { refusal: FileRefusal };

/** Only `vm` can interrupt synchronous code. Unlike aborting the task, it does not count the time spent queued. */
function parseWithTimeout(bytes: Buffer, timeoutMs: number): ParsedFile {
  return runInNewContext(
    'parse()',
    { parse: () => parseStashFile(bytes) },
    { timeout: timeoutMs },
  );
}

export function buildPreview({
  bytes,
  ownerId,
  stash,
  timeoutMs,
}: PreviewTask): PreviewOutcome {
  try {
    const file = parseWithTimeout(Buffer.from(bytes), timeoutMs);
    return {
      preview: { ...file, rows: markDuplicates(file.rows, ownerId, stash) },
    };
  } catch (error) {
    if (error instanceof FileRefusedError) {
      return { refusal: error.refusal };
    }
    if (
      (error as NodeJS.ErrnoException).code === 'ERR_SCRIPT_EXECUTION_TIMEOUT'
    ) {
      return { refusal: TOO_MUCH_CONTENT };
    }
    throw error;
  }
}
