import { Injectable } from '@nestjs/common';
import type { Page } from '@woolgather/domain/pagination';
import type { Suggestion } from '@woolgather/domain/suggestions/records';
import type { SuggestionQuery } from '@woolgather/domain/suggestions/requests';
import { and, eq, sql } from 'drizzle-orm';
import { Database } from '../core/database/database.ts';
import { buildPage, mapPage } from '../core/database/pagination.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { selectProjectYarns } from '../projects/project-reader.ts';
import {
  getProjectSummaryColumns,
  isProjectVisible,
  toProjectSummary,
} from '../projects/projects.queries.ts';
import { projects } from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';
import { FeedOrderFinder } from './feed-order-finder.ts';
import { ReadyFinder } from './ready-finder.ts';
import {
  getEntryKey,
  type MatchFinder,
  type ProjectMatch,
  type Search,
} from './search.ts';

/** Matches found beyond a page, so that a few invisible projects don't cause a second search. */
const SPARE_MATCH_COUNT = 5;

/** A search that does not fill the page is followed by one for this many times as many matches. */
const GROWTH_FACTOR = 4;
const MAX_MATCH_COUNT = 400;

function prepareProjectsQuery(database: Database) {
  const viewerId = sql.placeholder('viewerId');
  return database
    .select({
      ...getProjectSummaryColumns(viewerId),
      size: projects.size,
      audience: projects.audience,
      yarns: selectProjectYarns(viewerId),
    })
    .from(projects)
    .innerJoin(users, eq(users.id, projects.ownerId))
    .where(
      and(
        sql`${projects.id} = any(${sql.placeholder('ids')})`,
        isProjectVisible(viewerId),
      ),
    )
    .prepare('suggested_projects');
}

/** Turns matches in the index into a page of the projects that a viewer may see. */
@Injectable()
export class SuggestionPages {
  private readonly projectsQuery: ReturnType<typeof prepareProjectsQuery>;

  constructor(
    database: Database,
    private readonly mediaUrls: MediaUrls,
  ) {
    this.projectsQuery = prepareProjectsQuery(database);
  }

  findPage(
    viewerId: string,
    search: Search,
    query: Pick<SuggestionQuery, 'mode' | 'cursor' | 'limit'>,
  ): Promise<Page<Suggestion>> {
    return query.mode === 'ready'
      ? this.fillPage(viewerId, new ReadyFinder(search), query)
      : this.fillPage(viewerId, new FeedOrderFinder(search, query.mode), query);
  }

  private async fillPage<Position>(
    viewerId: string,
    finder: MatchFinder<Position>,
    { cursor, limit }: Pick<SuggestionQuery, 'cursor' | 'limit'>,
  ): Promise<Page<Suggestion>> {
    const items: (Suggestion & Position)[] = [];
    let after: Position | undefined = finder.decodePosition(cursor);
    let count = limit + SPARE_MATCH_COUNT;
    while (after && items.length <= limit) {
      const matches: (ProjectMatch & Position)[] = await finder.findMatches(
        after,
        count,
      );
      items.push(...(await this.addVisibleProjects(viewerId, matches)));
      after = matches.at(count - 1);
      count = Math.min(count * GROWTH_FACTOR, MAX_MATCH_COUNT);
    }
    return mapPage(
      buildPage(items, limit, finder.getPosition),
      ({ project, averageDeltaE }) => ({ project, averageDeltaE }),
    );
  }

  /** Drops the matches whose project the viewer may not see. */
  private async addVisibleProjects<Item extends ProjectMatch>(
    viewerId: string,
    matches: Item[],
  ): Promise<(Item & Suggestion)[]> {
    const rows = await this.projectsQuery.execute({
      viewerId,
      ids: matches.map(match => match.id),
    });
    const projectsByKey = new Map(
      rows.map(row => [
        getEntryKey({ id: row.id, publishedMs: row.createdAt.getTime() }),
        {
          ...toProjectSummary(row, this.mediaUrls),
          size: row.size,
          audience: row.audience,
          yarns: row.yarns,
        },
      ]),
    );
    return matches.flatMap(match => {
      const project = projectsByKey.get(getEntryKey(match));
      return project ? [{ ...match, project }] : [];
    });
  }
}
