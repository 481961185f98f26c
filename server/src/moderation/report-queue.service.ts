import { Injectable } from '@nestjs/common';
import type { ReportGroup } from '@woolgather/domain/moderation/records';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import {
  and,
  desc,
  eq,
  getTableColumns,
  inArray,
  isNotNull,
  sql,
} from 'drizzle-orm';
import { Database, type Transaction } from '../core/database/database.ts';
import { createTimeKeyset } from '../core/database/pagination.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { NotFoundError } from '../core/errors.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { MediaAccess } from '../media/media-access.ts';
import { retainedUploads } from '../media/retained-uploads.table.ts';
import { toUserSummary, userSummaryColumns } from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { getCaseState, toReport } from './moderation.queries.ts';
import { moderationCases, reports } from './moderation.table.ts';
import { findTargetContent, type TargetContent } from './report-targets.ts';

const MAX_LISTED_REPORTS = 20;

function selectCases(transaction: Transaction) {
  return transaction
    .select({
      ...getTableColumns(moderationCases),
      owner: userSummaryColumns,
      ownerSuspended: users.suspended,
      retainedKeys: sql<
        string[]
      >`array(select key from ${retainedUploads} where case_id = ${moderationCases.id} order by position)`,
    })
    .from(moderationCases)
    .leftJoin(users, eq(users.id, moderationCases.ownerId));
}

type QueueRow = Awaited<ReturnType<typeof selectCases>>[number];

@Injectable()
export class ReportQueueService {
  constructor(
    private readonly database: Database,
    private readonly mediaAccess: MediaAccess,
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
        const rows = await selectCases(transaction)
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

  /** Also opens a case that has been decided, so that an appeal can be judged. */
  getReportGroup(reportId: string): Promise<ReportGroup> {
    return runTransaction(
      this.database,
      async transaction => {
        const caseIds = transaction
          .select({ id: reports.caseId })
          .from(reports)
          .where(eq(reports.id, reportId));
        const [row] = await selectCases(transaction).where(
          inArray(moderationCases.id, caseIds),
        );
        if (!row) {
          throw new NotFoundError();
        }
        return this.loadReportGroup(transaction, row);
      },
      { isolationLevel: 'repeatable read' },
    );
  }

  private async loadReportGroup(
    transaction: Transaction,
    row: QueueRow,
  ): Promise<ReportGroup> {
    const isListed = and(
      eq(reports.caseId, row.id),
      row.openedAt ? eq(reports.status, 'open') : undefined,
    );
    const listedReports = await transaction
      .select({
        report: reports,
        reporter: userSummaryColumns,
        reporterCount: sql<number>`(select count(distinct coalesce(reporter_id, id))::int from ${reports} where ${isListed})`,
      })
      .from(reports)
      .leftJoin(users, eq(users.id, reports.reporterId))
      .where(isListed)
      .orderBy(desc(reports.status), reports.createdAt, reports.id)
      .limit(MAX_LISTED_REPORTS);
    return {
      ...toReport(listedReports[0].report, row),
      ...this.toContentFields(row, await findTargetContent(transaction, row)),
      owner: row.owner && toUserSummary(row.owner, this.mediaUrls),
      ownerSuspended: row.ownerSuspended ?? false,
      hidden: row.hidden,
      state: getCaseState(row),
      reportedText: row.reportedText,
      reportCount: listedReports[0].reporterCount,
      reports: listedReports.map(({ report, reporter }) => ({
        ...toReport(report, row),
        reporter: reporter && toUserSummary(reporter, this.mediaUrls),
        matchedTerm: report.matchedTerm,
        messages: report.messages,
      })),
    };
  }

  /** A file that is removed, or that the target has dropped, is reached through a signed URL. */
  private toContentFields(
    { removed, retainedKeys, targetType }: QueueRow,
    content: TargetContent | undefined,
  ): Pick<ReportGroup, 'content' | 'reportedPhotoUrls' | 'reportedVideoUrl'> {
    const servedKeys =
      content && !removed ? [...content.photoKeys, content.videoKey] : [];
    const getUrl = (key: string): string =>
      servedKeys.includes(key)
        ? this.mediaUrls.getUrl(key)
        : this.mediaAccess.getSignedUrl(key);
    const retainedUrls = retainedKeys.map(getUrl);
    const isVideo = targetType === 'video';
    return {
      content: content
        ? {
            text: content.text,
            photoUrls: content.photoKeys.map(getUrl),
            videoUrl: content.videoKey && getUrl(content.videoKey),
            patternFileIds: content.patternFileIds,
          }
        : null,
      reportedPhotoUrls: isVideo ? [] : retainedUrls,
      reportedVideoUrl: isVideo ? (retainedUrls[0] ?? null) : null,
    };
  }
}
