import { weakMapMemoize } from '@reduxjs/toolkit';
import { isUsedUp } from '@woolgather/domain/stash/quantity';
import type { StashYarn } from '@woolgather/domain/stash/records';
import {
  createInventory,
  type Inventory,
} from '@woolgather/domain/suggestions/supplies';
import { usePreferences } from './usePreferences';
import { useStash, type StashState } from './useStash';

interface InventoryState extends StashState {
  /** Undefined until the stash has loaded. */
  inventory: Inventory<StashYarn> | undefined;
  /** The member has no yarn left, whether free or set aside. */
  isEmpty: boolean;
}

// Shared between screens, so that opening a project does not convert every color of the stash again.
const getInventory = weakMapMemoize(
  (yarns: StashYarn[], yarnId?: string, includeReserved?: boolean) =>
    createInventory(yarns, { yarnId, includeReserved }),
);

/** The viewer's stash, prepared for matching against projects. */
export function useInventory(requiredYarnId?: string): InventoryState {
  const stash = useStash();
  const { includesReservedYarn } = usePreferences();
  const inventory =
    stash.yarns &&
    getInventory(stash.yarns, requiredYarnId, includesReservedYarn);
  return {
    ...stash,
    inventory,
    isEmpty: stash.yarns?.every(isUsedUp) ?? false,
  };
}
