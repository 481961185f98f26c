import {
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { users } from '../users/users.table.ts';
import { kals } from './kals.table.ts';

/** No route changes or deletes a draw. */
export const kalDraws = pgTable(
  'kal_draws',
  {
    id: uuid().primaryKey(),
    kalId: uuid()
      .notNull()
      .references(() => kals.id, { onDelete: 'cascade' }),
    prize: text().notNull(),
    winnerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    entrantCount: integer().notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    uniqueIndex('kal_draws_kal_index').on(table.kalId, table.winnerId),
    index('kal_draws_winner_index').on(table.winnerId),
  ],
);
