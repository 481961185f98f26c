import { AD_KINDS } from '@woolgather/domain/ads/records';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { defineUploadKey } from '../media/uploads.table.ts';

export const adKind = pgEnum('ad_kind', AD_KINDS);

export const ads = pgTable(
  'ads',
  {
    id: uuid().primaryKey().defaultRandom(),
    kind: adKind().notNull(),
    sponsor: text().notNull(),
    title: text().notNull(),
    linkUrl: text(),
    imageKey: defineUploadKey(),
    /** Set by moderation. */
    hidden: boolean().notNull().default(false),
    /** Set by an operator. */
    retired: boolean().notNull().default(false),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    index('ads_image_index').on(table.imageKey),
    check(
      'ads_sponsor_has_link',
      sql`(${table.kind} = 'sponsor') = (${table.linkUrl} is not null)`,
    ),
  ],
);

export type AdRow = typeof ads.$inferSelect;
