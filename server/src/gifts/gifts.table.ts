import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { users } from '../users/users.table.ts';
import { videos } from '../videos/videos.table.ts';

/** A gift outlives its sender, its recipient and its video, without the link to them. */
export const giftSends = pgTable(
  'gift_sends',
  {
    id: uuid().primaryKey(),
    fromId: uuid().references(() => users.id, { onDelete: 'set null' }),
    toId: uuid().references(() => users.id, { onDelete: 'set null' }),
    videoId: uuid().references(() => videos.id, { onDelete: 'set null' }),
    giftItemId: text().notNull(),
    tokens: integer().notNull(),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    index('gift_sends_from_index').on(table.fromId),
    index('gift_sends_to_index').on(table.toId),
    index('gift_sends_video_index').on(table.videoId),
    check('gift_sends_not_to_self', sql`${table.fromId} <> ${table.toId}`),
    check('gift_sends_tokens_positive', sql`${table.tokens} > 0`),
  ],
);

export type GiftSendRow = typeof giftSends.$inferSelect;
