import { Injectable } from '@nestjs/common';
import type { FeedPage } from '@woolgather/domain/search/records';
import type DataLoader from 'dataloader';
import { sql } from 'drizzle-orm';
import { createBatchLoader } from '../core/database/batch-loader.ts';
import { Database } from '../core/database/database.ts';
import { selectJsonRows } from '../core/database/json-rows.ts';
import { MediaUrls } from '../core/media-urls.ts';
import {
  getProjectSummaryColumns,
  type ProjectSummaryRow,
} from '../projects/projects.queries.ts';
import { toFeedPage, type PageFormat } from './feed-page.ts';
import { buildFeedQuery } from './feed.queries.ts';
import type { FeedSearch } from './filtered-feed.ts';

/** PostgreSQL reads a statement's pages one after another, so a larger batch would leave its other cores idle. */
const MAX_PAGES_PER_STATEMENT = 8;

const REQUEST_COLUMNS = {
  viewerId: sql`request.viewer_id`,
  afterValue: sql`request.after_value`,
  afterId: sql`request.after_id`,
};

type PageLoader = DataLoader<FeedSearch, ProjectSummaryRow[]>;

/** Requests that arrive together share a round trip. The feed's query runs once for each, as its own viewer. */
function createPageLoader(
  database: Database,
  name: string,
  format: PageFormat,
): PageLoader {
  const query = buildFeedQuery(database, format, REQUEST_COLUMNS).toSQL();
  const page = selectJsonRows<ProjectSummaryRow>(
    query.sql,
    getProjectSummaryColumns(REQUEST_COLUMNS.viewerId),
  );
  const text = `
    select (${page.text}) from rows from (
      json_to_recordset($${query.params.length + 1})
        as (viewer_id uuid, after_value ${format.order.column.getSQLType()}, after_id uuid)
    ) with ordinality as request order by ordinality`;

  return createBatchLoader(async (searches: readonly FeedSearch[]) => {
    const requests = searches.map(({ viewerId, order, after }) => ({
      viewer_id: viewerId,
      after_value: order.toColumnValue(after.score),
      after_id: after.id,
    }));
    const values = [...query.params, JSON.stringify(requests)];
    const { rows } = await database.$client.query({ name, text, values });
    return rows.map(({ records }) => records.map(page.readRow));
  }, MAX_PAGES_PER_STATEMENT);
}

/** The feed without filters, on statements that are prepared once for each order and page size. */
@Injectable()
export class UnfilteredFeed {
  private readonly loaders = new Map<string, PageLoader>();

  constructor(
    private readonly database: Database,
    private readonly mediaUrls: MediaUrls,
  ) {}

  async findPage(search: FeedSearch): Promise<FeedPage> {
    const rows = await this.getLoader(search).load(search);
    return toFeedPage(rows, search, this.mediaUrls);
  }

  private getLoader({ order, rowCount }: PageFormat): PageLoader {
    const name = `feed_${order.name}_${rowCount}`;
    const loader =
      this.loaders.get(name) ??
      createPageLoader(this.database, name, { order, rowCount });
    this.loaders.set(name, loader);
    return loader;
  }
}
