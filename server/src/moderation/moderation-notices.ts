import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { GUIDELINES_BY_REASON } from '@woolgather/domain/legal/guidelines';
import type {
  ContentStatus,
  ModerationState,
} from '@woolgather/domain/moderation/content-status';
import type { ReportTargetType } from '@woolgather/domain/moderation/reports';
import type { NotificationKind } from '@woolgather/domain/notifications/kinds';
import { eq } from 'drizzle-orm';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { JobQueue, type JobType } from '../core/jobs/job-queue.ts';
import { Notifier } from '../notifications/notifier.ts';
import { users } from '../users/users.table.ts';
import { getOwnerStatus } from './content-status.queries.ts';
import { moderationCases, reports, type CaseRow } from './moderation.table.ts';
import type { TargetContent } from './report-targets.ts';

const NOTIFY_REPORTERS_JOB: JobType<{ actionId: string }> = {
  name: 'notify_reporters',
};

const KINDS_BY_STATE: Record<ModerationState, NotificationKind> = {
  visible: 'content_restored',
  under_review: 'content_review',
  removed: 'content_removed',
};

const TARGET_NOUNS: Partial<Record<ReportTargetType, string>> = {
  user: 'member',
  kal: 'KAL',
  step: 'KAL step',
};

function getTargetNoun(targetType: ReportTargetType): string {
  return TARGET_NOUNS[targetType] ?? targetType;
}

function describeStatus(
  { state, reason }: ContentStatus,
  noun: string,
): string {
  const guideline = reason && GUIDELINES_BY_REASON[reason];
  const rule = guideline
    ? `the guideline “${guideline.heading}”`
    : 'the community guidelines';
  switch (state) {
    case 'visible':
      return `Your ${noun} has been restored, and others can see it`;
    case 'under_review':
      return `Your ${noun} is hidden while a moderator checks it against ${rule}. Tap to see how to appeal`;
    case 'removed':
      return `A moderator removed your ${noun} under ${rule}. Tap to see how to appeal`;
  }
}

/** Tells owners and reporters what happened. A notice never names a reporter or a moderator. */
@Injectable()
export class ModerationNotices implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly jobs: JobQueue,
    private readonly notifier: Notifier,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(NOTIFY_REPORTERS_JOB, ({ actionId }) =>
      this.sendReporterNotices(actionId),
    );
  }

  /** Call this when the case's state has changed. */
  async notifyOwner(
    transaction: Transaction,
    moderationCase: CaseRow,
    content: TargetContent,
  ): Promise<void> {
    if (!content.ownerId) {
      return;
    }
    const { targetType, targetId } = moderationCase;
    const noun = getTargetNoun(targetType);
    const status = await getOwnerStatus(transaction, moderationCase, content);
    await this.notifier.notifyUser(transaction, content.ownerId, {
      kind: KINDS_BY_STATE[status.state],
      noticeId: randomUUID(),
      text: {
        title: status.excerpt || `Your ${noun}`,
        body: describeStatus(status, noun),
        path: `content-status/${targetType}/${targetId}`,
      },
    });
  }

  /** A job writes the notices, so a decision's time does not depend on the number of reports. Each reporter gets one. */
  notifyReporters(transaction: Transaction, actionId: string): Promise<void> {
    return this.jobs.enqueue(transaction, NOTIFY_REPORTERS_JOB, { actionId });
  }

  private async sendReporterNotices(actionId: string): Promise<void> {
    const rows = await this.database
      .selectDistinct({
        reporterId: users.id,
        status: reports.status,
        targetType: moderationCases.targetType,
      })
      .from(reports)
      .innerJoin(users, eq(users.id, reports.reporterId))
      .innerJoin(moderationCases, eq(moderationCases.id, reports.caseId))
      .where(eq(reports.actionId, actionId));
    for (const { reporterId, status, targetType } of rows) {
      const outcome =
        status === 'actioned'
          ? 'took action'
          : 'found no breach of the guidelines';
      const body = `A moderator looked at the ${getTargetNoun(targetType)} you reported and ${outcome}. Thank you`;
      await runTransaction(this.database, transaction =>
        this.notifier.notifyUser(transaction, reporterId, {
          kind: 'report_decided',
          noticeId: actionId,
          text: { title: 'Your report was decided', body, path: 'guidelines' },
        }),
      );
    }
  }
}
