import {
  convertHexToLab,
  SIMILAR_DELTA_E,
} from '@woolgather/domain/color/distance';
import {
  hasAdvancedFilters,
  type ProjectFilters,
} from '@woolgather/domain/projects/filters';
import { foldText } from '@woolgather/domain/validation/text';
import { convertToCentiyards } from '@woolgather/domain/yarn/length';
import {
  and,
  arrayOverlaps,
  gte,
  inArray,
  lte,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { PremiumRequiredError } from '../core/errors.ts';
import { projects } from '../projects/projects.table.ts';
import { projectSearch } from './project-search.table.ts';
import { getDayKeys, getFilterKeyGroups } from './search-keys.ts';
import { splitWords } from './search-terms.ts';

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

/** Totals are stored to a hundredth of a yard, so a bound converted from meters is rounded likewise. */
function roundYardBounds(filters: ProjectFilters): ProjectFilters {
  const [yardsMin, yardsMax] = [filters.yardsMin, filters.yardsMax].map(
    yards => yards && convertToCentiyards(yards) / 100,
  );
  return { ...filters, yardsMin, yardsMax };
}

function isWithinBounds(
  column: Column,
  minimum?: number,
  maximum?: number,
): SQL | undefined {
  return and(
    minimum === undefined ? undefined : gte(column, minimum),
    maximum === undefined ? undefined : lte(column, maximum),
  );
}

/** Repeats the operations of `getDeltaE` in the same order, so both give the same result at the threshold. */
function hasSimilarColor(swatchHex: string): SQL {
  const { l, a, b } = convertHexToLab(swatchHex);
  const labs = projectSearch.paletteLabs;
  return sql`exists (
    select from (
      select ${labs}[start] - ${l} as l, ${labs}[start + 1] - ${a} as a, ${labs}[start + 2] - ${b} as b
      from generate_series(1, cardinality(${labs}), 3) as start
    ) as deltas
    where sqrt(l * l + a * a + b * b) <= ${SIMILAR_DELTA_E})`;
}

/** The subquery hides `keys` from the planner, which misjudges a long list as matching most of the table. */
function hasAnyKey(keys: number[]): SQL {
  return sql`${projectSearch.keys} && (select ${sql.param(keys)}::integer[])`;
}

function hasAnyFiber(fiberNames: string[]): SQL {
  return arrayOverlaps(projectSearch.fibers, fiberNames.map(foldText));
}

/** Each word of `searchText` starts a word of the project. Text without a word matches nothing. */
function hasAllWords(searchText: string): SQL {
  const conditions = splitWords(searchText).map(
    word => sql`strpos(${projectSearch.words}, ${` ${word}`}) > 0`,
  );
  return and(...conditions) ?? sql`false`;
}

function matchesProjectColumns(filters: ProjectFilters): SQL | undefined {
  const {
    craft,
    difficulty,
    weight,
    needleMin,
    needleMax,
    yardsMin,
    yardsMax,
  } = roundYardBounds(filters);
  return and(
    craft && inArray(projects.craft, craft),
    difficulty && inArray(projects.difficulty, difficulty),
    weight && inArray(projects.yarnWeight, weight),
    isWithinBounds(projects.needleMm, needleMin, needleMax),
    isWithinBounds(projects.totalYards, yardsMin, yardsMax),
  );
}

function matchesSearchColumns({
  q,
  fiber,
  palette = [],
}: ProjectFilters): SQL | undefined {
  return and(
    fiber && hasAnyFiber(fiber),
    q === undefined ? undefined : hasAllWords(q),
    ...palette.map(hasSimilarColor),
  );
}

/** Tests one `projects` row at a time, so the caller must bound how many it reads. Undefined when no filter is set. */
export function matchesFilters(filters: ProjectFilters): SQL | undefined {
  const searchCondition = matchesSearchColumns(filters);
  return and(
    matchesProjectColumns(filters),
    searchCondition &&
      sql`(select ${searchCondition} from ${projectSearch} where ${projectSearch.projectId} = ${projects.id})`,
  );
}

/** Finds matching projects in the inverted index: at least all those published from `earliestMs` to `latestMs`. */
export function matchesFiltersInIndex(
  filters: ProjectFilters,
  earliestMs: number,
  latestMs: number,
): SQL | undefined {
  const keyGroups = getFilterKeyGroups(roundYardBounds(filters));
  // A period with no start holds most projects, so its keys would only slow down those of the filters.
  if (earliestMs > 0 || keyGroups.length === 0) {
    // PostgreSQL reads a group only where the earlier ones agree, and two colors are more selective than a period.
    const hasOnlyColors = keyGroups.length === filters.palette?.length;
    keyGroups.splice(
      hasOnlyColors ? 2 : 0,
      0,
      getDayKeys(earliestMs, latestMs),
    );
  }
  const isCandidate = and(
    ...keyGroups.map(hasAnyKey),
    matchesSearchColumns(filters),
  );
  return and(
    sql`${projects.id} = any(array(select ${projectSearch.projectId} from ${projectSearch} where ${isCandidate}))`,
    matchesProjectColumns(filters),
  );
}
