import { Injectable } from '@nestjs/common';
import { proposeCategory } from '@woolgather/domain/projects/category-proposal';
import type { RelatedProjects } from '@woolgather/domain/search/records';
import { and, count, eq, max, min, ne, not, type SQL } from 'drizzle-orm';
import type { Caller } from '../access/viewer.ts';
import type { Executor } from '../core/database/database.ts';
import { MediaUrls } from '../core/media-urls.ts';
import {
  isProjectVisible,
  toProjectSummary,
  type ProjectSummaryRow,
} from '../projects/projects.queries.ts';
import { projects, type ProjectRow } from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';
import {
  isFoundInIndex,
  listKeyConditions,
  matchesFilters,
} from './filter-conditions.ts';
import { getVisibleProject } from './filter-resolver.ts';
import { createFirstSearch, findSummaries } from './filtered-feed.ts';
import { listPatternHashes } from './pattern-keys.ts';
import { SearchRunner } from './search-runner.ts';

const LIST_LENGTH = 10;

async function summarizePattern(
  executor: Executor,
  viewerId: string,
  project: ProjectRow,
): Promise<RelatedProjects['samePattern']> {
  const patternHashes = listPatternHashes(project);
  const [summary] = await executor
    .select({
      projectCount: count(),
      minYards: min(projects.totalYards),
      maxYards: max(projects.totalYards),
    })
    .from(projects)
    .innerJoin(users, eq(users.id, projects.ownerId))
    .where(
      and(
        isFoundInIndex({ conditions: listKeyConditions({ patternHashes }) }),
        ne(projects.id, project.id),
        isProjectVisible(viewerId),
      ),
    );
  return summary;
}

/** Other makers' projects of the same category from other patterns. Those alike in craft and weight come first. */
async function findSimilarProjects(
  executor: Executor,
  viewerId: string,
  project: ProjectRow,
): Promise<ProjectSummaryRow[]> {
  const category = project.category ?? proposeCategory(project.title);
  const broadFilters = category
    ? { category: [category] }
    : { craft: [project.craft] };
  const narrowFilters = {
    ...broadFilters,
    craft: [project.craft],
    weight: [project.yarnWeight],
  };
  const isUnrelated = and(
    ne(projects.ownerId, project.ownerId),
    not(matchesFilters({ patternHashes: listPatternHashes(project) }) as SQL),
  );
  const rows = new Map<string, ProjectSummaryRow>();
  for (const filters of [narrowFilters, broadFilters]) {
    if (rows.size < LIST_LENGTH) {
      const search = createFirstSearch(viewerId, filters, LIST_LENGTH);
      for (const row of await findSummaries(executor, search, isUnrelated)) {
        rows.set(row.id, row);
      }
    }
  }
  return [...rows.values()].slice(0, LIST_LENGTH);
}

@Injectable()
export class RelatedProjectsService {
  constructor(
    private readonly runner: SearchRunner,
    private readonly mediaUrls: MediaUrls,
  ) {}

  getRelatedProjects(caller: Caller, id: string): Promise<RelatedProjects> {
    return this.runner.runSearch(caller, {}, async executor => {
      const project = await getVisibleProject(executor, caller.id, id);
      const byMaker = await findSummaries(
        executor,
        createFirstSearch(
          caller.id,
          { ownerId: project.ownerId },
          LIST_LENGTH,
          'newest',
        ),
        ne(projects.id, id),
      );
      const similar = await findSimilarProjects(executor, caller.id, project);
      return {
        samePattern: await summarizePattern(executor, caller.id, project),
        byMaker: byMaker.map(row => toProjectSummary(row, this.mediaUrls)),
        similar: similar.map(row => toProjectSummary(row, this.mediaUrls)),
      };
    });
  }
}
