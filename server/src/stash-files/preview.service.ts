import { extname } from 'node:path';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import type { ImportPreview } from '@woolgather/domain/stash/records';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { Piscina } from 'piscina';
import type { Viewer } from '../access/viewer.ts';
import { Database } from '../core/database/database.ts';
import {
  InvalidInputError,
  TooLargeError,
  UnavailableError,
  UnsupportedFileError,
  type ApiError,
} from '../core/errors.ts';
import { RateLimiter } from '../core/rate-limits/rate-limiter.ts';
import { stashYarns } from '../stash/stash.table.ts';
import type { YarnIdentity } from './duplicates.ts';
import { TOO_MUCH_CONTENT, type FileRefusal } from './parsing/file-errors.ts';
import type { PreviewOutcome, PreviewTask } from './preview.worker.ts';

// The worker has this file's extension, as source and once compiled.
const WORKER_URL = new URL(
  `preview.worker${extname(import.meta.url)}`,
  import.meta.url,
);

const MAX_QUEUED_FILES = 32;
const PARSE_TIMEOUT_MS = 10_000;

function toApiError({ reason, message }: FileRefusal): ApiError {
  switch (reason) {
    case 'invalid':
      return new InvalidInputError({ file: message });
    case 'too_large':
      return new TooLargeError(message);
    case 'unsupported':
      return new UnsupportedFileError(message);
  }
}

/** Parses files on a worker thread, so that a large or damaged one can neither stall nor exhaust the server. */
@Injectable()
export class PreviewService implements OnApplicationShutdown {
  private readonly pool = new Piscina<PreviewTask, PreviewOutcome>({
    filename: WORKER_URL.href,
    name: 'buildPreview',
    minThreads: 0,
    // A second thread at its heap limit would take the process past 400 MB.
    maxThreads: 1,
    idleTimeout: 10 * 60_000,
    resourceLimits: {
      maxOldGenerationSizeMb: 128,
      maxYoungGenerationSizeMb: 12,
    },
  });

  // Piscina replaces a thread that ran out of memory only when a task is submitted, so its own queue would stall.
  private readonly limitConcurrency = pLimit(1);

  constructor(
    private readonly database: Database,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async onApplicationShutdown(): Promise<void> {
    await this.pool.destroy();
  }

  async previewFile(viewer: Viewer, bytes: Buffer): Promise<ImportPreview> {
    await this.rateLimiter.consumeAttempt(
      `stash-files:${viewer.id}`,
      RATE_LIMITS.uploads,
    );
    const outcome = await this.runTask({
      bytes,
      ownerId: viewer.id,
      stash: await this.listYarnIdentities(viewer),
      timeoutMs: PARSE_TIMEOUT_MS,
    });
    if ('refusal' in outcome) {
      throw toApiError(outcome.refusal);
    }
    return outcome.preview;
  }

  private async runTask(task: PreviewTask): Promise<PreviewOutcome> {
    if (this.limitConcurrency.pendingCount >= MAX_QUEUED_FILES) {
      throw new UnavailableError('Imports are busy. Try again in a moment');
    }
    try {
      return await this.limitConcurrency(() => this.pool.run(task));
    } catch (error) {
      if (
        (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY'
      ) {
        return { refusal: TOO_MUCH_CONTENT };
      }
      throw error;
    }
  }

  private listYarnIdentities(viewer: Viewer): Promise<YarnIdentity[]> {
    const {
      id,
      brand,
      name,
      colorName,
      colorHex,
      dyeLot,
      weight,
      yardsPerSkein,
    } = stashYarns;
    return this.database
      .select({
        id,
        brand,
        name,
        colorName,
        colorHex,
        dyeLot,
        weight,
        yardsPerSkein,
      })
      .from(stashYarns)
      .where(eq(stashYarns.ownerId, viewer.id));
  }
}
