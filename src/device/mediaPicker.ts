import type { LocalFile } from './files';

export type MediaSource = 'camera' | 'library';

export interface LocalClip extends LocalFile {
  durationSeconds?: number;
}

export type PickResult<File extends LocalFile = LocalFile> =
  | { status: 'picked'; files: File[] }
  | { status: 'cancelled' | 'denied' | 'unavailable' };

/** Picked files are temporary: copy one to the `FileStore` to keep it. */
export interface MediaPicker {
  /** `maxEdgePixels` defaults to the size at which the server stores a photo. */
  pickPhotos(
    source: MediaSource,
    maxCount: number,
    maxEdgePixels?: number,
  ): Promise<PickResult>;
  pickClip(source: MediaSource): Promise<PickResult<LocalClip>>;
  /** Opens the system page where a denied permission can be granted. */
  openSettings(): Promise<void>;
}
