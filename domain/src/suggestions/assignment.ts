import { munkres } from 'munkres';
import {
  listSupplies,
  type Inventory,
  type Need,
  type OwnedYarn,
  type Supply,
} from './supplies.ts';

/** Infinity rules the pair out. */
export type CostFunction = (supply: Supply, need: Need) => number;

/** The stash yarn for each need, in the order of the needs. */
export type Assignment<Yarn extends OwnedYarn> = (Yarn | null)[];

// Each outweighs any sum of what follows it: assigning one more need, then using the required supply, then color.
export const UNASSIGNED_COST = 1e6;
const REQUIRED_SUPPLY_DISCOUNT = 1e4;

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
  inventory: Inventory<Yarn>,
  need: Need,
  getCost: CostFunction,
): Supply<Yarn>[] {
  return listSupplies(inventory, need.weight)
    .map(supply => ({ supply, cost: getCost(supply, need) }))
    .filter(({ cost }) => cost < Infinity)
    .sort((first, second) => first.cost - second.cost)
    .map(({ supply }) => supply);
}

/** Gives as many needs as possible a supply of their own, at the least total cost. */
export function assignDistinctYarns<Yarn extends OwnedYarn>(
  inventory: Inventory<Yarn>,
  needs: Need[],
  getCost: CostFunction,
): Assignment<Yarn> {
  // The other needs can take at most `needs.length - 1` of a need's cheapest supplies, so no further one matters.
  const supplies = [
    ...new Set(
      needs.flatMap(need =>
        rankSupplies(inventory, need, getCost).slice(0, needs.length),
      ),
    ),
  ];
  const costs = needs.map(need =>
    supplies.map(supply => Math.min(getCost(supply, need), UNASSIGNED_COST)),
  );
  const assignment: Assignment<Yarn> = needs.map(() => null);
  for (const [needIndex, supplyIndex] of munkres(costs)) {
    if (costs[needIndex][supplyIndex] < UNASSIGNED_COST) {
      assignment[needIndex] = supplies[supplyIndex].yarn;
    }
  }
  return assignment;
}
