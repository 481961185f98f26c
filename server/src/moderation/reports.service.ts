import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import type { Report } from '@woolgather/domain/moderation/records';
import type { CreateReportRequest } from '@woolgather/domain/moderation/reports';
import { and, eq, or, sql } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { acquireLock, runTransaction } from '../core/database/transactions.ts';
import { IdConflictError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { assertRowRateLimit } from '../core/rate-limits/row-rate-limit.ts';
import { UserDeletedEvent, UserPurgingEvent } from '../users/users.events.ts';
import { getUser } from '../users/users.queries.ts';
import { users } from '../users/users.table.ts';
import { CasesService } from './cases.service.ts';
import { ModerationNotices } from './moderation-notices.ts';
import { findActiveAction, toReport } from './moderation.queries.ts';
import { reports, type ReportRow } from './moderation.table.ts';
import { getReportableContent } from './reportable-content.ts';
import { readRecentMessages } from './reported-conversations.queries.ts';

const REPORT_RATE_LIMIT = {
  limit: RATE_LIMITS.reports,
  userIdColumn: reports.reporterId,
  createdAtColumn: reports.createdAt,
};

type NewReport = Pick<
  ReportRow,
  'id' | 'caseId' | 'reason' | 'note' | 'messages'
> & { reporterId: string };

async function findRepeatedReport(
  transaction: Transaction,
  { id, caseId, reporterId, reason, note, messages }: NewReport,
): Promise<ReportRow | undefined> {
  const isIdentical = and(
    eq(reports.status, 'open'),
    eq(reports.reason, reason),
    eq(reports.note, note),
    eq(reports.messages, messages),
  );
  const [report] = await transaction
    .select()
    .from(reports)
    .where(
      and(
        eq(reports.caseId, caseId),
        eq(reports.reporterId, reporterId),
        or(eq(reports.id, id), isIdentical),
      ),
    );
  return report;
}

/** A verified person counts once for a target, however many accounts their mailbox or phone has verified. */
async function isCountable(
  transaction: Transaction,
  { caseId, reporterId }: NewReport,
): Promise<boolean> {
  const { verified, verifierHashes } = await getUser(transaction, reporterId);
  const countedReports = await transaction
    .select({ id: reports.id })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.reporterId))
    .where(
      and(
        eq(reports.caseId, caseId),
        reports.counted,
        or(
          eq(users.id, reporterId),
          sql`${users.verifierHashes} && ${sql.param(verifierHashes)}`,
        ),
      ),
    );
  return verified && countedReports.length === 0;
}

@Injectable()
export class ReportsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly cases: CasesService,
    private readonly notices: ModerationNotices,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(UserPurgingEvent, async ({ userId }, transaction) => {
      await this.cases.releaseUserCases(transaction, userId);
      // The user's own reports stay in the queue, without their words.
      await transaction
        .update(reports)
        .set({
          note: '',
          messages: sql`jsonb_path_query_array(${reports.messages}, '$[*] ? (@.fromReporter == false)')`,
        })
        .where(eq(reports.reporterId, userId));
    });
    // Otherwise one person could report, delete the account, and report again from a new one.
    this.events.subscribe(UserDeletedEvent, ({ userId }, transaction) =>
      transaction
        .update(reports)
        .set({ counted: false })
        .where(eq(reports.reporterId, userId)),
    );
  }

  /** A retry, or a report that adds nothing to the viewer's open one, returns the earlier report. */
  createReport(
    viewer: Viewer,
    {
      id = randomUUID(),
      reason,
      note = '',
      includeMessages,
      ...target
    }: CreateReportRequest,
  ): Promise<Report> {
    return runTransaction(this.database, async transaction => {
      await acquireLock(transaction, `reports:${viewer.id}`);
      const content = await getReportableContent(
        transaction,
        viewer.id,
        target,
      );
      const { messages, photoKeys } =
        includeMessages && content.ownerId
          ? await readRecentMessages(transaction, viewer.id, content.ownerId)
          : { messages: [], photoKeys: [] };
      const moderationCase = await this.cases.openCase(transaction, target, {
        ...content,
        photoKeys: [...content.photoKeys, ...photoKeys],
      });
      const values = {
        id,
        caseId: moderationCase.id,
        reporterId: viewer.id,
        reason,
        note,
        messages,
      };
      const report =
        (await findRepeatedReport(transaction, values)) ??
        (await this.insertReport(transaction, values));
      await this.cases.refreshCase(transaction, moderationCase);
      return toReport(report, moderationCase);
    });
  }

  /** A report on an item that a moderator has already removed is closed by that decision. */
  private async insertReport(
    transaction: Transaction,
    values: NewReport,
  ): Promise<ReportRow> {
    const createdAt = this.clock.now();
    await assertRowRateLimit(
      transaction,
      REPORT_RATE_LIMIT,
      values.reporterId,
      createdAt,
    );
    const hideAction = await findActiveAction(
      transaction,
      values.caseId,
      'hide',
    );
    const [report] = await transaction
      .insert(reports)
      .values({
        ...values,
        status: hideAction ? 'actioned' : 'open',
        actionId: hideAction?.id,
        counted: await isCountable(transaction, values),
        createdAt,
      })
      .onConflictDoNothing()
      .returning();
    if (!report) {
      throw new IdConflictError();
    }
    if (hideAction) {
      await this.notices.notifyReporters(transaction, hideAction.id);
    }
    return report;
  }
}
