import { Injectable } from '@nestjs/common';
import { REPORT_THRESHOLD } from '@woolgather/domain/moderation/reports';
import { and, eq, ne, sql } from 'drizzle-orm';
import type { Transaction } from '../core/database/database.ts';
import { NotFoundError } from '../core/errors.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { isActiveAction, isHidingAction } from './moderation.queries.ts';
import {
  moderationActions,
  moderationCases,
  reports,
  type ActionRow,
  type CaseRow,
} from './moderation.table.ts';
import {
  findTargetContent,
  setTargetHidden,
  type TargetContent,
  type TargetReference,
} from './report-targets.ts';

@Injectable()
export class CasesService {
  constructor(private readonly broadcaster: Broadcaster) {}

  /** Creates or locks the target's case. An open case keeps the owner and text that were first reported. */
  async upsertCase(
    transaction: Transaction,
    { targetType, targetId }: TargetReference,
    content: TargetContent,
  ): Promise<CaseRow> {
    const isClosed = sql`${moderationCases.openedAt} is null`;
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

  async lockCase(
    transaction: Transaction,
    caseId: string | undefined,
  ): Promise<CaseRow> {
    const [row] = caseId
      ? await transaction
          .select()
          .from(moderationCases)
          .where(eq(moderationCases.id, caseId))
          .for('no key update')
      : [];
    if (!row) {
      throw new NotFoundError();
    }
    return row;
  }

  async findActiveAction(
    transaction: Transaction,
    caseId: string,
    action: ActionRow['action'],
  ): Promise<ActionRow | undefined> {
    const [row] = await transaction
      .select()
      .from(moderationActions)
      .where(and(eq(moderationActions.caseId, caseId), isActiveAction(action)));
    return row;
  }

  /** Derives the case's position in the queue, and whether its target is hidden, from its reports and actions. */
  async refreshCase(
    transaction: Transaction,
    moderationCase: CaseRow,
  ): Promise<void> {
    const { id } = moderationCase;
    const hidden = await this.shouldHideTarget(transaction, moderationCase);
    await transaction
      .update(moderationCases)
      .set({
        hidden,
        openedAt: sql`(select min(created_at) from ${reports} where case_id = ${id} and status = 'open')`,
      })
      .where(eq(moderationCases.id, id));
    if (hidden !== moderationCase.hidden) {
      await setTargetHidden(transaction, moderationCase, hidden);
      await this.broadcastVisibility(transaction, moderationCase, hidden);
    }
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
    await transaction.delete(moderationCases).where(isOwnedByUser);
  }

  private async shouldHideTarget(
    transaction: Transaction,
    { id, targetType }: CaseRow,
  ): Promise<boolean> {
    if (targetType === 'user') {
      return false;
    }
    const reportCount = await transaction.$count(
      reports,
      and(
        eq(reports.caseId, id),
        reports.counted,
        ne(reports.status, 'dismissed'),
      ),
    );
    // Suspending its owner does not by itself hide a KAL from the members.
    const decisionCount = await transaction.$count(
      moderationActions,
      and(eq(moderationActions.caseId, id), isHidingAction()),
    );
    return reportCount >= REPORT_THRESHOLD || decisionCount > 0;
  }

  /** Updates the open screens of those who share a conversation or a KAL with the target. */
  private async broadcastVisibility(
    transaction: Transaction,
    target: TargetReference,
    hidden: boolean,
  ): Promise<void> {
    const { targetType, targetId } = target;
    const threadId =
      targetType === 'kal'
        ? targetId
        : (await findTargetContent(transaction, target))?.threadId;
    if (!threadId) {
      return;
    }
    if (targetType !== 'message') {
      await this.broadcaster.emitToThread(
        transaction,
        threadId,
        'kal:updated',
        { kalId: threadId, isStale: true },
      );
    } else if (hidden) {
      await this.broadcaster.emitToThread(
        transaction,
        threadId,
        'message:deleted',
        { id: targetId, threadId },
      );
    }
  }
}
