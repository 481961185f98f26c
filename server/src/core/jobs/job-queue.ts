import { Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import type { Executor } from '../database/database.ts';

export interface JobType<Payload> {
  /** Stored with queued jobs, so it must not change. */
  name: string;
  /** Never set. Carries the payload's type. */
  payload?: Payload;
}

export interface JobAttempt {
  isLastAttempt: boolean;
}

export type JobHandler<Payload> = (
  payload: Payload,
  attempt: JobAttempt,
) => Promise<void>;

export interface JobOptions {
  /** Lower runs first. The default is 0. */
  priority?: number;
  /** Replaces a waiting job that has the same key. */
  key?: string;
  maxAttempts?: number;
}

/** Jobs and sweeps run at least once, so their handlers must be idempotent. */
@Injectable()
export class JobQueue {
  readonly handlers = new Map<string, JobHandler<never>>();
  readonly sweepNames: string[] = [];

  registerHandler<Payload>(
    type: JobType<Payload>,
    handler: JobHandler<Payload>,
  ): void {
    this.handlers.set(type.name, handler);
  }

  /** Runs `sweep` every minute in one process. It finds its due work by reading `Clock`. */
  registerSweep(name: string, sweep: () => Promise<void>): void {
    this.handlers.set(name, sweep);
    this.sweepNames.push(name);
  }

  /** Pass the transaction that causes the job, so that both commit or neither does. */
  async enqueue<Payload extends object>(
    executor: Executor,
    type: JobType<Payload>,
    payload: Payload,
    options: JobOptions = {},
  ): Promise<void> {
    await executor.execute(sql`
      select from graphile_worker.add_job(
        ${type.name},
        ${JSON.stringify(payload)}::json,
        priority => ${options.priority ?? null},
        job_key => ${options.key ?? null},
        max_attempts => ${options.maxAttempts ?? null}
      )`);
  }
}
