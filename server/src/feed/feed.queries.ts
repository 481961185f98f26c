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
  // PostgreSQL reuses a plan only if knowing the parameters gives no cheaper one. So the position is hidden in a
  // subquery, and the LIMIT is a literal, which `limit()` cannot write.
  const afterValue = sql`(select ${sql.placeholder('afterValue')}::${sql.raw(order.column.getSQLType())})`;
  const limitClause = sql.raw(`limit ${rowCount}`);
  return selectProjectSummaries(database, viewerId)
    .where(
      and(
        isProjectVisible(viewerId),
        isAfterValues(order, afterValue, sql.placeholder('afterId')),
      ),
    )
    .orderBy(sql`${sql.join(getOrderTerms(order), sql`, `)} ${limitClause}`);
}
