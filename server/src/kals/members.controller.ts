import {
  Body,
  Controller,
  Delete,
  Get,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import {
  kalDetailSchema,
  kalFinisherSchema,
  kalMemberSchema,
  type KalDetail,
  type KalFinisher,
  type KalMember,
} from '@woolgather/domain/kals/records';
import {
  finishedProjectSchema,
  listMembersQuerySchema,
  updateMembershipSchema,
  type FinishedProjectRequest,
  type ListMembersQuery,
  type UpdateMembershipRequest,
} from '@woolgather/domain/kals/requests';
import {
  definePage,
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@woolgather/domain/pagination';
import {
  Access,
  CurrentViewer,
  QueuesReadsById,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { IdParam, Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { FinishersService } from './finishers.service.ts';
import { HostingService } from './hosting.service.ts';
import { KalReader } from './kal-reader.ts';
import { MembersService } from './members.service.ts';

@Controller('kals/:id')
@QueuesReadsById()
export class KalMembersController {
  constructor(
    private readonly reader: KalReader,
    private readonly members: MembersService,
    private readonly finishers: FinishersService,
    private readonly hosting: HostingService,
  ) {}

  @Post('join')
  @Access('member')
  @RateLimited('occasional')
  @Returns(kalDetailSchema)
  async joinKal(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
  ): Promise<KalDetail> {
    await this.members.joinKal(viewer, kalId);
    return this.reader.getKal(viewer, kalId);
  }

  @Post('leave')
  @Access('member')
  @RateLimited('occasional')
  @ReturnsNothing()
  leaveKal(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
  ): Promise<void> {
    return this.members.leaveKal(viewer, kalId);
  }

  @Patch('membership')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  updateMembership(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @Body({ schema: updateMembershipSchema }) request: UpdateMembershipRequest,
  ): Promise<void> {
    return this.members.updateMembership(viewer, kalId, request);
  }

  @Get('members')
  @Access('member')
  @Returns(definePage(kalMemberSchema))
  listMembers(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @Query({ schema: listMembersQuerySchema }) query: ListMembersQuery,
  ): Promise<Page<KalMember>> {
    return this.members.listMembers(viewer, kalId, query);
  }

  @Delete('members/:userId')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  removeMember(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @IdParam('userId') userId: string,
  ): Promise<void> {
    return this.hosting.removeMember(viewer, kalId, userId);
  }

  @Get('finishers')
  @Access('member')
  @Returns(definePage(kalFinisherSchema))
  listFinishers(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<KalFinisher>> {
    return this.finishers.listFinishers(viewer, kalId, query);
  }

  @Put('finished-project')
  @Access('verified')
  @RateLimited('frequent')
  @ReturnsNothing()
  setFinishedProject(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @Body({ schema: finishedProjectSchema }) request: FinishedProjectRequest,
  ): Promise<void> {
    return this.finishers.setFinishedProject(viewer, kalId, request.projectId);
  }
}
