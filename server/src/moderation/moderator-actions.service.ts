import { Injectable } from '@nestjs/common';
import type {
  ModerationAction,
  ReportDecision,
} from '@woolgather/domain/moderation/actions';
import type { ModerationLogEntry } from '@woolgather/domain/moderation/records';
import { and, eq, isNull } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { ConflictError, NotFoundError } from '../core/errors.ts';
import { projects } from '../projects/projects.table.ts';
import { CasesService } from './cases.service.ts';
import { findClosingActionId, getLogEntry } from './moderation-log.queries.ts';
import {
  moderationActions,
  reports,
  type ActionRow,
  type CaseRow,
} from './moderation.table.ts';
import { findTargetContent, type TargetReference } from './report-targets.ts';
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
    private readonly suspensions: SuspensionsService,
  ) {}

  /** The decision closes every open report on the same target. Repeating it returns its first log entry. */
  resolveReport(
    viewer: Viewer,
    reportId: string,
    decision: ReportDecision,
  ): Promise<ModerationLogEntry> {
    return runTransaction(this.database, async transaction => {
      const [report] = await transaction
        .select()
        .from(reports)
        .where(eq(reports.id, reportId));
      const moderationCase = await this.cases.lockCase(
        transaction,
        report?.caseId,
      );
      const repeatedActionId =
        moderationCase.openedAt === null &&
        (await findClosingActionId(transaction, reportId, decision));
      if (repeatedActionId) {
        return getLogEntry(transaction, repeatedActionId);
      }
      await this.applyDecision(transaction, viewer, moderationCase, decision);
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
      const moderationCase = await this.cases.lockCase(
        transaction,
        action?.caseId,
      );
      await this.revertAction(transaction, viewer, moderationCase, action);
      await this.cases.refreshCase(transaction, moderationCase);
      return getLogEntry(transaction, actionId);
    });
  }

  private async applyDecision(
    transaction: Transaction,
    viewer: Viewer,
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
    // A later decision replaces an earlier hide. `refreshCase` then hides or restores the target.
    const hideAction = await this.cases.findActiveAction(
      transaction,
      moderationCase.id,
      'hide',
    );
    if (hideAction) {
      await this.revertAction(transaction, viewer, moderationCase, hideAction);
    }
  }

  private async revertAction(
    transaction: Transaction,
    viewer: Viewer,
    { targetId }: CaseRow,
    { id, action, ownerId }: ActionRow,
  ): Promise<void> {
    const { rowCount } = await transaction
      .update(moderationActions)
      .set({ undoneAt: this.clock.now(), undoneById: viewer.id })
      .where(
        and(eq(moderationActions.id, id), isNull(moderationActions.undoneAt)),
      );
    if (rowCount === 0) {
      return;
    }
    await transaction
      .update(reports)
      .set({ status: 'open', actionId: null })
      .where(eq(reports.actionId, id));
    if (action === 'suspend' && ownerId) {
      await this.suspensions.reinstateUser(transaction, ownerId);
    } else if (action === 'feature' || action === 'unfeature') {
      await updateFeatured(transaction, targetId, action === 'unfeature');
    }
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
