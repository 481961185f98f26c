import BlobUtil from 'react-native-blob-util';
import { v4 as createUuid } from 'uuid';
import { DownloadStatusError, type FileStore } from '../files';

const STALL_TIMEOUT_MS = 30_000;
const FILE_SCHEME = 'file://';

const { fs } = BlobUtil;

function resolvePath(path: string): string {
  return `${fs.dirs.DocumentDir}/${path}`;
}

/** blob-util takes a plain path on iOS. On Android it also takes a content URI. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

export async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await fs.exists(absolutePath)) {
    await fs.unlink(absolutePath);
  }
}

/** Creates the parent directory and removes any existing file, which iOS refuses to overwrite. */
async function prepareDestination(path: string): Promise<string> {
  const destination = resolvePath(path);
  const directory = destination.slice(0, destination.lastIndexOf('/'));
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // mkdir rejects when the directory exists, and checking first would race with a parallel write.
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  }
  await removeIfPresent(destination);
  return destination;
}

/** Resolves to the response's status. On Android blob-util ignores its `timeout` once it writes to a file. */
async function fetchToFile(
  url: string,
  path: string,
  headers?: Record<string, string>,
  postBody?: string,
): Promise<number> {
  const task = BlobUtil.config({ path }).fetch(
    postBody ? 'POST' : 'GET',
    url,
    headers,
    postBody,
  );
  const startTimer = () => setTimeout(() => task.cancel(), STALL_TIMEOUT_MS);
  let timer = startTimer();
  task.progress(() => {
    clearTimeout(timer);
    timer = startTimer();
  });
  try {
    return (await task).info().status;
  } finally {
    clearTimeout(timer);
  }
}

export const nativeFiles: FileStore = {
  getUri: path => FILE_SCHEME + resolvePath(path),

  async copy(sourceUri, path) {
    await fs.cp(convertUriToPath(sourceUri), await prepareDestination(path));
  },

  async download(url, path, headers, postBody) {
    // An HTTP error resolves and writes its body to the file.
    const temporaryPath = `${fs.dirs.CacheDir}/${createUuid()}`;
    try {
      const status = await fetchToFile(url, temporaryPath, headers, postBody);
      if (status !== 200) {
        throw new DownloadStatusError(status);
      }
      const { size } = await fs.stat(temporaryPath);
      await fs.mv(temporaryPath, await prepareDestination(path));
      return Number(size);
    } finally {
      await removeIfPresent(temporaryPath);
    }
  },

  async writeText(path, text) {
    const destination = await prepareDestination(path);
    await fs.writeFile(destination, text, 'utf8');
    const { size } = await fs.stat(destination);
    return Number(size);
  },

  readText: path => fs.readFile(resolvePath(path), 'utf8'),

  async getFreeBytes() {
    // iOS reports `free`, and Android `internal_free`.
    const space = await fs.df();
    return Number(space.free ?? space.internal_free);
  },

  remove: path => removeIfPresent(resolvePath(path)),
};
