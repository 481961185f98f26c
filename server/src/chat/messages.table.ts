import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { defineUploadKey } from '../media/uploads.table.ts';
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
    photoKey: defineUploadKey(),
    /** Has no foreign key, so that a reply to an erased message still reads as a reply. */
    replyToId: uuid(),
    /** The KAL step that the message is about. Has no foreign key, so that deleting a clue does not uncover its chat. */
    stepId: uuid(),
    hidden: boolean().notNull().default(false),
    /** A deleted message keeps its row, without the body: it still counts toward the rate limit and blocks its id. */
    deleted: boolean().notNull().default(false),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    uniqueIndex('messages_thread_index').on(table.threadId, table.sequence),
    index('messages_sender_index').on(table.senderId, table.createdAt),
    index('messages_step_index')
      .on(table.stepId, table.sequence)
      .where(isNotNull(table.stepId)),
    index('messages_photo_index')
      .on(table.photoKey)
      .where(isNotNull(table.photoKey)),
  ],
);

export type MessageRow = typeof messages.$inferSelect;

/** The spoilers that a user has asked to see. */
export const messageReveals = pgTable(
  'message_reveals',
  {
    messageId: uuid()
      .notNull()
      .references(() => messages.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
  },
  table => [
    primaryKey({ columns: [table.messageId, table.userId] }),
    index('message_reveals_user_index').on(table.userId),
  ],
);
