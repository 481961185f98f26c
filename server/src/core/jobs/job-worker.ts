import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import {
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import { Database } from '../database/database.ts';
import { jobLogger } from './job-logger.ts';
import { JobQueue, type JobHandler } from './job-queue.ts';

const JOB_CONCURRENCY = 4;

@Injectable()
export class JobWorker implements OnModuleDestroy {
  private readonly logger = new Logger(JobWorker.name);
  private runner?: Runner;

  constructor(
    private readonly database: Database,
    private readonly queue: JobQueue,
  ) {}

  /** Runs jobs as they arrive, and every sweep each minute, until the application closes. */
  async start(): Promise<void> {
    this.runner = await run({
      ...this.getRunnerOptions(),
      concurrency: JOB_CONCURRENCY,
      parsedCronItems: parseCronItems(
        this.queue.sweepNames.map(name => ({
          task: name,
          match: '* * * * *',
          options: { maxAttempts: 1, jobKey: name },
        })),
      ),
    });
  }

  /** Runs the queued jobs and returns when none is left. */
  async runQueuedJobs(): Promise<void> {
    await runOnce(this.getRunnerOptions());
  }

  /** Runs every sweep now, and the jobs that they enqueue. */
  async runSweeps(): Promise<void> {
    for (const name of this.queue.sweepNames) {
      await this.queue.handlers.get(name)?.({} as never, {
        isLastAttempt: true,
      });
    }
    await this.runQueuedJobs();
  }

  async onModuleDestroy(): Promise<void> {
    await this.runner?.stop();
  }

  private getRunnerOptions(): RunnerOptions {
    const tasks = [...this.queue.handlers].map(([name, handler]) => [
      name,
      this.createTask(name, handler),
    ]);
    return {
      pgPool: this.database.$client,
      taskList: Object.fromEntries(tasks),
      logger: jobLogger,
      noHandleSignals: true,
    };
  }

  private createTask(name: string, handler: JobHandler<never>): Task {
    return async (payload, { job }) => {
      try {
        await handler(payload as never, {
          isLastAttempt: job.attempts >= job.max_attempts,
        });
      } catch (error) {
        this.logger.error(`Job ${name} failed`, error);
        // The queue stores and logs the message, and the original may hold query parameters.
        throw new Error(`Job ${name} failed on attempt ${job.attempts}`);
      }
    };
  }
}
