import pLimit, { type LimitFunction } from 'p-limit';
import { TooManyRequestsError } from '../errors.ts';

interface KeyQueue {
  limitConcurrency: LimitFunction;
  taskCount: number;
}

/** Runs each key's tasks in order, `concurrency` at a time. */
export class KeyedLimiter {
  private readonly queues = new Map<string, KeyQueue>();

  constructor(
    private readonly concurrency: number,
    private readonly maxTaskCount: number,
  ) {}

  /** Throws `TooManyRequestsError` if `key` already has `maxTaskCount` tasks running or waiting. */
  async runTask<Result>(
    key: string,
    task: () => Promise<Result>,
  ): Promise<Result> {
    const queue = this.queues.get(key) ?? {
      limitConcurrency: pLimit(this.concurrency),
      taskCount: 0,
    };
    if (queue.taskCount >= this.maxTaskCount) {
      throw new TooManyRequestsError();
    }
    this.queues.set(key, queue);
    queue.taskCount++;
    try {
      return await queue.limitConcurrency(task);
    } finally {
      queue.taskCount--;
      if (queue.taskCount === 0) {
        this.queues.delete(key);
      }
    }
  }
}
