import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { TooManyRequestsError } from '../errors.ts';
import { KeyedLimiter } from './keyed-limiter.ts';

/** Queues a task for each key. A task runs until the test settles it through `started`. */
function queueTasks(limiter, keys) {
  const started = [];
  Promise.allSettled(
    keys.map((key, index) =>
      limiter.runTask(
        key,
        () =>
          new Promise((resolve, reject) =>
            started.push({ index, resolve, reject }),
          ),
      ),
    ),
  );
  const listStartedIndexes = async () => {
    await setImmediate();
    return started.map(task => task.index);
  };
  return { started, listStartedIndexes };
}

test('a full key does not delay another', async () => {
  const { listStartedIndexes } = queueTasks(new KeyedLimiter(2, 9), [
    ...'aaab',
  ]);
  expect(await listStartedIndexes()).toEqual([0, 1, 3]);
});

test.each(['resolve', 'reject'])(
  'a task that ends by %s starts only the oldest waiting one',
  async outcome => {
    const { started, listStartedIndexes } = queueTasks(new KeyedLimiter(1, 9), [
      ...'aaa',
    ]);
    started[0][outcome]();
    expect(await listStartedIndexes()).toEqual([0, 1]);
  },
);

test('a task past maxTaskCount is refused', async () => {
  const limiter = new KeyedLimiter(1, 2);
  queueTasks(limiter, [...'aa']);
  await expect(limiter.runTask('a', async () => {})).rejects.toThrow(
    TooManyRequestsError,
  );
});
