import { expect, test } from 'vitest';
import { TOO_MUCH_CONTENT } from './parsing/file-errors.ts';
import { parseWithTimeout } from './preview.worker.ts';

test('a file that is not parsed within the timeout is refused', () => {
  const bytes = Buffer.from(
    `Weight,Yards,Skeins${'\nDK,100,1'.repeat(10_000)}`,
  );
  expect(() => parseWithTimeout(bytes, 1)).toThrow(TOO_MUCH_CONTENT.message);
});
