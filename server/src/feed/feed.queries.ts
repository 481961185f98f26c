import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Database } from '../core/database/database.ts';
import {
  isProjectVisible,
  selectProjectSummaries,
  type ProjectSummaryQuery,
} from '../projects/projects.queries.ts';
import { getOrderTerms, isAfterValues, type FeedOrder } from './feed-order.ts';
import type { PageFormat } from './feed-page.ts';

/** `limit()` binds a parameter, which PostgreSQL takes as a tenth of all projects, so it would plan on every call. */
function buildOrderWithLimit(order: FeedOrder, rowCount: number): SQL {
  return sql`${sql.join(getOrderTerms(order), sql`, `)} limit ${sql.raw(String(rowCount))}`;
}

/** One viewer's page of the feed without filters. */
export function buildFeedQuery(
  database: Database,
  { order, rowCount }: PageFormat,
  {
    viewerId,
    afterValue,
    afterId,
  }: Record<'viewerId' | 'afterValue' | 'afterId', SQLWrapper>,
): ProjectSummaryQuery {
  return selectProjectSummaries(database, viewerId)
    .where(
      and(
        isProjectVisible(viewerId),
        isAfterValues(order, afterValue, afterId),
      ),
    )
    .orderBy(buildOrderWithLimit(order, rowCount));
}
