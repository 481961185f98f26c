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
    // Either member is null once their account has been purged.
    starterId: uuid().references(() => users.id, { onDelete: 'set null' }),
    recipientId: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  table => [
    uniqueIndex('conversations_pair_index')
      .on(
        sql`least(${table.starterId}, ${table.recipientId})`,
        sql`greatest(${table.starterId}, ${table.recipientId})`,
      )
      .where(
        sql`${table.starterId} is not null and ${table.recipientId} is not null`,
      ),
    index('conversations_starter_index').on(table.starterId, table.recipientId),
    index('conversations_recipient_index').on(table.recipientId),
    check(
      'conversations_not_self',
      sql`${table.starterId} <> ${table.recipientId}`,
    ),
  ],
);
