import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import { millisecondsInDay } from 'date-fns/constants';
import { and, sql, type SQL } from 'drizzle-orm';
import { isPublished } from '../blocks/content-visibility.ts';
import type { Executor } from '../core/database/database.ts';
import { isProjectVisible } from '../projects/projects.queries.ts';
import { projects } from '../projects/projects.table.ts';
import {
  getOrderTerms,
  getPositionBelow,
  isAfterPosition,
  type FeedOrder,
  type FeedPosition,
} from './feed-order.ts';
import { matchesFilters, matchesFiltersInIndex } from './filter-conditions.ts';

/** How many projects are tested in feed order before the inverted index takes over. */
export const SCAN_ROW_COUNT = 1000;

const FIRST_PERIOD_DAYS = 10;
const MIN_PERIOD_GROWTH = 1.2;
const MAX_PERIOD_GROWTH = 12;

/** A search that would reach back further than this takes all the remaining projects. */
const MAX_PERIOD_DAYS = 730;

export interface FeedSearch {
  viewerId: string;
  filters: ProjectFilters;
  order: FeedOrder;
  after: FeedPosition;
  rowCount: number;
}

/** Returns the first `rowCount` projects in feed order that meet `condition`, which needs the owner joined as `users`. */
export type RowFetcher<Row> = (
  condition: SQL | undefined,
  rowCount: number,
) => Promise<Row[]>;

/** Returns 0 if fewer than `SCAN_ROW_COUNT` projects follow `after`. */
async function findLowestScannedScore(
  executor: Executor,
  order: FeedOrder,
  after: FeedPosition,
): Promise<number> {
  const [row] = await executor
    .select({ value: order.column })
    .from(projects)
    .where(and(isPublished(projects), isAfterPosition(order, after)))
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
  { viewerId, filters, order, after, rowCount }: FeedSearch,
  fetchRows: RowFetcher<Row>,
): Promise<Row[]> {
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
    and(isVisibleInRange(after, lowestScannedScore), matchesFilters(filters)),
    rowCount,
  );

  const neededCount = rowCount - scannedRows.length;
  const rows: Row[] = [];
  let lowestScore = lowestScannedScore;
  let dayCount = FIRST_PERIOD_DAYS;
  while (rows.length < neededCount && lowestScore > 0) {
    const start = getPositionBelow(lowestScore);
    lowestScore = Math.max(
      lowestScannedScore - dayCount * millisecondsInDay,
      0,
    );
    const condition = and(
      matchesFiltersInIndex(
        filters,
        lowestScore - order.maxBonusMs,
        start.score,
      ),
      // IS TRUE hides the range from the planner, which could otherwise scan it in feed order.
      sql`${isVisibleInRange(start, lowestScore)} is true`,
    );
    rows.push(...(await fetchRows(condition, neededCount - rows.length)));
    dayCount = extendPeriod(dayCount, rows.length, neededCount);
  }
  return [...scannedRows, ...rows];
}
