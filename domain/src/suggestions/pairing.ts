import {
  assignDistinctSupplies,
  rankSupplies,
  shortlistSupplies,
  type Assignment,
} from './assignment.ts';
import type { LabeledYarn } from './labels.ts';
import { solveWithPreferences } from './preferences.ts';
import {
  coversNeed,
  createNeed,
  getCoveringDeltaE,
  inheritFiberKinds,
  type Inventory,
  type Need,
  type NeededYarn,
  type OwnedYarn,
  type Supply,
} from './supplies.ts';

function getSpareCentiyards(
  supply: Supply,
  needs: Need[],
  assignment: Assignment<OwnedYarn>,
): number {
  return needs
    .filter((_need, index) => assignment[index] === supply)
    .reduce((spare, need) => spare - need.centiyards, supply.centiyards);
}

/** Gives each need that has no supply of its own another need's. One with length to spare goes before a nearer color. */
function shareSupplies<Yarn extends OwnedYarn>(
  needs: Need[],
  distinctSupplies: Assignment<Yarn>,
): Assignment<Yarn> {
  const supplies = distinctSupplies.filter(supply => supply !== null);
  const assignment = [...distinctSupplies];
  needs.forEach((need, index) => {
    const covering = rankSupplies(supplies, need, getCoveringDeltaE);
    assignment[index] ??=
      covering.find(
        supply =>
          getSpareCentiyards(supply, needs, assignment) >= need.centiyards,
      ) ??
      covering[0] ??
      null;
  });
  return assignment;
}

/** Pairs each project yarn with a stash yarn that covers it, or null. One repeats only where no distinct pairing exists. */
export function pairYarns<Yarn extends LabeledYarn>(
  inventory: Inventory<Yarn>,
  projectYarns: readonly NeededYarn[],
): (Yarn | null)[] {
  const needs = inheritFiberKinds(projectYarns.map(createNeed));
  const distinctSupplies = solveWithPreferences(
    assignDistinctSupplies,
    inventory,
    needs,
    getCoveringDeltaE,
  );
  return shareSupplies(needs, distinctSupplies).map(
    supply => supply?.yarn ?? null,
  );
}

/** Stricter than Ready: a stash yarn that covers several of the project's yarns must be as long as all of them. */
export function coversProject(
  inventory: Inventory,
  projectYarns: readonly NeededYarn[],
): boolean {
  const needs = projectYarns.map(createNeed);
  const assignment = shareSupplies(
    needs,
    assignDistinctSupplies(
      shortlistSupplies(inventory, needs, coversNeed),
      needs,
      getCoveringDeltaE,
    ),
  );
  return assignment.every(
    supply => supply && getSpareCentiyards(supply, needs, assignment) >= 0,
  );
}
