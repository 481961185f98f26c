import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { millisecondsInHour } from 'date-fns/constants';
import type { CacheEntry, Query } from './query';
import { getRecordId, type AnyRecord } from './recordKinds';
import { isList, replaceItems, type CachedList } from './records';

/** `refresh` is the user's request for the first page alone. `background` keeps the later pages. */
export type FetchMode = 'background' | 'refresh' | 'nextPage' | 'previousPage';

const CURSOR_FIELDS: Partial<
  Record<FetchMode, 'nextCursor' | 'previousCursor'>
> = {
  nextPage: 'nextCursor',
  previousPage: 'previousCursor',
};

/** Undefined for a mode that fetches the first page. */
export function getCursorField(
  mode: FetchMode | undefined,
): 'nextCursor' | 'previousCursor' | undefined {
  return mode && CURSOR_FIELDS[mode];
}

export interface QueryFetch {
  query: Query;
  mode: FetchMode;
  cursor?: string | null;
}

/** Later pages are never fetched again, so after this long out of view they go, with whatever was deleted from them. */
const MAX_UNREFRESHED_AGE_MS = millisecondsInHour;

type GetId = (record: AnyRecord) => string;

function excludeItems(
  items: AnyRecord[],
  excluded: AnyRecord[],
  getId: GetId,
): AnyRecord[] {
  const excludedIds = new Set(excluded.map(getId));
  return items.filter(item => !excludedIds.has(getId(item)));
}

/** Keeps the reference of each unchanged item, and of an unchanged list, so that nothing renders for it. */
function shareItems(
  cached: AnyRecord[],
  items: AnyRecord[],
  getId: GetId,
): AnyRecord[] {
  const cachedById = new Map(cached.map(item => [getId(item), item]));
  const shared = items.map(item =>
    copyWithStructuralSharing(cachedById.get(getId(item)), item),
  );
  const isUnchanged =
    shared.length === cached.length &&
    shared.every((item, index) => item === cached[index]);
  return isUnchanged ? cached : shared;
}

/** The cached items that follow `firstPage`. None if its last item is not cached, since others may lie between. */
function listLaterItems(
  cached: CachedList,
  firstPage: CachedList,
  getId: GetId,
): AnyRecord[] {
  const lastItem = firstPage.nextCursor && firstPage.items.at(-1);
  const lastIndex = lastItem
    ? cached.items.findIndex(item => getId(item) === getId(lastItem))
    : -1;
  return lastIndex === -1
    ? []
    : excludeItems(cached.items.slice(lastIndex + 1), firstPage.items, getId);
}

/** Returns the entry that results from receiving `response` while `cached` is the query's entry. */
export function combineResponse(
  cached: CacheEntry | undefined,
  response: CacheEntry,
  { query: { kind, isRanked }, mode }: QueryFetch,
): CacheEntry {
  const page = response.result;
  const list = cached?.result;
  if (!cached || !kind || !isList(page) || !isList(list)) {
    return { ...response, result: copyWithStructuralSharing(list, page) };
  }
  const getId: GetId = record => getRecordId(kind, record);

  if (mode === 'nextPage') {
    // An item whose sort key changed can appear on two pages.
    const newItems = excludeItems(page.items, list.items, getId);
    const items = [...list.items, ...newItems];
    const result = { ...list, items, nextCursor: page.nextCursor };
    return { ...cached, result, isPaged: true };
  }
  // Refreshing a list that starts in the middle resets its cursor, so what was missed is paged in again.
  if (
    mode === 'previousPage' ||
    (mode === 'background' && page.previousCursor)
  ) {
    const result = { ...page, nextCursor: list.nextCursor };
    return replaceItems({ ...response, result, isPaged: true }, [
      ...page.items,
      ...excludeItems(list.items, page.items, getId),
    ]);
  }
  const keepsPages =
    mode === 'background' &&
    response.fetchedAtMs - cached.fetchedAtMs < MAX_UNREFRESHED_AGE_MS;
  if (keepsPages && isRanked && cached.isPaged) {
    return { ...response, result: list, isPaged: true };
  }
  const laterItems =
    keepsPages && !isRanked ? listLaterItems(list, page, getId) : [];
  const isPaged = laterItems.length > 0;
  const items = shareItems(list.items, [...page.items, ...laterItems], getId);
  const result = isPaged
    ? { ...page, items, nextCursor: list.nextCursor }
    : { ...page, items };
  return { ...response, result, isPaged };
}
