import { expect, test } from 'vitest';
import { TimeSlicer } from './time-slicer.ts';

test('a long loop lets the event loop run, and stops once its signal aborts', async () => {
  const caller = new AbortController();
  setImmediate(() => caller.abort('left'));

  await expect(
    new TimeSlicer(caller.signal).visitItems(Array(1_000_000), () => {}),
  ).rejects.toBe('left');
});
