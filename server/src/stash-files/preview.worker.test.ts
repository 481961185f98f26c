import { expect, test } from 'vitest';
import { TOO_MUCH_CONTENT } from './parsing/file-errors.ts';
import { buildPreview } from './preview.worker.ts';

test('a file that is not parsed within the timeout is refused', () => {
  const bytes = Buffer.from(
    `Weight,Yards,Skeins${'\nDK,100,1'.repeat(10_000)}`,
  );
  expect(
    buildPreview({ bytes, ownerId: 'owner', stash: [], timeoutMs: 1 }),
  ).toEqual({ refusal: TOO_MUCH_CONTENT });
});
