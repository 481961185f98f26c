import { Controller, Delete } from '@nestjs/common';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, ReturnsNothing } from '../core/http/decorators.ts';
import { CommentsService } from './comments.service.ts';

@Controller('comments')
export class CommentsController {
  constructor(private readonly comments: CommentsService) {}

  @Delete(':id')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  deleteComment(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
  ): Promise<void> {
    return this.comments.deleteComment(viewer, id);
  }
}
