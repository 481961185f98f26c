import { ENGAGEMENT_TARGET_TYPES } from '@woolgather/domain/engagement/targets';
import { isNotNull, type HasDefault, type NotNull } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
  type AnyPgColumn,
  type PgIntegerBuilderInitial,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { defineReceiptTable } from '../users/receipt-table.ts';
import { users } from '../users/users.table.ts';

export const engagementTargetType = pgEnum(
  'engagement_target_type',
  ENGAGEMENT_TARGET_TYPES,
);

export type CounterName = 'likeCount' | 'commentCount' | 'engagementCount';

/** The counters of a table whose rows can be liked and commented on. */
export function defineEngagementCounters(): Record<
  CounterName,
  HasDefault<NotNull<PgIntegerBuilderInitial<''>>>
> {
  return {
    likeCount: integer().notNull().default(0),
    commentCount: integer().notNull().default(0),
    // The likes and comments of everyone but the owner.
    engagementCount: integer().notNull().default(0),
  };
}

export const likes = pgTable(
  'likes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    targetId: uuid().notNull(),
    targetType: engagementTargetType().notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    primaryKey({ columns: [table.targetId, table.targetType, table.userId] }),
    index('likes_user_index').on(table.userId, table.createdAt, table.targetId),
    index('likes_target_index').on(table.targetId, table.createdAt),
  ],
);

export const comments = pgTable(
  'comments',
  {
    id: uuid().primaryKey(),
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    targetId: uuid().notNull(),
    targetType: engagementTargetType().notNull(),
    hidden: boolean().notNull().default(false),
    createdAt: defineTimestamp().notNull(),
    body: text().notNull(),
    replyToId: uuid().references((): AnyPgColumn => comments.id, {
      onDelete: 'set null',
    }),
  },
  table => [
    index('comments_target_index').on(
      table.targetId,
      table.targetType,
      table.createdAt,
      table.id,
    ),
    index('comments_author_index').on(table.authorId),
    index('comments_reply_index')
      .on(table.replyToId)
      .where(isNotNull(table.replyToId)),
  ],
);

export const commentReceipts = defineReceiptTable('comment_receipts');
