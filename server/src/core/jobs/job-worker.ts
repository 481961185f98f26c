import {
  Injectable,
  Logger,
  type OnApplicationShutdown,
  type OnModuleDestroy,
  type OnModuleInit,
} from '@nestjs/common';
import { sql } from 'drizzle-orm';
import {
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import { isTransientDatabaseError } from '../database/database-errors.ts';
import { Database } from '../database/database.ts';
import { JobLeases } from './job-leases.ts';
import { jobLogger } from './job-logger.ts';
import { JobQueue, type JobHandler } from './job-queue.ts';

const JOB_CONCURRENCY = 4;

@Injectable()
export class JobWorker
  implements OnModuleInit, OnModuleDestroy, OnApplicationShutdown
{
  private readonly logger = new Logger(JobWorker.name);
  private runner?: Runner;

  constructor(
    private readonly database: Database,
    private readonly queue: JobQueue,
    private readonly leases: JobLeases,
  ) {}

  onModuleInit(): void {
    // Reads the database's time and not `Clock`, because graphile-worker stamps its jobs with it.
    this.queue.registerSweep('delete_failed_jobs', async () => {
      await this.database.execute(sql`
        select from graphile_worker.complete_jobs(array(
          select id from graphile_worker.jobs
          where attempts >= max_attempts and run_at < now() - interval '30 days'))`);
    });
  }

  /** Runs jobs as they arrive, and every sweep each minute, until the application closes. */
  async start(): Promise<void> {
    process.on('unhandledRejection', this.handleRejection);
    this.leases.start();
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
    await this.leases.stop();
  }

  onApplicationShutdown(): void {
    process.off('unhandledRejection', this.handleRejection);
  }

  /**
   * graphile-worker does not await the query that records a job's outcome, so a database outage would end the
   * process. The job stays locked until its lease expires, and then runs again.
   */
  private readonly handleRejection = (reason: unknown): void => {
    if (!isTransientDatabaseError(reason)) {
      throw reason;
    }
    this.logger.warn('The outcome of a job was not recorded', reason);
  };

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
        await this.leases.runWithLease(job.id, () =>
          handler(payload as never, {
            isLastAttempt: job.attempts >= job.max_attempts,
          }),
        );
      } catch (error) {
        this.logger.error(`Job ${name} failed`, error);
        // The queue stores and logs the message, and the original may hold query parameters.
        throw new Error(`Job ${name} failed on attempt ${job.attempts}`);
      }
    };
  }
}
