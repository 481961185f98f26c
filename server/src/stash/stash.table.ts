import { COLOR_PATTERNS } from '@woolgather/domain/stash/color-patterns';
import type { FiberContent } from '@woolgather/domain/yarn/fiber';
import { YARN_WEIGHTS } from '@woolgather/domain/yarn/weights';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { defineUploadKey } from '../media/uploads.table.ts';
import { users } from '../users/users.table.ts';

export const yarnWeight = pgEnum('yarn_weight', YARN_WEIGHTS);
export const colorPattern = pgEnum('color_pattern', COLOR_PATTERNS);

export const stashYarns = pgTable(
  'stash_yarns',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    weight: yarnWeight().notNull(),
    weightGuessed: boolean().notNull().default(false),
    colorHex: text(),
    colorName: text().notNull().default(''),
    colorGuessed: boolean().notNull().default(false),
    colorPattern: colorPattern().notNull().default('solid'),
    extraColorHexes: jsonb().$type<string[]>().notNull().default([]),
    fiber: jsonb().$type<FiberContent>().notNull().default({}),
    yardsPerSkein: doublePrecision().notNull(),
    skeins: doublePrecision().notNull(),
    /** Written only by the notebook, which derives it from the open entries. */
    reservedYards: doublePrecision().notNull().default(0),
    brand: text().notNull().default(''),
    name: text().notNull().default(''),
    dyeLot: text().notNull().default(''),
    gramsPerSkein: doublePrecision(),
    photoKey: defineUploadKey(),
    location: text().notNull().default(''),
    notes: text().notNull().default(''),
    price: text().notNull().default(''),
    shop: text().notNull().default(''),
    purchasedOn: date(),
    /** Hashes of what a file last said about the yarn. Null if it came from none. */
    importDigest: text(),
    createdAt: defineTimestamp().notNull(),
    updatedAt: defineTimestamp().notNull(),
  },
  table => [
    index('stash_yarns_owner_index').on(
      table.ownerId,
      table.createdAt,
      table.id,
    ),
    index('stash_yarns_photo_index')
      .on(table.photoKey)
      .where(sql`${table.photoKey} is not null`),
    check('stash_yarns_skeins', sql`${table.skeins} between 0 and 999`),
    check(
      'stash_yarns_yards_per_skein',
      sql`${table.yardsPerSkein} > 0 or (${table.yardsPerSkein} = 0 and ${table.skeins} = 0)`,
    ),
    check(
      'stash_yarns_guess_has_color',
      sql`not ${table.colorGuessed} or ${table.colorHex} is not null`,
    ),
  ],
);

export type StashYarnRow = typeof stashYarns.$inferSelect;
