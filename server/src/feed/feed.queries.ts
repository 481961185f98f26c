import { and, eq, sql, type SQL } from 'drizzle-orm';
import { isPublished } from '../blocks/content-visibility.ts';
import { isUserActive, selectBlockedViewerIds } from '../blocks/visibility.ts';
import { selectIdArray } from '../core/database/batch-loader.ts';
import type { Database } from '../core/database/database.ts';
import { selectLikingViewerIds } from '../engagement/engagement.queries.ts';
import {
  isProjectVisible,
  selectProjectSummaries,
  storedSummaryColumns,
  type ProjectSummaryQuery,
  type ProjectSummaryRow,
} from '../projects/projects.queries.ts';
import { projects } from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';
import { getOrderTerms, isAfterValues, type FeedOrder } from './feed-order.ts';

export interface FeedStatement<Row> {
  execute(placeholderValues: Record<string, unknown>): Promise<Row[]>;
}

export interface SharedFeedRow extends ProjectSummaryRow {
  likingViewerIds: string[];
  blockedViewerIds: string[];
}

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

/** The same for all of `viewerIds`. It lists their likes and their blocks with each maker instead of applying them. */
export function prepareSharedFeedQuery(
  database: Database,
  order: FeedOrder,
  rowCount: number,
): FeedStatement<SharedFeedRow> {
  const viewerIdArray = selectIdArray('viewerIds');
  return database
    .select({
      ...storedSummaryColumns,
      liked: sql<boolean>`false`,
      likingViewerIds: selectLikingViewerIds(viewerIdArray, {
        type: 'project',
        id: projects.id,
      }),
      blockedViewerIds: selectBlockedViewerIds(viewerIdArray, projects.ownerId),
    })
    .from(projects)
    .innerJoin(users, eq(users.id, projects.ownerId))
    .where(
      and(isPublished(projects), isUserActive(), isAfterPlaceholders(order)),
    )
    .orderBy(buildOrderWithLimit(order, rowCount))
    .prepare(`shared_feed_${order.name}_${rowCount}`);
}
