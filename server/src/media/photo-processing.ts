import { readFile } from 'node:fs/promises';
import { MAX_PHOTO_PIXELS } from '@woolgather/domain/limits';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {
  ApiError,
  TooLargeError,
  UnsupportedFileError,
} from '../core/errors.ts';
import { convertHeicToPng } from './heic-decoding.ts';
import { FULL_SIZE, THUMBNAIL_SIZE } from './photo-sizes.ts';

// Bounds memory, and leaves two of libuv's four threads for file reads and password hashes.
const limitConcurrency = pLimit(2);

// Each photo is read once, so libvips' cache would only hold memory and open files.
sharp.cache(false);

export interface ProcessedPhoto {
  /** JPEG. */
  image: Buffer;
  /** WebP. */
  thumbnail: Buffer;
  width: number;
  height: number;
}

/** `image` must be upright. */
export function createThumbnail(image: Buffer): Promise<Buffer> {
  return sharp(image)
    .resize(THUMBNAIL_SIZE)
    .webp({ quality: 55, effort: 2 })
    .toBuffer();
}

async function convertPhoto(source: Buffer | string): Promise<ProcessedPhoto> {
  const { width, height, compression } = await sharp(source, {
    limitInputPixels: false,
    failOn: 'error',
  }).metadata();
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new TooLargeError(
      `Photos can be up to ${MAX_PHOTO_PIXELS / 1e6} megapixels`,
    );
  }
  let decodableSource: Uint8Array | string = source;
  if (compression === 'hevc') {
    const heic = Buffer.isBuffer(source) ? source : await readFile(source);
    decodableSource = await convertHeicToPng(heic);
  }
  // Some cameras write JPEGs that decode completely but with warnings.
  const { data: image, info } = await sharp(decodableSource, {
    failOn: 'error',
  })
    .autoOrient()
    .resize(FULL_SIZE)
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true });
  return {
    image,
    thumbnail: await createThumbnail(image),
    width: info.width,
    height: info.height,
  };
}

/** Turns a photo upright, converts it to sRGB, removes its metadata and resizes it. `source` is its bytes or path. */
export async function processPhoto(
  source: Buffer | string,
): Promise<ProcessedPhoto> {
  try {
    return await limitConcurrency(convertPhoto, source);
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new UnsupportedFileError('This photo is damaged and can’t be opened');
  }
}
