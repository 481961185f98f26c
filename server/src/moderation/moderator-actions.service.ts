import { Injectable } from '@nestjs/common';
import type {
  ModerationAction,
  ReportDecision,
} from '@woolgather/domain/moderation/actions';
import type { ModerationLogEntry } from '@woolgather/domain/moderation/records';
import type { TargetReference } from '@woolgather/domain/moderation/reports';
import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { ConflictError, NotFoundError } from '../core/errors.ts';
import { projects } from '../projects/projects.table.ts';
import { CasesService } from './cases.service.ts';
import { findRepeatedAction, getLogEntry } from './moderation-log.queries.ts';
import { ModerationNotices } from './moderation-notices.ts';
import {
  findActiveAction,
  isActiveAction,
  lockCase,
} from './moderation.queries.ts';
import {
  moderationActions,
  reports,
  type ActionRow,
  type CaseRow,
} from './moderation.table.ts';
import { findTargetContent } from './report-targets.ts';
import { SuspensionsService } from './suspensions.service.ts';

async function updateFeatured(
  transaction: Transaction,
  projectId: string,
  featured: boolean,
): Promise<void> {
  await transaction
    .update(projects)
    .set({ featured })
    .where(eq(projects.id, projectId));
}

/** Applies, logs and undoes what moderators do. */
@Injectable()
export class ModeratorActionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly cases: CasesService,
    private readonly notices: ModerationNotices,
    private readonly suspensions: SuspensionsService,
  ) {}

  /** The decision closes every open report on the same target. Repeating it returns its first log entry. */
  resolveReport(
    viewer: Viewer,
    reportId: string,
    decision: ReportDecision,
  ): Promise<ModerationLogEntry> {
    return runTransaction(this.database, async transaction => {
      const moderationCase = await lockCase(
        transaction,
        sql`(select case_id from ${reports} where id = ${reportId})`,
      );
      const repeatedAction = await findRepeatedAction(
        transaction,
        reportId,
        decision,
      );
      if (repeatedAction) {
        return getLogEntry(transaction, repeatedAction.id);
      }
      await this.applyDecision(transaction, moderationCase, decision);
      const actionId = await this.logAction(
        transaction,
        viewer,
        moderationCase,
        decision,
      );
      await transaction
        .update(reports)
        .set({
          status: decision === 'dismiss' ? 'dismissed' : 'actioned',
          actionId,
        })
        .where(
          and(
            eq(reports.caseId, moderationCase.id),
            eq(reports.status, 'open'),
          ),
        );
      await this.cases.refreshCase(transaction, moderationCase);
      await this.notices.notifyReporters(transaction, actionId);
      return getLogEntry(transaction, actionId);
    });
  }

  setFeatured(
    viewer: Viewer,
    projectId: string,
    featured: boolean,
  ): Promise<ModerationLogEntry> {
    return runTransaction(this.database, async transaction => {
      const target: TargetReference = {
        targetType: 'project',
        targetId: projectId,
      };
      const content = await findTargetContent(transaction, target);
      if (!content) {
        throw new NotFoundError();
      }
      const moderationCase = await this.cases.upsertCase(
        transaction,
        target,
        content,
      );
      await updateFeatured(transaction, projectId, featured);
      return getLogEntry(
        transaction,
        await this.logAction(
          transaction,
          viewer,
          moderationCase,
          featured ? 'feature' : 'unfeature',
        ),
      );
    });
  }

  /** The reports that the action closed return to the queue. */
  undoAction(viewer: Viewer, actionId: string): Promise<ModerationLogEntry> {
    return runTransaction(this.database, async transaction => {
      const [action] = await transaction
        .select()
        .from(moderationActions)
        .where(eq(moderationActions.id, actionId));
      if (!action) {
        throw new NotFoundError();
      }
      const { ownerId } = action;
      const isReverted = await this.revertAction(transaction, viewer, action);
      if (isReverted && action.action === 'suspend' && ownerId) {
        await this.liftOtherSuspensions(transaction, viewer, ownerId);
        await this.suspensions.reinstateUser(transaction, ownerId);
      }
      return getLogEntry(transaction, actionId);
    });
  }

  private async applyDecision(
    transaction: Transaction,
    moderationCase: CaseRow,
    decision: ReportDecision,
  ): Promise<void> {
    if (decision === 'suspend') {
      await this.suspensions.suspendUser(transaction, moderationCase.ownerId);
      return;
    }
    if (decision === 'hide' && moderationCase.targetType === 'user') {
      throw new ConflictError(
        'cannot_hide',
        'An account can be suspended, but not hidden',
      );
    }
  }

  /** A member is either suspended or not, so no other suspension may stand. The items that they removed stay removed. */
  private async liftOtherSuspensions(
    transaction: Transaction,
    viewer: Viewer,
    ownerId: string,
  ): Promise<void> {
    const suspensions = await transaction
      .select()
      .from(moderationActions)
      .where(
        and(eq(moderationActions.ownerId, ownerId), isActiveAction('suspend')),
      );
    for (const suspension of suspensions) {
      const moderationCase = await lockCase(transaction, suspension.caseId);
      if (
        moderationCase.hidden &&
        !(await findActiveAction(transaction, moderationCase.id, 'hide'))
      ) {
        const actionId = await this.logAction(
          transaction,
          viewer,
          moderationCase,
          'hide',
        );
        await transaction
          .update(reports)
          .set({ actionId })
          .where(eq(reports.actionId, suspension.id));
      }
      await this.revertAction(transaction, viewer, suspension);
    }
  }

  /** Returns false if the action was already undone. */
  private async revertAction(
    transaction: Transaction,
    viewer: Viewer,
    { id, action, caseId }: ActionRow,
  ): Promise<boolean> {
    const moderationCase = await lockCase(transaction, caseId);
    if (action === 'hide' && moderationCase.erased) {
      throw new ConflictError(
        'undo_expired',
        'Its photos or video have been erased, so it can’t be restored',
      );
    }
    const { rowCount } = await transaction
      .update(moderationActions)
      .set({ undoneAt: this.clock.now(), undoneById: viewer.id })
      .where(
        and(eq(moderationActions.id, id), isNull(moderationActions.undoneAt)),
      );
    if (rowCount === 0) {
      return false;
    }
    await transaction
      .update(reports)
      .set({ status: 'open', actionId: null })
      .where(eq(reports.actionId, id));
    if (action === 'feature' || action === 'unfeature') {
      await updateFeatured(
        transaction,
        moderationCase.targetId,
        action === 'unfeature',
      );
    }
    await this.cases.refreshCase(transaction, moderationCase);
    return true;
  }

  private async logAction(
    transaction: Transaction,
    viewer: Viewer,
    { id: caseId, ownerId }: CaseRow,
    action: ModerationAction,
  ): Promise<string> {
    const [row] = await transaction
      .insert(moderationActions)
      .values({
        caseId,
        ownerId,
        action,
        moderatorId: viewer.id,
        createdAt: this.clock.now(),
      })
      .returning();
    return row.id;
  }
}
