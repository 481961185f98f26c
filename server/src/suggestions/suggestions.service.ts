import { Injectable } from '@nestjs/common';
import type { Page } from '@woolgather/domain/pagination';
import type { Suggestion } from '@woolgather/domain/suggestions/records';
import type { SuggestionQuery } from '@woolgather/domain/suggestions/requests';
import { eq, inArray } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Database } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { NotFoundError } from '../core/errors.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { assertFiltersAllowed } from '../feed/filter-conditions.ts';
import { selectProjectYarns } from '../projects/project-reader.ts';
import {
  getProjectSummaryColumns,
  toProjectSummary,
} from '../projects/projects.queries.ts';
import { projects } from '../projects/projects.table.ts';
import { loadInventory } from '../stash/stash.queries.ts';
import { users } from '../users/users.table.ts';
import { findPageInFeedOrder } from './feed-order-search.ts';
import { ReadySearch } from './ready-search.ts';
import type { MatchPage, Search } from './search.ts';

@Injectable()
export class SuggestionsService {
  constructor(
    private readonly database: Database,
    private readonly mediaUrls: MediaUrls,
  ) {}

  async listSuggestions(
    viewer: Viewer,
    query: SuggestionQuery,
  ): Promise<Page<Suggestion>> {
    assertFiltersAllowed(viewer, query);
    // A search takes several queries, and all of them must see the same projects.
    return runTransaction(
      this.database,
      async transaction => {
        const inventory = await loadInventory(
          transaction,
          viewer.id,
          query.yarnId,
        );
        if (query.yarnId && !inventory.requiredSupply) {
          throw new NotFoundError('This yarn is no longer in your stash');
        }
        const search = { transaction, viewerId: viewer.id, inventory, query };
        const page =
          query.mode === 'ready'
            ? await new ReadySearch(search).findPage()
            : await findPageInFeedOrder(search);
        return this.loadProjects(search, page);
      },
      { isolationLevel: 'repeatable read', accessMode: 'read only' },
    );
  }

  private async loadProjects(
    { transaction, viewerId }: Search,
    { items: matches, nextCursor }: MatchPage,
  ): Promise<Page<Suggestion>> {
    const ids = matches.map(match => match.id);
    const rows = await transaction
      .select({
        ...getProjectSummaryColumns(viewerId),
        yarns: selectProjectYarns(viewerId),
      })
      .from(projects)
      .innerJoin(users, eq(users.id, projects.ownerId))
      .where(inArray(projects.id, ids));
    const items = rows
      .sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id))
      .map((row, index) => ({
        project: { ...toProjectSummary(row, this.mediaUrls), yarns: row.yarns },
        averageDeltaE: matches[index].averageDeltaE,
      }));
    return { items, nextCursor };
  }
}
