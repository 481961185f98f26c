import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  allocateStash,
  type Allocation,
} from '@woolgather/domain/notebook/allocation';
import { useOpenEntries } from './useNotebook';
import { useStash } from './useStash';

const NO_ALLOCATIONS: Allocation[] = [];

const getAllocations = weakMapMemoize(allocateStash);

/** How far the stash covers each yarn of the open entries. Empty until the stash has loaded. */
export function useAllocations(): Allocation[] {
  const entries = useOpenEntries();
  const { yarns } = useStash();
  return yarns ? getAllocations(entries, yarns) : NO_ALLOCATIONS;
}
