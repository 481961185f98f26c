import { Injectable } from '@nestjs/common';
import {
  hasFilters,
  type FeedQuery,
} from '@woolgather/domain/projects/filters';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { isContentVisibleOrOwn } from '../blocks/content-visibility.ts';
import { Database } from '../core/database/database.ts';
import { MediaUrls } from '../core/media-urls.ts';
import {
  selectProjectSummaries,
  type ProjectSummaryRow,
} from '../projects/projects.queries.ts';
import { projects } from '../projects/projects.table.ts';
import {
  decodeFeedCursor,
  FEED_ORDERS,
  getOrderTerms,
  isAfterPosition,
} from './feed-order.ts';
import { toFeedPage, type FeedPage } from './feed-page.ts';
import { assertFiltersAllowed, matchesFilters } from './filter-conditions.ts';
import {
  findMatchingProjects,
  type FeedSearch,
  type RowFetcher,
} from './filtered-feed.ts';
import { UnfilteredFeed } from './unfiltered-feed.ts';

@Injectable()
export class FeedService {
  constructor(
    private readonly database: Database,
    private readonly mediaUrls: MediaUrls,
    private readonly unfilteredFeed: UnfilteredFeed,
  ) {}

  async listProjects(viewer: Viewer, query: FeedQuery): Promise<FeedPage> {
    assertFiltersAllowed(viewer, query);
    const search = {
      viewerId: viewer.id,
      filters: query,
      order: FEED_ORDERS[query.sort],
      after: decodeFeedCursor(query.cursor),
      rowCount: query.limit + 1,
    };
    if (!query.ownerId && !hasFilters(query)) {
      return this.unfilteredFeed.findPage(search);
    }
    const rows = await this.findFilteredRows(search, query.ownerId);
    return toFeedPage(rows, search, this.mediaUrls);
  }

  private findFilteredRows(
    search: FeedSearch,
    ownerId: string | undefined,
  ): Promise<ProjectSummaryRow[]> {
    const { viewerId, filters, order, after } = search;
    const fetchRows: RowFetcher<ProjectSummaryRow> = (condition, rowCount) =>
      selectProjectSummaries(this.database, viewerId)
        .where(condition)
        .orderBy(...getOrderTerms(order))
        .limit(rowCount);
    if (ownerId) {
      return fetchRows(
        and(
          eq(projects.ownerId, ownerId),
          isContentVisibleOrOwn(viewerId, projects),
          isAfterPosition(order, after),
          matchesFilters(filters),
        ),
        search.rowCount,
      );
    }
    return findMatchingProjects(this.database, search, fetchRows);
  }
}
