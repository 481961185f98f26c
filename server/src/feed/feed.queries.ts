import { and, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../core/database/database.ts';
import {
  isProjectVisible,
  selectProjectSummaries,
  type ProjectSummaryQuery,
} from '../projects/projects.queries.ts';
import { getOrderTerms, isAfterValues, type FeedOrder } from './feed-order.ts';

/** `limit()` binds a parameter, which PostgreSQL takes as a tenth of all projects, so it would plan on every call. */
function buildOrderWithLimit(order: FeedOrder, rowCount: number): SQL {
  return sql`${sql.join(getOrderTerms(order), sql`, `)} limit ${sql.raw(String(rowCount))}`;
}

/** The subquery hides the position from the planner, which then reuses one plan. */
function isAfterPlaceholders(order: FeedOrder): SQL {
  const afterValue = sql`(select ${sql.placeholder('afterValue')}::${sql.raw(order.column.getSQLType())})`;
  return isAfterValues(order, afterValue, sql.placeholder('afterId'));
}

/** One viewer's feed without filters, with the placeholders `viewerId`, `afterValue` and `afterId`. */
export function buildFeedQuery(
  database: Database,
  order: FeedOrder,
  rowCount: number,
): ProjectSummaryQuery {
  const viewerId = sql.placeholder('viewerId');
  return selectProjectSummaries(database, viewerId)
    .where(and(isProjectVisible(viewerId), isAfterPlaceholders(order)))
    .orderBy(buildOrderWithLimit(order, rowCount));
}
