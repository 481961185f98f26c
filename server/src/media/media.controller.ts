import { Controller, Post, Query, Req } from '@nestjs/common';
import { photoSchema } from '@woolgather/domain/media/records';
import {
  uploadQuerySchema,
  type UploadQuery,
} from '@woolgather/domain/media/requests';
import type { FastifyRequest } from 'fastify';
import {
  Access,
  CurrentCaller,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Caller } from '../access/viewer.ts';
import { Returns } from '../core/http/decorators.ts';
import { AcceptsFile, readFileChunks } from '../core/http/multipart.ts';
import { UploadReceiver } from './upload-receiver.ts';

@Controller('media')
export class MediaController {
  constructor(private readonly receiver: UploadReceiver) {}

  // An unverified member may keep a stash with photos. The routes that show a photo to others need verification.
  @Post()
  @Access('member')
  @RateLimited('continuous')
  @AcceptsFile()
  @Returns(photoSchema, 201)
  uploadFile(
    @CurrentCaller() caller: Caller,
    @Query({ schema: uploadQuerySchema }) { kind }: UploadQuery,
    @Req() request: FastifyRequest,
  ): Promise<object> {
    return this.receiver.receiveUpload(
      caller,
      readFileChunks(request),
      this.receiver.getAcceptedMedia(kind),
    );
  }
}
