import type { ModerationAction } from '@woolgather/domain/moderation/actions';
import type { ModerationState } from '@woolgather/domain/moderation/content-status';
import type { Report } from '@woolgather/domain/moderation/records';
import type { TargetReference } from '@woolgather/domain/moderation/reports';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../core/database/database.ts';
import { NotFoundError } from '../core/errors.ts';
import {
  moderationActions,
  moderationCases,
  type ActionRow,
  type CaseRow,
  type ReportRow,
} from './moderation.table.ts';

/** The `moderation_actions` row is this action, and has not been undone. */
export function isActiveAction(action: ModerationAction): SQL {
  return sql`${moderationActions.action} = ${action} and ${moderationActions.undoneAt} is null`;
}

/** The `moderation_actions` row is a standing decision against its target. */
export function isHidingAction(): SQL {
  return sql`(${isActiveAction('hide')} or ${isActiveAction('suspend')})`;
}

export function hasTarget({ targetType, targetId }: TargetReference): SQL {
  return sql`${moderationCases.targetId} = ${targetId} and ${moderationCases.targetType} = ${targetType}`;
}

export async function lockCase(
  transaction: Transaction,
  caseId: string | SQL,
): Promise<CaseRow> {
  const [row] = await transaction
    .select()
    .from(moderationCases)
    .where(eq(moderationCases.id, caseId))
    .for('no key update');
  if (!row) {
    throw new NotFoundError();
  }
  return row;
}

export async function findActiveAction(
  transaction: Transaction,
  caseId: string,
  action: ModerationAction,
): Promise<ActionRow | undefined> {
  const [row] = await transaction
    .select()
    .from(moderationActions)
    .where(and(eq(moderationActions.caseId, caseId), isActiveAction(action)));
  return row;
}

export function getCaseState({ hidden, removed }: CaseRow): ModerationState {
  if (!hidden) {
    return 'visible';
  }
  return removed ? 'removed' : 'under_review';
}

export function toReport(
  { id, reporterId, reason, note, status, createdAt }: ReportRow,
  { targetType, targetId }: CaseRow,
): Report {
  return {
    id,
    reporterId,
    targetType,
    targetId,
    reason,
    note,
    status,
    createdAt: createdAt.toISOString(),
  };
}
