import { customType, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { projects } from '../projects/projects.table.ts';
import type { YarnLighting } from './analysis/analyze-photo.ts';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

/** A row exists once the project's cover has been analyzed. */
export const recolorMasks = pgTable('recolor_masks', {
  projectId: uuid()
    .primaryKey()
    .references(() => projects.id, { onDelete: 'cascade' }),
  /** The cover and the colors that were analyzed. */
  source: text().notNull(),
  layers: jsonb().$type<(YarnLighting & { colorHex: string })[]>().notNull(),
  /** A gray JPEG with each layer's coverage, one below the other. Null if the gate declined. */
  image: bytea(),
});
