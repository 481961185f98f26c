import { lstat, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  Injectable,
  Logger,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';

const NAME_PATTERN = /^woolgather-(upload|transcode)-/;
const SWEEP_INTERVAL_MS = 10 * 60_000;

// Longer than the timeouts of an upload and of a transcode.
const MAX_AGE_MS = 60 * 60_000;

async function deleteIfStale(path: string): Promise<void> {
  // Its owner may have deleted it since the directory was read.
  const stats = await lstat(path).catch(() => null);
  // Not `Clock`, because the file system stamps files with the system's time.
  if (stats && Date.now() - stats.mtimeMs > MAX_AGE_MS) {
    await rm(path, { recursive: true, force: true });
  }
}

export async function deleteStaleTemporaryFiles(
  directory: string,
): Promise<void> {
  const names = (await readdir(directory)).filter(name =>
    NAME_PATTERN.test(name),
  );
  await Promise.all(names.map(name => deleteIfStale(join(directory, name))));
}

/** Deletes the originals, which can hold a location, that a killed process left behind. Not a job: each machine has its own. */
@Injectable()
export class TemporaryFileSweeper implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(TemporaryFileSweeper.name);
  private timer?: NodeJS.Timeout;

  onModuleInit(): void {
    this.timer = setInterval(() => {
      deleteStaleTemporaryFiles(tmpdir()).catch(error =>
        this.logger.warn('Temporary files were not deleted', error),
      );
    }, SWEEP_INTERVAL_MS);
  }

  onModuleDestroy(): void {
    clearInterval(this.timer);
  }
}
