import { SIMILAR_DELTA_E } from '../color/distance.ts';
import type { SuggestionMode } from './requests.ts';
import {
  fitsNeed,
  getCoveringDeltaE,
  listSupplies,
  type Inventory,
  type Need,
} from './supplies.ts';

export interface Match {
  averageDeltaE: number | null;
}

/** Makes the same colors tie, whatever order they were summed in. */
function discardFloatError(average: number): number {
  return Math.round(average * 1e9) / 1e9;
}

/** The ΔE of the nearest supply that covers `need`, or Infinity. */
function getNearestDeltaE(inventory: Inventory, need: Need): number {
  const tree = inventory.colorTreesByWeight.get(need.weight);
  return tree?.findNearestDeltaE(need, SIMILAR_DELTA_E) ?? Infinity;
}

/**
 * The average ΔE of the covered needs, or null unless exactly `missingCount` needs are uncovered and at least one is
 * covered. One supply may cover several needs. The required supply replaces the nearest one where that adds least.
 */
export function getAverageDeltaE(
  inventory: Inventory,
  needs: Need[],
  missingCount: number = 0,
): number | null {
  const { requiredSupply } = inventory;
  let uncoveredCount = 0;
  let total = 0;
  let replacementCost = requiredSupply ? Infinity : 0;
  for (const need of needs) {
    const deltaE = getNearestDeltaE(inventory, need);
    if (deltaE === Infinity) {
      uncoveredCount += 1;
      if (uncoveredCount > missingCount) {
        return null;
      }
      continue;
    }
    total += deltaE;
    if (requiredSupply) {
      replacementCost = Math.min(
        replacementCost,
        getCoveringDeltaE(requiredSupply, need) - deltaE,
      );
    }
  }
  const coveredCount = needs.length - uncoveredCount;
  const isMatch =
    coveredCount > 0 &&
    uncoveredCount === missingCount &&
    replacementCost < Infinity;
  return isMatch
    ? discardFloatError((total + replacementCost) / coveredCount)
    : null;
}

/** A different supply fits each need. Within a weight that holds exactly when the nth longest supply fits the nth longest need. */
export function fitsInAnyColor(inventory: Inventory, needs: Need[]): boolean {
  const { requiredSupply } = inventory;
  const usesRequiredSupply =
    !requiredSupply || needs.some(need => fitsNeed(requiredSupply, need));
  return (
    usesRequiredSupply &&
    needs.every(need => {
      const rank = needs.filter(
        other =>
          other.weight === need.weight && other.centiyards >= need.centiyards,
      ).length;
      const supply = listSupplies(inventory, need.weight)[rank - 1];
      return supply !== undefined && fitsNeed(supply, need);
    })
  );
}

/** Returns null when a project with `needs` does not belong in `mode`. */
export function matchProject(
  mode: SuggestionMode,
  inventory: Inventory,
  needs: Need[],
): Match | null {
  if (mode === 'any_color') {
    return fitsInAnyColor(inventory, needs) ? { averageDeltaE: null } : null;
  }
  const averageDeltaE = getAverageDeltaE(
    inventory,
    needs,
    mode === 'ready' ? 0 : 1,
  );
  return averageDeltaE === null ? null : { averageDeltaE };
}
