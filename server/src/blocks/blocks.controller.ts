import { Controller, Delete, Get, Put, Query } from '@nestjs/common';
import {
  definePage,
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@woolgather/domain/pagination';
import { blockSchema, type Block } from '@woolgather/domain/users/records';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { BlocksService } from './blocks.service.ts';

@Controller('blocks')
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Get()
  @Access('member')
  @Returns(definePage(blockSchema))
  listBlockedUsers(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Block>> {
    return this.blocks.listBlockedUsers(viewer, query);
  }

  @Put(':userId')
  @Access('member')
  @RateLimited('occasional')
  @ReturnsNothing()
  blockUser(
    @CurrentViewer() viewer: Viewer,
    @IdParam('userId') userId: string,
  ): Promise<void> {
    return this.blocks.blockUser(viewer, userId);
  }

  @Delete(':userId')
  @Access('member')
  @RateLimited('occasional')
  @ReturnsNothing()
  unblockUser(
    @CurrentViewer() viewer: Viewer,
    @IdParam('userId') userId: string,
  ): Promise<void> {
    return this.blocks.unblockUser(viewer, userId);
  }
}
