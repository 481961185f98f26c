import { pgEnum, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { FILTER_TERM_KINDS } from '@woolgather/domain/moderation/filter-terms';
import { defineTimestamp } from '../core/database/columns.ts';

export const filterTermKind = pgEnum('filter_term_kind', FILTER_TERM_KINDS);

/** Public text that matches a row is held for review. */
export const filterTerms = pgTable('filter_terms', {
  id: uuid().primaryKey().defaultRandom(),
  kind: filterTermKind().notNull(),
  text: text().notNull(),
  /** The substring to find in text that `term-matching.ts` has normalized. */
  pattern: text().notNull().unique('filter_terms_pattern_unique'),
  createdAt: defineTimestamp().notNull(),
});
