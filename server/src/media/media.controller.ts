import {
  Controller,
  Get,
  Headers,
  Param,
  Post,
  Req,
  Res,
} from '@nestjs/common';
import { photoSchema } from '@woolgather/domain/media/records';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRange from 'range-parser';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { ApiError, NotFoundError, UnavailableError } from '../core/errors.ts';
import { Returns } from '../core/http/decorators.ts';
import { AcceptsFile, readFileChunks } from '../core/http/multipart.ts';
import { getServedContentType } from './media-keys.ts';
import { MediaStore, type ByteRange } from './media-store.ts';
import { UploadReceiver } from './upload-receiver.ts';

const UNSATISFIABLE_RANGE = -1;

/** Returns undefined to send the whole file, which HTTP allows for a malformed or multipart range. */
function getByteRange(
  rangeHeader: string,
  fileSize: number,
): ByteRange | 'unsatisfiable' | undefined {
  const ranges = parseRange(fileSize, rangeHeader, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    return 'unsatisfiable';
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}

async function resolveStoreResult<Result>(
  operation: Promise<Result | null>,
): Promise<Result> {
  const result = await operation.catch(error => {
    throw new UnavailableError('This file can’t be loaded right now', error);
  });
  if (result === null) {
    throw new NotFoundError();
  }
  return result;
}

@Controller('media')
export class MediaController {
  constructor(
    private readonly receiver: UploadReceiver,
    private readonly store: MediaStore,
  ) {}

  // An unverified member may keep a stash with photos. The routes that show a photo to others need verification.
  @Post()
  @Access('member')
  @RateLimited('continuous')
  @AcceptsFile()
  @Returns(photoSchema, 201)
  uploadFile(
    @CurrentViewer() viewer: Viewer,
    @Req() request: FastifyRequest,
  ): Promise<object> {
    return this.receiver.receiveUpload(viewer, readFileChunks(request));
  }

  @Get(':key')
  @Access('guest')
  async sendFile(
    @Param('key') key: string,
    @Headers('range') rangeHeader: string | undefined,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const contentType = getServedContentType(key);
    if (!contentType) {
      throw new NotFoundError();
    }
    const fileSize = await resolveStoreResult(this.store.getFileSize(key));
    const range = getByteRange(rangeHeader ?? '', fileSize);
    if (range === 'unsatisfiable') {
      reply.header('content-range', `bytes */${fileSize}`);
      throw new ApiError(
        416,
        'invalid_range',
        'This part of the file doesn’t exist',
      );
    }
    const content = await resolveStoreResult(this.store.readFile(key, range));
    if (range) {
      reply
        .status(206)
        .header(
          'content-range',
          `bytes ${range.start}-${range.end}/${fileSize}`,
        );
    }
    await reply
      .headers({
        'content-type': contentType,
        'content-length': range ? range.end - range.start + 1 : fileSize,
        'accept-ranges': 'bytes',
        'cache-control': 'public, max-age=31536000, immutable',
        'x-content-type-options': 'nosniff',
      })
      .send(content);
  }
}
