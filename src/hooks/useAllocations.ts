import { lruMemoize } from '@reduxjs/toolkit';
import {
  allocateStash,
  buildShoppingList,
  type Allocation,
  type ShoppingLine,
} from '@woolgather/domain/notebook/allocation';
import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import { selectOpenEntries } from '../store/notebook/entrySelectors';
import { useFocusedSelector } from './useFocusedSelector';
import { useStash } from './useStash';

const NO_ALLOCATIONS: Allocation[] = [];

function haveSameClaims(
  first: NotebookEntry[],
  second: NotebookEntry[],
): boolean {
  const names = ['id', 'title', 'status', 'queuePosition', 'yarns'] as const;
  return (
    first.length === second.length &&
    first.every((entry, index) =>
      names.every(name => entry[name] === second[index][name]),
    )
  );
}

/** Keeps its result while only counts change. */
const selectYarnHolders = lruMemoize(selectOpenEntries, {
  resultEqualityCheck: haveSameClaims,
});

const getAllocations = lruMemoize(allocateStash);

/** How far the stash covers each yarn of the open entries. Empty until the stash has loaded. */
export function useAllocations(): Allocation[] {
  const entries = useFocusedSelector(selectYarnHolders);
  const { yarns } = useStash();
  return yarns ? getAllocations(entries, yarns) : NO_ALLOCATIONS;
}

const getShoppingList = lruMemoize(buildShoppingList);

export function useShoppingList(): ShoppingLine[] {
  return getShoppingList(useAllocations());
}
