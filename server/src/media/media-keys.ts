import { randomBytes } from 'node:crypto';
import type { Photo } from '@woolgather/domain/media/records';
import type { MediaUrls } from '../core/media-urls.ts';

const KEY_PATTERN = /^[0-9a-f]{32}\.(\w+)$/;

/** A file with any other extension is stored but never served. */
const SERVED_CONTENT_TYPES = new Map([
  ['jpg', 'image/jpeg'],
  ['webp', 'image/webp'],
  ['mp4', 'video/mp4'],
]);

export interface StoredPhoto {
  key: string;
  width: number;
  height: number;
}

/** Unguessable, because a media URL needs no token. */
export function createMediaKey(extension: string): string {
  return `${randomBytes(16).toString('hex')}.${extension}`;
}

/** Returns undefined for a key that must not be served. */
export function getServedContentType(key: string): string | undefined {
  return SERVED_CONTENT_TYPES.get(KEY_PATTERN.exec(key)?.[1] ?? '');
}

/** The keys that the `uploads` row of a served file may have. A thumbnail's row is its photo's or its video's. */
export function listSourceKeys(key: string): string[] {
  const [name, extension] = key.split('.');
  return extension === 'webp' ? [`${name}.jpg`, `${name}.mp4`] : [key];
}

export function toPhoto(
  { key, width, height }: StoredPhoto,
  mediaUrls: MediaUrls,
): Photo {
  return {
    url: mediaUrls.getUrl(key),
    thumbUrl: mediaUrls.getThumbnailUrl(key),
    width,
    height,
  };
}
