import { boolean, integer, pgTable, text } from 'drizzle-orm/pg-core';

/** The version that each derived index has, or is being rebuilt to. */
export const indexVersions = pgTable('index_versions', {
  name: text().primaryKey(),
  version: integer().notNull(),
  isComplete: boolean().notNull(),
  /** Where an unfinished rebuild continues. */
  cursor: text(),
});
