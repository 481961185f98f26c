import type { LocalFile } from './files';

export interface ClipUpload {
  url: string;
  headers: Record<string, string>;
  file: LocalFile;
  signal?: AbortSignal;
  /** Receives the fraction done, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** Posts a clip as the multipart field `file`. Resolves for any status, and rejects if no response arrives. */
export type UploadClip = (
  upload: ClipUpload,
) => Promise<{ status: number; body: string }>;
