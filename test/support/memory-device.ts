import { DownloadStatusError } from '../../src/device/files.ts';

export function createEmitter() {
  const listeners = new Set<(value?) => void>();
  return {
    emit: (value?) => listeners.forEach(listener => listener(value)),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function createConnectivity() {
  const { emit, subscribe } = createEmitter();
  let isOnline = true;
  return {
    subscribe,
    isOnline: () => isOnline,
    setOnline(value: boolean) {
      isOnline = value;
      emit();
    },
  };
}

/** The app's `KeyValueStorage`. */
export function createMemoryStorage(initialRows: Record<string, string> = {}) {
  const rows = new Map(Object.entries(initialRows));
  return {
    rows,
    getAllKeys: async () => [...rows.keys()],
    getMany: async (keys: string[]) =>
      Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
    async setMany(entries: Record<string, string>) {
      Object.entries(entries).forEach(([key, value]) => rows.set(key, value));
    },
    async removeMany(keys: string[]) {
      keys.forEach(key => rows.delete(key));
    },
  };
}

/** The app's `FileStore`. A file's URI is its path, and `contents` also holds the files that a test picks. */
export function createMemoryFiles() {
  const contents = new Map<string, Buffer>();
  const writeFile = async (path: string, content) =>
    contents.set(path, Buffer.from(content)).get(path).length;
  return {
    contents,
    getUri: (path: string) => path,
    copy: (uri: string, path: string) => writeFile(path, contents.get(uri)),
    async download(url: string, path: string, headers?, body?) {
      const response = await fetch(url, {
        method: body ? 'POST' : 'GET',
        headers,
        body,
      });
      if (!response.ok) {
        throw new DownloadStatusError(response.status);
      }
      return writeFile(path, await response.arrayBuffer());
    },
    writeText: writeFile,
    readText: async (path: string) => contents.get(path).toString(),
    getFreeBytes: async () => 1e9,
    async remove(directory: string) {
      [...contents.keys()]
        .filter(path => path.startsWith(directory))
        .forEach(path => contents.delete(path));
    },
  };
}

/** The part of a `Device` that the store uses. */
export function createMemoryDevice() {
  return {
    billing: null,
    connectivity: createConnectivity(),
    files: createMemoryFiles(),
    storage: createMemoryStorage(),
  };
}
