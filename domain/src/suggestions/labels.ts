import { getLabelKey } from '../stash/identity.ts';
import type { StashYarn } from '../stash/records.ts';
import type { OwnedYarn } from './supplies.ts';

export type LabeledYarn = OwnedYarn &
  Pick<StashYarn, 'brand' | 'name' | 'colorName' | 'dyeLot'>;

/** Each key is equal for the stash entries that share it, and implies the ones before it. */
export interface LabelKeys {
  line: string;
  colorway: string;
  lot: string;
}

function createLabelKeys(yarn: LabeledYarn): LabelKeys {
  const { brand, name, weight, colorName, colorHex, dyeLot } = yarn;
  const hasLine = Boolean(brand || name);
  // Two yarns with half a label are the same only if their color and fiber are too.
  const appearance =
    hasLine && colorName
      ? ''
      : JSON.stringify([colorHex ?? yarn.id, yarn.colorPattern, yarn.fiber]);
  const colorway = getLabelKey({ brand, name, weight, colorName }) + appearance;
  return {
    line: hasLine ? getLabelKey({ brand, name, weight }) : yarn.id,
    colorway,
    lot: colorway + getLabelKey({ dyeLot }),
  };
}

const keysByYarn = new WeakMap<LabeledYarn, LabelKeys>();

/** Cached, because each card compares the labels of a whole stash. */
export function getLabelKeys(yarn: LabeledYarn): LabelKeys {
  const keys = keysByYarn.get(yarn) ?? createLabelKeys(yarn);
  keysByYarn.set(yarn, keys);
  return keys;
}

export function groupByLabel<Item extends { yarn: LabeledYarn }>(
  items: readonly Item[],
  keyName: keyof LabelKeys,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getLabelKeys(item.yarn)[keyName];
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
