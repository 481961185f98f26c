import { stat } from 'node:fs/promises';
import { Injectable } from '@nestjs/common';
import type { ImportResult } from '@woolgather/domain/stash/records';
import type { Caller } from '../access/viewer.ts';
import { runWithTemporaryFile } from '../core/temporary-files.ts';
import { CostlyWork } from '../core/work/costly-work.ts';
import { resolveModuleUrl } from '../core/work/module-urls.ts';
import { defineThreadTask } from '../core/work/thread-task.ts';
import { BulkStashService } from '../stash/bulk-stash.service.ts';
import { readImportBatches } from './import-validation.ts';

/** A few yarns, as when undoing a deletion, need not wait for the worker thread. */
const MAX_INLINE_BYTES = 8 * 1024;

const READ_TASK = defineThreadTask<typeof readImportBatches>(
  resolveModuleUrl('import-validation', import.meta.url),
  'readImportBatches',
);

@Injectable()
export class ImportService {
  constructor(
    private readonly costlyWork: CostlyWork,
    private readonly stash: BulkStashService,
  ) {}

  /** `body` is the JSON of an `ImportStashRequest`. */
  importYarns(
    caller: Caller,
    body: AsyncIterable<Buffer>,
  ): Promise<ImportResult> {
    return runWithTemporaryFile(body, path =>
      this.costlyWork.runTask('imports', caller, async signal => {
        const jsonBatches = await this.readBatches({ ...caller, signal }, path);
        return this.stash.importYarns(
          caller,
          jsonBatches.map(json => () => JSON.parse(json)),
          signal,
        );
      }),
    );
  }

  private async readBatches(caller: Caller, path: string): Promise<string[]> {
    const { size } = await stat(path);
    return size <= MAX_INLINE_BYTES
      ? readImportBatches(path)
      : this.costlyWork.runInThread(caller, READ_TASK, path);
  }
}
