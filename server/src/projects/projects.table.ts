import { AUDIENCES } from '@woolgather/domain/projects/audiences';
import { CATEGORIES } from '@woolgather/domain/projects/categories';
import { CRAFTS } from '@woolgather/domain/projects/crafts';
import {
  ENGAGEMENT_DOUBLING_BONUS_MS,
  FEATURED_BONUS_MS,
  MAX_ENGAGEMENT_BONUS_MS,
} from '@woolgather/domain/projects/curated-score';
import { DIFFICULTIES } from '@woolgather/domain/projects/difficulties';
import { PROJECT_STATUSES } from '@woolgather/domain/projects/records';
import type { Technique } from '@woolgather/domain/projects/techniques';
import type { FiberContent } from '@woolgather/domain/yarn/fiber';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { isPublished } from '../blocks/content-visibility.ts';
import { defineTimestamp } from '../core/database/columns.ts';
import { defineEngagementCounters } from '../engagement/engagement.table.ts';
import { defineUploadKey } from '../media/uploads.table.ts';
import { yarnWeight } from '../stash/stash.table.ts';
import { defineReceiptTable } from '../users/receipt-table.ts';
import { users } from '../users/users.table.ts';

export const projectCraft = pgEnum('craft', CRAFTS);
export const projectDifficulty = pgEnum('difficulty', DIFFICULTIES);
export const projectCategory = pgEnum('project_category', CATEGORIES);
export const projectAudience = pgEnum('project_audience', AUDIENCES);
export const projectStatus = pgEnum('project_status', PROJECT_STATUSES);
export const maskStatus = pgEnum('mask_status', [
  'pending',
  'ready',
  'declined',
]);

const CURATED_SCORE = sql.raw(`(
  extract(epoch from created_at at time zone 'UTC') * 1000
  + least(${ENGAGEMENT_DOUBLING_BONUS_MS} * ln(1 + engagement_count) / ln(2), ${MAX_ENGAGEMENT_BONUS_MS})
  + case when featured then ${FEATURED_BONUS_MS} else 0 end
)::bigint`);

export const projects = pgTable(
  'projects',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Its place in lists. See `getListingDate`. */
    createdAt: defineTimestamp().notNull(),
    /** Null stands for `createdAt`. */
    publishedAt: defineTimestamp(),
    curatedScore: bigint({ mode: 'number' })
      .notNull()
      .generatedAlwaysAs(CURATED_SCORE),
    needleMm: doublePrecision().notNull(),
    totalYards: doublePrecision().notNull(),
    craft: projectCraft().notNull(),
    difficulty: projectDifficulty().notNull(),
    yarnWeight: yarnWeight().notNull(),
    status: projectStatus().notNull().default('published'),
    ...defineEngagementCounters(),
    // The cover repeats the first photo, so that a list needs no join.
    coverWidth: integer().notNull(),
    coverHeight: integer().notNull(),
    coverKey: text().notNull(),
    featured: boolean().notNull().default(false),
    maskStatus: maskStatus().notNull().default('pending'),
    allowsRecolor: boolean().notNull().default(true),
    title: text().notNull(),
    palette: jsonb().$type<string[]>().notNull(),
    category: projectCategory(),
    audience: projectAudience(),
    techniques: text().array().$type<Technique[]>().notNull().default([]),
    size: text().notNull().default(''),
    gauge: text().notNull().default(''),
    otherNeedlesMm: jsonb().$type<number[]>().notNull().default([]),
    heldWeight: yarnWeight(),
    finishedOn: date(),
    patternName: text().notNull().default(''),
    patternDesigner: text().notNull().default(''),
    patternUrl: text().notNull().default(''),
    patternNotes: text().notNull().default(''),
    /** The entry that holds the project's deduction. Not a foreign key, since the deduction outlives it. */
    notebookEntryId: uuid(),
  },
  table => [
    index('projects_curated_index').on(table.curatedScore, table.id),
    index('projects_newest_index').on(table.createdAt, table.id),
    index('projects_hidden_index')
      .on(table.createdAt)
      .where(sql`not ${isPublished(table)}`),
    index('projects_pending_mask_index')
      .on(table.createdAt)
      .where(sql`${table.maskStatus} = 'pending'`),
    index('projects_owner_index').on(table.ownerId, table.createdAt, table.id),
    check(
      'projects_counters',
      sql`least(${table.likeCount}, ${table.commentCount}, ${table.engagementCount}) >= 0`,
    ),
  ],
);

export type ProjectRow = typeof projects.$inferSelect;

export const projectPhotos = pgTable(
  'project_photos',
  {
    projectId: uuid()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    key: defineUploadKey().notNull(),
  },
  table => [
    primaryKey({ columns: [table.projectId, table.position] }),
    index('project_photos_key_index').on(table.key),
  ],
);

export const projectYarns = pgTable(
  'project_yarns',
  {
    projectId: uuid()
      .notNull()
      .references(() => projects.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    weight: yarnWeight().notNull(),
    yardsNeeded: doublePrecision().notNull(),
    /** Not a foreign key: deleting a stash yarn never changes a project. */
    stashYarnId: uuid(),
    colorHex: text().notNull(),
    colorName: text().notNull().default(''),
    name: text().notNull().default(''),
    heldTogether: boolean().notNull().default(false),
    fiber: jsonb().$type<FiberContent>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.projectId, table.position] }),
    check('project_yarns_yards_needed', sql`${table.yardsNeeded} > 0`),
  ],
);

export type ProjectYarnRow = typeof projectYarns.$inferSelect;

export const publishReceipts = defineReceiptTable('publish_receipts');
