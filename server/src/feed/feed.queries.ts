import { and, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../core/database/database.ts';
import {
  isProjectVisible,
  selectProjectSummaries,
  type ProjectSummaryQuery,
} from '../projects/projects.queries.ts';
import { getOrderTerms, isAfterValues, type FeedOrder } from './feed-order.ts';

/** PostgreSQL reuses a plan only if the LIMIT is a literal, which `limit()` cannot write. */
export function buildOrderWithLimit(order: FeedOrder, rowCount: number): SQL {
  return sql`${sql.join(getOrderTerms(order), sql`, `)} limit ${sql.raw(String(rowCount))}`;
}

/** The feed without filters, with the placeholders `viewerId`, `afterValue` and `afterId`. */
export function buildFeedQuery(
  database: Database,
  order: FeedOrder,
  rowCount: number,
): ProjectSummaryQuery {
  const viewerId = sql.placeholder('viewerId');
  // The subquery hides the position from the planner, which then reuses one plan.
  const afterValue = sql`(select ${sql.placeholder('afterValue')}::${sql.raw(order.column.getSQLType())})`;
  return selectProjectSummaries(database, viewerId)
    .where(
      and(
        isProjectVisible(viewerId),
        isAfterValues(order, afterValue, sql.placeholder('afterId')),
      ),
    )
    .orderBy(buildOrderWithLimit(order, rowCount));
}
