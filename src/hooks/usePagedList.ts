import type { Page } from '@woolgather/domain/pagination';
import { useCallback, useMemo, useState } from 'react';
import { flattenPages } from '../services/pagination';
import { useRetryOnConnect } from './useRetryOnConnect';

interface InfiniteQueryResult<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: (options: { refetchCachedPages: boolean }) => PromiseLike<unknown>;
}

export interface PagedList<Item> {
  /** `undefined` until the first page for the current argument has loaded. */
  items: Item[] | undefined;
  error: unknown;
  isLoading: boolean;
  isLoadingMore: boolean;
  /** True during `refresh` only, so a background refetch shows no spinner. */
  isRefreshing: boolean;
  hasMore: boolean;
  loadMore: () => void;
  /** Reloads the first page and drops the others. */
  refresh: () => Promise<void>;
}

function getRecordId(item: unknown): string {
  return (item as { id: string }).id;
}

/** Adapts an infinite query to a list. Items without an `id` need a stable `getId`. */
export function usePagedList<Item extends { id: string }>(
  query: InfiniteQueryResult<Item>,
): PagedList<Item>;
export function usePagedList<Item>(
  query: InfiniteQueryResult<Item>,
  getId: (item: Item) => string,
): PagedList<Item>;
export function usePagedList<Item>(
  query: InfiniteQueryResult<Item>,
  getId: (item: Item) => string = getRecordId,
): PagedList<Item> {
  const { currentData, isFetching, hasNextPage, fetchNextPage, refetch } =
    query;
  const [isRefreshing, setIsRefreshing] = useState(false);

  useRetryOnConnect(query.error, () => refetch({ refetchCachedPages: true }));

  const items = useMemo(
    () => currentData && flattenPages(currentData.pages, getId),
    [currentData, getId],
  );

  const loadMore = useCallback(() => {
    if (hasNextPage && !isFetching) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, fetchNextPage]);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await refetch({ refetchCachedPages: false });
    setIsRefreshing(false);
  }, [refetch]);

  return {
    items,
    error: isFetching ? undefined : query.error,
    isLoading: isFetching && !items,
    isLoadingMore: query.isFetchingNextPage,
    isRefreshing,
    hasMore: hasNextPage,
    loadMore,
    refresh,
  };
}
