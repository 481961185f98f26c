import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Injectable } from '@nestjs/common';
import {
  convertToMegabytes,
  MAX_PHOTO_BYTES,
  RATE_LIMITS,
} from '@woolgather/domain/limits';
import { fileTypeFromBuffer, type FileTypeResult } from 'file-type';
import type { Viewer } from '../access/viewer.ts';
import { TooLargeError, UnsupportedFileError } from '../core/errors.ts';
import { RateLimiter } from '../core/rate-limits/rate-limiter.ts';
import { UploadsService } from './uploads.service.ts';

// The sample size that file-type documents as enough for detection.
const HEADER_BYTES = 4100;

export const PHOTO_TYPE_PATTERN =
  /^image\/(jpeg|a?png|webp|gif|tiff|avif|hei[cf](-sequence)?)$/;

/** Handles one kind of file. */
export interface UploadHandler {
  /** Tested against the MIME type detected from the file's bytes. */
  typePattern: RegExp;
  maxBytes: number;
  tooLargeMessage: string;
  /** Returns the response body. The temporary file at `path` is deleted afterwards. */
  storeFile(
    ownerId: string,
    path: string,
    type: FileTypeResult,
  ): Promise<object>;
}

export interface AcceptedUploads {
  handlers: UploadHandler[];
  unsupportedMessage: string;
}

/** Leaves `chunks` open at the first byte after the returned ones. */
async function readHeader(chunks: AsyncGenerator<Buffer>): Promise<Buffer> {
  let header = Buffer.alloc(0);
  while (header.length < HEADER_BYTES) {
    const { done, value } = await chunks.next();
    if (done) {
      break;
    }
    header = Buffer.concat([header, value]);
  }
  return header;
}

async function* limitFileSize(
  header: Buffer,
  chunks: AsyncGenerator<Buffer>,
  handler: UploadHandler,
): AsyncGenerator<Buffer> {
  yield header;
  let byteCount = header.length;
  for await (const chunk of chunks) {
    byteCount += chunk.length;
    if (byteCount > handler.maxBytes) {
      throw new TooLargeError(handler.tooLargeMessage);
    }
    yield chunk;
  }
}

/** Streams an upload to a temporary file, so that slow or waiting uploads hold no memory. */
@Injectable()
export class UploadReceiver {
  /** What `POST /media` takes. */
  private readonly mediaUploads: AcceptedUploads = {
    handlers: [],
    unsupportedMessage:
      'This type of file isn’t supported. Choose a photo or a video',
  };

  constructor(
    private readonly rateLimiter: RateLimiter,
    uploads: UploadsService,
  ) {
    this.registerHandler({
      typePattern: PHOTO_TYPE_PATTERN,
      maxBytes: MAX_PHOTO_BYTES,
      tooLargeMessage: `Photos can be up to ${convertToMegabytes(MAX_PHOTO_BYTES)} MB`,
      storeFile: (ownerId, path) => uploads.storePhoto(ownerId, path),
    });
  }

  registerHandler(handler: UploadHandler): void {
    this.mediaUploads.handlers.push(handler);
  }

  async receiveUpload(
    viewer: Viewer,
    chunks: AsyncGenerator<Buffer>,
    { handlers, unsupportedMessage }: AcceptedUploads = this.mediaUploads,
  ): Promise<object> {
    await this.rateLimiter.consumeAttempt(
      `uploads:${viewer.id}`,
      RATE_LIMITS.uploads,
    );
    const path = join(tmpdir(), `woolgather-upload-${randomUUID()}`);
    try {
      const header = await readHeader(chunks);
      // file-type throws on some truncated headers.
      const type = await fileTypeFromBuffer(header).catch(() => undefined);
      const handler =
        type && handlers.find(({ typePattern }) => typePattern.test(type.mime));
      if (!handler) {
        throw new UnsupportedFileError(unsupportedMessage);
      }
      await writeFile(path, limitFileSize(header, chunks, handler), {
        mode: 0o600,
      });
      return await handler.storeFile(viewer.id, path, type);
    } finally {
      await chunks.return(undefined);
      await rm(path, { force: true });
    }
  }
}
