import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  pgTable,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { kals } from './kals.table.ts';

export const kalSteps = pgTable(
  'kal_steps',
  {
    id: uuid().primaryKey().defaultRandom(),
    kalId: uuid()
      .notNull()
      .references(() => kals.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    notes: text().notNull(),
    date: date().notNull(),
    /** The first instant of `date` in the KAL's time zone. */
    releasesAt: defineTimestamp().notNull(),
    releaseAnnounced: boolean().notNull().default(false),
    targetPercent: smallint().notNull(),
  },
  table => [
    index('kal_steps_kal_index').on(table.kalId, table.date),
    index('kal_steps_unannounced_index')
      .on(table.releasesAt)
      .where(sql`not ${table.releaseAnnounced}`),
    check(
      'kal_steps_target_range',
      sql`${table.targetPercent} between 1 and 100`,
    ),
  ],
);

export type KalStepRow = typeof kalSteps.$inferSelect;
