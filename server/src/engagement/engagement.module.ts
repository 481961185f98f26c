import { Module } from '@nestjs/common';
import { CommentReader } from './comment-reader.ts';
import { CommentsController } from './comments.controller.ts';
import { CommentsService } from './comments.service.ts';
import { EngagementTargets } from './engagement-targets.ts';
import { LikesService } from './likes.service.ts';

const services = [EngagementTargets, LikesService, CommentsService];

@Module({
  controllers: [CommentsController],
  providers: [...services, CommentReader],
  exports: services,
})
export class EngagementModule {}
