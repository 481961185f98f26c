import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../database/columns.ts';

export const rateLimits = pgTable('rate_limits', {
  /** A hash, so that no username, user id or client address is stored. */
  keyHash: text().primaryKey(),
  count: integer().notNull(),
  resetAt: defineTimestamp().notNull(),
});
