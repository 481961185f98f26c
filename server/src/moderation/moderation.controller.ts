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
  type ModerationLogEntry,
  type ReportGroup,
} from '@woolgather/domain/moderation/records';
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

@Controller()
export class ModerationController {
  constructor(
    private readonly database: Database,
    private readonly actions: ModeratorActionsService,
    private readonly queue: ReportQueueService,
  ) {}

  @Get('moderation/reports')
  @Access('moderator')
  @Returns(definePage(reportGroupSchema))
  listReportGroups(
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ReportGroup>> {
    return this.queue.listReportGroups(query);
  }

  @Get('moderation/reports/:id')
  @Access('moderator')
  @Returns(reportGroupSchema)
  getReportGroup(@IdParam() id: string): Promise<ReportGroup> {
    return this.queue.getReportGroup(id);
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
