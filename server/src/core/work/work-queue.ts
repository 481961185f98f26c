import { Logger } from '@nestjs/common';
import pLimit, { type LimitFunction } from 'p-limit';
import { UnavailableError } from '../errors.ts';
import { KeyedLimiter } from './keyed-limiter.ts';

const MAX_TASKS_PER_MEMBER = 256;
const MAX_WAITING_MEMBERS = 2000;

const logger = new Logger('CostlyWork');

/** Whom a task is for. A job has no `signal`, since no caller waits for it. */
export interface Requester {
  id: string;
  signal?: AbortSignal;
}

/** Must stop soon after `signal` aborts: its slot stays taken until it settles. */
export type Task<Result> = (signal: AbortSignal) => Promise<Result>;

export interface QueueLimits {
  concurrency: number;
  /** Counted from the task's start, so waiting behind others does not use it up. */
  timeoutSeconds: number;
}

/** A member has one task in the shared queue at a time, so members take turns whatever each has waiting. */
export class WorkQueue {
  private readonly memberLimiter = new KeyedLimiter(1, MAX_TASKS_PER_MEMBER);
  private readonly limitConcurrency: LimitFunction;

  constructor(
    readonly name: string,
    private readonly limits: QueueLimits,
  ) {
    this.limitConcurrency = pLimit(limits.concurrency);
  }

  get runningCount(): number {
    return this.limitConcurrency.activeCount;
  }

  get waitingCount(): number {
    return this.limitConcurrency.pendingCount;
  }

  runTask<Result>(requester: Requester, task: Task<Result>): Promise<Result> {
    return this.memberLimiter.runTask(requester.id, () => {
      requester.signal?.throwIfAborted();
      if (this.waitingCount >= MAX_WAITING_MEMBERS) {
        logger.warn(`Queue ${this.name} is full`);
        throw new UnavailableError('Woolgather is busy. Try again in a moment');
      }
      return this.limitConcurrency(() => this.startTask(requester, task));
    });
  }

  private async startTask<Result>(
    { signal: callerSignal }: Requester,
    task: Task<Result>,
  ): Promise<Result> {
    callerSignal?.throwIfAborted();
    const { timeoutSeconds } = this.limits;
    const controller = new AbortController();
    const forwardAbort = () => controller.abort(callerSignal?.reason);
    callerSignal?.addEventListener('abort', forwardAbort);
    const timer = setTimeout(() => {
      logger.warn(`A task of queue ${this.name} exceeded ${timeoutSeconds} s`);
      controller.abort(
        new UnavailableError('This is taking too long. Try again in a moment'),
      );
    }, timeoutSeconds * 1000);
    try {
      return await task(controller.signal);
    } catch (error) {
      // Each library reports an abort with an error of its own.
      controller.signal.throwIfAborted();
      throw error;
    } finally {
      clearTimeout(timer);
      callerSignal?.removeEventListener('abort', forwardAbort);
    }
  }
}
