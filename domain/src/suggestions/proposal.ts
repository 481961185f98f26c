import { convertHexToLab } from '../color/distance.ts';
import {
  assignDistinctSupplies,
  UNASSIGNED_COST,
  type Assignment,
  type CostFunction,
} from './assignment.ts';
import type { LabeledYarn } from './labels.ts';
import {
  addPreferences,
  getColorCost,
  solveWithPreferences,
  sumCosts,
  type Solver,
} from './preferences.ts';
import {
  createNeed,
  fitsNeed,
  inheritFiberKinds,
  type Inventory,
  type Need,
  type NeededYarn,
  type OwnedYarn,
  type Supply,
} from './supplies.ts';

/** Colors closer than this in L* read as equally light, so they have no order to keep. */
const VISIBLE_LIGHTNESS_STEP = 5;

function getFittingCost(supply: Supply, need: Need): number {
  return fitsNeed(supply, need) ? getColorCost(supply, need) : Infinity;
}

/** False when a color that is visibly darker than another in the design has the lighter stash yarn. */
export function keepsLightnessOrder(
  projectYarns: readonly NeededYarn[],
  stashYarns: readonly (OwnedYarn | null)[],
): boolean {
  const pairs = projectYarns.flatMap(({ colorHex }, index) => {
    const stashHex = stashYarns[index]?.colorHex;
    return stashHex
      ? [
          {
            design: convertHexToLab(colorHex).l,
            stash: convertHexToLab(stashHex).l,
          },
        ]
      : [];
  });
  return pairs.every(darker =>
    pairs.every(
      lighter =>
        lighter.design - darker.design < VISIBLE_LIGHTNESS_STEP ||
        lighter.stash >= darker.stash,
    ),
  );
}

/** Aligns the needs with the supplies, both sorted dark to light, at the least total cost. */
function assignInLightnessOrder<Yarn extends OwnedYarn>(
  unsortedSupplies: Supply<Yarn>[],
  needs: Need[],
  getCost: CostFunction<Yarn>,
): Assignment<Yarn> {
  const sortedNeeds = [...needs].sort(
    (first, second) => first.lab.l - second.lab.l,
  );
  const supplies = unsortedSupplies
    .flatMap(supply =>
      supply.lab ? [{ supply, lightness: supply.lab.l }] : [],
    )
    .sort((first, second) => first.lightness - second.lightness)
    .map(({ supply }) => supply);

  // costs[n][s] is the least cost of the first n needs when only the first s supplies may be used.
  const costs: number[][] = [new Array(supplies.length + 1).fill(0)];
  sortedNeeds.forEach((need, needIndex) => {
    const previous = costs[needIndex];
    const row = [previous[0] + UNASSIGNED_COST];
    supplies.forEach((supply, index) =>
      row.push(
        Math.min(
          row[index],
          previous[index + 1] + UNASSIGNED_COST,
          previous[index] + getCost(supply, need),
        ),
      ),
    );
    costs.push(row);
  });

  const suppliesByNeed = new Map<Need, Supply<Yarn>>();
  let needCount = needs.length;
  let supplyCount = supplies.length;
  while (needCount > 0 && supplyCount > 0) {
    const cost = costs[needCount][supplyCount];
    if (cost === costs[needCount][supplyCount - 1]) {
      supplyCount -= 1;
    } else if (cost === costs[needCount - 1][supplyCount] + UNASSIGNED_COST) {
      needCount -= 1;
    } else {
      needCount -= 1;
      supplyCount -= 1;
      suppliesByNeed.set(sortedNeeds[needCount], supplies[supplyCount]);
    }
  }
  return needs.map(need => suppliesByNeed.get(need) ?? null);
}

/**
 * Proposes a different stash yarn of the right weight and length for each project yarn, as near in color as the
 * design's light and dark order allows. That order gives way only where keeping it would leave more yarns without a
 * pick, leave out the required supply, or add a warning.
 */
export function proposeYarns<Yarn extends LabeledYarn>(
  inventory: Inventory<Yarn>,
  projectYarns: readonly NeededYarn[],
): (Yarn | null)[] {
  const needs = inheritFiberKinds(projectYarns.map(createNeed));
  const propose = (solve: Solver) => {
    const supplies = solveWithPreferences(
      solve,
      inventory,
      needs,
      getFittingCost,
    );
    return {
      yarns: supplies.map(supply => supply?.yarn ?? null),
      costBesidesColor: sumCosts(
        supplies,
        needs,
        addPreferences(inventory, () => 0),
      ),
    };
  };
  const nearest = propose(assignDistinctSupplies);
  if (keepsLightnessOrder(projectYarns, nearest.yarns)) {
    return nearest.yarns;
  }
  const ordered = propose(assignInLightnessOrder);
  return ordered.costBesidesColor <= nearest.costBesidesColor
    ? ordered.yarns
    : nearest.yarns;
}
