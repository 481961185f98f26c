import { Injectable } from '@nestjs/common';
import type { FeedPage } from '@woolgather/domain/search/records';
import { fillPlaceholders, sql, type Query } from 'drizzle-orm';
import { Database } from '../core/database/database.ts';
import { createRowMapper } from '../core/database/row-mapper.ts';
import { MediaUrls } from '../core/media-urls.ts';
import {
  getProjectSummaryColumns,
  type ProjectSummaryRow,
} from '../projects/projects.queries.ts';
import { toFeedPage } from './feed-page.ts';
import { buildFeedQuery } from './feed.queries.ts';
import type { FeedSearch } from './filtered-feed.ts';

const toSummaryRow = createRowMapper<ProjectSummaryRow>(
  getProjectSummaryColumns(sql.placeholder('viewerId')),
);

/** The feed without filters, on statements that are prepared once for each order and page size. */
@Injectable()
export class UnfilteredFeed {
  private readonly statements = new Map<string, Query>();

  constructor(
    private readonly database: Database,
    private readonly mediaUrls: MediaUrls,
  ) {}

  async findPage(search: FeedSearch): Promise<FeedPage> {
    const { viewerId, order, after, rowCount } = search;
    const name = `feed_${order.name}_${rowCount}`;
    const statement =
      this.statements.get(name) ??
      buildFeedQuery(this.database, order, rowCount).toSQL();
    this.statements.set(name, statement);
    const { rows } = await this.database.$client.query({
      name,
      text: statement.sql,
      values: fillPlaceholders(statement.params, {
        viewerId,
        afterValue: order.toColumnValue(after.score),
        afterId: after.id,
      }),
      rowMode: 'array',
    });
    return toFeedPage(rows.map(toSummaryRow), search, this.mediaUrls);
  }
}
