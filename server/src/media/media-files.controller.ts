import { Controller, Get, Headers, Param, Query, Res } from '@nestjs/common';
import { opaqueStringSchema } from '@woolgather/domain/validation/scalars';
import {
  defineObject,
  makeOptional,
  type Infer,
} from '@woolgather/domain/validation/schema';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { Access } from '../access/access.decorators.ts';
import { ApiError, NotFoundError, UnavailableError } from '../core/errors.ts';
import { MediaAccess } from './media-access.ts';
import { getServedContentType } from './media-keys.ts';
import { MediaStore, type ByteRange } from './media-store.ts';

/** No shared cache may keep a file, and a phone's cache learns of a removal within five minutes. */
export const MEDIA_CACHE_CONTROL = 'private, max-age=300';

const fileQuerySchema = defineObject({
  signature: makeOptional(opaqueStringSchema),
});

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
export class MediaFilesController {
  constructor(
    private readonly access: MediaAccess,
    private readonly store: MediaStore,
  ) {}

  @Get(':key')
  @Access('guest')
  async sendFile(
    @Param('key') key: string,
    @Query({ schema: fileQuerySchema })
    { signature }: Infer<typeof fileQuerySchema>,
    @Headers('range') rangeHeader: string | undefined,
    @Headers('if-none-match') cachedEtag: string | undefined,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const contentType = getServedContentType(key);
    const isAllowed =
      contentType &&
      (signature
        ? this.access.isSignatureValid(key, signature)
        : await this.access.isServed(key));
    if (!isAllowed) {
      throw new NotFoundError();
    }
    // A key's content never changes, so the key is its version.
    const cacheHeaders = {
      'cache-control': MEDIA_CACHE_CONTROL,
      etag: `"${key}"`,
    };
    if (cachedEtag === cacheHeaders.etag) {
      await reply.status(304).headers(cacheHeaders).send();
      return;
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
        ...cacheHeaders,
        'x-content-type-options': 'nosniff',
      })
      .send(content);
  }
}
