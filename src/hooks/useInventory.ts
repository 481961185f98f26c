import type { StashYarn } from '@woolgather/domain/stash/records';
import {
  createInventory,
  type Inventory,
} from '@woolgather/domain/suggestions/supplies';
import { useMemo } from 'react';
import { useStash, type StashState } from './useStash';

interface InventoryState extends StashState {
  /** Undefined until the stash has loaded. */
  inventory: Inventory<StashYarn> | undefined;
}

/** The viewer's stash, prepared for matching against projects. */
export function useInventory(requiredYarnId?: string): InventoryState {
  const stash = useStash();
  const inventory = useMemo(
    () => stash.yarns && createInventory(stash.yarns, requiredYarnId),
    [stash.yarns, requiredYarnId],
  );
  return { ...stash, inventory };
}
