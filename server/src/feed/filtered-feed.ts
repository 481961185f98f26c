import type { FeedSort } from '@woolgather/domain/projects/filters';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { isContentVisibleOrOwn } from '../blocks/content-visibility.ts';
import type { Executor } from '../core/database/database.ts';
import {
  isProjectVisible,
  selectProjectSummaries,
  type ProjectSummaryRow,
} from '../projects/projects.queries.ts';
import { projects } from '../projects/projects.table.ts';
import {
  decodeFeedCursor,
  FEED_ORDERS,
  getOrderTerms,
  getPositionBelow,
  isAfterPosition,
  type FeedOrder,
  type FeedPosition,
} from './feed-order.ts';
import {
  isFoundInIndex,
  listExactKeyConditions,
  matchesColumns,
  matchesFilters,
} from './filter-conditions.ts';
import type { ResolvedFilters } from './filter-definitions.ts';
import { isOwnerFollowed } from './followed-projects.ts';
import { choosePeriodLookup } from './period-lookup.ts';

/** How many projects are tested in feed order before the inverted index takes over. */
export const SCAN_ROW_COUNT = 1000;

const FIRST_PERIOD_DAYS = 10;
const MIN_PERIOD_GROWTH = 1.2;
const MAX_PERIOD_GROWTH = 12;

/** A search that would reach back further than this takes all the remaining projects. */
const MAX_PERIOD_DAYS = 730;

export interface FeedSearch {
  viewerId: string;
  filters: ResolvedFilters;
  order: FeedOrder;
  after: FeedPosition;
  rowCount: number;
}

/** Returns the first `rowCount` projects in feed order that meet `condition`, which needs the owner joined as `users`. */
export type RowFetcher<Row> = (
  condition: SQL | undefined,
  rowCount: number,
) => Promise<Row[]>;

export function createFirstSearch(
  viewerId: string,
  filters: ResolvedFilters,
  rowCount: number,
  sort: FeedSort = 'curated',
): FeedSearch {
  const after = decodeFeedCursor(undefined);
  return { viewerId, filters, order: FEED_ORDERS[sort], after, rowCount };
}

function isInScope({ viewerId, filters }: FeedSearch): SQL | undefined {
  return and(
    filters.ownerId ? eq(projects.ownerId, filters.ownerId) : undefined,
    filters.following ? isOwnerFollowed(viewerId) : undefined,
  );
}

/** Returns 0 if fewer than `SCAN_ROW_COUNT` projects follow `after`. */
async function findLowestScannedScore(
  executor: Executor,
  order: FeedOrder,
  after: FeedPosition,
): Promise<number> {
  const [row] = await executor
    .select({ value: order.column })
    .from(projects)
    .where(isAfterPosition(order, after))
    .orderBy(...getOrderTerms(order))
    .offset(SCAN_ROW_COUNT)
    .limit(1);
  return Number(row?.value ?? 0);
}

/** How many days to search in all, given that the first `dayCount` days held `foundCount` of `neededCount` matches. */
function extendPeriod(
  dayCount: number,
  foundCount: number,
  neededCount: number,
): number {
  const growth = Math.min(
    MIN_PERIOD_GROWTH * (neededCount / foundCount),
    MAX_PERIOD_GROWTH,
  );
  return dayCount * growth > MAX_PERIOD_DAYS
    ? Infinity
    : Math.ceil(dayCount * growth);
}

/**
 * Finds the next matches in feed order. Reading in that order is fast when many projects match, and the inverted index
 * is fast when few do. So this scans a fixed number of projects, then looks up ever longer periods in the index.
 */
export async function findMatchingProjects<Row>(
  executor: Executor,
  search: FeedSearch,
  fetchRows: RowFetcher<Row>,
): Promise<Row[]> {
  const { viewerId, filters, order, after, rowCount } = search;
  const isVisibleInRange = (start: FeedPosition, lowestScore: number) =>
    and(
      isProjectVisible(viewerId),
      isAfterPosition(order, start),
      sql`${order.column} >= ${order.toColumnValue(lowestScore)}`,
    );

  const lowestScannedScore = await findLowestScannedScore(
    executor,
    order,
    after,
  );
  const scannedRows = await fetchRows(
    and(
      isInScope(search),
      isVisibleInRange(after, lowestScannedScore),
      matchesFilters(filters),
    ),
    rowCount,
  );

  const neededCount = rowCount - scannedRows.length;
  if (neededCount === 0 || lowestScannedScore === 0) {
    return scannedRows;
  }

  const lookUpPeriod = await choosePeriodLookup(executor, viewerId, filters);
  const rows: Row[] = [];
  let lowestScore = lowestScannedScore;
  let dayCount = lookUpPeriod ? FIRST_PERIOD_DAYS : Infinity;
  while (rows.length < neededCount && lowestScore > 0) {
    const start = getPositionBelow(lowestScore);
    lowestScore = Math.max(
      lowestScannedScore - dayCount * millisecondsInDay,
      0,
    );
    const condition = and(
      lookUpPeriod
        ? lookUpPeriod(lowestScore - order.maxBonusMs, start.score)
        : and(
            isFoundInIndex({ conditions: listExactKeyConditions(filters) }),
            matchesColumns(filters),
          ),
      // Apart from the next term, so that it is tested before each project's owner is looked up.
      isInScope(search),
      // IS TRUE hides the range from the planner, which could otherwise scan it in feed order.
      sql`${isVisibleInRange(start, lowestScore)} is true`,
    );
    rows.push(...(await fetchRows(condition, neededCount - rows.length)));
    dayCount = extendPeriod(dayCount, rows.length, neededCount);
  }
  return [...scannedRows, ...rows];
}

/** The next matches that also meet `extraCondition`. A portfolio is small enough to read in order. */
export function findSummaries(
  executor: Executor,
  search: FeedSearch,
  extraCondition?: SQL,
): Promise<ProjectSummaryRow[]> {
  const { viewerId, filters, order, after } = search;
  const fetchRows: RowFetcher<ProjectSummaryRow> = (condition, rowCount) =>
    selectProjectSummaries(executor, viewerId)
      .where(and(condition, extraCondition))
      .orderBy(...getOrderTerms(order))
      .limit(rowCount);
  if (!filters.ownerId) {
    return findMatchingProjects(executor, search, fetchRows);
  }
  return fetchRows(
    and(
      isInScope(search),
      isContentVisibleOrOwn(viewerId, projects),
      isAfterPosition(order, after),
      matchesFilters(filters),
    ),
    search.rowCount,
  );
}
