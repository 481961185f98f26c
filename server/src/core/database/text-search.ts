import {
  getTermCondition,
  type KeyCondition,
} from '@woolgather/domain/search/keys';
import { parseQuery } from '@woolgather/domain/search/terms';
import { and, sql, type Column, type SQL } from 'drizzle-orm';
import { customType } from 'drizzle-orm/pg-core';

// Search keys are stored as the lexemes of a tsvector. PostgreSQL's parser and dictionaries are not used.

/** Keeps a tsvector well under its limit of 1 MB. */
const MAX_KEY_COUNT = 2000;

export const defineSearchKeys = customType<{ data: string }>({
  dataType: () => 'tsvector',
});

function quoteKey(key: string): string {
  return `'${key.replaceAll(/['\\]/g, '$&$&')}'`;
}

export function formatTsvector(keys: string[]): string {
  return [...new Set(keys)].slice(0, MAX_KEY_COUNT).map(quoteKey).join(' ');
}

export function formatTsquery(condition: KeyCondition): string {
  return condition
    .map(patterns =>
      patterns
        .map(({ key, isPrefix }) => quoteKey(key) + (isPrefix ? ':*' : ''))
        .join(' & '),
    )
    .join(' | ');
}

/** The subquery hides `condition` from the planner, which misjudges a long one as matching most of the table. */
export function matchesKeys(column: Column, condition: KeyCondition): SQL {
  return condition.length === 0
    ? sql`false`
    : sql`${column} @@ (select ${formatTsquery(condition)}::tsquery)`;
}

/** Every term of `query` matches the keys in `column`. The last may be half typed. */
export function matchesQuery(column: Column, query: string): SQL {
  const conditions = parseQuery(query).map((term, index, terms) =>
    matchesKeys(
      column,
      getTermCondition({ ...term, isIncomplete: index === terms.length - 1 }),
    ),
  );
  return and(...conditions) ?? sql`false`;
}
