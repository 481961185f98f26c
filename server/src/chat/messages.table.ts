import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { users } from '../users/users.table.ts';
import { threads } from './threads.table.ts';

export const messages = pgTable(
  'messages',
  {
    id: uuid().primaryKey().defaultRandom(),
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    sequence: integer().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    body: text().notNull(),
    hidden: boolean().notNull().default(false),
    /** A deleted message keeps its row, without the body: it still counts toward the rate limit and blocks its id. */
    deleted: boolean().notNull().default(false),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    uniqueIndex('messages_thread_index').on(table.threadId, table.sequence),
    index('messages_sender_index').on(table.senderId, table.createdAt),
  ],
);

export type MessageRow = typeof messages.$inferSelect;
