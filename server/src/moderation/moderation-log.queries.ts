import type { ReportDecision } from '@woolgather/domain/moderation/actions';
import type { ModerationLogEntry } from '@woolgather/domain/moderation/records';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { ConflictError } from '../core/errors.ts';
import { users } from '../users/users.table.ts';
import { findActiveAction } from './moderation.queries.ts';
import {
  moderationActions,
  moderationCases,
  reports,
  type ActionRow,
} from './moderation.table.ts';

function selectUsername(userId: Column): SQL<string | null> {
  return sql`(select ${users.username} from ${users} where ${users.id} = ${userId})`;
}

function selectLogEntries(executor: Executor) {
  return executor
    .select({
      id: moderationActions.id,
      action: moderationActions.action,
      targetType: moderationCases.targetType,
      targetId: moderationCases.targetId,
      reportedText: moderationCases.reportedText,
      reportId: sql<
        string | null
      >`(select id from ${reports} where case_id = ${moderationCases.id}
        order by action_id = ${moderationActions.id} desc nulls last, created_at desc limit 1)`,
      undoable: sql<boolean>`${moderationActions.undoneAt} is null
        and not (${moderationActions.action} = 'hide' and ${moderationCases.erased})`,
      ownerSuspensionCount: sql<number>`(select count(*)::int from ${moderationActions} as suspensions
        where owner_id = ${moderationActions.ownerId} and action = 'suspend' and undone_at is null)`,
      ownerUsername: selectUsername(moderationActions.ownerId),
      moderatorUsername: selectUsername(moderationActions.moderatorId),
      undoneByUsername: selectUsername(moderationActions.undoneById),
      undoneAt: moderationActions.undoneAt,
      createdAt: moderationActions.createdAt,
    })
    .from(moderationActions)
    .innerJoin(
      moderationCases,
      eq(moderationCases.id, moderationActions.caseId),
    );
}

function toLogEntry(
  row: Awaited<ReturnType<typeof selectLogEntries>>[number],
): ModerationLogEntry {
  return {
    ...row,
    undoneAt: row.undoneAt?.toISOString() ?? null,
    createdAt: row.createdAt.toISOString(),
  };
}

export async function listLogEntries(
  executor: Executor,
  query: PageQuery,
): Promise<Page<ModerationLogEntry>> {
  const keyset = createTimeKeyset(moderationActions, query);
  const rows = await selectLogEntries(executor)
    .where(keyset.condition)
    .orderBy(...keyset.order)
    .limit(keyset.fetchCount);
  return mapPage(keyset.toPage(rows), toLogEntry);
}

export async function getLogEntry(
  executor: Executor,
  actionId: string,
): Promise<ModerationLogEntry> {
  const [row] = await selectLogEntries(executor).where(
    eq(moderationActions.id, actionId),
  );
  return toLogEntry(row);
}

/**
 * Returns the action that `decision` would repeat, or undefined if it is new. Only a suspension may follow a removal:
 * any other decision on a closed report was made without seeing the first, and is refused. The caller has locked the case.
 */
export async function findRepeatedAction(
  transaction: Transaction,
  reportId: string,
  decision: ReportDecision,
): Promise<ActionRow | undefined> {
  const [closingAction] = await transaction
    .select()
    .from(moderationActions)
    .where(
      eq(
        moderationActions.id,
        sql`(select action_id from ${reports} where id = ${reportId})`,
      ),
    );
  if (!closingAction || closingAction.action === decision) {
    return closingAction;
  }
  if (closingAction.action === 'hide' && decision === 'suspend') {
    return findActiveAction(transaction, closingAction.caseId, 'suspend');
  }
  throw new ConflictError(
    'already_decided',
    'A moderator has already decided this. To change that, undo it in the action log',
  );
}
