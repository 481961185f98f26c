import { assignDistinctSupplies, preferRequiredSupply } from './assignment.ts';
import type { SuggestionMode } from './requests.ts';
import { matchProject } from './rules.ts';
import {
  fitsNeed,
  getCoveringDeltaE,
  inheritFiberKinds,
  listSupplies,
  type Inventory,
  type Need,
  type Supply,
} from './supplies.ts';

/** Only a solid yarn of a known fiber is sure to stand in for another without a warning. */
export function canBeBest({ yarn, fiberKind }: Supply): boolean {
  return yarn.colorPattern === 'solid' && fiberKind !== null;
}

function takeMatching<Item>(
  items: Item[],
  count: number,
  isMatch: (item: Item) => boolean,
): Item[] {
  const matches: Item[] = [];
  for (const item of items) {
    if (isMatch(item) && matches.push(item) === count) {
      break;
    }
  }
  return matches;
}

/** The project belongs in `mode`, and each yarn that need not be bought has a solid stash yarn of like fiber to itself. */
export function needsNoWarning(
  mode: SuggestionMode,
  inventory: Inventory,
  projectNeeds: Need[],
): boolean {
  const needs = inheritFiberKinds(projectNeeds);
  if (needs[0].fiberKind === null || !matchProject(mode, inventory, needs)) {
    return false;
  }
  const isSuitable = (supply: Supply, need: Need) =>
    supply.fiberKind === need.fiberKind &&
    canBeBest(supply) &&
    (mode === 'any_color'
      ? fitsNeed(supply, need)
      : getCoveringDeltaE(supply, need) < Infinity);
  const { requiredSupply } = inventory;
  const shortlist = new Set([
    ...(requiredSupply ? [requiredSupply] : []),
    ...needs.flatMap(need =>
      takeMatching(listSupplies(inventory, need.weight), needs.length, supply =>
        isSuitable(supply, need),
      ),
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
