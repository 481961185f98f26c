import { Controller, Post, Req } from '@nestjs/common';
import { photoSchema } from '@woolgather/domain/media/records';
import type { FastifyRequest } from 'fastify';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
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
    @CurrentViewer() viewer: Viewer,
    @Req() request: FastifyRequest,
  ): Promise<object> {
    return this.receiver.receiveUpload(viewer, readFileChunks(request));
  }
}
