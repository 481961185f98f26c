import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { millisecondsInDay } from 'date-fns/constants';
import type { CacheEntry } from '../../services/cache/query';
import { isList } from '../../services/cache/records';

/** The results of the saved queries, by query key. They outlive RTK Query's entries and a restart. */
export type Copies = Record<string, CacheEntry>;

const MAX_COPIES_PER_KIND = 30;
const MAX_PAGED_ITEMS = 100;
const MAX_AGE_MS = 30 * millisecondsInDay;

/** A copy has no cursor, since the query starts again from its first page. */
function truncateEntry(entry: CacheEntry): CacheEntry {
  const { result } = entry;
  if (!isList(result) || result.nextCursor === undefined) {
    return entry;
  }
  const items = result.items.slice(0, MAX_PAGED_ITEMS);
  return { ...entry, result: { ...result, items, nextCursor: null } };
}

/** Lists and single records are counted apart, so that opening many projects does not evict the feed. */
export function removeExcessCopies(copies: Copies, nowMs: number): Copies {
  const counts = new Map<string, number>();
  const newestFirst = Object.entries(copies).sort(
    ([, first], [, second]) => second.fetchedAtMs - first.fetchedAtMs,
  );
  return Object.fromEntries(
    newestFirst.filter(([, { kind, result, fetchedAtMs }]) => {
      const group = `${kind}:${isList(result)}`;
      const count = (counts.get(group) ?? 0) + 1;
      counts.set(group, count);
      return count <= MAX_COPIES_PER_KIND && nowMs - fetchedAtMs < MAX_AGE_MS;
    }),
  );
}

const initialState: Copies = {};

export const copiesSlice = createSlice({
  name: 'copies',
  initialState,
  reducers: {
    copiesReplaced: (_state, { payload }: PayloadAction<Copies>) => payload,
  },
});

export const { copiesReplaced } = copiesSlice.actions;

/** Returns `copies` with the entries of `changed` in place of their own. */
export function addCopies(copies: Copies, changed: Copies): Copies {
  const added = Object.entries(changed).map(([key, entry]) => [
    key,
    truncateEntry(entry),
  ]);
  return removeExcessCopies(
    { ...copies, ...Object.fromEntries(added) },
    Date.now(),
  );
}
