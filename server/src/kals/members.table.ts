import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgTable,
  primaryKey,
  smallint,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { projects } from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';
import { kals } from './kals.table.ts';

export const kalMembers = pgTable(
  'kal_members',
  {
    kalId: uuid()
      .notNull()
      .references(() => kals.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The highest percent among the member's milestones. */
    progress: smallint().notNull().default(0),
    completedAt: defineTimestamp(),
    finishedProjectId: uuid().references(() => projects.id, {
      onDelete: 'set null',
    }),
    showsSpoilers: boolean().notNull().default(false),
    archived: boolean().notNull().default(false),
    /** A block exists between the member and the host. Until it is lifted, the row counts as absent. */
    dormant: boolean().notNull().default(false),
    joinedAt: defineTimestamp().notNull(),
  },
  table => [
    primaryKey({ columns: [table.kalId, table.userId] }),
    index('kal_members_user_index').on(table.userId),
    index('kal_members_progress_index').on(
      table.kalId,
      table.progress,
      table.userId,
    ),
    index('kal_members_completed_index')
      .on(table.kalId, table.completedAt, table.userId)
      .where(sql`${table.completedAt} is not null`),
    index('kal_members_project_index').on(table.finishedProjectId),
    check(
      'kal_members_progress_range',
      sql`${table.progress} between 0 and 100`,
    ),
    check(
      'kal_members_completed_at_100',
      sql`(${table.progress} = 100) = (${table.completedAt} is not null)`,
    ),
  ],
);

export type KalMemberRow = typeof kalMembers.$inferSelect;

/** The users whom a host removed, who cannot join again. */
export const kalRemovals = pgTable(
  'kal_removals',
  {
    kalId: uuid()
      .notNull()
      .references(() => kals.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.kalId, table.userId] }),
    index('kal_removals_user_index').on(table.userId),
  ],
);
