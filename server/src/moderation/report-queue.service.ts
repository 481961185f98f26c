import { Injectable } from '@nestjs/common';
import type {
  ReportedContent,
  ReportGroup,
} from '@woolgather/domain/moderation/records';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import { and, eq, getTableColumns, isNotNull, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../core/database/database.ts';
import { createTimeKeyset } from '../core/database/pagination.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { MediaUrls } from '../core/media-urls.ts';
import {
  toUserSummary,
  userSummaryColumns,
  type UserSummaryRow,
} from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { toReport } from './moderation.queries.ts';
import { moderationCases, reports, type CaseRow } from './moderation.table.ts';
import { findTargetContent, type TargetContent } from './report-targets.ts';

const MAX_LISTED_REPORTS = 10;

@Injectable()
export class ReportQueueService {
  constructor(
    private readonly database: Database,
    private readonly mediaUrls: MediaUrls,
  ) {}

  /** Oldest first. Reads one snapshot, so that a listed case always has an open report. */
  listReportGroups(query: PageQuery): Promise<Page<ReportGroup>> {
    const keyset = createTimeKeyset(
      { createdAt: moderationCases.openedAt, id: moderationCases.id },
      query,
      'oldest_first',
    );
    return runTransaction(
      this.database,
      async transaction => {
        const rows = await transaction
          .select({
            ...getTableColumns(moderationCases),
            owner: userSummaryColumns,
          })
          .from(moderationCases)
          .leftJoin(users, eq(users.id, moderationCases.ownerId))
          .where(and(isNotNull(moderationCases.openedAt), keyset.condition))
          .orderBy(...keyset.order)
          .limit(keyset.fetchCount);
        const page = keyset.toPage(
          rows.map(row => ({ ...row, createdAt: row.openedAt! })),
        );
        const items: ReportGroup[] = [];
        for (const row of page.items) {
          items.push(await this.loadReportGroup(transaction, row));
        }
        return { items, nextCursor: page.nextCursor };
      },
      { isolationLevel: 'repeatable read' },
    );
  }

  private async loadReportGroup(
    transaction: Transaction,
    row: CaseRow & { owner: UserSummaryRow | null },
  ): Promise<ReportGroup> {
    const openReports = await transaction
      .select({
        report: reports,
        reporter: userSummaryColumns,
        totalCount: sql`count(*) over ()`.mapWith(Number),
      })
      .from(reports)
      .leftJoin(users, eq(users.id, reports.reporterId))
      .where(and(eq(reports.caseId, row.id), eq(reports.status, 'open')))
      .orderBy(reports.createdAt, reports.id)
      .limit(MAX_LISTED_REPORTS);
    const content = await findTargetContent(transaction, row);
    return {
      ...toReport(openReports[0].report, row),
      owner: row.owner && toUserSummary(row.owner, this.mediaUrls),
      hidden: row.hidden,
      content: content ? this.toReportedContent(content) : null,
      reportedText: row.reportedText,
      reportCount: openReports[0].totalCount,
      reports: openReports.map(({ report, reporter }) => ({
        ...toReport(report, row),
        reporter: reporter && toUserSummary(reporter, this.mediaUrls),
      })),
    };
  }

  private toReportedContent({
    text,
    photoKeys,
    videoKey,
  }: TargetContent): ReportedContent {
    return {
      text,
      photoUrls: photoKeys.map(key => this.mediaUrls.getUrl(key)),
      videoUrl: this.mediaUrls.getOptionalUrl(videoKey),
    };
  }
}
