import {
  doublePrecision,
  index,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { users } from '../users/users.table.ts';
import { stashYarns } from './stash.table.ts';

/** What each source, such as a project, has deducted. A row outlives its source and its yarn, whose deletion can be undone. */
export const deductionReceipts = pgTable(
  'deduction_receipts',
  {
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    sourceId: uuid().notNull(),
    yarnId: uuid().notNull(),
    claimedYards: doublePrecision().notNull(),
    /** Less than `claimedYards` if the yarn ran out. */
    takenYards: doublePrecision().notNull(),
  },
  table => [
    primaryKey({ columns: [table.ownerId, table.sourceId, table.yarnId] }),
  ],
);

/** What each addition has added to its yarn. */
export const additionReceipts = pgTable(
  'addition_receipts',
  {
    yarnId: uuid()
      .notNull()
      .references(() => stashYarns.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    skeins: doublePrecision().notNull(),
    createdAt: defineTimestamp().notNull().defaultNow(),
  },
  table => [
    primaryKey({ columns: [table.yarnId, table.id] }),
    index('addition_receipts_age_index').on(table.createdAt),
  ],
);
