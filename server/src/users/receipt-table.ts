import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import type { ReceiptTable } from '../core/rate-limits/create-receipts.ts';
import { users } from './users.table.ts';

export function defineReceiptTable(name: string): ReceiptTable {
  return pgTable(
    name,
    {
      id: uuid().primaryKey(),
      userId: uuid()
        .notNull()
        .references(() => users.id, { onDelete: 'cascade' }),
      createdAt: defineTimestamp().notNull(),
    },
    table => [
      index(`${name}_user_index`).on(table.userId, table.createdAt),
      index(`${name}_age_index`).on(table.createdAt),
    ],
  );
}
