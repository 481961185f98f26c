import { createReadStream } from 'node:fs';
import { Injectable } from '@nestjs/common';
import { MAX_PHOTO_PIXELS } from '@woolgather/domain/limits';
import sharp, { type FailOnOptions, type Metadata } from 'sharp';
import {
  ApiError,
  TooLargeError,
  UnsupportedFileError,
} from '../core/errors.ts';
import { runWithTemporaryFile } from '../core/temporary-files.ts';
import { CostlyWork } from '../core/work/costly-work.ts';
import type { Requester } from '../core/work/work-queue.ts';
import { decodeInChildProcess, needsIsolation } from './isolated-decoding.ts';
import { resizePhoto, THUMBNAIL_SIZE } from './photo-sizes.ts';

const JPEG_END_MARKER = Buffer.from([0xff, 0xd9]);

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
  failOn?: FailOnOptions,
): Promise<ProcessedPhoto> {
  const { data: image, info } = await resizePhoto(source, failOn)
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

async function readMetadata(path: string): Promise<Metadata> {
  const metadata = await sharp(path, {
    limitInputPixels: false,
    failOn: 'error',
  }).metadata();
  if (metadata.width * metadata.height > MAX_PHOTO_PIXELS) {
    throw new TooLargeError(
      `Photos can be up to ${MAX_PHOTO_PIXELS / 1e6} megapixels`,
    );
  }
  return metadata;
}

async function* readWithEndMarker(path: string): AsyncGenerator<Buffer> {
  yield* createReadStream(path);
  yield JPEG_END_MARKER;
}

@Injectable()
export class PhotoProcessor {
  constructor(private readonly costlyWork: CostlyWork) {}

  /** Turns a photo upright, converts it to sRGB, removes its metadata and resizes it. `source` is its bytes or path. */
  async processPhoto(
    requester: Requester,
    source: Buffer | string,
  ): Promise<ProcessedPhoto> {
    if (Buffer.isBuffer(source)) {
      return runWithTemporaryFile(source, path =>
        this.processPhoto(requester, path),
      );
    }
    try {
      const metadata = await readMetadata(source);
      return await this.convertPhoto(
        requester,
        source,
        metadata,
        'error',
      ).catch(error => {
        if (error instanceof ApiError || metadata.format !== 'jpeg') {
          throw error;
        }
        // Some phones omit the end marker. With one added, only a JPEG that also lacks pixels gives a warning.
        return runWithTemporaryFile(readWithEndMarker(source), path =>
          this.convertPhoto(requester, path, metadata, 'warning'),
        );
      });
    } catch (error) {
      throw error instanceof ApiError
        ? error
        : new UnsupportedFileError('This photo is damaged and can’t be opened');
    }
  }

  private async convertPhoto(
    requester: Requester,
    path: string,
    metadata: Metadata,
    failOn: FailOnOptions,
  ): Promise<ProcessedPhoto> {
    const source = needsIsolation(metadata)
      ? await this.costlyWork.runTask('decoders', requester, signal =>
          decodeInChildProcess(path, failOn, signal),
        )
      : path;
    return this.costlyWork.runTask('images', requester, () =>
      encodePhoto(source, failOn),
    );
  }
}
