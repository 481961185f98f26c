import { jest } from '@jest/globals';

/** The text of each file, by its absolute path. */
export const storedFiles = new Map();

/** The file methods of blob-util's native half. Like iOS, it refuses to overwrite by a move. */
export const fileSystemModule = {
  getConstants: () => ({ DocumentDir: '/documents', CacheDir: '/cache' }),
  cp: jest.fn((_source, _destination, callback) => callback(null)),
  exists: (path, callback) => callback(storedFiles.has(path)),
  mkdir: async () => {},
  mv(source, destination, callback) {
    if (storedFiles.has(destination)) {
      return callback('The destination exists');
    }
    storedFiles.set(destination, storedFiles.get(source));
    storedFiles.delete(source);
    return callback(null);
  },
  stat: jest.fn((path, callback) =>
    callback(null, { size: String(storedFiles.get(path).length) }),
  ),
  unlink(path, callback) {
    storedFiles.delete(path);
    callback(null);
  },
  async writeFile(path, encoding, data, _transformFile, shouldAppend) {
    const text = encoding === 'uri' ? storedFiles.get(data) : data;
    storedFiles.set(path, (shouldAppend ? storedFiles.get(path) : '') + text);
  },
};
