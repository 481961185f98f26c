import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import type { MediaStore } from './media-store.ts';

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return null;
}

export function createDiskMediaStore(rootDirectory: string): MediaStore {
  // Keys are random, so their first characters spread the files evenly over subdirectories.
  const getPath = (key: string) => resolve(rootDirectory, key.slice(0, 2), key);

  return {
    async writeFile(key, content) {
      const directory = dirname(getPath(key));
      const temporaryPath = join(directory, `${randomUUID()}.tmp`);
      await mkdir(directory, { recursive: true });
      try {
        await writeFile(temporaryPath, content, { flush: true });
        await rename(temporaryPath, getPath(key));
      } catch (error) {
        await rm(temporaryPath, { force: true });
        throw error;
      }
    },

    getFileSize: key =>
      stat(getPath(key)).then(({ size }) => size, ignoreMissingFile),

    readFile: (key, range) =>
      open(getPath(key)).then(
        file => file.createReadStream(range),
        ignoreMissingFile,
      ),

    deleteFile: key => rm(getPath(key), { force: true }),
  };
}
