import type { ModerationAction } from '@woolgather/domain/moderation/actions';
import type { Report } from '@woolgather/domain/moderation/records';
import { sql, type SQL } from 'drizzle-orm';
import {
  moderationActions,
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
