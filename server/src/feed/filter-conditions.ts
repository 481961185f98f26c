import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import { hasAdvancedFilters } from '@woolgather/domain/projects/filter-names';
import type { KeyCondition } from '@woolgather/domain/search/keys';
import { and, ne, sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { matchesKeys } from '../core/database/text-search.ts';
import { PremiumRequiredError } from '../core/errors.ts';
import { projects } from '../projects/projects.table.ts';
import {
  FILTER_DEFINITIONS,
  type ResolvedFilters,
} from './filter-definitions.ts';
import type { IndexLookup } from './key-frequencies.ts';
import { projectSearch } from './project-search.table.ts';

export function assertFiltersAllowed(
  viewer: Viewer,
  filters: ProjectFilters,
): void {
  if (!viewer.premium && hasAdvancedFilters(filters)) {
    throw new PremiumRequiredError(
      'Fiber, needle size and yardage filters need Woolgather Premium',
    );
  }
}

export function listKeyConditions(filters: ResolvedFilters): KeyCondition[] {
  return FILTER_DEFINITIONS.flatMap(filter =>
    filter.listKeyConditions(filters),
  );
}

/** The conditions of the filters that only the index can test. */
export function listExactKeyConditions(
  filters: ResolvedFilters,
): KeyCondition[] {
  return FILTER_DEFINITIONS.flatMap(filter =>
    filter.matchesColumns ? [] : filter.listKeyConditions(filters),
  );
}

function meetsAll(conditions: KeyCondition[]): SQL | undefined {
  return and(
    ...conditions.map(condition => matchesKeys(projectSearch.keys, condition)),
  );
}

export function matchesColumns(filters: ResolvedFilters): SQL | undefined {
  return and(
    ...FILTER_DEFINITIONS.map(filter => filter.matchesColumns?.(filters)),
    filters.samePatternAs ? ne(projects.id, filters.samePatternAs) : undefined,
  );
}

/** Tests one `projects` row at a time, so the caller must bound how many it reads. Undefined when no filter is set. */
export function matchesFilters(filters: ResolvedFilters): SQL | undefined {
  const hasKeys = meetsAll(listExactKeyConditions(filters));
  return and(
    matchesColumns(filters),
    hasKeys &&
      sql`(select ${hasKeys} from ${projectSearch} where ${projectSearch.projectId} = ${projects.id})`,
  );
}

/** Looks up every project that meets `scope` and `lookup` in the inverted index. Undefined without a condition. */
export function isFoundInIndex(
  { conditions, testedConditions = [] }: IndexLookup,
  scope: KeyCondition[] = [],
): SQL | undefined {
  const passesTests = meetsAll(testedConditions);
  const hasKeys = and(
    meetsAll([...scope, ...conditions]),
    // IS TRUE keeps a condition out of the lookup.
    passesTests && sql`(${passesTests}) is true`,
  );
  return (
    hasKeys &&
    sql`${projects.id} = any(array(select ${projectSearch.projectId} from ${projectSearch} where ${hasKeys}))`
  );
}
