import { Injectable } from '@nestjs/common';
import { Database } from '../core/database/database.ts';
import type {
  ProjectSummaryQuery,
  ProjectSummaryRow,
} from '../projects/projects.queries.ts';
import { buildFeedQuery } from './feed.queries.ts';
import type { FeedSearch } from './filtered-feed.ts';
import {
  createFirstPageLoader,
  type FirstPageLoader,
} from './first-page-loader.ts';

interface PageStatements {
  viewerQuery: ReturnType<ProjectSummaryQuery['prepare']>;
  firstPageLoader: FirstPageLoader;
}

/** The feed without filters, on statements that are prepared once for each order and page size. */
@Injectable()
export class UnfilteredFeed {
  private readonly statementsByName = new Map<string, PageStatements>();

  constructor(private readonly database: Database) {}

  async findFirstRows(search: FeedSearch): Promise<ProjectSummaryRow[]> {
    const sharedRows = await this.getStatements(search).firstPageLoader.load(
      search.viewerId,
    );
    return sharedRows ?? this.findRows(search);
  }

  findRows(search: FeedSearch): Promise<ProjectSummaryRow[]> {
    const { viewerId, order, after } = search;
    return this.getStatements(search).viewerQuery.execute({
      viewerId,
      afterValue: order.toColumnValue(after.score),
      afterId: after.id,
    });
  }

  private getStatements({ order, rowCount }: FeedSearch): PageStatements {
    const name = `feed_${order.name}_${rowCount}`;
    let statements = this.statementsByName.get(name);
    if (!statements) {
      statements = {
        viewerQuery: buildFeedQuery(this.database, order, rowCount).prepare(
          name,
        ),
        firstPageLoader: createFirstPageLoader(this.database, order, rowCount),
      };
      this.statementsByName.set(name, statements);
    }
    return statements;
  }
}
