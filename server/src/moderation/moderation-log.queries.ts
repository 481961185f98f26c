import type { ReportDecision } from '@woolgather/domain/moderation/actions';
import type { ModerationLogEntry } from '@woolgather/domain/moderation/records';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import { and, eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { Executor } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { users } from '../users/users.table.ts';
import {
  moderationActions,
  moderationCases,
  reports,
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

/** Returns the id of the action that closed the report, if that action was `decision`. */
export async function findClosingActionId(
  executor: Executor,
  reportId: string,
  decision: ReportDecision,
): Promise<string | undefined> {
  const [action] = await executor
    .select({ id: moderationActions.id })
    .from(reports)
    .innerJoin(moderationActions, eq(moderationActions.id, reports.actionId))
    .where(
      and(eq(reports.id, reportId), eq(moderationActions.action, decision)),
    );
  return action?.id;
}
