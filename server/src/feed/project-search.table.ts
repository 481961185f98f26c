import {
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { projects } from '../projects/projects.table.ts';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

/** The inverted index of projects. It is a table of its own so that a like, which updates a project, leaves it untouched. */
export const projectSearch = pgTable(
  'project_search',
  {
    projectId: uuid()
      .primaryKey()
      .references(() => projects.id, { onDelete: 'cascade' }),
    /** L, a and b of each palette color in turn. */
    paletteLabs: doublePrecision().array().notNull(),
    /** See search-keys.ts. */
    keys: integer().array().notNull(),
    fibers: text().array().notNull(),
    words: tsvector().notNull(),
  },
  table => [
    // With fastupdate, every search would also scan the list of entries that are not yet merged.
    index('project_search_index')
      .using('gin', table.keys, table.fibers, table.words)
      .with({ fastupdate: false }),
  ],
);

export type ProjectSearchRow = typeof projectSearch.$inferSelect;
