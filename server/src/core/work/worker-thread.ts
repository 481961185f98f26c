import { Piscina } from 'piscina';
import { ApiError, InvalidInputError } from '../errors.ts';
import type { Settings } from '../settings.ts';
import { resolveModuleUrl } from './module-urls.ts';
import type {
  ThreadOutcome,
  ThreadRequest,
  ThreadTask,
} from './thread-task.ts';

export function isOutOfMemoryError(error: unknown): boolean {
  return (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY';
}

/** Starts on first use. Takes one task at a time: Piscina's own queue would stall after a thread ran out of memory. */
export class WorkerThread {
  private readonly pool: Piscina<ThreadRequest, ThreadOutcome>;

  constructor(settings: Settings) {
    this.pool = new Piscina({
      filename: resolveModuleUrl('thread-entry', import.meta.url).href,
      workerData: settings,
      minThreads: 0,
      maxThreads: 1,
      // An idle thread keeps its heap, and starting one takes under a second.
      idleTimeout: 10_000,
      // An idle thread must keep its event loop running, to close or replace its database connection.
      atomics: 'disabled',
      resourceLimits: {
        maxOldGenerationSizeMb: 144,
        maxYoungGenerationSizeMb: 12,
      },
    });
  }

  /** Aborting `signal` terminates the thread, which rolls back its transaction. */
  async runTask<Input, Result>(
    task: ThreadTask<Input, Result>,
    input: Input,
    signal: AbortSignal,
  ): Promise<Result> {
    const outcome = await this.pool.run({ task, input }, { signal });
    if ('result' in outcome) {
      return outcome.result as Result;
    }
    const { status, code, message, fields } = outcome.refusal;
    throw fields
      ? new InvalidInputError(fields)
      : new ApiError(status, code, message);
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
