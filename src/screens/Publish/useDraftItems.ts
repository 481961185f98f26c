import { showUndoToast } from '../../components/ui';
import { draftChanged, selectDraft, type Draft } from '../../store/draftsSlice';
import { useAppStore } from '../../store/hooks';

type ListName = 'photos' | 'yarns';

interface DraftItemActions<Item> {
  /** An `index` equal to the length appends. */
  setItem: (index: number, item: Item) => void;
  moveItem: (fromIndex: number, toIndex: number) => void;
  /** Shows `message` in a toast that offers to undo. */
  removeItem: (index: number, message: string) => void;
}

/** Edits one of a draft's lists. Each action reads the current list, since an upload may finish while a menu is open. */
export function useDraftItems<Name extends ListName>(
  draftId: string,
  name: Name,
): DraftItemActions<Draft[Name][number]> {
  const store = useAppStore();

  function spliceItems(
    index: number,
    deleteCount: number,
    ...newItems: Draft[Name][number][]
  ) {
    const items: Draft[Name][number][] = [
      ...(selectDraft(store.getState(), draftId)?.[name] ?? []),
    ];
    const removedItems = items.splice(index, deleteCount, ...newItems);
    store.dispatch(draftChanged(draftId, { [name]: items }));
    return removedItems;
  }

  return {
    setItem: (index, item) => spliceItems(index, 1, item),
    moveItem: (fromIndex, toIndex) =>
      spliceItems(toIndex, 0, ...spliceItems(fromIndex, 1)),
    removeItem(index, message) {
      const removedItems = spliceItems(index, 1);
      showUndoToast(message, () => spliceItems(index, 0, ...removedItems));
    },
  };
}
