import {
  convertHexToLab,
  getDeltaE,
  SIMILAR_DELTA_E,
  type Lab,
} from '../color/distance.ts';
import type { ProjectYarn } from '../projects/records.ts';
import { getTotalYards, isUsedUp } from '../stash/quantity.ts';
import type { StashYarn } from '../stash/records.ts';
import { convertToCentiyards } from '../yarn/length.ts';
import type { YarnWeight } from '../yarn/weights.ts';

export type NeededYarn = Pick<
  ProjectYarn,
  'weight' | 'colorHex' | 'yardsNeeded'
>;
export type OwnedYarn = Pick<
  StashYarn,
  'id' | 'weight' | 'colorHex' | 'yardsPerSkein' | 'skeins'
>;

/** A project's yarn, prepared for matching. */
export interface Need {
  weight: YarnWeight;
  centiyards: number;
  lab: Lab;
}

/** A stash yarn, prepared for matching. */
export interface Supply<Yarn extends OwnedYarn = OwnedYarn> {
  yarn: Yarn;
  centiyards: number;
  lab: Lab | null;
}

export interface Inventory<Yarn extends OwnedYarn = OwnedYarn> {
  /** Each list is sorted longest first. */
  suppliesByWeight: Map<YarnWeight, Supply<Yarn>[]>;
  /** The yarn that every result must use, for "What can I make with this?". */
  requiredSupply?: Supply<Yarn>;
}

export function createNeed(yarn: NeededYarn): Need {
  return {
    weight: yarn.weight,
    centiyards: convertToCentiyards(yarn.yardsNeeded),
    lab: convertHexToLab(yarn.colorHex),
  };
}

export function createInventory<Yarn extends OwnedYarn>(
  stash: readonly Yarn[],
  requiredYarnId?: string,
): Inventory<Yarn> {
  const supplies = stash
    .map(yarn => ({
      yarn,
      centiyards: convertToCentiyards(getTotalYards(yarn)),
      lab: yarn.colorHex === null ? null : convertHexToLab(yarn.colorHex),
    }))
    .sort((first, second) => second.centiyards - first.centiyards);
  const suppliesByWeight = new Map<YarnWeight, Supply<Yarn>[]>();
  for (const supply of supplies.filter(({ yarn }) => !isUsedUp(yarn))) {
    const group = suppliesByWeight.get(supply.yarn.weight) ?? [];
    group.push(supply);
    suppliesByWeight.set(supply.yarn.weight, group);
  }
  return {
    suppliesByWeight,
    requiredSupply: supplies.find(({ yarn }) => yarn.id === requiredYarnId),
  };
}

/** A supply fits a need when it has the same weight and enough length. */
export function fitsNeed(supply: Supply, need: Need): boolean {
  return (
    supply.centiyards >= need.centiyards && supply.yarn.weight === need.weight
  );
}

/** A supply covers a need when it fits and is within ΔE 20. Returns that ΔE, or Infinity when it does not cover. */
export function getCoveringDeltaE(supply: Supply, need: Need): number {
  const deltaE =
    supply.lab && fitsNeed(supply, need)
      ? getDeltaE(supply.lab, need.lab)
      : Infinity;
  return deltaE <= SIMILAR_DELTA_E ? deltaE : Infinity;
}

/** Longest first. */
export function listSupplies<Yarn extends OwnedYarn>(
  inventory: Inventory<Yarn>,
  weight: YarnWeight,
): Supply<Yarn>[] {
  return inventory.suppliesByWeight.get(weight) ?? [];
}

/** Every matching project uses at least one of these supplies. */
export function listAnchorSupplies({
  requiredSupply,
  suppliesByWeight,
}: Inventory): Supply[] {
  return requiredSupply
    ? [requiredSupply]
    : [...suppliesByWeight.values()].flat();
}
