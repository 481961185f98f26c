import { Injectable } from '@nestjs/common';
import type { Page } from '@woolgather/domain/pagination';
import {
  hasFilters,
  type FeedQuery,
} from '@woolgather/domain/projects/filters';
import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { isContentVisibleOrOwn } from '../blocks/content-visibility.ts';
import { Database } from '../core/database/database.ts';
import { buildPage, mapPage } from '../core/database/pagination.ts';
import { MediaUrls } from '../core/media-urls.ts';
import {
  selectProjectSummaries,
  toProjectSummary,
  type ProjectSummaryRow,
} from '../projects/projects.queries.ts';
import { projects } from '../projects/projects.table.ts';
import {
  decodeFeedCursor,
  FEED_ORDERS,
  getFeedPosition,
  getOrderTerms,
  isAfterPosition,
} from './feed-order.ts';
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

  async listProjects(
    viewer: Viewer,
    query: FeedQuery,
  ): Promise<Page<ProjectSummary>> {
    assertFiltersAllowed(viewer, query);
    const order = FEED_ORDERS[query.sort];
    const rows = await this.findRows(
      {
        viewerId: viewer.id,
        filters: query,
        order,
        after: decodeFeedCursor(query.cursor),
        rowCount: query.limit + 1,
      },
      query,
    );
    const page = buildPage(rows, query.limit, row =>
      getFeedPosition(order, row),
    );
    return mapPage(page, row => toProjectSummary(row, this.mediaUrls));
  }

  private findRows(
    search: FeedSearch,
    { ownerId, cursor }: FeedQuery,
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
    if (hasFilters(filters)) {
      return findMatchingProjects(this.database, search, fetchRows);
    }
    return cursor
      ? this.unfilteredFeed.findRows(search)
      : this.unfilteredFeed.findFirstRows(search);
  }
}
