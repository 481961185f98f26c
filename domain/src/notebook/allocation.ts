import { getTotalYards, type YarnQuantity } from '../stash/quantity.ts';
import { foldText } from '../validation/text.ts';
import { coversLength } from '../yarn/length.ts';
import { compareQueueItems } from './queue.ts';
import type { EntryYarn, NotebookEntry } from './records.ts';
import { ENTRY_STATUSES, isOpen } from './statuses.ts';

export interface Allocation {
  entry: NotebookEntry;
  yarn: EntryYarn;
  /** Null for a yarn that is not from the stash, or was deleted from it. */
  stashYarnId: string | null;
  /** The part of `yarn.yardsNeeded` that the stash does not cover. */
  missingYards: number;
}

export interface ShoppingLine {
  key: string;
  missingYards: number;
  /** Never empty. All are for the same yarn. */
  allocations: Allocation[];
}

/** Shares the stash among the open entries: those on the needles first, then the paused, then the queue in its order. */
export function allocateStash(
  entries: readonly NotebookEntry[],
  stash: readonly (YarnQuantity & { id: string })[],
): Allocation[] {
  const remainingYards = new Map<string | null, number>(
    stash.map(yarn => [yarn.id, getTotalYards(yarn)]),
  );

  function allocateYarn(entry: NotebookEntry, yarn: EntryYarn): Allocation {
    const { stashYarnId, yardsNeeded } = yarn;
    const availableYards = remainingYards.get(stashYarnId);
    if (availableYards === undefined) {
      return { entry, yarn, stashYarnId: null, missingYards: yardsNeeded };
    }
    remainingYards.set(stashYarnId, Math.max(availableYards - yardsNeeded, 0));
    const missingYards = coversLength(availableYards, yardsNeeded)
      ? 0
      : yardsNeeded - availableYards;
    return { entry, yarn, stashYarnId, missingYards };
  }

  return entries
    .filter(isOpen)
    .sort(
      (first, second) =>
        ENTRY_STATUSES.indexOf(first.status) -
          ENTRY_STATUSES.indexOf(second.status) ||
        compareQueueItems(first, second),
    )
    .flatMap(entry => entry.yarns.map(yarn => allocateYarn(entry, yarn)));
}

/** A started entry's yarn that is not from the stash is taken to be in the member's hands, unless its color is yet to be chosen, as in a KAL's kit. */
export function needsPurchase({
  entry,
  yarn,
  stashYarnId,
  missingYards,
}: Allocation): boolean {
  const isUnchosen = yarn.stashYarnId === null && yarn.colorHex === null;
  return (
    missingYards > 0 &&
    (entry.status === 'queued' || stashYarnId !== null || isUnchosen)
  );
}

/** Entries that lack the same yarn share a line. */
export function buildShoppingList(
  allocations: readonly Allocation[],
): ShoppingLine[] {
  const lines = new Map<string, ShoppingLine>();
  for (const allocation of allocations.filter(needsPurchase)) {
    const { id, weight, colorHex, name } = allocation.yarn;
    const key =
      allocation.stashYarnId ?? `${weight} ${colorHex ?? id} ${foldText(name)}`;
    const line = lines.get(key) ?? { key, missingYards: 0, allocations: [] };
    line.missingYards += allocation.missingYards;
    line.allocations.push(allocation);
    lines.set(key, line);
  }
  return [...lines.values()];
}
