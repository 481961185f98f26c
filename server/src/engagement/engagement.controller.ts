import { Body, Delete, Get, Inject, Post, Put, Query } from '@nestjs/common';
import {
  commentSchema,
  likeStateSchema,
  type Comment,
  type LikeState,
} from '@woolgather/domain/engagement/records';
import {
  createCommentSchema,
  type CreateCommentRequest,
} from '@woolgather/domain/engagement/requests';
import type { EngagementTargetType } from '@woolgather/domain/engagement/targets';
import {
  definePage,
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@woolgather/domain/pagination';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, Returns } from '../core/http/decorators.ts';
import { CommentsService } from './comments.service.ts';
import { LikesService } from './likes.service.ts';

/** The like and comment routes. A feature mounts them under its own path with a `@Controller` subclass. */
export abstract class EngagementController {
  protected abstract readonly targetType: EngagementTargetType;

  @Inject() private readonly likes!: LikesService;
  @Inject() private readonly comments!: CommentsService;

  @Put(':id/like')
  @Access('member')
  @RateLimited('frequent')
  @Returns(likeStateSchema)
  addLike(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
  ): Promise<LikeState> {
    return this.likes.addLike(viewer, { type: this.targetType, id });
  }

  @Delete(':id/like')
  @Access('member')
  @RateLimited('frequent')
  @Returns(likeStateSchema)
  removeLike(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
  ): Promise<LikeState> {
    return this.likes.removeLike(viewer, { type: this.targetType, id });
  }

  @Get(':id/comments')
  @Access('member')
  @Returns(definePage(commentSchema))
  listComments(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Comment>> {
    return this.comments.listComments(
      viewer,
      { type: this.targetType, id },
      query,
    );
  }

  @Post(':id/comments')
  @Access('verified')
  @RateLimited('frequent')
  @Returns(commentSchema, 201)
  createComment(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Body({ schema: createCommentSchema }) request: CreateCommentRequest,
  ): Promise<Comment> {
    return this.comments.createComment(
      viewer,
      { type: this.targetType, id },
      request,
    );
  }
}
