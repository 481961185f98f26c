import {
  convertHexToLab,
  SIMILAR_DELTA_E,
} from '@woolgather/domain/color/distance';
import {
  hasAdvancedFilters,
  type ProjectFilters,
} from '@woolgather/domain/projects/filters';
import { MAX_PALETTE_COLORS } from '@woolgather/domain/projects/yarn-summary';
import { foldText } from '@woolgather/domain/validation/text';
import { convertToCentiyards } from '@woolgather/domain/yarn/length';
import {
  and,
  gte,
  inArray,
  lte,
  or,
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
function hasSimilarColor(swatchHex: string): SQL | undefined {
  const { l, a, b } = convertHexToLab(swatchHex);
  const labs = projectSearch.paletteLabs;
  const colorConditions = Array.from(
    { length: MAX_PALETTE_COLORS },
    (_value, colorIndex) => {
      const squares = [l, a, b].map((coordinate, axis) => {
        const delta = sql`(${labs}[${colorIndex * 3 + axis + 1}] - ${coordinate})`;
        return sql`${delta} * ${delta}`;
      });
      return sql`(cardinality(${labs}) > ${colorIndex * 3} and sqrt(${sql.join(squares, sql` + `)}) <= ${SIMILAR_DELTA_E})`;
    },
  );
  return or(...colorConditions);
}

// The three conditions on the inverted index pass their value through a subquery. The planner then cannot estimate it,
// and uses the index instead of misjudging a long list of keys as matching most of the table.

function hasAnyKey(keys: number[]): SQL {
  return sql`${projectSearch.keys} && (select ${sql.param(keys)}::integer[])`;
}

function hasAnyFiber(fiberNames: string[]): SQL {
  return sql`${projectSearch.fibers} && (select ${sql.param(fiberNames.map(foldText))}::text[])`;
}

/** Each word of `searchText` starts a word of the project. Text without a word matches nothing. */
function hasAllWords(searchText: string): SQL {
  const prefixes = splitWords(searchText).map(word => `'${word}':*`);
  return prefixes.length === 0
    ? sql`false`
    : sql`${projectSearch.words} @@ (select ${prefixes.join(' & ')}::tsquery)`;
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

/** Finds the matching projects that were published on the days from `earliestMs` to `latestMs` in the inverted index. */
export function matchesFiltersInIndex(
  filters: ProjectFilters,
  earliestMs: number,
  latestMs: number,
): SQL | undefined {
  const keyGroups = [
    getDayKeys(earliestMs, latestMs),
    ...getFilterKeyGroups(roundYardBounds(filters)),
  ];
  const isCandidate = and(
    ...keyGroups.map(hasAnyKey),
    matchesSearchColumns(filters),
  );
  return and(
    sql`${projects.id} = any(array(select ${projectSearch.projectId} from ${projectSearch} where ${isCandidate}))`,
    matchesProjectColumns(filters),
  );
}
