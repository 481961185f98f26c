import {
  getColorGroup,
  getColorSortKey,
  type ColorGroup,
} from '../color/color-groups.ts';
import { getAttributeKey } from '../search/keys.ts';
import { createListSearch } from '../search/list-search.ts';
import { YARN_WEIGHT_LABELS, type YarnWeight } from '../yarn/weights.ts';
import { getTotalYards } from './quantity.ts';
import type { StashYarn } from './records.ts';

export type StashSort = 'color' | 'newest' | 'length';

export interface StashFilter {
  query: string;
  /** Empty for every weight. */
  weights: readonly YarnWeight[];
}

export interface ColorShare {
  /** The color of the group's longest yarn. Null for the yarns that have none. */
  colorHex: string | null;
  yards: number;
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

const getYarnColorGroup = memoizeByYarn(({ colorHex }) =>
  colorHex === null ? null : getColorGroup(colorHex),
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
    getYarnColorGroup(yarn) ?? '',
    yarn.brand,
    yarn.name,
    yarn.dyeLot,
    YARN_WEIGHT_LABELS[yarn.weight].name,
    ...Object.keys(yarn.fiber),
    yarn.location,
    yarn.notes,
  ],
  yarn => [getAttributeKey('weight', yarn.weight)],
);

export function filterYarns(
  yarns: readonly StashYarn[],
  { query, weights }: StashFilter,
): StashYarn[] {
  return searchYarns(yarns, query).filter(
    yarn => weights.length === 0 || weights.includes(yarn.weight),
  );
}

export function sumYards(yarns: readonly StashYarn[]): number {
  return yarns.reduce((sum, yarn) => sum + getTotalYards(yarn), 0);
}

/** The length of yarn in each color group, in color order. */
export function listColorShares(yarns: readonly StashYarn[]): ColorShare[] {
  const shares = new Map<ColorGroup | null, ColorShare>();
  for (const yarn of sortYarns(yarns, 'length')) {
    const group = getYarnColorGroup(yarn);
    const share = shares.get(group) ?? { colorHex: yarn.colorHex, yards: 0 };
    share.yards += getTotalYards(yarn);
    shares.set(group, share);
  }
  return [...shares.values()].sort(
    (first, second) =>
      getOptionalColorSortKey(first.colorHex) -
      getOptionalColorSortKey(second.colorHex),
  );
}

export function hasUnconfirmedColor(yarn: StashYarn): boolean {
  return yarn.colorGuessed || yarn.colorHex === null;
}
