import { randomUUID } from 'node:crypto';
import { open, rm, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Readable } from 'node:stream';

type FileContent = Parameters<typeof writeFile>[1];

/** `TemporaryFileSweeper` deletes a file of this name that a killed process left. */
function createTemporaryPath(): string {
  return join(tmpdir(), `woolgather-upload-${randomUUID()}`);
}

/** Writes `content` to a file that lasts until `work` settles, so that a slow or waiting request holds no memory. */
export async function runWithTemporaryFile<Result>(
  content: FileContent,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const path = createTemporaryPath();
  try {
    await writeFile(path, content, { mode: 0o600 });
    return await work(path);
  } finally {
    await rm(path, { force: true });
  }
}

/** Returns what `produce` writes, from a temporary file, so that a slow download holds neither memory nor a connection. */
export async function spoolContent(
  produce: (write: (content: FileContent) => Promise<void>) => Promise<void>,
): Promise<Readable> {
  const path = createTemporaryPath();
  const file = await open(path, 'wx+', 0o600);
  try {
    // The data then lasts only until the stream closes the handle, even after a crash.
    await unlink(path);
    await produce(content => writeFile(file, content));
    return file.createReadStream({ start: 0 });
  } catch (error) {
    await file.close();
    throw error;
  }
}
