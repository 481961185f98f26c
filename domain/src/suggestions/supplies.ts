import {
  convertHexToLab,
  getDeltaE,
  SIMILAR_DELTA_E,
  type Lab,
} from '../color/distance.ts';
import type { ProjectYarn } from '../projects/records.ts';
import { getFreeYards, getTotalYards } from '../stash/quantity.ts';
import type { StashYarn } from '../stash/records.ts';
import { getFiberKind, type FiberKind } from '../yarn/fiber-kinds.ts';
import { convertToCentiyards } from '../yarn/length.ts';
import type { YarnWeight } from '../yarn/weights.ts';
import { ColorTree } from './color-tree.ts';

export type NeededYarn = Pick<
  ProjectYarn,
  'weight' | 'colorHex' | 'fiber' | 'yardsNeeded'
>;
export type OwnedYarn = Pick<
  StashYarn,
  | 'id'
  | 'weight'
  | 'colorHex'
  | 'colorPattern'
  | 'fiber'
  | 'yardsPerSkein'
  | 'skeins'
  | 'reservedYards'
>;

/** A project's yarn, prepared for matching. */
export interface Need {
  weight: YarnWeight;
  centiyards: number;
  lab: Lab;
  fiberKind: FiberKind | null;
}

/** A stash yarn, prepared for matching. */
export interface Supply<Yarn extends OwnedYarn = OwnedYarn> {
  yarn: Yarn;
  /** The length that a project may use. */
  centiyards: number;
  lab: Lab | null;
  fiberKind: FiberKind | null;
}

export interface Inventory<Yarn extends OwnedYarn = OwnedYarn> {
  /** Each list is sorted longest first, and has no supply without length. */
  suppliesByWeight: Map<YarnWeight, Supply<Yarn>[]>;
  colorTreesByWeight: Map<YarnWeight, ColorTree>;
  /** The yarn that every result must use, for "What can I make with this?". */
  requiredSupply?: Supply<Yarn>;
}

export interface InventoryOptions {
  /** The id of the required supply's yarn. */
  yarnId?: string;
  /** Also counts the lengths that notebook entries have set aside. */
  includeReserved?: boolean;
}

export function createNeed(yarn: NeededYarn): Need {
  return {
    weight: yarn.weight,
    centiyards: convertToCentiyards(yarn.yardsNeeded),
    lab: convertHexToLab(yarn.colorHex),
    fiberKind: getFiberKind(yarn.fiber),
  };
}

/** A yarn whose fiber the maker left out is taken to be like the project's others. */
export function inheritFiberKinds(needs: Need[]): Need[] {
  const mainKind = needs.find(need => need.fiberKind)?.fiberKind ?? null;
  return needs.map(need => ({
    ...need,
    fiberKind: need.fiberKind ?? mainKind,
  }));
}

export function createSupply<Yarn extends OwnedYarn>(
  yarn: Yarn,
  { includeReserved }: InventoryOptions,
): Supply<Yarn> {
  return {
    yarn,
    centiyards: convertToCentiyards(
      includeReserved ? getTotalYards(yarn) : getFreeYards(yarn),
    ),
    lab: yarn.colorHex === null ? null : convertHexToLab(yarn.colorHex),
    fiberKind: getFiberKind(yarn.fiber),
  };
}

/** Supplies must be added longest first. */
export function addSupply<Yarn extends OwnedYarn>(
  { suppliesByWeight, colorTreesByWeight }: Inventory<Yarn>,
  supply: Supply<Yarn>,
): void {
  const { yarn, lab, centiyards } = supply;
  if (centiyards === 0) {
    return;
  }
  const group = suppliesByWeight.get(yarn.weight) ?? [];
  group.push(supply);
  suppliesByWeight.set(yarn.weight, group);
  if (lab) {
    const tree = colorTreesByWeight.get(yarn.weight) ?? new ColorTree();
    tree.insertYarn({ lab, centiyards });
    colorTreesByWeight.set(yarn.weight, tree);
  }
}

export function createInventory<Yarn extends OwnedYarn>(
  stash: readonly Yarn[],
  options: InventoryOptions = {},
): Inventory<Yarn> {
  const supplies = stash
    .map(yarn => createSupply(yarn, options))
    .sort((first, second) => second.centiyards - first.centiyards);
  const inventory: Inventory<Yarn> = {
    suppliesByWeight: new Map(),
    colorTreesByWeight: new Map(),
    requiredSupply: supplies.find(({ yarn }) => yarn.id === options.yarnId),
  };
  supplies.forEach(supply => addSupply(inventory, supply));
  return inventory;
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

export function coversNeed(supply: Supply, need: Need): boolean {
  return getCoveringDeltaE(supply, need) < Infinity;
}

/** Longest first. */
export function listSupplies<Yarn extends OwnedYarn>(
  inventory: Inventory<Yarn>,
  weight: YarnWeight,
): Supply<Yarn>[] {
  return inventory.suppliesByWeight.get(weight) ?? [];
}

export function listAllSupplies<Yarn extends OwnedYarn>(
  inventory: Inventory<Yarn>,
): Supply<Yarn>[] {
  return [...inventory.suppliesByWeight.values()].flat();
}
