import type DataLoader from 'dataloader';
import { createBatchLoader } from '../core/database/batch-loader.ts';
import type { Database } from '../core/database/database.ts';
import type { MediaUrls } from '../core/media-urls.ts';
import type { ProjectSummaryRow } from '../projects/projects.queries.ts';
import type { FeedPosition } from './feed-order.ts';
import { toFeedPage, type FeedPage, type PageFormat } from './feed-page.ts';
import {
  buildFeedQuery,
  prepareSharedFeedQuery,
  type FeedStatement,
  type SharedFeedRow,
} from './feed.queries.ts';

/** Loads by viewer id. Gives null to a viewer who needs a statement of their own. */
type SharedPageLoader = DataLoader<string, FeedPage | null>;

/** Adds the viewer's likes to `page`. Returns null if they have a block with one of its makers. */
function personalizePage(
  page: FeedPage,
  rows: SharedFeedRow[],
  viewerId: string,
): FeedPage | null {
  if (rows.some(row => row.blockedViewerIds.includes(viewerId))) {
    return null;
  }
  const items = page.items.map((item, index) =>
    rows[index].likingViewerIds.includes(viewerId)
      ? { ...item, liked: true }
      : item,
  );
  return { items, nextCursor: page.nextCursor };
}

/** Loads unfiltered pages of one order and size. Simultaneous requests for the same page share one statement. */
export class PageLoader {
  private readonly viewerStatement: FeedStatement<ProjectSummaryRow>;
  private readonly sharedStatement: FeedStatement<SharedFeedRow>;
  private readonly pendingLoaders = new Map<string, SharedPageLoader>();

  constructor(
    database: Database,
    private readonly mediaUrls: MediaUrls,
    private readonly format: PageFormat,
  ) {
    const { order, rowCount } = format;
    this.viewerStatement = buildFeedQuery(database, order, rowCount).prepare(
      `feed_${order.name}_${rowCount}`,
    );
    this.sharedStatement = prepareSharedFeedQuery(database, order, rowCount);
  }

  async loadPage(viewerId: string, after: FeedPosition): Promise<FeedPage> {
    const sharedPage = await this.getPendingLoader(after).load(viewerId);
    return sharedPage ?? this.loadOwnPage(viewerId, after);
  }

  private getPendingLoader(after: FeedPosition): SharedPageLoader {
    const key = `${after.score} ${after.id}`;
    let loader = this.pendingLoaders.get(key);
    if (!loader) {
      loader = createBatchLoader(async viewerIds => {
        this.pendingLoaders.delete(key);
        return viewerIds.length === 1
          ? [null]
          : this.loadSharedPages(viewerIds, after);
      });
      this.pendingLoaders.set(key, loader);
    }
    return loader;
  }

  private async loadSharedPages(
    viewerIds: readonly string[],
    after: FeedPosition,
  ): Promise<(FeedPage | null)[]> {
    const rows = await this.sharedStatement.execute({
      viewerIds,
      ...this.toPlaceholderValues(after),
    });
    const page = toFeedPage(rows, this.format, this.mediaUrls);
    return viewerIds.map(viewerId => personalizePage(page, rows, viewerId));
  }

  private async loadOwnPage(
    viewerId: string,
    after: FeedPosition,
  ): Promise<FeedPage> {
    const rows = await this.viewerStatement.execute({
      viewerId,
      ...this.toPlaceholderValues(after),
    });
    return toFeedPage(rows, this.format, this.mediaUrls);
  }

  private toPlaceholderValues(after: FeedPosition): Record<string, unknown> {
    return {
      afterValue: this.format.order.toColumnValue(after.score),
      afterId: after.id,
    };
  }
}
