import { SEARCH_KEYS_VERSION } from '@woolgather/domain/search/keys';
import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { defineSearchKeys } from '../core/database/text-search.ts';
import { projects } from '../projects/projects.table.ts';

/** Raise it when a filter's stored keys change. */
const FILTER_KEYS_VERSION = 1;

export const PROJECT_INDEX = {
  name: 'project_search',
  version: SEARCH_KEYS_VERSION + FILTER_KEYS_VERSION,
};

/** The inverted index of projects. It is a table of its own so that a like, which updates a project, leaves it untouched. */
export const projectSearch = pgTable(
  'project_search',
  {
    projectId: uuid()
      .primaryKey()
      .references(() => projects.id, { onDelete: 'cascade' }),
    /** See filter-definitions.ts. */
    keys: defineSearchKeys().notNull(),
  },
  table => [index('project_search_keys_index').using('gin', table.keys)],
);

export type ProjectSearchRow = typeof projectSearch.$inferSelect;
