import { THREAD_KINDS } from '@woolgather/domain/chat/threads';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { users } from '../users/users.table.ts';

export const threadKind = pgEnum('thread_kind', THREAD_KINDS);

export const threads = pgTable('threads', {
  /** The id of the conversation or KAL that owns the thread. */
  id: uuid().primaryKey(),
  kind: threadKind().notNull(),
  lastSequence: integer().notNull().default(0),
  /** The time of creation until a message is sent. */
  lastMessageAt: defineTimestamp().notNull(),
});

export const threadMembers = pgTable(
  'thread_members',
  {
    threadId: uuid()
      .notNull()
      .references(() => threads.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastReadSequence: integer().notNull().default(0),
    muted: boolean().notNull().default(false),
    /** The user is out of the thread for now, and returns with the same read mark and mute. */
    dormant: boolean().notNull().default(false),
  },
  table => [
    primaryKey({ columns: [table.threadId, table.userId] }),
    index('thread_members_user_index').on(table.userId, table.threadId),
  ],
);
