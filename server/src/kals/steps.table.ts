import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { defineUploadKey } from '../media/uploads.table.ts';
import { definePatternFileId } from '../pattern-files/pattern-files.table.ts';
import { users } from '../users/users.table.ts';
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
    /** When the host last changed its notes, photos or file after its release. */
    correctedAt: defineTimestamp(),
    patternFileId: definePatternFileId(),
    hidden: boolean().notNull().default(false),
  },
  table => [
    index('kal_steps_kal_index').on(table.kalId, table.date),
    index('kal_steps_file_index').on(table.patternFileId),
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

export const kalStepPhotos = pgTable(
  'kal_step_photos',
  {
    stepId: uuid()
      .notNull()
      .references(() => kalSteps.id, { onDelete: 'cascade' }),
    position: smallint().notNull(),
    key: defineUploadKey().notNull(),
  },
  table => [
    primaryKey({ columns: [table.stepId, table.position] }),
    index('kal_step_photos_key_index').on(table.key),
  ],
);

/** The members who have opened a step, and so are told when it is corrected. */
export const kalStepReaders = pgTable(
  'kal_step_readers',
  {
    stepId: uuid()
      .notNull()
      .references(() => kalSteps.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.stepId, table.userId] }),
    index('kal_step_readers_user_index').on(table.userId),
  ],
);
