import type { MatchCount } from '@woolgather/domain/search/records';
import { and, count, eq } from 'drizzle-orm';
import type { Executor } from '../core/database/database.ts';
import { isIndexCurrent } from '../core/jobs/index-rebuilder.ts';
import { isProjectVisible } from '../projects/projects.queries.ts';
import { projects } from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';
import {
  isFoundInIndex,
  listKeyConditions,
  matchesColumns,
} from './filter-conditions.ts';
import type { ResolvedFilters } from './filter-definitions.ts';
import { planLookup } from './key-frequencies.ts';
import { PROJECT_INDEX } from './project-search.table.ts';
import { isInSample, SAMPLE_INTERVALS } from './search-rows.ts';

/** An estimate from this many matches has a standard error of a sixth. */
const MIN_SAMPLE_MATCHES = 36;

/** Counts in the smallest sample that has enough matches, or else in all projects. */
export async function estimateMatchCount(
  executor: Executor,
  viewerId: string,
  filters: ResolvedFilters,
): Promise<MatchCount> {
  const lookup = await planLookup(executor, listKeyConditions(filters));

  async function countMatches(sampleInterval?: number): Promise<number> {
    const [row] = await executor
      .select({ count: count() })
      .from(projects)
      .innerJoin(users, eq(users.id, projects.ownerId))
      .where(
        and(
          isFoundInIndex(
            lookup,
            sampleInterval ? isInSample(sampleInterval) : [],
          ),
          matchesColumns(filters),
          isProjectVisible(viewerId),
        ),
      );
    return row.count;
  }

  if (!(await isIndexCurrent(executor, PROJECT_INDEX))) {
    return { count: null, isExact: false };
  }
  for (const interval of SAMPLE_INTERVALS) {
    const sampleCount = await countMatches(interval);
    if (sampleCount >= MIN_SAMPLE_MATCHES) {
      return {
        count: Number((sampleCount * interval).toPrecision(2)),
        isExact: false,
      };
    }
  }
  return { count: await countMatches(), isExact: true };
}
