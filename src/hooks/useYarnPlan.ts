import { weakMapMemoize } from '@reduxjs/toolkit';
import type { ProjectYarn } from '@woolgather/domain/projects/records';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { pickYarns } from '@woolgather/domain/suggestions/picks';
import { planYarns, type YarnPlan } from '@woolgather/domain/suggestions/plan';
import type { SuggestionMode } from '@woolgather/domain/suggestions/requests';
import type { Inventory } from '@woolgather/domain/suggestions/supplies';

// Shared between screens, so that scrolling back to a card or opening it does not search the stash again.
const getYarnPlan = weakMapMemoize(
  (
    inventory: Inventory<StashYarn> | undefined,
    yarns: ProjectYarn[],
    mode: SuggestionMode,
  ) =>
    inventory
      ? planYarns(inventory, yarns, pickYarns(inventory, yarns, mode))
      : [],
);

/** How the stash answers a project's yarns in `mode`. Empty until `inventory` has loaded. */
export function useYarnPlan(
  inventory: Inventory<StashYarn> | undefined,
  yarns: ProjectYarn[],
  mode: SuggestionMode,
): YarnPlan<StashYarn> {
  return getYarnPlan(inventory, yarns, mode);
}
