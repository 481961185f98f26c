export interface LocalFile {
  uri: string;
  name: string;
  /** MIME type. Android refuses a multipart file without one. */
  type: string;
}

/** The server answered a download with another status than 200. */
export class DownloadStatusError extends Error {
  readonly status: number;

  constructor(status: number) {
    super(`The download returned status ${status}`);
    this.status = status;
  }
}

/**
 * Files that survive a restart and an app update. Paths are relative, because iOS moves the app's container on update,
 * and start with the owner's user id. Writes create parent directories and replace an existing file.
 */
export interface FileStore {
  /** The result is valid until the app restarts: persist `path` instead. */
  getUri(path: string): string;
  copy(sourceUri: string, path: string): Promise<void>;
  /** Resolves to the size in bytes. On failure, leaves `path` as it was. `postBody` makes the request a POST. */
  download(
    url: string,
    path: string,
    headers?: Record<string, string>,
    postBody?: string,
  ): Promise<number>;
  /** Writes UTF-8. Resolves to the size in bytes. */
  writeText(path: string, text: string): Promise<number>;
  readText(path: string): Promise<string>;
  getFreeBytes(): Promise<number>;
  /** Removes a file, or a directory recursively. Does nothing if `path` is absent. */
  remove(path: string): Promise<void>;
}
