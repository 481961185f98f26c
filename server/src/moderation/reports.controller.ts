import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import {
  contentStatusSchema,
  type ContentStatus,
} from '@woolgather/domain/moderation/content-status';
import {
  reportableMembersSchema,
  reportSchema,
  type Report,
  type ReportableMembers,
} from '@woolgather/domain/moderation/records';
import {
  createReportSchema,
  reportableMembersQuerySchema,
  targetReferenceSchema,
  type CreateReportRequest,
  type ReportableMembersQuery,
  type TargetReference,
} from '@woolgather/domain/moderation/reports';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { Database } from '../core/database/database.ts';
import { Returns } from '../core/http/decorators.ts';
import { getContentStatus } from './content-status.queries.ts';
import { listReportableMembers } from './reported-conversations.queries.ts';
import { ReportsService } from './reports.service.ts';

/** The part of moderation that every member uses. */
@Controller()
export class ReportsController {
  constructor(
    private readonly database: Database,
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

  @Get('reports/members')
  @Access('member')
  @Returns(reportableMembersSchema)
  async listReportableMembers(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: reportableMembersQuerySchema })
    { username }: ReportableMembersQuery,
  ): Promise<ReportableMembers> {
    return {
      items: await listReportableMembers(this.database, viewer.id, username),
    };
  }

  @Get('content-status')
  @Access('member')
  @Returns(contentStatusSchema)
  getContentStatus(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: targetReferenceSchema }) target: TargetReference,
  ): Promise<ContentStatus> {
    return getContentStatus(this.database, viewer.id, target);
  }
}
