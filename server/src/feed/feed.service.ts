import { Injectable } from '@nestjs/common';
import type { FeedQuery } from '@woolgather/domain/projects/filters';
import { hasFilters } from '@woolgather/domain/projects/filter-names';
import type { ProjectYarn } from '@woolgather/domain/projects/records';
import type { FeedPage } from '@woolgather/domain/search/records';
import { inArray, sql } from 'drizzle-orm';
import type { Caller } from '../access/viewer.ts';
import { Database, type Executor } from '../core/database/database.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { selectProjectYarns } from '../projects/project-reader.ts';
import { projects } from '../projects/projects.table.ts';
import { decodeFeedCursor, FEED_ORDERS } from './feed-order.ts';
import { toFeedPage } from './feed-page.ts';
import { findSummaries } from './filtered-feed.ts';
import { SearchRunner } from './search-runner.ts';
import { UnfilteredFeed } from './unfiltered-feed.ts';

async function addSizesAndYarns(
  executor: Executor,
  viewerId: string,
  items: FeedPage['items'],
): Promise<FeedPage['items']> {
  const rows = await executor
    .select({
      id: projects.id,
      size: projects.size,
      // Without the wrapper, Drizzle drops the table names inside the subquery.
      yarns: sql<ProjectYarn[]>`${selectProjectYarns(viewerId)}`,
    })
    .from(projects)
    .where(
      inArray(
        projects.id,
        items.map(item => item.id),
      ),
    );
  return items.map(item => ({
    ...item,
    ...rows.find(row => row.id === item.id),
  }));
}

@Injectable()
export class FeedService {
  constructor(
    private readonly database: Database,
    private readonly mediaUrls: MediaUrls,
    private readonly unfilteredFeed: UnfilteredFeed,
    private readonly runner: SearchRunner,
  ) {}

  async listProjects(caller: Caller, query: FeedQuery): Promise<FeedPage> {
    const search = {
      viewerId: caller.id,
      filters: query,
      order: FEED_ORDERS[query.sort],
      after: decodeFeedCursor(query.cursor),
      rowCount: query.limit + 1,
    };
    if (!hasFilters(query) && !query.following && !query.samePatternAs) {
      return query.ownerId
        ? toFeedPage(
            await findSummaries(this.database, search),
            search,
            this.mediaUrls,
          )
        : this.unfilteredFeed.findPage(search);
    }
    return this.runner.runSearch(
      caller,
      query,
      async (executor, { filters, correctedQuery }) => {
        const rows = await findSummaries(executor, { ...search, filters });
        const { items, nextCursor } = toFeedPage(rows, search, this.mediaUrls);
        return {
          items: query.samePatternAs
            ? await addSizesAndYarns(executor, caller.id, items)
            : items,
          nextCursor,
          correctedQuery,
        };
      },
    );
  }
}
