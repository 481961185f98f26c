import { MAX_PHOTO_PIXELS } from '@woolgather/domain/limits';
import pLimit from 'p-limit';
import sharp from 'sharp';
import {
  ApiError,
  TooLargeError,
  UnsupportedFileError,
} from '../core/errors.ts';
import { decodeInChildProcess, needsIsolation } from './isolated-decoding.ts';
import { resizePhoto, THUMBNAIL_SIZE } from './photo-sizes.ts';

// Bounds memory, and leaves two of libuv's four threads for file reads and password hashes.
const limitConversions = pLimit(2);

// A queue of its own, so that slow photos do not delay the ordinary ones.
const limitChildProcesses = pLimit(1);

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

/** All of sharp's work, with no limit on size or concurrency. */
export async function encodePhoto(
  source: Uint8Array | string,
): Promise<ProcessedPhoto> {
  const { data: image, info } = await resizePhoto(source)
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

async function convertPhoto(source: Buffer | string): Promise<ProcessedPhoto> {
  const metadata = await sharp(source, {
    limitInputPixels: false,
    failOn: 'error',
  }).metadata();
  if (metadata.width * metadata.height > MAX_PHOTO_PIXELS) {
    throw new TooLargeError(
      `Photos can be up to ${MAX_PHOTO_PIXELS / 1e6} megapixels`,
    );
  }
  const decodableSource = needsIsolation(metadata)
    ? await limitChildProcesses(decodeInChildProcess, source)
    : source;
  return limitConversions(encodePhoto, decodableSource);
}

/** Turns a photo upright, converts it to sRGB, removes its metadata and resizes it. `source` is its bytes or path. */
export async function processPhoto(
  source: Buffer | string,
): Promise<ProcessedPhoto> {
  try {
    return await convertPhoto(source);
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new UnsupportedFileError('This photo is damaged and can’t be opened');
  }
}
