import { convertHexToLab } from '@woolgather/domain/color/distance';
import { CRAFTS } from '@woolgather/domain/projects/crafts';
import { DIFFICULTIES } from '@woolgather/domain/projects/difficulties';
import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import { YARN_WEIGHTS } from '@woolgather/domain/yarn/weights';
import { millisecondsInDay } from 'date-fns/constants';
import type { ProjectRow } from '../projects/projects.table.ts';
import { getColorCell, listNearbyColorCells } from './color-cells.ts';
import { getRangeKeys, getValueKeys } from './range-keys.ts';

// A key is its attribute's offset plus a value. Keys are stored, so a change to these offsets, to the order of an
// enum, or to the color cells or range blocks needs a migration that rewrites `project_search`.
const KEY_OFFSETS = {
  craft: 1e6,
  difficulty: 2e6,
  weight: 3e6,
  color: 4e6,
  needle: 5e6,
  yards: 6e6,
  day: 7e6,
};

const NEEDLE_STEPS_PER_MM = 100;

export type IndexedAttributes = Pick<
  ProjectRow,
  | 'craft'
  | 'difficulty'
  | 'yarnWeight'
  | 'palette'
  | 'needleMm'
  | 'totalYards'
  | 'createdAt'
>;

function toKeys(
  attribute: keyof typeof KEY_OFFSETS,
  values: number[],
): number[] {
  return values.map(value => KEY_OFFSETS[attribute] + value);
}

function getIndexes<Value>(
  allValues: readonly Value[],
  values: Value[] = [],
): number[] {
  return values.map(value => allValues.indexOf(value));
}

function getEnumKeyGroups({
  craft,
  difficulty,
  weight,
}: ProjectFilters): number[][] {
  return [
    toKeys('craft', getIndexes(CRAFTS, craft)),
    toKeys('difficulty', getIndexes(DIFFICULTIES, difficulty)),
    toKeys('weight', getIndexes(YARN_WEIGHTS, weight)),
  ];
}

/** Empty when neither bound is set. */
function getBoundKeys(
  minimum: number | undefined,
  maximum: number | undefined,
  scale: number = 1,
): number[] {
  return minimum === undefined && maximum === undefined
    ? []
    : getRangeKeys((minimum ?? 0) * scale, (maximum ?? Infinity) * scale);
}

export function getProjectKeys(project: IndexedAttributes): number[] {
  return [
    ...getEnumKeyGroups({
      craft: [project.craft],
      difficulty: [project.difficulty],
      weight: [project.yarnWeight],
    }),
    toKeys('color', project.palette.map(convertHexToLab).map(getColorCell)),
    toKeys('needle', getValueKeys(project.needleMm * NEEDLE_STEPS_PER_MM)),
    toKeys('yards', getValueKeys(project.totalYards)),
    toKeys(
      'day',
      getValueKeys(project.createdAt.getTime() / millisecondsInDay),
    ),
  ].flat();
}

/** A project that matches `filters` has at least one key of each group. */
export function getFilterKeyGroups(filters: ProjectFilters): number[][] {
  const swatches = (filters.palette ?? []).map(convertHexToLab);
  return [
    ...getEnumKeyGroups(filters),
    toKeys(
      'needle',
      getBoundKeys(filters.needleMin, filters.needleMax, NEEDLE_STEPS_PER_MM),
    ),
    toKeys('yards', getBoundKeys(filters.yardsMin, filters.yardsMax)),
    ...swatches.map(swatch => toKeys('color', listNearbyColorCells(swatch))),
  ].filter(keys => keys.length > 0);
}

/** A project published between the two times has one of these keys. */
export function getDayKeys(earliestMs: number, latestMs: number): number[] {
  return toKeys(
    'day',
    getRangeKeys(earliestMs / millisecondsInDay, latestMs / millisecondsInDay),
  );
}
