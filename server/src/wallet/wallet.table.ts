import { LEDGER_REASONS } from '@woolgather/domain/billing/records';
import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { users } from '../users/users.table.ts';

export const ledgerReason = pgEnum('ledger_reason', LEDGER_REASONS);

/** A user has a row from their first credit on. */
export const wallets = pgTable(
  'wallets',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    balance: integer().notNull(),
  },
  table => [check('wallets_balance_not_negative', sql`${table.balance} >= 0`)],
);

/** Append-only. A user's amounts sum to their balance. */
export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    amount: integer().notNull(),
    reason: ledgerReason().notNull(),
    /** The id of the purchase or the gift. */
    referenceId: uuid().notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    index('ledger_entries_user_index').on(
      table.userId,
      table.createdAt,
      table.id,
    ),
  ],
);
