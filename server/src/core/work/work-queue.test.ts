import { once } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { Logger } from '@nestjs/common';
import { expect, test, vi } from 'vitest';
import { WorkQueue } from './work-queue.ts';

function createQueue(limits = {}) {
  return new WorkQueue('test', {
    concurrency: 1,
    timeoutSeconds: 60,
    ...limits,
  });
}

async function runUntilAborted(signal) {
  await once(signal, 'abort');
  throw new Error('aborted');
}

test('a member with many tasks waiting does not hold up another', async () => {
  const queue = createQueue();
  const startedIds = [];

  await Promise.all(
    ['a', 'a', 'a', 'b'].map(id =>
      queue.runTask({ id }, async () => {
        startedIds.push(id);
        await setImmediate();
      }),
    ),
  );

  expect(startedIds).toEqual(['a', 'b', 'a', 'a']);
});

test('one member takes one slot', async () => {
  const queue = createQueue({ concurrency: 3 });

  const runningCounts = await Promise.all(
    [1, 2, 3].map(() =>
      queue.runTask({ id: 'a' }, async () => {
        await setImmediate();
        return queue.runningCount;
      }),
    ),
  );

  expect(runningCounts).toEqual([1, 1, 1]);
});

test('a caller that leaves stops its running task and skips its waiting one', async () => {
  const queue = createQueue();
  const caller = new AbortController();
  const task = vi.fn(runUntilAborted);
  const outcomes = Promise.allSettled(
    [1, 2].map(() => queue.runTask({ id: 'a', signal: caller.signal }, task)),
  );
  await setImmediate();

  caller.abort('left');

  expect((await outcomes).map(({ reason }) => reason)).toEqual([
    'left',
    'left',
  ]);
  expect(task).toHaveBeenCalledTimes(1);
});

test('a task past its timeout is stopped and logged', async () => {
  const warn = vi.spyOn(Logger.prototype, 'warn').mockReturnValue();

  await expect(
    createQueue({ timeoutSeconds: 0.01 }).runTask({ id: 'a' }, runUntilAborted),
  ).rejects.toMatchObject({ status: 503 });
  expect(warn).toHaveBeenCalledWith('A task of queue test exceeded 0.01 s');
});

test('a member with too many tasks waiting is refused', async () => {
  const queue = createQueue();

  const outcomes = await Promise.allSettled(
    Array.from({ length: 257 }, () =>
      queue.runTask({ id: 'a' }, async () => {}),
    ),
  );

  expect(outcomes.flatMap(({ reason }) => reason?.status ?? [])).toEqual([429]);
});
