import { listSwatchNames } from '@woolgather/domain/color/swatches';
import { proposeCategory } from '@woolgather/domain/projects/category-proposal';
import type { ScopedFilters } from '@woolgather/domain/projects/filters';
import type { ProjectYarnInput } from '@woolgather/domain/projects/requests';
import {
  getAttributeKey,
  getTermCondition,
  listDescriptionKeys,
  listNameKeys,
  type KeyCondition,
} from '@woolgather/domain/search/keys';
import type { QueryTerm } from '@woolgather/domain/search/terms';
import { foldText } from '@woolgather/domain/validation/text';
import { and, arrayOverlaps, gte, inArray, lte, type SQL } from 'drizzle-orm';
import { projects, type ProjectRow } from '../projects/projects.table.ts';
import {
  LIST_FILTERS,
  RANGE_FILTERS,
  type RangeFilter,
} from './column-filters.ts';
import { listPatternHashes } from './pattern-keys.ts';
import { getRoughRangeKeys, getValueKeys } from './range-keys.ts';
import { getFiberTerms } from './search-terms.ts';

export interface IndexedProject extends Omit<ProjectRow, 'curatedScore'> {
  yarns: Pick<ProjectYarnInput, 'name' | 'colorName' | 'fiber'>[];
  ownerUsername: string;
}

/** Filters with what `resolveFilters` made of `q` and `samePatternAs`. */
export interface ResolvedFilters extends ScopedFilters {
  terms?: QueryTerm[];
  patternHashes?: string[];
}

export interface FilterDefinition {
  /** What the index stores. */
  listKeys(project: IndexedProject): string[];
  /** A matching project meets all of these. Empty when the filter is not set. */
  listKeyConditions(filters: ResolvedFilters): KeyCondition[];
  /** The exact test, for a filter whose keys only narrow the candidates. */
  matchesColumns?(filters: ResolvedFilters): SQL | undefined;
}

type Value = string | number;

export function toAttributeKeys(name: string, values: Value[]): string[] {
  return values.map(value => getAttributeKey(name, value));
}

export function hasAnyValue(
  name: string,
  values: Value[] | undefined,
): KeyCondition[] {
  return values ? [toAttributeKeys(name, values).map(key => [{ key }])] : [];
}

function defineListFilter({
  name,
  field,
}: (typeof LIST_FILTERS)[number]): FilterDefinition {
  return {
    listKeys: project =>
      project[field] ? [getAttributeKey(name, project[field])] : [],
    listKeyConditions: filters => hasAnyValue(name, filters[name]),
    matchesColumns: filters =>
      filters[name] && inArray(projects[field], filters[name]),
  };
}

function defineRangeFilter({
  name,
  field,
  stepsPerUnit,
  maxValue = Infinity,
  getBounds,
}: RangeFilter): FilterDefinition {
  return {
    listKeys: project =>
      toAttributeKeys(name, getValueKeys(project[field] * stepsPerUnit)),
    listKeyConditions: filters => {
      const [minimum = 0, maximum = Infinity] = getBounds(filters);
      return minimum > 0 || maximum < Infinity
        ? hasAnyValue(
            name,
            getRoughRangeKeys(
              minimum * stepsPerUnit,
              Math.min(maximum, maxValue) * stepsPerUnit,
            ),
          )
        : [];
    },
    matchesColumns: filters => {
      const [minimum, maximum] = getBounds(filters);
      return and(
        minimum === undefined ? undefined : gte(projects[field], minimum),
        maximum === undefined ? undefined : lte(projects[field], maximum),
      );
    },
  };
}

function listFiberNames({ yarns }: IndexedProject): string[] {
  return [...new Set(yarns.flatMap(yarn => Object.keys(yarn.fiber)))];
}

const TECHNIQUE_FILTER: FilterDefinition = {
  listKeys: project => toAttributeKeys('technique', project.techniques),
  listKeyConditions: filters => hasAnyValue('technique', filters.technique),
  matchesColumns: ({ technique }) =>
    technique && arrayOverlaps(projects.techniques, technique),
};

const FIBER_FILTER: FilterDefinition = {
  listKeys: project =>
    toAttributeKeys('fiber', getFiberTerms(listFiberNames(project))),
  listKeyConditions: filters =>
    hasAnyValue('fiber', filters.fiber?.map(foldText)),
};

const PALETTE_FILTER: FilterDefinition = {
  listKeys: project =>
    toAttributeKeys('swatch', project.palette.flatMap(listSwatchNames)),
  listKeyConditions: ({ palette = [] }) =>
    palette.flatMap(hex => hasAnyValue('swatch', listSwatchNames(hex))),
};

const PATTERN_FILTER: FilterDefinition = {
  listKeys: project => toAttributeKeys('pattern', listPatternHashes(project)),
  listKeyConditions: filters => hasAnyValue('pattern', filters.patternHashes),
};

const TEXT_FILTER: FilterDefinition = {
  listKeys: project => {
    const category = project.category ?? proposeCategory(project.title);
    const descriptions = [
      project.title,
      project.patternName,
      // As a word too, so that it is found while half typed.
      category && category !== 'other' ? category : '',
    ];
    const names = [
      project.ownerUsername,
      project.patternDesigner,
      ...project.yarns.flatMap(yarn => [yarn.name ?? '', yarn.colorName ?? '']),
      ...listFiberNames(project),
    ];
    return [
      ...descriptions.flatMap(listDescriptionKeys),
      ...names.flatMap(listNameKeys),
    ];
  },
  // Text without a word gives a condition without an alternative, which nothing meets.
  listKeyConditions: ({ terms }) =>
    terms?.length === 0 ? [[]] : (terms ?? []).map(getTermCondition),
};

/** Text comes last, because a row with too many keys loses the last ones. */
export const FILTER_DEFINITIONS: FilterDefinition[] = [
  PATTERN_FILTER,
  PALETTE_FILTER,
  TECHNIQUE_FILTER,
  ...LIST_FILTERS.map(defineListFilter),
  ...RANGE_FILTERS.map(defineRangeFilter),
  FIBER_FILTER,
  TEXT_FILTER,
];
