import {
  assignDistinctSupplies,
  preferRequiredSupply,
  shortlistSupplies,
} from './assignment.ts';
import type { SuggestionMode } from './requests.ts';
import { matchProject } from './rules.ts';
import {
  coversNeed,
  fitsNeed,
  inheritFiberKinds,
  type Inventory,
  type Need,
  type Supply,
} from './supplies.ts';

/** Only a solid yarn of a known fiber is sure to stand in for another without a warning. */
export function canBeBest({ yarn, fiberKind }: Supply): boolean {
  return yarn.colorPattern === 'solid' && fiberKind !== null;
}

/** The project belongs in `mode`, and each yarn that need not be bought has a solid stash yarn of like fiber to itself. */
export function needsNoWarning(
  mode: SuggestionMode,
  inventory: Inventory,
  projectNeeds: Need[],
): boolean {
  const needs = inheritFiberKinds(projectNeeds);
  const isSuitable = (supply: Supply, need: Need) =>
    supply.fiberKind === need.fiberKind &&
    canBeBest(supply) &&
    (mode === 'any_color' ? fitsNeed(supply, need) : coversNeed(supply, need));
  const { requiredSupply } = inventory;
  if (
    needs[0].fiberKind === null ||
    (requiredSupply && !needs.some(need => isSuitable(requiredSupply, need))) ||
    !matchProject(mode, inventory, needs)
  ) {
    return false;
  }
  // Two entries of one color can't stand in for two colors, so only the first counts.
  const suppliesByColor = new Map([
    [requiredSupply?.yarn.colorHex, requiredSupply],
  ]);
  const isFirstOfColor = (supply: Supply) => {
    const first = suppliesByColor.get(supply.yarn.colorHex) ?? supply;
    suppliesByColor.set(supply.yarn.colorHex, first);
    return first === supply;
  };
  const shortlist = new Set([
    ...(requiredSupply ? [requiredSupply] : []),
    ...shortlistSupplies(
      inventory,
      needs,
      (supply, need) => isSuitable(supply, need) && isFirstOfColor(supply),
    ),
  ]);
  const picks = assignDistinctSupplies(
    [...shortlist],
    needs,
    preferRequiredSupply(inventory, (supply, need) =>
      isSuitable(supply, need) ? 0 : Infinity,
    ),
  );
  return (
    picks.filter(pick => !pick).length === (mode === 'one_short' ? 1 : 0) &&
    (!requiredSupply || picks.includes(requiredSupply))
  );
}
