import {
  Body,
  Controller,
  Delete,
  Get,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  milestoneSchema,
  type Milestone,
} from '@woolgather/domain/kals/records';
import {
  createMilestoneSchema,
  listMilestonesQuerySchema,
  type CreateMilestoneRequest,
  type ListMilestonesQuery,
} from '@woolgather/domain/kals/requests';
import { definePage, type Page } from '@woolgather/domain/pagination';
import {
  Access,
  CurrentViewer,
  QueuesReadsById,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { MilestoneReactionsService } from './milestone-reactions.service.ts';
import { MilestoneReader } from './milestone-reader.ts';
import { MilestonesService } from './milestones.service.ts';

@Controller('kals/:id/milestones')
@QueuesReadsById()
export class MilestonesController {
  constructor(
    private readonly reader: MilestoneReader,
    private readonly milestones: MilestonesService,
    private readonly reactions: MilestoneReactionsService,
  ) {}

  @Get()
  @Access('member')
  @Returns(definePage(milestoneSchema))
  listMilestones(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @Query({ schema: listMilestonesQuerySchema }) query: ListMilestonesQuery,
  ): Promise<Page<Milestone>> {
    return this.reader.listMilestones(viewer, kalId, query);
  }

  @Post()
  @Access('verified')
  @RateLimited('frequent')
  @Returns(milestoneSchema, 201)
  createMilestone(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @Body({ schema: createMilestoneSchema }) request: CreateMilestoneRequest,
  ): Promise<Milestone> {
    return this.milestones.createMilestone(viewer, kalId, request);
  }

  @Delete(':milestoneId')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  deleteMilestone(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @IdParam('milestoneId') milestoneId: string,
  ): Promise<void> {
    return this.milestones.deleteMilestone(viewer, kalId, milestoneId);
  }

  @Put(':milestoneId/cheer')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  addCheer(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @IdParam('milestoneId') milestoneId: string,
  ): Promise<void> {
    return this.reactions.setCheered(viewer, kalId, milestoneId, true);
  }

  @Delete(':milestoneId/cheer')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  removeCheer(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @IdParam('milestoneId') milestoneId: string,
  ): Promise<void> {
    return this.reactions.setCheered(viewer, kalId, milestoneId, false);
  }

  @Post(':milestoneId/reveal')
  @Access('member')
  @RateLimited('frequent')
  @Returns(milestoneSchema)
  revealSpoiler(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @IdParam('milestoneId') milestoneId: string,
  ): Promise<Milestone> {
    return this.reactions.revealSpoiler(viewer, kalId, milestoneId);
  }
}
