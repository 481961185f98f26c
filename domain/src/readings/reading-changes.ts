import type { ReadingContent } from './records.ts';
import { MAX_MARKS, type ReadingChange } from './requests.ts';

export const EMPTY_READING: ReadingContent = {
  position: null,
  bookmark: null,
  sizeChoice: null,
  marks: [],
  bars: [],
};

function changeList<Item extends { id: string }>(
  items: Item[],
  savedItems: Item[] = [],
  removedIds: string[] = [],
): Item[] {
  const itemsById = new Map(
    [...items, ...savedItems].map(item => [item.id, item]),
  );
  removedIds.forEach(id => itemsById.delete(id));
  return [...itemsById.values()];
}

/** The server stores the result, and the app shows it while the change waits. Applying a change twice is harmless. */
export function applyReadingChange<Content extends ReadingContent>(
  reading: Content,
  {
    position,
    bookmark = reading.bookmark,
    sizeChoice = reading.sizeChoice,
    savedMarks,
    savedBars,
    removedIds,
  }: ReadingChange,
): Content {
  const isLater =
    position && position.savedAt >= (reading.position?.savedAt ?? '');
  return {
    ...reading,
    position: isLater ? position : reading.position,
    bookmark,
    sizeChoice,
    marks: changeList(reading.marks, savedMarks, removedIds),
    bars: changeList(reading.bars, savedBars, removedIds),
  };
}

/** The change that gives another reading all of `reading`'s content. */
export function convertToChange(reading: ReadingContent): ReadingChange {
  return {
    position: reading.position ?? undefined,
    bookmark: reading.bookmark,
    sizeChoice: reading.sizeChoice,
    savedMarks: reading.marks,
    savedBars: reading.bars,
  };
}

export function hasTooManyMarks({ marks, bars }: ReadingContent): boolean {
  return marks.length + bars.length > MAX_MARKS;
}

/** One change with the effect of both. */
export function mergeReadingChanges(
  earlier: ReadingChange,
  later: ReadingChange,
): ReadingChange {
  const savedMarks = changeList(
    earlier.savedMarks ?? [],
    later.savedMarks,
    later.removedIds,
  );
  const savedBars = changeList(
    earlier.savedBars ?? [],
    later.savedBars,
    later.removedIds,
  );
  const removedIds = new Set([
    ...(earlier.removedIds ?? []),
    ...(later.removedIds ?? []),
  ]);
  [...savedMarks, ...savedBars].forEach(({ id }) => removedIds.delete(id));
  return {
    ...earlier,
    ...later,
    savedMarks,
    savedBars,
    removedIds: [...removedIds],
  };
}
