import { getDeltaE } from '../color/distance.ts';
import {
  preferRequiredSupply,
  UNASSIGNED_COST,
  type Assignment,
  type CostFunction,
} from './assignment.ts';
import { getLabelKeys, groupByLabel, type LabeledYarn } from './labels.ts';
import {
  listAllSupplies,
  type Inventory,
  type Need,
  type Supply,
} from './supplies.ts';

// Costs are in units of ΔE.

/** Outweighs all the colors and lines of a project. */
const WARNING_COST = 10_000;

/** Outweighs them too, but is not worth a warning. */
const REPEATED_COLORWAY_COST = 0.8 * WARNING_COST;

/** Exceeds the ΔE of any two colors. */
const UNKNOWN_COLOR_COST = 300;

/** For each yarn line after the first. Outweighs any similar color, but not an opposite one. */
const EXTRA_LINE_COST = 50;

export function getColorCost(supply: Supply, need: Need): number {
  return supply.lab ? getDeltaE(supply.lab, need.lab) : UNKNOWN_COLOR_COST;
}

/** An unknown fiber may still be the right kind, so it costs half of a wrong one. */
export function getWarningCost(supply: Supply, need: Need): number {
  const isUnlike = need.fiberKind && supply.fiberKind !== need.fiberKind;
  const fiberCount = isUnlike ? (supply.fiberKind ? 2 : 1) : 0;
  const patternCount = supply.yarn.colorPattern === 'solid' ? 0 : 1;
  return (fiberCount + patternCount) * WARNING_COST;
}

/** Ranks the pairs that `getCost` allows: the required supply first, then by fewest warnings, then by `getCost`. */
export function addPreferences(
  inventory: Inventory,
  getCost: CostFunction,
): CostFunction {
  return preferRequiredSupply(
    inventory,
    (supply, need) => getCost(supply, need) + getWarningCost(supply, need),
  );
}

function getRepeatCost(assignment: Assignment<LabeledYarn>): number {
  const picks = assignment.filter(supply => supply !== null);
  return groupByLabel(picks, 'colorway').size < picks.length
    ? REPEATED_COLORWAY_COST
    : 0;
}

export function sumCosts(
  assignment: Assignment<LabeledYarn>,
  needs: Need[],
  getCost: CostFunction,
): number {
  return assignment.reduce(
    (sum, supply, index) =>
      sum + (supply ? getCost(supply, needs[index]) : UNASSIGNED_COST),
    getRepeatCost(assignment),
  );
}

function countLines(assignment: Assignment<LabeledYarn>): number {
  const picks = assignment.filter(supply => supply !== null);
  return groupByLabel(picks, 'line').size;
}

export type Solver = <Yarn extends LabeledYarn>(
  supplies: Supply<Yarn>[],
  needs: Need[],
  getCost: CostFunction<Yarn>,
) => Assignment<Yarn>;

/** Solves once freely and once in favor of each yarn line, and keeps the result that costs least with its lines. */
function solvePreferringOneLine<Yarn extends LabeledYarn>(
  solve: Solver,
  supplies: Supply<Yarn>[],
  needs: Need[],
  getCost: CostFunction,
): Assignment<Yarn> {
  const allowedSupplies = supplies.filter(supply =>
    needs.some(need => getCost(supply, need) < Infinity),
  );
  const freeResult = solve(allowedSupplies, needs, getCost);
  if (countLines(freeResult) <= 1) {
    return freeResult;
  }
  const freePicks = freeResult.filter(supply => supply !== null);
  const getTotalCost = (assignment: Assignment<Yarn>) =>
    sumCosts(assignment, needs, getCost) +
    countLines(assignment) * EXTRA_LINE_COST;
  return [...groupByLabel(allowedSupplies, 'line')]
    .filter(([, lineSupplies]) => lineSupplies.length > 1)
    .map(([line, lineSupplies]) =>
      solve(
        [...new Set([...lineSupplies, ...freePicks])],
        needs,
        (supply, need) =>
          getCost(supply, need) +
          (getLabelKeys(supply.yarn).line === line ? 0 : EXTRA_LINE_COST),
      ),
    )
    .reduce(
      (best, result) =>
        getTotalCost(result) < getTotalCost(best) ? result : best,
      freeResult,
    );
}

/** Prefers one yarn line, and avoids two entries of one colorway, which would hide a color pattern. */
export function solveWithPreferences<Yarn extends LabeledYarn>(
  solve: Solver,
  inventory: Inventory<Yarn>,
  needs: Need[],
  getBaseCost: CostFunction,
): Assignment<Yarn> {
  const supplies = listAllSupplies(inventory);
  const getCost = addPreferences(inventory, getBaseCost);
  const result = solvePreferringOneLine(solve, supplies, needs, getCost);
  if (getRepeatCost(result) === 0) {
    return result;
  }
  const onePerColorway = [...groupByLabel(supplies, 'colorway').values()].map(
    entries =>
      entries.find(supply => supply === inventory.requiredSupply) ?? entries[0],
  );
  const distinctResult = solvePreferringOneLine(
    solve,
    onePerColorway,
    needs,
    getCost,
  );
  return sumCosts(distinctResult, needs, getCost) <
    sumCosts(result, needs, getCost)
    ? distinctResult
    : result;
}
