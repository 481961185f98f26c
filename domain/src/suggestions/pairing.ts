import { getTotalYards } from '../stash/quantity.ts';
import { coversLength } from '../yarn/length.ts';
import { assignDistinctSupplies, rankSupplies } from './assignment.ts';
import type { LabeledYarn } from './labels.ts';
import { addPreferences, solvePreferringOneLine } from './preferences.ts';
import {
  createNeed,
  getCoveringDeltaE,
  inheritFiberKinds,
  listAllSupplies,
  type Inventory,
  type NeededYarn,
  type OwnedYarn,
} from './supplies.ts';

/** A stash yarn that answers more than one of a project's yarns. */
export interface SharedYarn<Yarn extends OwnedYarn> {
  yarn: Yarn;
  needCount: number;
  /** 0 when the yarn is long enough for all of them together. */
  shortfallYards: number;
}

export interface Pairing<Yarn extends OwnedYarn> {
  /** The stash yarn for each project yarn, or null where the stash has none. */
  stashYarns: (Yarn | null)[];
  sharedYarns: SharedYarn<Yarn>[];
}

function getShortfallYards(yarn: OwnedYarn, uses: NeededYarn[]): number {
  const totalYards = getTotalYards(yarn);
  const neededYards = uses.reduce((sum, use) => sum + use.yardsNeeded, 0);
  return coversLength(totalYards, neededYards) ? 0 : neededYards - totalYards;
}

function listUses(
  yarn: OwnedYarn,
  projectYarns: readonly NeededYarn[],
  stashYarns: readonly (OwnedYarn | null)[],
): NeededYarn[] {
  return projectYarns.filter(
    (_projectYarn, index) => stashYarns[index]?.id === yarn.id,
  );
}

export function listSharedYarns<Yarn extends OwnedYarn>(
  projectYarns: readonly NeededYarn[],
  stashYarns: readonly (Yarn | null)[],
): SharedYarn<Yarn>[] {
  const yarnsById = new Map(
    stashYarns.filter(yarn => yarn !== null).map(yarn => [yarn.id, yarn]),
  );
  return [...yarnsById.values()]
    .map(yarn => {
      const uses = listUses(yarn, projectYarns, stashYarns);
      return {
        yarn,
        needCount: uses.length,
        shortfallYards: getShortfallYards(yarn, uses),
      };
    })
    .filter(({ needCount }) => needCount > 1);
}

/**
 * Pairs each project yarn with a stash yarn that covers it. A stash yarn repeats only where no distinct pairing
 * exists, and then one with length to spare goes before a nearer color.
 */
export function pairYarns<Yarn extends LabeledYarn>(
  inventory: Inventory<Yarn>,
  projectYarns: readonly NeededYarn[],
): Pairing<Yarn> {
  const needs = inheritFiberKinds(projectYarns.map(createNeed));
  const supplies = listAllSupplies(inventory);
  const stashYarns = solvePreferringOneLine(
    assignDistinctSupplies,
    supplies,
    needs,
    addPreferences(inventory, getCoveringDeltaE),
  ).map(supply => supply?.yarn ?? null);
  needs.forEach((need, index) => {
    if (stashYarns[index] === null) {
      const coveringYarns = rankSupplies(supplies, need, getCoveringDeltaE).map(
        supply => supply.yarn,
      );
      const hasSpareLength = (yarn: Yarn) =>
        getShortfallYards(yarn, [
          ...listUses(yarn, projectYarns, stashYarns),
          projectYarns[index],
        ]) === 0;
      stashYarns[index] =
        coveringYarns.find(hasSpareLength) ?? coveringYarns[0] ?? null;
    }
  });
  return { stashYarns, sharedYarns: listSharedYarns(projectYarns, stashYarns) };
}
