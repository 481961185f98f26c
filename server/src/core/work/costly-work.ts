import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Settings } from '../settings.ts';
import type { ThreadTask } from './thread-task.ts';
import {
  WorkQueue,
  type QueueLimits,
  type Requester,
  type Task,
} from './work-queue.ts';
import { WorkerThread } from './worker-thread.ts';

/** Tasks of like length share a queue, so that a short one never waits behind a long one. */
const QUEUE_LIMITS = {
  /** Suggestions, and each page of a large reply. Leaves most of the connection pool free. */
  queries: { concurrency: 3, timeoutSeconds: 10 },
  /** sharp in this process. Leaves two of libuv's four threads for files, compression and password hashes. */
  images: { concurrency: 2, timeoutSeconds: 60 },
  /** Recolored covers, which take milliseconds. A screen of cards requests them together. */
  previews: { concurrency: 1, timeoutSeconds: 10 },
  /** Child processes that take seconds: decoding a HEIC, probing a clip. */
  decoders: { concurrency: 2, timeoutSeconds: 60 },
  /** Storing a whole stash. */
  imports: { concurrency: 2, timeoutSeconds: 120 },
  /** Reading a whole account. */
  exports: { concurrency: 2, timeoutSeconds: 600 },
  /** The worker thread. A second one at its heap limit would take the process past 400 MB. */
  thread: { concurrency: 1, timeoutSeconds: 60 },
} satisfies Record<string, QueueLimits>;

type QueueName = keyof typeof QUEUE_LIMITS;

/**
 * Runs all work whose cost a member controls. It is queued per member, has a timeout, and is aborted when its caller
 * leaves. Call it outside a transaction, and never from a task of the same queue.
 */
@Injectable()
export class CostlyWork implements OnApplicationShutdown {
  readonly queues = Object.fromEntries(
    Object.entries(QUEUE_LIMITS).map(([name, limits]) => [
      name,
      new WorkQueue(name, limits),
    ]),
  ) as Record<QueueName, WorkQueue>;

  private readonly thread: WorkerThread;

  constructor(settings: Settings) {
    this.thread = new WorkerThread(settings);
  }

  /** For work that waits on the database, sharp or a child process, or that yields every millisecond or two. */
  runTask<Result>(
    queueName: Exclude<QueueName, 'thread'>,
    requester: Requester,
    task: Task<Result>,
  ): Promise<Result> {
    return this.queues[queueName].runTask(requester, task);
  }

  /** For JavaScript that would hold the event loop. `input` and the result are copied, so pass bulk data as bytes or a path. */
  runInThread<Input, Result>(
    requester: Requester,
    task: ThreadTask<Input, Result>,
    input: Input,
  ): Promise<Result> {
    return this.queues.thread.runTask(requester, signal =>
      this.thread.runTask(task, input, signal),
    );
  }

  onApplicationShutdown(): Promise<void> {
    return this.thread.close();
  }
}
