import { crc32 } from 'node:zlib';
import {
  convertHexToLab,
  getDeltaE,
  SIMILAR_DELTA_E,
  type Lab,
} from '@woolgather/domain/color/distance';
import { SWATCH_COLORS } from '@woolgather/domain/color/names';
import { CRAFTS } from '@woolgather/domain/projects/crafts';
import { DIFFICULTIES } from '@woolgather/domain/projects/difficulties';
import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import { MAX_NEEDLE_MM } from '@woolgather/domain/projects/needles';
import { foldText } from '@woolgather/domain/validation/text';
import { YARN_WEIGHTS } from '@woolgather/domain/yarn/weights';
import { millisecondsInDay } from 'date-fns/constants';
import type { ProjectRow } from '../projects/projects.table.ts';
import { getColorCell, listNearbyColorCells } from './color-cells.ts';
import { getRangeKeys, getValueKeys } from './range-keys.ts';
import { getLongestPrefix, getPrefixes, splitWords } from './search-terms.ts';

// Keys are stored, so changing how any is made, or adding a preset swatch, needs a migration of `project_search`.

const NEEDLE_STEPS_PER_MM = 100;

const PRESET_SWATCHES = SWATCH_COLORS.map(({ hex }) => ({
  hex,
  lab: convertHexToLab(hex),
}));

type Attribute =
  | 'category'
  | 'weight'
  | 'prefix'
  | 'fiber'
  | 'swatch'
  | 'cell'
  | 'needle'
  | 'yards'
  | 'day';

export type IndexedColumns = Pick<
  ProjectRow,
  | 'craft'
  | 'difficulty'
  | 'yarnWeight'
  | 'needleMm'
  | 'totalYards'
  | 'createdAt'
>;

interface IndexedTerms {
  words: string[];
  fibers: string[];
  colors: Lab[];
}

/** A hash collision only adds a candidate, which the exact conditions then reject. */
function toKeys(attribute: Attribute, values: (string | number)[]): number[] {
  return values.map(value => crc32(`${attribute} ${value}`) - 2 ** 31);
}

/** One key for each combination, since each of the three alone is shared by too many projects to narrow a search. */
function getCategoryKeys(filters: ProjectFilters): number[] {
  return (filters.craft ?? CRAFTS).flatMap(craft =>
    (filters.difficulty ?? DIFFICULTIES).flatMap(difficulty =>
      toKeys(
        'category',
        (filters.weight ?? YARN_WEIGHTS).map(
          weight => `${craft} ${difficulty} ${weight}`,
        ),
      ),
    ),
  );
}

/** A preset swatch has a key of its own, which is much faster to look up than the cells around it. */
function getSwatchKeys(hex: string): number[] {
  return PRESET_SWATCHES.some(swatch => swatch.hex === hex)
    ? toKeys('swatch', [hex])
    : toKeys('cell', listNearbyColorCells(convertHexToLab(hex)));
}

/** Rarest first, judged by chroma: far fewer yarns lie near a saturated color than near a neutral one. */
function sortByRarity(hexColors: string[]): string[] {
  const getChroma = (hex: string) => {
    const { a, b } = convertHexToLab(hex);
    return Math.hypot(a, b);
  };
  return hexColors.toSorted(
    (first, second) => getChroma(second) - getChroma(first),
  );
}

export function getProjectKeys(
  project: IndexedColumns,
  { words, fibers, colors }: IndexedTerms,
): number[] {
  const similarSwatches = PRESET_SWATCHES.filter(swatch =>
    colors.some(color => getDeltaE(color, swatch.lab) <= SIMILAR_DELTA_E),
  );
  return [
    ...getCategoryKeys({
      craft: [project.craft],
      difficulty: [project.difficulty],
      weight: [project.yarnWeight],
    }),
    ...toKeys('weight', [project.yarnWeight]),
    ...toKeys('prefix', getPrefixes(words)),
    ...toKeys('fiber', fibers),
    ...toKeys(
      'swatch',
      similarSwatches.map(swatch => swatch.hex),
    ),
    ...toKeys('cell', colors.map(getColorCell)),
    ...toKeys('needle', getValueKeys(project.needleMm * NEEDLE_STEPS_PER_MM)),
    ...toKeys('yards', getValueKeys(project.totalYards)),
    ...toKeys(
      'day',
      getValueKeys(project.createdAt.getTime() / millisecondsInDay),
    ),
  ];
}

/**
 * A project that matches `filters` has at least one key of each group. PostgreSQL reads a group only where the earlier
 * ones agree, so fibers (most projects are wool) and colors (dozens of cells each) come last.
 */
export function getFilterKeyGroups(filters: ProjectFilters): number[][] {
  const {
    q = '',
    palette = [],
    fiber,
    needleMin = 0,
    needleMax = MAX_NEEDLE_MM,
    yardsMin = 0,
    yardsMax = Infinity,
  } = filters;
  const groups = splitWords(q).map(word =>
    toKeys('prefix', [getLongestPrefix(word)]),
  );
  if (filters.craft || filters.difficulty) {
    groups.push(getCategoryKeys(filters));
  } else if (filters.weight) {
    // A lookup slows with its number of keys, and each weight has eight categories.
    groups.push(toKeys('weight', filters.weight));
  }
  if (needleMin > 0 || needleMax < MAX_NEEDLE_MM) {
    groups.push(
      toKeys(
        'needle',
        getRangeKeys(
          needleMin * NEEDLE_STEPS_PER_MM,
          needleMax * NEEDLE_STEPS_PER_MM,
        ),
      ),
    );
  }
  if (yardsMin > 0 || yardsMax < Infinity) {
    groups.push(toKeys('yards', getRangeKeys(yardsMin, yardsMax)));
  }
  if (fiber) {
    groups.push(toKeys('fiber', fiber.map(foldText)));
  }
  return [...groups, ...sortByRarity(palette).map(getSwatchKeys)];
}

/** A project published between the two times has one of these keys. */
export function getDayKeys(earliestMs: number, latestMs: number): number[] {
  return toKeys(
    'day',
    getRangeKeys(earliestMs / millisecondsInDay, latestMs / millisecondsInDay),
  );
}
