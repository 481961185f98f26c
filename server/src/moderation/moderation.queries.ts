import type { ModerationAction } from '@woolgather/domain/moderation/actions';
import type { Report } from '@woolgather/domain/moderation/records';
import { sql, type Column, type SQL } from 'drizzle-orm';
import {
  moderationActions,
  moderationCases,
  type CaseRow,
  type ReportRow,
} from './moderation.table.ts';

/** The `moderation_actions` row is this action, and has not been undone. */
export function isActiveAction(action: ModerationAction): SQL {
  return sql`${moderationActions.action} = ${action} and ${moderationActions.undoneAt} is null`;
}

/** False for content that only the report threshold hides. */
export function isHiddenByModerator(
  targetType: CaseRow['targetType'],
  targetId: Column,
): SQL {
  return sql`exists (
    select from ${moderationCases} join ${moderationActions} on ${moderationActions.caseId} = ${moderationCases.id}
    where ${moderationCases.targetId} = ${targetId} and ${moderationCases.targetType} = ${targetType}
      and ${isActiveAction('hide')})`;
}

export function toReport(
  { id, reason, note, status, createdAt }: ReportRow,
  { targetType, targetId }: CaseRow,
): Report {
  return {
    id,
    targetType,
    targetId,
    reason,
    note,
    status,
    createdAt: createdAt.toISOString(),
  };
}
