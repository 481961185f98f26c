import { isNotNull } from 'drizzle-orm';
import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';

/** All that remains of a deleted account: keyed hashes of its id, its session ids and its username. */
export const tombstones = pgTable(
  'tombstones',
  {
    hash: text().primaryKey(),
    /** Null for an id, since a refresh token has no expiry of its own. */
    expiresAt: defineTimestamp(),
  },
  table => [
    index('tombstones_expiry_index')
      .on(table.expiresAt)
      .where(isNotNull(table.expiresAt)),
  ],
);
