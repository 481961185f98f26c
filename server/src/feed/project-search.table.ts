import {
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { projects } from '../projects/projects.table.ts';

/** The inverted index of projects. It is a table of its own so that a like, which updates a project, leaves it untouched. */
export const projectSearch = pgTable(
  'project_search',
  {
    projectId: uuid()
      .primaryKey()
      .references(() => projects.id, { onDelete: 'cascade' }),
    /** L, a and b of each palette color in turn. */
    paletteLabs: doublePrecision().array().notNull(),
    fibers: text().array().notNull(),
    /** Each word has a space before it. */
    words: text().notNull(),
    /** Narrows a search to candidates. See search-keys.ts. */
    keys: integer().array().notNull(),
  },
  table => [
    // With fastupdate, every search would also scan the list of entries that are not yet merged.
    index('project_search_keys_index')
      .using('gin', table.keys)
      .with({ fastupdate: false }),
  ],
);

export type ProjectSearchRow = typeof projectSearch.$inferSelect;
