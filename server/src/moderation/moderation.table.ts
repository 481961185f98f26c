import { MODERATION_ACTIONS } from '@woolgather/domain/moderation/actions';
import type { ReportedMessage } from '@woolgather/domain/moderation/records';
import {
  REPORT_REASONS,
  REPORT_STATUSES,
  REPORT_TARGET_TYPES,
} from '@woolgather/domain/moderation/reports';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { users } from '../users/users.table.ts';

export const reportTargetType = pgEnum(
  'report_target_type',
  REPORT_TARGET_TYPES,
);
export const reportReason = pgEnum('report_reason', REPORT_REASONS);
export const reportStatus = pgEnum('report_status', REPORT_STATUSES);
export const moderationAction = pgEnum('moderation_action', MODERATION_ACTIONS);

/** Groups the reports and actions on one target. Its row lock serializes them. */
export const moderationCases = pgTable(
  'moderation_cases',
  {
    id: uuid().primaryKey().defaultRandom(),
    targetType: reportTargetType().notNull(),
    targetId: uuid().notNull(),
    ownerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    reportedText: text().notNull(),
    hidden: boolean().notNull().default(false),
    /** A moderator decided against the target. One that is hidden but not removed is under review. */
    removed: boolean().notNull().default(false),
    /** The files of the removed target have been erased, so the removal is final. */
    erased: boolean().notNull().default(false),
    /** The time of the oldest open report. Null when the case is not in the queue. */
    openedAt: defineTimestamp(),
  },
  table => [
    uniqueIndex('moderation_cases_target_index').on(
      table.targetId,
      table.targetType,
    ),
    index('moderation_cases_owner_index').on(table.ownerId),
    index('moderation_cases_queue_index')
      .on(table.openedAt, table.id)
      .where(sql`${table.openedAt} is not null`),
  ],
);

export type CaseRow = typeof moderationCases.$inferSelect;

export const moderationActions = pgTable(
  'moderation_actions',
  {
    id: uuid().primaryKey().defaultRandom(),
    caseId: uuid()
      .notNull()
      .references(() => moderationCases.id, { onDelete: 'cascade' }),
    action: moderationAction().notNull(),
    /** The target's owner at the time, since a KAL can change hosts. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    moderatorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    undoneById: uuid().references(() => users.id, { onDelete: 'set null' }),
    undoneAt: defineTimestamp(),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    index('moderation_actions_created_index').on(table.createdAt, table.id),
    index('moderation_actions_case_index').on(table.caseId),
    index('moderation_actions_owner_index').on(table.ownerId),
    index('moderation_actions_moderator_index').on(table.moderatorId),
    index('moderation_actions_undone_by_index').on(table.undoneById),
  ],
);

export type ActionRow = typeof moderationActions.$inferSelect;

export const reports = pgTable(
  'reports',
  {
    id: uuid().primaryKey().defaultRandom(),
    caseId: uuid()
      .notNull()
      .references(() => moderationCases.id, { onDelete: 'cascade' }),
    reporterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    reason: reportReason().notNull(),
    note: text().notNull(),
    /** Set on a report that the term filter made. */
    matchedTerm: text(),
    /** The latest direct messages between the reporter and the target's owner, oldest first. */
    messages: jsonb().$type<ReportedMessage[]>().notNull().default([]),
    status: reportStatus().notNull(),
    /** Whether it counts toward `REPORT_THRESHOLD`. */
    counted: boolean().notNull(),
    /** The decision that closed it. Undoing that decision reopens it. */
    actionId: uuid().references(() => moderationActions.id, {
      onDelete: 'cascade',
    }),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    index('reports_case_index').on(table.caseId, table.createdAt),
    index('reports_reporter_index').on(table.reporterId, table.createdAt),
    index('reports_action_index').on(table.actionId),
    uniqueIndex('reports_counted_once_index')
      .on(table.caseId, table.reporterId)
      .where(sql`${table.counted}`),
  ],
);

export type ReportRow = typeof reports.$inferSelect;
