import { and, type SQL } from 'drizzle-orm';
import type { Executor } from '../core/database/database.ts';
import { isIndexCurrent } from '../core/jobs/index-rebuilder.ts';
import {
  isFoundInIndex,
  listKeyConditions,
  matchesColumns,
  matchesFilters,
} from './filter-conditions.ts';
import type { ResolvedFilters } from './filter-definitions.ts';
import {
  hasFewFollowedProjects,
  isFoundByFollows,
} from './followed-projects.ts';
import { planLookup } from './key-frequencies.ts';
import { PROJECT_INDEX } from './project-search.table.ts';
import { isInPeriod } from './search-rows.ts';

/** Finds the matches among at least the projects listed between the two times. */
type PeriodLookup = (earliestMs: number, latestMs: number) => SQL | undefined;

/** Returns null while the inverted index is being rebuilt, since some projects may then lack a period's keys. */
export async function choosePeriodLookup(
  executor: Executor,
  viewerId: string,
  filters: ResolvedFilters,
): Promise<PeriodLookup | null> {
  const conditions = listKeyConditions(filters);
  if (
    filters.following &&
    (conditions.length === 0 ||
      (await hasFewFollowedProjects(executor, viewerId)))
  ) {
    return (earliestMs, latestMs) =>
      and(
        isFoundByFollows(viewerId, earliestMs, latestMs),
        matchesFilters(filters),
      );
  }
  if (!(await isIndexCurrent(executor, PROJECT_INDEX))) {
    return null;
  }
  const lookup = await planLookup(executor, conditions);
  return (earliestMs, latestMs) => {
    // A period with no start holds most projects, so its keys would only slow down those of the filters.
    const period =
      earliestMs > 0 || conditions.length === 0
        ? isInPeriod(earliestMs, latestMs)
        : [];
    return and(isFoundInIndex(lookup, period), matchesColumns(filters));
  };
}
