import { weakMapMemoize } from '@reduxjs/toolkit';
import type { StashYarn } from '@woolgather/domain/stash/records';
import {
  createInventory,
  type Inventory,
} from '@woolgather/domain/suggestions/supplies';
import { useStash, type StashState } from './useStash';

interface InventoryState extends StashState {
  /** Undefined until the stash has loaded. */
  inventory: Inventory<StashYarn> | undefined;
}

// Shared between screens, so that opening a project does not convert every color of the stash again.
const getInventory = weakMapMemoize((yarns: StashYarn[], yarnId?: string) =>
  createInventory(yarns, { yarnId }),
);

/** The viewer's stash, prepared for matching against projects. */
export function useInventory(requiredYarnId?: string): InventoryState {
  const stash = useStash();
  const inventory = stash.yarns && getInventory(stash.yarns, requiredYarnId);
  return { ...stash, inventory };
}
