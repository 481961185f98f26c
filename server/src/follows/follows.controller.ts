import { Controller, Delete, Get, Put, Query } from '@nestjs/common';
import {
  followListItemSchema,
  type FollowListItem,
} from '@woolgather/domain/follows/records';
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
import { IdParam, Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { FollowsService } from './follows.service.ts';

@Controller('follows/:userId')
export class FollowsController {
  constructor(private readonly follows: FollowsService) {}

  @Put()
  @Access('verified')
  @RateLimited('frequent')
  @ReturnsNothing()
  followUser(
    @CurrentViewer() viewer: Viewer,
    @IdParam('userId') userId: string,
  ): Promise<void> {
    return this.follows.followUser(viewer, userId);
  }

  @Delete()
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  unfollowUser(
    @CurrentViewer() viewer: Viewer,
    @IdParam('userId') userId: string,
  ): Promise<void> {
    return this.follows.unfollowUser(viewer, userId);
  }

  @Get('followers')
  @Access('member')
  @Returns(definePage(followListItemSchema))
  listFollowers(
    @CurrentViewer() viewer: Viewer,
    @IdParam('userId') userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<FollowListItem>> {
    return this.follows.listUsers(viewer, userId, 'followers', query);
  }

  @Get('following')
  @Access('member')
  @Returns(definePage(followListItemSchema))
  listFollowing(
    @CurrentViewer() viewer: Viewer,
    @IdParam('userId') userId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<FollowListItem>> {
    return this.follows.listUsers(viewer, userId, 'following', query);
  }
}
