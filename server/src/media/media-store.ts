import type { Readable } from 'node:stream';

/** Both offsets are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Holds files by key. A key is a file name without a directory. */
export abstract class MediaStore {
  /** Resolves once the file is durable. A reader never sees a partial file. */
  abstract writeFile(key: string, content: Buffer | Readable): Promise<void>;

  /** Returns null if no file has `key`. */
  abstract getFileSize(key: string): Promise<number | null>;

  /** Returns null if no file has `key`. */
  abstract readFile(key: string, range?: ByteRange): Promise<Readable | null>;

  /** Succeeds if no file has `key`. */
  abstract deleteFile(key: string): Promise<void>;
}
