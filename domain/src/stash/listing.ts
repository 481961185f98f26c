import {
  getColorGroup,
  getColorSortKey,
  type ColorGroup,
} from '../color/color-groups.ts';
import { getAttributeKey } from '../search/keys.ts';
import { createListSearch } from '../search/list-search.ts';
import { coversLength } from '../yarn/length.ts';
import { YARN_WEIGHT_LABELS, type YarnWeight } from '../yarn/weights.ts';
import { COLOR_PATTERN_LABELS } from './color-patterns.ts';
import { getFreeYards, getTotalYards } from './quantity.ts';
import type { StashYarn } from './records.ts';

export type StashSort = 'color' | 'newest' | 'length';

/** Each list keeps the yarns that have any of its values. An empty one keeps all. */
export interface StashFilter {
  weights: readonly YarnWeight[];
  colorGroups: readonly ColorGroup[];
  fibers: readonly string[];
  locations: readonly string[];
  minFreeYards: number | null;
}

export interface FilterOptions {
  /** In color order, each with the color of its longest yarn. */
  colors: { group: ColorGroup; hex: string }[];
  fibers: string[];
  locations: string[];
}

/** Records are immutable, so after an edit only the edited yarn is computed again. */
function memoizeByYarn<Value>(
  compute: (yarn: StashYarn) => Value,
): (yarn: StashYarn) => Value {
  const values = new WeakMap<StashYarn, Value>();
  return yarn => {
    if (!values.has(yarn)) {
      values.set(yarn, compute(yarn));
    }
    return values.get(yarn) as Value;
  };
}

function getOptionalColorSortKey(hex: string | null): number {
  return hex === null ? Number.MAX_SAFE_INTEGER : getColorSortKey(hex);
}

/** The main color first. Empty if the yarn has none. */
export function listYarnColors({
  colorHex,
  colorPattern = 'solid',
  extraColorHexes = [],
}: Pick<StashYarn, 'colorHex'> &
  Partial<Pick<StashYarn, 'colorPattern' | 'extraColorHexes'>>): string[] {
  if (colorHex === null) {
    return [];
  }
  return colorPattern === 'solid' ? [colorHex] : [colorHex, ...extraColorHexes];
}

const listColorGroups = memoizeByYarn(yarn =>
  listYarnColors(yarn).map(getColorGroup),
);

const SORT_KEYS: Record<StashSort, (yarn: StashYarn) => number> = {
  color: memoizeByYarn(yarn => getOptionalColorSortKey(yarn.colorHex)),
  newest: yarn => -Date.parse(yarn.createdAt),
  length: yarn => -getTotalYards(yarn),
};

export function sortYarns(
  yarns: readonly StashYarn[],
  sort: StashSort,
): StashYarn[] {
  return yarns
    .map(yarn => ({ yarn, key: SORT_KEYS[sort](yarn) }))
    .sort((first, second) => first.key - second.key)
    .map(({ yarn }) => yarn);
}

/** Includes the color's group, so "blue" finds a yarn named Midnight. */
const searchYarns = createListSearch<StashYarn>(
  yarn => [
    yarn.colorName,
    ...listColorGroups(yarn),
    COLOR_PATTERN_LABELS[yarn.colorPattern],
    yarn.brand,
    yarn.name,
    yarn.dyeLot,
    YARN_WEIGHT_LABELS[yarn.weight].name,
    ...Object.keys(yarn.fiber),
    yarn.location,
    yarn.shop,
    yarn.notes,
  ],
  yarn => [getAttributeKey('weight', yarn.weight)],
);

function includesAny<Value>(
  chosen: readonly Value[] | undefined,
  listValues: () => Value[],
): boolean {
  return !chosen?.length || listValues().some(value => chosen.includes(value));
}

export function filterYarns(
  yarns: readonly StashYarn[],
  filter: Partial<StashFilter> & { query: string },
): StashYarn[] {
  return searchYarns(yarns, filter.query).filter(
    yarn =>
      includesAny(filter.weights, () => [yarn.weight]) &&
      includesAny(filter.colorGroups, () => listColorGroups(yarn)) &&
      includesAny(filter.fibers, () => Object.keys(yarn.fiber)) &&
      includesAny(filter.locations, () => [yarn.location]) &&
      (!filter.minFreeYards ||
        coversLength(getFreeYards(yarn), filter.minFreeYards)),
  );
}

function listDistinct(texts: string[]): string[] {
  return [...new Set(texts)]
    .filter(Boolean)
    .sort(new Intl.Collator('en', { numeric: true }).compare);
}

/** Only values that some of `yarns` have. */
export function listFilterOptions(yarns: readonly StashYarn[]): FilterOptions {
  const hexesByGroup = new Map<ColorGroup, string>();
  for (const yarn of sortYarns(yarns, 'length').reverse()) {
    listYarnColors(yarn).forEach((hex, index) =>
      hexesByGroup.set(listColorGroups(yarn)[index], hex),
    );
  }
  return {
    colors: [...hexesByGroup]
      .map(([group, hex]) => ({ group, hex }))
      .sort(
        (first, second) =>
          getColorSortKey(first.hex) - getColorSortKey(second.hex),
      ),
    fibers: listDistinct(yarns.flatMap(yarn => Object.keys(yarn.fiber))),
    locations: listDistinct(yarns.map(yarn => yarn.location)),
  };
}

export function sumYards(yarns: readonly StashYarn[]): number {
  return yarns.reduce((sum, yarn) => sum + getTotalYards(yarn), 0);
}

export function hasUnconfirmedColor(yarn: StashYarn): boolean {
  return yarn.colorGuessed || yarn.colorHex === null;
}
