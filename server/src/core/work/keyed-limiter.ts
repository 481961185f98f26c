import { TooManyRequestsError } from '../errors.ts';

// Not p-limit: most requests create a queue, and its accessors outlive minor garbage collections.
interface KeyQueue {
  /** Running and waiting. */
  taskCount: number;
  startCallbacks: (() => void)[];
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
    const queue = this.queues.get(key) ?? { taskCount: 0, startCallbacks: [] };
    if (queue.taskCount >= this.maxTaskCount) {
      throw new TooManyRequestsError();
    }
    this.queues.set(key, queue);
    queue.taskCount++;
    if (queue.taskCount > this.concurrency) {
      await new Promise<void>(resolve => queue.startCallbacks.push(resolve));
    }
    try {
      return await task();
    } finally {
      queue.startCallbacks.shift()?.();
      queue.taskCount--;
      if (queue.taskCount === 0) {
        this.queues.delete(key);
      }
    }
  }
}
