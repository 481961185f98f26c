import { Injectable } from '@nestjs/common';
import type { FeedPage } from '@woolgather/domain/search/records';
import { Database } from '../core/database/database.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { toFeedPage } from './feed-page.ts';
import { buildFeedQuery } from './feed.queries.ts';
import type { FeedSearch } from './filtered-feed.ts';

type FeedStatement = ReturnType<ReturnType<typeof buildFeedQuery>['prepare']>;

/** The feed without filters, on statements that are prepared once for each order and page size. */
@Injectable()
export class UnfilteredFeed {
  private readonly statements = new Map<string, FeedStatement>();

  constructor(
    private readonly database: Database,
    private readonly mediaUrls: MediaUrls,
  ) {}

  async findPage(search: FeedSearch): Promise<FeedPage> {
    const { viewerId, order, after } = search;
    const rows = await this.getStatement(search).execute({
      viewerId,
      afterValue: order.toColumnValue(after.score),
      afterId: after.id,
    });
    return toFeedPage(rows, search, this.mediaUrls);
  }

  private getStatement({ order, rowCount }: FeedSearch): FeedStatement {
    const name = `feed_${order.name}_${rowCount}`;
    const statement =
      this.statements.get(name) ??
      buildFeedQuery(this.database, order, rowCount).prepare(name);
    this.statements.set(name, statement);
    return statement;
  }
}
