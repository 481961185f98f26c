import { isNotNull } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { users } from '../users/users.table.ts';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The generation of the newest refresh token that has been redeemed. */
    redeemedGeneration: integer().notNull().default(0),
    /** Identifies the request that started the session, or its latest credential change, so that a retry is recognized. */
    requestHash: text(),
    expiresAt: defineTimestamp().notNull(),
  },
  table => [
    index('sessions_user_index').on(table.userId),
    index('sessions_expiry_index').on(table.expiresAt),
    index('sessions_request_index')
      .on(table.requestHash)
      .where(isNotNull(table.requestHash)),
  ],
);

export type SessionRow = typeof sessions.$inferSelect;
