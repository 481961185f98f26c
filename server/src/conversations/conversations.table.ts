import { sql } from 'drizzle-orm';
import { check, index, pgTable, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { threads } from '../chat/threads.table.ts';
import { users } from '../users/users.table.ts';

export const conversations = pgTable(
  'conversations',
  {
    id: uuid()
      .primaryKey()
      .references(() => threads.id, { onDelete: 'cascade' }),
    starterId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    recipientId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  table => [
    uniqueIndex('conversations_pair_index').on(
      sql`least(${table.starterId}, ${table.recipientId})`,
      sql`greatest(${table.starterId}, ${table.recipientId})`,
    ),
    index('conversations_starter_index').on(table.starterId, table.recipientId),
    index('conversations_recipient_index').on(table.recipientId),
    check(
      'conversations_not_self',
      sql`${table.starterId} <> ${table.recipientId}`,
    ),
  ],
);
