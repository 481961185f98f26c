import type { Page } from '@woolgather/domain/pagination';
import type { ApiRequest } from './api';

/** `null` requests the first page. */
export type Cursor = string | null;

interface PagedQueryDefinition<Argument> {
  infiniteQueryOptions: {
    initialPageParam: Cursor;
    getNextPageParam: (lastPage: Page<unknown>) => Cursor;
  };
  query: (input: { queryArg: Argument; pageParam: Cursor }) => ApiRequest;
}

/** The cursor handling for `build.infiniteQuery<Page<Item>, Argument, Cursor>`. */
export function createPagedQuery<Argument>(
  createRequest: (argument: Argument) => ApiRequest,
): PagedQueryDefinition<Argument> {
  return {
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: lastPage => lastPage.nextCursor,
    },
    query: ({ queryArg, pageParam }) => {
      const request = createRequest(queryArg);
      return { ...request, params: { ...request.params, cursor: pageParam } };
    },
  };
}

/** Keeps the first item of each id, since an item whose sort key changes can appear on two pages. */
export function flattenPages<Item>(
  pages: Page<Item>[],
  getId: (item: Item) => string,
): Item[] {
  const itemsById = new Map<string, Item>();
  for (const item of pages.flatMap(page => page.items)) {
    if (!itemsById.has(getId(item))) {
      itemsById.set(getId(item), item);
    }
  }
  return [...itemsById.values()];
}
