import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Put,
  Query,
  StreamableFile,
} from '@nestjs/common';
import {
  definePage,
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@woolgather/domain/pagination';
import {
  stashAdditionSchema,
  type StashAddition,
} from '@woolgather/domain/stash/additions';
import {
  bulkUpdateResultSchema,
  stashSchema,
  stashYarnSchema,
  type BulkUpdateResult,
  type StashYarn,
} from '@woolgather/domain/stash/records';
import {
  bulkDeleteSchema,
  bulkUpdateSchema,
  createStashYarnSchema,
  updateStashYarnSchema,
  type BulkDeleteRequest,
  type BulkUpdateRequest,
  type CreateStashYarnRequest,
  type UpdateStashYarnRequest,
} from '@woolgather/domain/stash/requests';
import {
  Access,
  CurrentCaller,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Caller, Viewer } from '../access/viewer.ts';
import { IdParam, Returns, ReturnsNothing } from '../core/http/decorators.ts';
import {
  createStreamedReply,
  generateItemsJson,
  JSON_TYPE,
} from '../core/http/large-replies.ts';
import { BulkStashService } from './bulk-stash.service.ts';
import { StashService } from './stash.service.ts';

@Controller('stash')
export class StashController {
  constructor(
    private readonly stash: StashService,
    private readonly bulkStash: BulkStashService,
  ) {}

  @Get()
  @Access('member')
  @Returns(definePage(stashYarnSchema))
  listYarns(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<StashYarn>> {
    return this.stash.listYarns(viewer, query);
  }

  /** The app keeps the whole stash, to search and match it offline. */
  @Get('all')
  @Access('member')
  @RateLimited('frequent')
  @Returns(stashSchema)
  async listAllYarns(@CurrentCaller() caller: Caller): Promise<StreamableFile> {
    const pages = await this.stash.listAllYarns(caller);
    return createStreamedReply(generateItemsJson(pages), { type: JSON_TYPE });
  }

  @Post()
  @Access('member')
  @RateLimited('frequent')
  @Returns(stashYarnSchema, 201)
  createYarn(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: createStashYarnSchema }) request: CreateStashYarnRequest,
  ): Promise<StashYarn> {
    return this.stash.createYarn(viewer, request);
  }

  @Post('bulk-update')
  @Access('member')
  @RateLimited('frequent')
  @Returns(bulkUpdateResultSchema)
  updateYarns(
    @CurrentCaller() caller: Caller,
    @Body({ schema: bulkUpdateSchema }) request: BulkUpdateRequest,
  ): Promise<BulkUpdateResult> {
    return this.bulkStash.updateYarns(caller, request);
  }

  @Post('bulk-delete')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  deleteYarns(
    @CurrentCaller() caller: Caller,
    @Body({ schema: bulkDeleteSchema }) { ids }: BulkDeleteRequest,
  ): Promise<void> {
    return this.bulkStash.deleteYarns(caller, ids);
  }

  @Get(':id')
  @Access('member')
  @Returns(stashYarnSchema)
  getYarn(
    @CurrentViewer() viewer: Viewer,
    @IdParam() yarnId: string,
  ): Promise<StashYarn> {
    return this.stash.getYarn(viewer, yarnId);
  }

  @Patch(':id')
  @Access('member')
  @RateLimited('frequent')
  @Returns(stashYarnSchema)
  updateYarn(
    @CurrentViewer() viewer: Viewer,
    @IdParam() yarnId: string,
    @Body({ schema: updateStashYarnSchema }) request: UpdateStashYarnRequest,
  ): Promise<StashYarn> {
    return this.stash.updateYarn(viewer, yarnId, request);
  }

  @Put(':id/additions/:additionId')
  @Access('member')
  @RateLimited('frequent')
  @Returns(stashYarnSchema)
  addSkeins(
    @CurrentViewer() viewer: Viewer,
    @IdParam() yarnId: string,
    @IdParam('additionId') additionId: string,
    @Body({ schema: stashAdditionSchema }) addition: StashAddition,
  ): Promise<StashYarn> {
    return this.stash.addSkeins(viewer, yarnId, additionId, addition);
  }

  @Post(':id/use-up')
  @Access('member')
  @RateLimited('frequent')
  @Returns(stashYarnSchema)
  markYarnUsedUp(
    @CurrentViewer() viewer: Viewer,
    @IdParam() yarnId: string,
  ): Promise<StashYarn> {
    return this.stash.markYarnUsedUp(viewer, yarnId);
  }

  @Delete(':id')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  deleteYarn(
    @CurrentViewer() viewer: Viewer,
    @IdParam() yarnId: string,
  ): Promise<void> {
    return this.stash.deleteYarn(viewer, yarnId);
  }
}
