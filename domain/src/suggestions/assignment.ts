import { munkres } from 'munkres';
import {
  listSupplies,
  type Inventory,
  type Need,
  type OwnedYarn,
  type Supply,
} from './supplies.ts';

/** Infinity rules the pair out. */
export type CostFunction<Yarn extends OwnedYarn = OwnedYarn> = (
  supply: Supply<Yarn>,
  need: Need,
) => number;

/** The supply for each need, in the order of the needs. */
export type Assignment<Yarn extends OwnedYarn> = (Supply<Yarn> | null)[];

// Each outweighs any sum of what follows it: assigning one more need, then using the required supply, then the rest.
export const UNASSIGNED_COST = 1e9;
const REQUIRED_SUPPLY_DISCOUNT = 1e7;

export function preferRequiredSupply(
  inventory: Inventory,
  getCost: CostFunction,
): CostFunction {
  return (supply, need) =>
    getCost(supply, need) -
    (supply === inventory.requiredSupply ? REQUIRED_SUPPLY_DISCOUNT : 0);
}

/** The supplies that `getCost` allows for `need`, cheapest first. */
export function rankSupplies<Yarn extends OwnedYarn>(
  supplies: Supply<Yarn>[],
  need: Need,
  getCost: CostFunction<Yarn>,
): Supply<Yarn>[] {
  return supplies
    .map(supply => ({ supply, cost: getCost(supply, need) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((first, second) => first.cost - second.cost)
    .map(({ supply }) => supply);
}

/** As many suitable supplies for each need as there are needs, which is enough to tell whether each can have its own. */
export function shortlistSupplies(
  inventory: Inventory,
  needs: Need[],
  isSuitable: (supply: Supply, need: Need) => boolean,
): Supply[] {
  const lists = needs.map(need => {
    const suitableSupplies: Supply[] = [];
    for (const supply of listSupplies(inventory, need.weight)) {
      if (
        suitableSupplies.length === needs.length ||
        supply.centiyards < need.centiyards
      ) {
        break;
      }
      if (isSuitable(supply, need)) {
        suitableSupplies.push(supply);
      }
    }
    return suitableSupplies;
  });
  return [...new Set(lists.flat())];
}

/** Gives as many needs as possible a supply of their own, at the least total cost. */
export function assignDistinctSupplies<Yarn extends OwnedYarn>(
  supplies: Supply<Yarn>[],
  needs: Need[],
  getCost: CostFunction<Yarn>,
): Assignment<Yarn> {
  // The other needs can take at most `needs.length - 1` of a need's cheapest supplies, so no further one matters.
  const shortlist = [
    ...new Set(
      needs.flatMap(need =>
        rankSupplies(supplies, need, getCost).slice(0, needs.length),
      ),
    ),
  ];
  const costs = needs.map(need =>
    shortlist.map(supply => Math.min(getCost(supply, need), UNASSIGNED_COST)),
  );
  const assignment: Assignment<Yarn> = needs.map(() => null);
  for (const [needIndex, supplyIndex] of munkres(costs)) {
    if (costs[needIndex][supplyIndex] < UNASSIGNED_COST) {
      assignment[needIndex] = shortlist[supplyIndex];
    }
  }
  return assignment;
}
