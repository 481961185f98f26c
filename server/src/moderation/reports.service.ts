import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import type { Report } from '@woolgather/domain/moderation/records';
import type { CreateReportRequest } from '@woolgather/domain/moderation/reports';
import { and, eq, not } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { isUnblocked } from '../blocks/visibility.ts';
import { isThreadMembership } from '../chat/threads.queries.ts';
import { threadMembers } from '../chat/threads.table.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { acquireLock, runTransaction } from '../core/database/transactions.ts';
import {
  ConflictError,
  IdConflictError,
  NotFoundError,
} from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { assertRowRateLimit } from '../core/rate-limits/row-rate-limit.ts';
import { kals } from '../kals/kals.table.ts';
import { isRemoval } from '../kals/members.queries.ts';
import { kalRemovals } from '../kals/members.table.ts';
import { UserPurgingEvent } from '../users/users.events.ts';
import { CasesService } from './cases.service.ts';
import { toReport } from './moderation.queries.ts';
import { reports } from './moderation.table.ts';
import {
  findTargetContent,
  type TargetContent,
  type TargetReference,
} from './report-targets.ts';

const REPORT_RATE_LIMIT = {
  limit: RATE_LIMITS.reports,
  userIdColumn: reports.reporterId,
  createdAtColumn: reports.createdAt,
};

/** Includes a user whom a KAL's host has removed or blocked, so that doing so prevents no report. */
async function canReportInThread(
  transaction: Transaction,
  userId: string,
  threadId: string,
): Promise<boolean> {
  const membershipCount = await transaction.$count(
    threadMembers,
    isThreadMembership(threadId, userId),
  );
  const removalCount = await transaction.$count(
    kalRemovals,
    isRemoval(threadId, userId),
  );
  const hostBlockCount = await transaction.$count(
    kals,
    and(eq(kals.id, threadId), not(isUnblocked(userId, kals.hostId))),
  );
  return membershipCount + removalCount + hostBlockCount > 0;
}

async function getReportableContent(
  transaction: Transaction,
  userId: string,
  target: TargetReference,
): Promise<TargetContent> {
  const content = await findTargetContent(transaction, target);
  if (
    !content ||
    (content.threadId &&
      !(await canReportInThread(transaction, userId, content.threadId)))
  ) {
    throw new NotFoundError();
  }
  if (content.ownerId === userId) {
    throw new ConflictError('own_content', 'You can’t report yourself');
  }
  return content;
}

@Injectable()
export class ReportsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly cases: CasesService,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(UserPurgingEvent, async ({ userId }, transaction) => {
      await this.cases.releaseUserCases(transaction, userId);
      // The user's own reports stay in the queue, without their words.
      await transaction
        .update(reports)
        .set({ note: '' })
        .where(eq(reports.reporterId, userId));
    });
  }

  /** Reporting a target again while the viewer's report is open returns that report. */
  createReport(
    viewer: Viewer,
    { id = randomUUID(), reason, note = '', ...target }: CreateReportRequest,
  ): Promise<Report> {
    return runTransaction(this.database, async transaction => {
      await acquireLock(transaction, `reports:${viewer.id}`);
      const content = await getReportableContent(
        transaction,
        viewer.id,
        target,
      );
      const moderationCase = await this.cases.upsertCase(
        transaction,
        target,
        content,
      );
      const ownReports = await transaction
        .select()
        .from(reports)
        .where(
          and(
            eq(reports.caseId, moderationCase.id),
            eq(reports.reporterId, viewer.id),
          ),
        );
      const repeatedReport = ownReports.find(
        report => report.id === id || report.status === 'open',
      );
      if (repeatedReport) {
        return toReport(repeatedReport, moderationCase);
      }

      const createdAt = this.clock.now();
      await assertRowRateLimit(
        transaction,
        REPORT_RATE_LIMIT,
        viewer.id,
        createdAt,
      );
      const hideAction = await this.cases.findActiveAction(
        transaction,
        moderationCase.id,
        'hide',
      );
      const [report] = await transaction
        .insert(reports)
        .values({
          id,
          caseId: moderationCase.id,
          reporterId: viewer.id,
          reason,
          note,
          status: hideAction ? 'actioned' : 'open',
          actionId: hideAction?.id,
          counted:
            viewer.verified && !ownReports.some(ownReport => ownReport.counted),
          createdAt,
        })
        .onConflictDoNothing()
        .returning();
      if (!report) {
        throw new IdConflictError();
      }
      await this.cases.refreshCase(transaction, moderationCase);
      return toReport(report, moderationCase);
    });
  }
}
