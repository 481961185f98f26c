import { MAX_COUNT } from '@woolgather/domain/notebook/counters';
import {
  COUNTER_UNITS,
  type EntryYarn,
  type Reminder,
} from '@woolgather/domain/notebook/records';
import { ENTRY_STATUSES } from '@woolgather/domain/notebook/statuses';
import type { Technique } from '@woolgather/domain/projects/techniques';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { defineSearchKeys } from '../core/database/text-search.ts';
import { defineUploadKey } from '../media/uploads.table.ts';
import { definePatternFileId } from '../pattern-files/pattern-files.table.ts';
import {
  projectAudience,
  projectCategory,
  projectCraft,
  projectDifficulty,
  projects,
} from '../projects/projects.table.ts';
import { yarnWeight } from '../stash/stash.table.ts';
import { defineReceiptTable } from '../users/receipt-table.ts';
import { users } from '../users/users.table.ts';

export const entryStatus = pgEnum('entry_status', ENTRY_STATUSES);
export const counterUnit = pgEnum('counter_unit', COUNTER_UNITS);

const SORT_KEY = sql`(
  case when status = 'queued' then queue_position
  else -extract(epoch from coalesce(finished_on::timestamp, status_changed_at at time zone 'UTC')) end
)`;

export const notebookEntries = pgTable(
  'notebook_entries',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    status: entryStatus().notNull(),
    queuePosition: doublePrecision().notNull(),
    /** Orders the entries of one status: the queue as arranged, and the others from the latest. */
    sortKey: doublePrecision().notNull().generatedAlwaysAs(SORT_KEY),
    title: text().notNull(),
    craft: projectCraft().notNull(),
    category: projectCategory(),
    audience: projectAudience(),
    techniques: text().array().$type<Technique[]>().notNull(),
    difficulty: projectDifficulty(),
    needleMm: doublePrecision(),
    otherNeedlesMm: doublePrecision().array().notNull(),
    heldWeight: yarnWeight(),
    patternName: text().notNull(),
    patternDesigner: text().notNull(),
    patternUrl: text().notNull(),
    size: text().notNull(),
    gauge: text().notNull(),
    recipient: text().notNull(),
    startedOn: date(),
    finishBy: date(),
    finishedOn: date(),
    progress: integer().notNull(),
    yarns: jsonb().$type<EntryYarn[]>().notNull(),
    // Neither is a foreign key: an entry outlives its source, and may reach the server after the source is deleted.
    sourceProjectId: uuid(),
    kalId: uuid(),
    patternFileId: definePatternFileId(),
    publishedProjectId: uuid().references(() => projects.id, {
      onDelete: 'set null',
    }),
    searchText: defineSearchKeys().notNull(),
    revision: integer().notNull().default(1),
    recentChangeIds: uuid().array().notNull().default([]),
    statusChangedAt: defineTimestamp().notNull(),
    workedAt: defineTimestamp(),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    index('notebook_entries_owner_index').on(
      table.ownerId,
      table.status,
      table.sortKey,
      table.id,
    ),
    index('notebook_entries_pattern_file_index')
      .on(table.patternFileId)
      .where(sql`${table.patternFileId} is not null`),
    index('notebook_entries_project_index')
      .on(table.publishedProjectId)
      .where(sql`${table.publishedProjectId} is not null`),
    check(
      'notebook_entries_progress',
      sql`${table.progress} between 0 and 100`,
    ),
  ],
);

export type EntryRow = typeof notebookEntries.$inferSelect;

export const notebookCounters = pgTable(
  'notebook_counters',
  {
    id: uuid().notNull(),
    entryId: uuid()
      .notNull()
      .references(() => notebookEntries.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    name: text().notNull(),
    count: integer().notNull(),
    unit: counterUnit().notNull(),
    goal: integer(),
    drivesProgress: boolean().notNull(),
    repeatLength: integer(),
    linkedCounterId: uuid(),
    reminders: jsonb().$type<Reminder[]>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.entryId, table.id] }),
    index('notebook_counters_id_index').on(table.id),
    check(
      'notebook_counters_count',
      sql`${table.count} between 0 and ${sql.raw(String(MAX_COUNT))}`,
    ),
  ],
);

export const notebookNotes = pgTable(
  'notebook_notes',
  {
    id: uuid().primaryKey(),
    entryId: uuid()
      .notNull()
      .references(() => notebookEntries.id, { onDelete: 'cascade' }),
    body: text().notNull(),
    photoKey: defineUploadKey(),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    index('notebook_notes_entry_index').on(
      table.entryId,
      table.createdAt,
      table.id,
    ),
    index('notebook_notes_photo_index')
      .on(table.photoKey)
      .where(sql`${table.photoKey} is not null`),
    check(
      'notebook_notes_content',
      sql`${table.body} <> '' or ${table.photoKey} is not null`,
    ),
  ],
);

/** The changes that each entry has applied, so that a retry applies nothing. */
export const notebookChanges = pgTable(
  'notebook_changes',
  {
    entryId: uuid()
      .notNull()
      .references(() => notebookEntries.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    createdAt: defineTimestamp().notNull().defaultNow(),
  },
  table => [
    primaryKey({ columns: [table.entryId, table.id] }),
    index('notebook_changes_age_index').on(table.createdAt),
  ],
);

export const notebookReceipts = defineReceiptTable('notebook_receipts');
