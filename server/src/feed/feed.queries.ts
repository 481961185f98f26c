import { and, sql } from 'drizzle-orm';
import type { Database } from '../core/database/database.ts';
import {
  isProjectVisible,
  selectProjectSummaries,
  type ProjectSummaryQuery,
} from '../projects/projects.queries.ts';
import { getOrderTerms, isAfterValues, type FeedOrder } from './feed-order.ts';

/** The feed without filters, with the placeholders `viewerId`, `afterValue` and `afterId`. */
export function buildFeedQuery(
  database: Database,
  order: FeedOrder,
  rowCount: number,
): ProjectSummaryQuery {
  const viewerId = sql.placeholder('viewerId');
  return selectProjectSummaries(database, viewerId)
    .where(
      and(
        isProjectVisible(viewerId),
        isAfterValues(
          order,
          sql.placeholder('afterValue'),
          sql.placeholder('afterId'),
        ),
      ),
    )
    .orderBy(
      // PostgreSQL plans a statement again on every run if its LIMIT is a parameter, and `limit()` always sends one.
      sql`${sql.join(getOrderTerms(order), sql`, `)} limit ${sql.raw(String(rowCount))}`,
    );
}
