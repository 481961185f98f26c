import { Injectable } from '@nestjs/common';
import { Database } from '../core/database/database.ts';
import { MediaUrls } from '../core/media-urls.ts';
import type { FeedPage } from './feed-page.ts';
import type { FeedSearch } from './filtered-feed.ts';
import { PageLoader } from './page-loader.ts';

/** The feed without filters, on statements that are prepared once for each order and page size. */
@Injectable()
export class UnfilteredFeed {
  private readonly pageLoaders = new Map<string, PageLoader>();

  constructor(
    private readonly database: Database,
    private readonly mediaUrls: MediaUrls,
  ) {}

  findPage({
    viewerId,
    order,
    after,
    rowCount,
  }: FeedSearch): Promise<FeedPage> {
    const key = `${order.name} ${rowCount}`;
    let pageLoader = this.pageLoaders.get(key);
    if (!pageLoader) {
      pageLoader = new PageLoader(this.database, this.mediaUrls, {
        order,
        rowCount,
      });
      this.pageLoaders.set(key, pageLoader);
    }
    return pageLoader.loadPage(viewerId, after);
  }
}
