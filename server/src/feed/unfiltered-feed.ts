import { Injectable } from '@nestjs/common';
import type { FeedPage } from '@woolgather/domain/search/records';
import { sql } from 'drizzle-orm';
import { Database } from '../core/database/database.ts';
import {
  prepareFastStatement,
  type FastStatement,
} from '../core/database/fast-statement.ts';
import { MediaUrls } from '../core/media-urls.ts';
import {
  getProjectSummaryColumns,
  type ProjectSummaryRow,
} from '../projects/projects.queries.ts';
import { toFeedPage } from './feed-page.ts';
import { buildFeedQuery } from './feed.queries.ts';
import type { FeedSearch } from './filtered-feed.ts';

/** The feed without filters, on statements that are prepared once for each order and page size. */
@Injectable()
export class UnfilteredFeed {
  private readonly statements = new Map<
    string,
    FastStatement<ProjectSummaryRow>
  >();

  constructor(
    private readonly database: Database,
    private readonly mediaUrls: MediaUrls,
  ) {}

  async findPage(search: FeedSearch): Promise<FeedPage> {
    const { viewerId, order, after } = search;
    const rows = await this.getStatement(search)({
      viewerId,
      afterValue: order.toColumnValue(after.score),
      afterId: after.id,
    });
    return toFeedPage(rows, search, this.mediaUrls);
  }

  private getStatement({
    order,
    rowCount,
  }: FeedSearch): FastStatement<ProjectSummaryRow> {
    const name = `feed_${order.name}_${rowCount}`;
    const statement =
      this.statements.get(name) ??
      prepareFastStatement(
        this.database,
        name,
        buildFeedQuery(this.database, order, rowCount).toSQL(),
        getProjectSummaryColumns(sql.placeholder('viewerId')),
      );
    this.statements.set(name, statement);
    return statement;
  }
}
