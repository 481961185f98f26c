import { sql } from 'drizzle-orm';
import { check, index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { users } from '../users/users.table.ts';

export const follows = pgTable(
  'follows',
  {
    followerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    followedId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    primaryKey({ columns: [table.followerId, table.followedId] }),
    index('follows_followed_index').on(
      table.followedId,
      table.createdAt,
      table.followerId,
    ),
    check(
      'follows_other_user',
      sql`${table.followerId} <> ${table.followedId}`,
    ),
  ],
);
