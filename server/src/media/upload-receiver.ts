import { Injectable } from '@nestjs/common';
import {
  convertToMegabytes,
  MAX_PHOTO_BYTES,
  RATE_LIMITS,
} from '@woolgather/domain/limits';
import type { MediaKind } from '@woolgather/domain/media/requests';
import { fileTypeFromBuffer, type FileTypeResult } from 'file-type';
import { UnsupportedFileError } from '../core/errors.ts';
import { limitByteCount } from '../core/http/request-bodies.ts';
import { RateLimiter } from '../core/rate-limits/rate-limiter.ts';
import { runWithTemporaryFile } from '../core/temporary-files.ts';
import type { Requester } from '../core/work/work-queue.ts';
import { UploadsService } from './uploads.service.ts';

// The sample size that file-type documents as enough for detection.
const HEADER_BYTES = 4100;

export const PHOTO_TYPE_PATTERN =
  /^image\/(jpeg|a?png|webp|gif|tiff|avif|hei[cf](-sequence)?)$/;

const UNSUPPORTED_MESSAGES = {
  photo: 'This file isn’t a photo. Choose another',
  clip: 'This file isn’t a video. Choose another',
  any: 'This type of file isn’t supported. Choose a photo or a video',
};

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
    signal?: AbortSignal,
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

async function* prependHeader(
  header: Buffer,
  chunks: AsyncGenerator<Buffer>,
): AsyncGenerator<Buffer> {
  yield header;
  yield* chunks;
}

/** Streams an upload to a temporary file, so that slow or waiting uploads hold no memory. */
@Injectable()
export class UploadReceiver {
  private readonly mediaHandlers = new Map<MediaKind, UploadHandler>();

  constructor(
    private readonly rateLimiter: RateLimiter,
    uploads: UploadsService,
  ) {
    this.registerHandler('photo', {
      typePattern: PHOTO_TYPE_PATTERN,
      maxBytes: MAX_PHOTO_BYTES,
      tooLargeMessage: `Photos can be up to ${convertToMegabytes(MAX_PHOTO_BYTES)} MB`,
      storeFile: (ownerId, path, _type, signal) =>
        uploads.storePhoto(ownerId, path, signal),
    });
  }

  registerHandler(kind: MediaKind, handler: UploadHandler): void {
    this.mediaHandlers.set(kind, handler);
  }

  /** What `POST /media` takes. */
  getAcceptedMedia(expectedKind?: MediaKind): AcceptedUploads {
    return {
      handlers: [...this.mediaHandlers]
        .filter(([kind]) => !expectedKind || kind === expectedKind)
        .map(([, handler]) => handler),
      unsupportedMessage: UNSUPPORTED_MESSAGES[expectedKind ?? 'any'],
    };
  }

  async receiveUpload(
    { id: ownerId, signal }: Requester,
    chunks: AsyncGenerator<Buffer>,
    { handlers, unsupportedMessage }: AcceptedUploads,
  ): Promise<object> {
    await this.rateLimiter.consumeAttempt(
      `uploads:${ownerId}`,
      RATE_LIMITS.uploads,
    );
    try {
      const header = await readHeader(chunks);
      // file-type throws on some truncated headers.
      const type = await fileTypeFromBuffer(header).catch(() => undefined);
      const handler =
        type && handlers.find(({ typePattern }) => typePattern.test(type.mime));
      if (!handler) {
        throw new UnsupportedFileError(unsupportedMessage);
      }
      return await runWithTemporaryFile(
        limitByteCount(
          prependHeader(header, chunks),
          handler.maxBytes,
          handler.tooLargeMessage,
        ),
        path => handler.storeFile(ownerId, path, type, signal),
      );
    } finally {
      await chunks.return(undefined);
    }
  }
}
