import type { Readable } from 'node:stream';
import { Injectable } from '@nestjs/common';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import type { ImportLayout } from '@woolgather/domain/stash/import-layout';
import type { Caller } from '../access/viewer.ts';
import { RateLimiter } from '../core/rate-limits/rate-limiter.ts';
import { runWithTemporaryFile, spoolContent } from '../core/temporary-files.ts';
import { CostlyWork } from '../core/work/costly-work.ts';
import { resolveModuleUrl } from '../core/work/module-urls.ts';
import { defineThreadTask } from '../core/work/thread-task.ts';
import { isOutOfMemoryError } from '../core/work/worker-thread.ts';
import { toApiError, TOO_MUCH_CONTENT } from './parsing/file-errors.ts';
import type { buildPreview } from './preview.worker.ts';

const PREVIEW_TASK = defineThreadTask<typeof buildPreview>(
  resolveModuleUrl('preview.worker', import.meta.url),
  'buildPreview',
);

/** Parses files on the worker thread, so that a large or damaged one can neither stall nor exhaust the server. */
@Injectable()
export class PreviewService {
  constructor(
    private readonly costlyWork: CostlyWork,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** Returns an `ImportPreview` as JSON. */
  async previewFile(
    caller: Caller,
    chunks: AsyncIterable<Buffer>,
    layout: ImportLayout,
  ): Promise<Readable> {
    await this.rateLimiter.consumeAttempt(
      `stash-files:${caller.id}`,
      RATE_LIMITS.uploads,
    );
    const json = await runWithTemporaryFile(chunks, path =>
      this.costlyWork.runInThread(caller, PREVIEW_TASK, {
        path,
        layout,
        ownerId: caller.id,
      }),
    ).catch(error => {
      throw isOutOfMemoryError(error) ? toApiError(TOO_MUCH_CONTENT) : error;
    });
    return spoolContent(write => write(json));
  }
}
