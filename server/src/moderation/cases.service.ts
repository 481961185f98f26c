import { Injectable } from '@nestjs/common';
import {
  REPORT_THRESHOLD,
  type TargetReference,
} from '@woolgather/domain/moderation/reports';
import { and, eq, sql } from 'drizzle-orm';
import { ContentVisibilityChangedEvent } from '../blocks/content.events.ts';
import type { Transaction } from '../core/database/database.ts';
import { EventBus } from '../core/event-bus.ts';
import { CaseMediaService } from './case-media.service.ts';
import { ModerationNotices } from './moderation-notices.ts';
import { getCaseState, isHidingAction } from './moderation.queries.ts';
import {
  moderationActions,
  moderationCases,
  reports,
  type CaseRow,
} from './moderation.table.ts';
import {
  findTargetContent,
  setTargetHidden,
  type TargetContent,
} from './report-targets.ts';

/** An account is never hidden: for one, `removed` only withholds its avatar. */
async function deriveCaseState(
  transaction: Transaction,
  { id, targetType, erased }: CaseRow,
): Promise<Pick<CaseRow, 'hidden' | 'removed'>> {
  const [{ isUnderReview }] = await transaction
    .select({
      isUnderReview: sql<boolean>`count(*) filter (where ${reports.counted}) >= ${REPORT_THRESHOLD}
        or count(${reports.matchedTerm}) > 0`,
    })
    .from(reports)
    .where(and(eq(reports.caseId, id), eq(reports.status, 'open')));
  // Suspending its owner for something else does not hide a KAL from the members.
  const decisionCount = await transaction.$count(
    moderationActions,
    and(eq(moderationActions.caseId, id), isHidingAction()),
  );
  const removed = erased || decisionCount > 0;
  return {
    removed,
    hidden: targetType !== 'user' && (removed || isUnderReview),
  };
}

@Injectable()
export class CasesService {
  constructor(
    private readonly events: EventBus,
    private readonly media: CaseMediaService,
    private readonly notices: ModerationNotices,
  ) {}

  /** Creates or locks the target's case. An open or removed case keeps the owner and text that were first reported. */
  async upsertCase(
    transaction: Transaction,
    { targetType, targetId }: TargetReference,
    content: TargetContent,
  ): Promise<CaseRow> {
    const isClosed = sql`${moderationCases.openedAt} is null and not ${moderationCases.removed}`;
    const [row] = await transaction
      .insert(moderationCases)
      .values({
        targetType,
        targetId,
        ownerId: content.ownerId,
        reportedText: content.text,
      })
      .onConflictDoUpdate({
        target: [moderationCases.targetId, moderationCases.targetType],
        set: {
          ownerId: sql`case when ${isClosed} then excluded.owner_id else ${moderationCases.ownerId} end`,
          reportedText: sql`case when ${isClosed} then excluded.reported_text else ${moderationCases.reportedText} end`,
        },
      })
      .returning();
    return row;
  }

  /** As `upsertCase`, for a target that is about to be reported: it also retains the target's files. */
  async openCase(
    transaction: Transaction,
    target: TargetReference,
    content: TargetContent,
  ): Promise<CaseRow> {
    const row = await this.upsertCase(transaction, target, content);
    if (row.removed) {
      return row;
    }
    if (row.openedAt === null) {
      await this.media.releaseMedia(transaction, [row.id]);
    }
    await this.media.retainMedia(transaction, row.id, content);
    return row;
  }

  /** Derives the case's state and its position in the queue from its reports and actions, and applies any change. */
  async refreshCase(
    transaction: Transaction,
    previous: CaseRow,
  ): Promise<CaseRow> {
    const { id, targetType, targetId } = previous;
    const [current] = await transaction
      .update(moderationCases)
      .set({
        ...(await deriveCaseState(transaction, previous)),
        openedAt: sql`(select min(created_at) from ${reports} where case_id = ${id} and status = 'open')`,
      })
      .where(eq(moderationCases.id, id))
      .returning();
    const content = await findTargetContent(transaction, current);
    if (content && current.removed && !previous.removed) {
      await this.media.retainMedia(transaction, id, content);
    }
    await this.media.applyCaseState(transaction, current);
    if (current.hidden !== previous.hidden) {
      await setTargetHidden(transaction, current, current.hidden);
      await this.events.emit(
        transaction,
        new ContentVisibilityChangedEvent(targetType, targetId, current.hidden),
      );
    }
    if (content && getCaseState(current) !== getCaseState(previous)) {
      await this.notices.notifyOwner(transaction, current, content);
    }
    return current;
  }

  /**
   * Deletes the cases against a user who is being purged. A KAL outlives its host, so its case stays, without an owner:
   * otherwise a hidden KAL could never be restored.
   */
  async releaseUserCases(
    transaction: Transaction,
    userId: string,
  ): Promise<void> {
    const isOwnedByUser = eq(moderationCases.ownerId, userId);
    const kalCases = await transaction
      .select()
      .from(moderationCases)
      .where(and(isOwnedByUser, eq(moderationCases.targetType, 'kal')));
    for (const kalCase of kalCases) {
      const content = await findTargetContent(transaction, kalCase);
      if (content) {
        await transaction
          .update(moderationCases)
          .set({ ownerId: null, reportedText: content.text })
          .where(eq(moderationCases.id, kalCase.id));
      }
    }
    // Not left to the cascade, which fails on an action that refers to the user twice.
    const deletedCases = await transaction
      .delete(moderationCases)
      .where(isOwnedByUser)
      .returning({ id: moderationCases.id });
    await this.media.releaseMedia(
      transaction,
      deletedCases.map(row => row.id),
    );
  }
}
