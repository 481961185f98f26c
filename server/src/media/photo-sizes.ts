import { MAX_PHOTO_EDGE_PIXELS } from '@woolgather/domain/limits';
import type { ResizeOptions } from 'sharp';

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
