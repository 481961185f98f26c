import { MAX_PHOTO_EDGE_PIXELS } from '@woolgather/domain/limits';
import sharp, {
  type FailOnOptions,
  type ResizeOptions,
  type Sharp,
} from 'sharp';

/** Limits the longer edge. */
export const FULL_SIZE: ResizeOptions = {
  width: MAX_PHOTO_EDGE_PIXELS,
  height: MAX_PHOTO_EDGE_PIXELS,
  fit: 'inside',
  withoutEnlargement: true,
};

/** Limits the shorter edge, since a card crops its picture. */
export const THUMBNAIL_SIZE: ResizeOptions = {
  width: 440,
  height: 440,
  fit: 'outside',
  withoutEnlargement: true,
};

/**
 * Turns a photo upright and fits it into `FULL_SIZE`. `source` is its bytes or path. Warnings are tolerated by default,
 * since some cameras write JPEGs that decode completely but with them.
 */
export function resizePhoto(
  source: Uint8Array | string,
  failOn: FailOnOptions = 'error',
): Sharp {
  return sharp(source, { failOn }).autoOrient().resize(FULL_SIZE);
}
