import type DataLoader from 'dataloader';
import { and, eq } from 'drizzle-orm';
import { isPublished } from '../blocks/content-visibility.ts';
import { isUserActive, selectBlockedViewerIds } from '../blocks/visibility.ts';
import {
  createBatchLoader,
  selectIdArray,
} from '../core/database/batch-loader.ts';
import type { Database } from '../core/database/database.ts';
import { selectLikingViewerIds } from '../engagement/engagement.queries.ts';
import {
  storedSummaryColumns,
  type ProjectSummaryRow,
} from '../projects/projects.queries.ts';
import { projects } from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';
import type { FeedOrder } from './feed-order.ts';
import { buildOrderWithLimit } from './feed.queries.ts';

/** Loads by viewer id. Gives null to a viewer who has a block with a maker on the page, and so needs other rows. */
export type FirstPageLoader = DataLoader<string, ProjectSummaryRow[] | null>;

/** Every launch of the app requests the unfiltered first page, so simultaneous requests for it share one statement. */
export function createFirstPageLoader(
  database: Database,
  order: FeedOrder,
  rowCount: number,
): FirstPageLoader {
  const viewerIdArray = selectIdArray('viewerIds');
  const query = database
    .select({
      ...storedSummaryColumns,
      likingViewerIds: selectLikingViewerIds(viewerIdArray, {
        type: 'project',
        id: projects.id,
      }),
      blockedViewerIds: selectBlockedViewerIds(viewerIdArray, projects.ownerId),
    })
    .from(projects)
    .innerJoin(users, eq(users.id, projects.ownerId))
    .where(and(isPublished(projects), isUserActive()))
    .orderBy(buildOrderWithLimit(order, rowCount))
    .prepare(`first_page_${order.name}_${rowCount}`);

  return createBatchLoader(async viewerIds => {
    const rows = await query.execute({ viewerIds });
    return viewerIds.map(viewerId =>
      rows.some(row => row.blockedViewerIds.includes(viewerId))
        ? null
        : rows.map(row => ({
            liked: row.likingViewerIds.includes(viewerId),
            ...row,
          })),
    );
  });
}
