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
  resolveReportSchema,
  type ResolveReportRequest,
} from '@woolgather/domain/moderation/actions';
import {
  moderationLogEntrySchema,
  reportGroupSchema,
  reportSchema,
  type ModerationLogEntry,
  type Report,
  type ReportGroup,
} from '@woolgather/domain/moderation/records';
import {
  createReportSchema,
  type CreateReportRequest,
} from '@woolgather/domain/moderation/reports';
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
import { Database } from '../core/database/database.ts';
import { IdParam, Returns } from '../core/http/decorators.ts';
import { listLogEntries } from './moderation-log.queries.ts';
import { ModeratorActionsService } from './moderator-actions.service.ts';
import { ReportQueueService } from './report-queue.service.ts';
import { ReportsService } from './reports.service.ts';

@Controller()
export class ModerationController {
  constructor(
    private readonly database: Database,
    private readonly actions: ModeratorActionsService,
    private readonly queue: ReportQueueService,
    private readonly reports: ReportsService,
  ) {}

  @Post('reports')
  @Access('member')
  @RateLimited('frequent')
  @Returns(reportSchema, 201)
  createReport(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: createReportSchema }) body: CreateReportRequest,
  ): Promise<Report> {
    return this.reports.createReport(viewer, body);
  }

  @Get('moderation/reports')
  @Access('moderator')
  @Returns(definePage(reportGroupSchema))
  listReportGroups(
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ReportGroup>> {
    return this.queue.listReportGroups(query);
  }

  @Post('moderation/reports/:id')
  @Access('moderator')
  @RateLimited('frequent')
  @Returns(moderationLogEntrySchema)
  resolveReport(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
    @Body({ schema: resolveReportSchema }) { action }: ResolveReportRequest,
  ): Promise<ModerationLogEntry> {
    return this.actions.resolveReport(viewer, id, action);
  }

  @Get('moderation/actions')
  @Access('moderator')
  @Returns(definePage(moderationLogEntrySchema))
  listActions(
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ModerationLogEntry>> {
    return listLogEntries(this.database, query);
  }

  @Post('moderation/actions/:id/undo')
  @Access('moderator')
  @RateLimited('frequent')
  @Returns(moderationLogEntrySchema)
  undoAction(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
  ): Promise<ModerationLogEntry> {
    return this.actions.undoAction(viewer, id);
  }

  @Put('projects/:id/featured')
  @Access('moderator')
  @RateLimited('frequent')
  @Returns(moderationLogEntrySchema)
  featureProject(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
  ): Promise<ModerationLogEntry> {
    return this.actions.setFeatured(viewer, id, true);
  }

  @Delete('projects/:id/featured')
  @Access('moderator')
  @RateLimited('frequent')
  @Returns(moderationLogEntrySchema)
  unfeatureProject(
    @CurrentViewer() viewer: Viewer,
    @IdParam() id: string,
  ): Promise<ModerationLogEntry> {
    return this.actions.setFeatured(viewer, id, false);
  }
}
