import { createListSearch } from '@woolgather/domain/search/list-search';
import type { PatternOffer } from '@woolgather/domain/search/records';
import { formatTerms } from '@woolgather/domain/search/terms';
import { splitWords } from '@woolgather/domain/search/words';
import { and, eq, like, ne, or, sql, type SQL } from 'drizzle-orm';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import { isUserVisible } from '../blocks/visibility.ts';
import type { Executor } from '../core/database/database.ts';
import { projects } from '../projects/projects.table.ts';
import { userSummaryColumns } from '../users/user-mappers.ts';
import { getSearchName, users } from '../users/users.table.ts';
import { getOrderTerms } from './feed-order.ts';
import type { ResolvedFilters } from './filter-definitions.ts';
import { createFirstSearch, findMatchingProjects } from './filtered-feed.ts';
import { normalizeCredit } from './pattern-keys.ts';

const MAX_OFFERS = 5;

/** Patterns are taken from this many of the best results. */
const PATTERN_SOURCE_COUNT = 30;

/** A shorter query must begin the username. */
const MIN_INFIX_LENGTH = 4;

const searchPatterns = createListSearch<PatternOffer>(offer => [
  offer.patternName,
  offer.patternDesigner,
]);

/** "Hook & Hazel" finds hook_and_hazel. */
function matchesUsername(query: string): SQL {
  const text = splitWords(query).join('');
  const pattern = text.length < MIN_INFIX_LENGTH ? `${text}%` : `%${text}%`;
  return text.length < 2
    ? sql`false`
    : like(getSearchName(users.username), pattern);
}

/** The users that match any of `queries`, shortest username first. */
export async function findMakers(
  executor: Executor,
  viewerId: string,
  queries: string[],
): Promise<SelectResultFields<typeof userSummaryColumns>[]> {
  return executor
    .select(userSummaryColumns)
    .from(users)
    .where(
      and(
        or(...[...new Set(queries)].map(matchesUsername)),
        users.verified,
        isUserVisible(viewerId),
      ),
    )
    .orderBy(sql`length(${users.username})`, users.username)
    .limit(MAX_OFFERS);
}

/** The distinct patterns whose own name or designer matches `terms`. */
export async function findPatterns(
  executor: Executor,
  viewerId: string,
  { terms = [] }: ResolvedFilters,
): Promise<PatternOffer[]> {
  const search = createFirstSearch(viewerId, { terms }, PATTERN_SOURCE_COUNT);
  const rows = await findMatchingProjects(
    executor,
    search,
    (condition, rowCount) =>
      executor
        .select({
          patternName: projects.patternName,
          patternDesigner: projects.patternDesigner,
        })
        .from(projects)
        .innerJoin(users, eq(users.id, projects.ownerId))
        .where(and(condition, ne(projects.patternName, '')))
        .orderBy(...getOrderTerms(search.order))
        .limit(rowCount),
  );
  const offers = new Map(
    searchPatterns(rows, formatTerms(terms)).map(row => [
      normalizeCredit(row),
      row,
    ]),
  );
  return [...offers.values()].slice(0, MAX_OFFERS);
}
