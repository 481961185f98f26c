import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { defineUploadKey } from '../media/uploads.table.ts';
import { users } from '../users/users.table.ts';
import { kals } from './kals.table.ts';

/** A former member's milestones stay, unseen, so that joining again restores their progress. */
export const milestones = pgTable(
  'milestones',
  {
    id: uuid().primaryKey().defaultRandom(),
    kalId: uuid()
      .notNull()
      .references(() => kals.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    percent: smallint().notNull(),
    note: text().notNull(),
    photoKey: defineUploadKey(),
    hidden: boolean().notNull().default(false),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    index('milestones_kal_index').on(table.kalId, table.createdAt, table.id),
    index('milestones_user_index').on(table.userId, table.kalId),
    index('milestones_photo_index').on(table.photoKey),
    check('milestones_percent_range', sql`${table.percent} between 0 and 100`),
  ],
);

function defineMilestoneUserTable<Name extends string>(name: Name) {
  return pgTable(
    name,
    {
      milestoneId: uuid()
        .notNull()
        .references(() => milestones.id, { onDelete: 'cascade' }),
      userId: uuid()
        .notNull()
        .references(() => users.id, { onDelete: 'cascade' }),
      createdAt: defineTimestamp().notNull().defaultNow(),
    },
    table => [
      primaryKey({ columns: [table.milestoneId, table.userId] }),
      index(`${name}_user_index`).on(table.userId),
    ],
  );
}

export const milestoneCheers = defineMilestoneUserTable('milestone_cheers');

/** The spoilers that a user has asked to see. */
export const milestoneReveals = defineMilestoneUserTable('milestone_reveals');
