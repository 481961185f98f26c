import { convertToCentiyards } from '../yarn/length.ts';
import { getStrandCount } from '../yarn/strands.ts';
import { getLabelKeys, type LabeledYarn } from './labels.ts';
import {
  listSupplies,
  type Inventory,
  type NeededYarn,
  type Supply,
} from './supplies.ts';

/** A length taken from one stash entry. */
export interface Portion<Yarn> {
  yarn: Yarn;
  yards: number;
}

/** Where the length for one of a project's yarns comes from. */
export interface Allocation<Yarn extends LabeledYarn> {
  /** The picked entry. */
  yarn: Yarn;
  /** Null for a weight that neither one strand nor two make up. */
  strandCount: 1 | 2 | null;
  /** Of all strands together. */
  neededYards: number;
  /** In the dye lots that the portions come from. */
  availableYards: number;
  portions: Portion<Yarn>[];
  shortfallYards: number;
}

export function sumYards(supplies: readonly Supply[]): number {
  return supplies.reduce((sum, supply) => sum + supply.centiyards, 0) / 100;
}

/** The entries of `yarn`'s colorway in the order of use: itself, the rest of its dye lot, then the other lots. */
function listSourceTiers<Yarn extends LabeledYarn>(
  inventory: Inventory<Yarn>,
  yarn: Yarn,
): Supply<Yarn>[][] {
  const { colorway, lot } = getLabelKeys(yarn);
  const supplies = listSupplies(inventory, yarn.weight).filter(
    supply => getLabelKeys(supply.yarn).colorway === colorway,
  );
  const others = supplies.filter(supply => supply.yarn.id !== yarn.id);
  return [
    supplies.filter(supply => supply.yarn.id === yarn.id),
    others.filter(supply => getLabelKeys(supply.yarn).lot === lot),
    others.filter(supply => getLabelKeys(supply.yarn).lot !== lot),
  ];
}

const TIER_COUNT = 3;

/** Takes each project yarn's length from its pick and then from other entries of that yarn. No length is given out twice. */
export function allocateLengths<Yarn extends LabeledYarn>(
  inventory: Inventory<Yarn>,
  projectYarns: readonly NeededYarn[],
  picks: readonly (Yarn | null)[],
): (Allocation<Yarn> | null)[] {
  const demands = projectYarns.map(({ weight, yardsNeeded }, index) => {
    const yarn = picks[index];
    if (!yarn) {
      return null;
    }
    const strandCount = getStrandCount(yarn.weight, weight);
    const neededYards = yardsNeeded * (strandCount ?? 1);
    return {
      yarn,
      strandCount,
      neededYards,
      tiers: listSourceTiers(inventory, yarn),
      missingCentiyards: convertToCentiyards(neededYards),
      portions: [] as Portion<Yarn>[],
    };
  });

  // Tier by tier, so that no yarn borrows from an entry before the yarn that picked it is served.
  const remainingCentiyards = new Map<Supply<Yarn>, number>();
  for (let tier = 0; tier < TIER_COUNT; tier++) {
    for (const demand of demands.filter(item => item !== null)) {
      for (const supply of demand.tiers[tier]) {
        const remaining = remainingCentiyards.get(supply) ?? supply.centiyards;
        const taken = Math.min(remaining, demand.missingCentiyards);
        if (taken > 0) {
          remainingCentiyards.set(supply, remaining - taken);
          demand.missingCentiyards -= taken;
          demand.portions.push({ yarn: supply.yarn, yards: taken / 100 });
        }
      }
    }
  }

  return demands.map(demand => {
    if (!demand) {
      return null;
    }
    const { tiers, missingCentiyards, ...allocation } = demand;
    const lots = [demand, ...demand.portions].map(
      ({ yarn }) => getLabelKeys(yarn).lot,
    );
    return {
      ...allocation,
      availableYards: sumYards(
        tiers
          .flat()
          .filter(({ yarn }) => lots.includes(getLabelKeys(yarn).lot)),
      ),
      shortfallYards: missingCentiyards / 100,
    };
  });
}
