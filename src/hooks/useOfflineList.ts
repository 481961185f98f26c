import { useMemo } from 'react';
import type { OfflineCopyOptions } from '../store/offlineCopies';
import { useOfflineCopy } from './useOfflineCopy';
import type { PagedList } from './usePagedList';

const MAX_SAVED_ITEMS = 100;

/** Saves the start of `list`, and shows the last one saved until the server answers. Without `isEnabled` it does neither. */
export function useOfflineList<Item>(
  list: PagedList<Item>,
  { name, version }: Pick<OfflineCopyOptions, 'name' | 'version'>,
  isEnabled: boolean = true,
): PagedList<Item> {
  const itemsToSave = useMemo(
    () => (isEnabled ? list.items?.slice(0, MAX_SAVED_ITEMS) : undefined),
    [isEnabled, list.items],
  );
  const savedItems = useOfflineCopy(
    { name, version, hasMemberContent: true },
    itemsToSave,
  );
  return isEnabled ? { ...list, items: list.items ?? savedItems } : list;
}
