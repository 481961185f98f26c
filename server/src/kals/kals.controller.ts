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
  kalDrawSchema,
  kalSummarySchema,
  type KalDetail,
  type KalDraw,
  type KalSummary,
} from '@woolgather/domain/kals/records';
import {
  announcementSchema,
  createDrawSchema,
  createKalSchema,
  listKalsQuerySchema,
  transferKalSchema,
  updateKalSchema,
  type AnnouncementRequest,
  type CreateDrawRequest,
  type CreateKalRequest,
  type ListKalsQuery,
  type TransferKalRequest,
  type UpdateKalRequest,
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
import { DrawsService } from './draws.service.ts';
import { HostingService } from './hosting.service.ts';
import { KalReader } from './kal-reader.ts';
import { KalsService } from './kals.service.ts';

@Controller('kals')
@QueuesReadsById()
export class KalsController {
  constructor(
    private readonly reader: KalReader,
    private readonly kals: KalsService,
    private readonly hosting: HostingService,
    private readonly draws: DrawsService,
  ) {}

  @Get()
  @Access('member')
  @Returns(definePage(kalSummarySchema))
  listKals(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: listKalsQuerySchema }) query: ListKalsQuery,
  ): Promise<Page<KalSummary>> {
    return this.reader.listKals(viewer, query);
  }

  @Post()
  @Access('verified')
  @RateLimited('frequent')
  @Returns(kalDetailSchema, 201)
  async createKal(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: createKalSchema }) request: CreateKalRequest,
  ): Promise<KalDetail> {
    const kalId = await this.kals.createKal(viewer, request);
    return this.reader.getKal(viewer, kalId);
  }

  @Get(':id')
  @Access('member')
  @Returns(kalDetailSchema)
  getKal(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
  ): Promise<KalDetail> {
    return this.reader.getKal(viewer, kalId);
  }

  @Patch(':id')
  @Access('verified')
  @RateLimited('frequent')
  @Returns(kalDetailSchema)
  async updateKal(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @Body({ schema: updateKalSchema }) request: UpdateKalRequest,
  ): Promise<KalDetail> {
    await this.kals.updateKal(viewer, kalId, request);
    return this.reader.getKal(viewer, kalId);
  }

  @Delete(':id')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  deleteKal(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
  ): Promise<void> {
    return this.hosting.deleteKal(viewer, kalId);
  }

  @Post(':id/close')
  @Access('member')
  @RateLimited('occasional')
  @Returns(kalDetailSchema)
  async closeKal(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
  ): Promise<KalDetail> {
    await this.hosting.closeKal(viewer, kalId);
    return this.reader.getKal(viewer, kalId);
  }

  @Put(':id/host')
  @Access('member')
  @RateLimited('occasional')
  @Returns(kalDetailSchema)
  async transferKal(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @Body({ schema: transferKalSchema }) request: TransferKalRequest,
  ): Promise<KalDetail> {
    await this.hosting.transferKal(viewer, kalId, request.userId);
    return this.reader.getKal(viewer, kalId);
  }

  @Post(':id/draws')
  @Access('verified')
  @RateLimited('announcements')
  @Returns(kalDrawSchema, 201)
  drawPrize(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @Body({ schema: createDrawSchema }) request: CreateDrawRequest,
  ): Promise<KalDraw> {
    return this.draws.drawPrize(viewer, kalId, request);
  }

  @Put(':id/announcement')
  @Access('verified')
  @RateLimited('announcements')
  @ReturnsNothing()
  pinAnnouncement(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
    @Body({ schema: announcementSchema }) request: AnnouncementRequest,
  ): Promise<void> {
    return this.hosting.setAnnouncement(viewer, kalId, request.body);
  }

  @Delete(':id/announcement')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  unpinAnnouncement(
    @CurrentViewer() viewer: Viewer,
    @IdParam() kalId: string,
  ): Promise<void> {
    return this.hosting.setAnnouncement(viewer, kalId, null);
  }
}
