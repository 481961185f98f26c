import type { ProgressHistogram } from '@woolgather/domain/kals/progress';
import {
  EMPTY_SUPPLIES,
  type KalSupplies,
} from '@woolgather/domain/kals/supplies';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  jsonb,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { defineSearchKeys } from '../core/database/text-search.ts';
import { defineUploadKey } from '../media/uploads.table.ts';
import { projectCraft, projects } from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';

export const kals = pgTable(
  'kals',
  {
    /** Also the id of the KAL's chat thread. */
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the host has deleted their account and no member could take over. */
    hostId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    description: text().notNull(),
    /** The search keys of the name and description. */
    searchText: defineSearchKeys().notNull(),
    craft: projectCraft().notNull(),
    projectId: uuid().references(() => projects.id, { onDelete: 'set null' }),
    coverKey: defineUploadKey(),
    startDate: date().notNull(),
    endDate: date().notNull(),
    /** The last day on which a finish enters the prize draws. Null means until the KAL closes. */
    finishByDate: date(),
    timeZone: text().notNull(),
    /** The first instant of `startDate` in `timeZone`. */
    startsAt: defineTimestamp().notNull(),
    /** The first instant after `endDate`, or the instant at which the KAL was closed early. */
    endsAt: defineTimestamp().notNull(),
    startAnnounced: boolean().notNull().default(false),
    endAnnounced: boolean().notNull().default(false),
    /** The host has been reminded of the current `endDate`. */
    endReminded: boolean().notNull().default(false),
    premiumOnly: boolean().notNull(),
    mystery: boolean().notNull(),
    hidden: boolean().notNull().default(false),
    supplies: jsonb().$type<KalSupplies>().notNull().default(EMPTY_SUPPLIES),
    announcement: text(),
    announcedAt: defineTimestamp(),
    /** The source of every count and average. It leaves out dormant members. */
    progressHistogram: jsonb().$type<ProgressHistogram>().notNull().default({}),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    index('kals_created_index').on(table.createdAt, table.id),
    index('kals_ends_index').on(table.endsAt),
    // With fastupdate, every search would also scan the list of entries that are not yet merged.
    index('kals_search_index')
      .using('gin', table.searchText)
      .with({ fastupdate: false }),
    index('kals_host_index').on(table.hostId),
    index('kals_cover_index').on(table.coverKey),
    index('kals_project_index').on(table.projectId),
    index('kals_unannounced_start_index')
      .on(table.startsAt)
      .where(sql`not ${table.startAnnounced}`),
    index('kals_unannounced_end_index')
      .on(table.endsAt)
      .where(sql`not ${table.endAnnounced}`),
    check('kals_dates_ordered', sql`${table.startDate} <= ${table.endDate}`),
  ],
);

export type KalRow = typeof kals.$inferSelect;
