import type { Page } from '@woolgather/domain/pagination';
import type { Query } from '../services/cache/query';
import { getCursorField } from '../services/cache/responses';
import { useQuery } from './useQuery';

export interface PagedList<Item, Result = Page<Item>> {
  /** The loaded pages as one. Undefined until the first has loaded. */
  data: Result | undefined;
  items: Item[] | undefined;
  /** Why the first page could not be loaded or refreshed. */
  error: unknown;
  nextPageError: unknown;
  isSavedCopy: boolean;
  isLoading: boolean;
  isLoadingMore: boolean;
  /** True during `refresh` only, so a background request shows no spinner. */
  isRefreshing: boolean;
  hasMore: boolean;
  loadMore: () => void;
  /** For a list that starts in the middle. */
  loadPrevious: () => void;
  /** Reloads the first page and drops the others. */
  refresh: () => Promise<void>;
}

/** `useQuery` for a paged list. */
export function usePagedList<Result extends Page<unknown>>(
  query: Query<Result> | undefined,
): PagedList<Result['items'][number], Result> {
  const {
    data,
    error,
    isFetching,
    isSavedCopy,
    mode,
    refetch,
    fetchNextPage,
    fetchPreviousPage,
  } = useQuery(query);
  const isNextPage = getCursorField(mode) !== undefined && data !== undefined;
  return {
    data,
    items: data?.items,
    error: isNextPage ? undefined : error,
    nextPageError: isNextPage ? error : undefined,
    isSavedCopy,
    isLoading: query !== undefined && !data && !error,
    isLoadingMore: isFetching && isNextPage,
    isRefreshing: isFetching && mode === 'refresh',
    hasMore: Boolean(data?.nextCursor),
    loadMore: fetchNextPage,
    loadPrevious: fetchPreviousPage,
    refresh: refetch,
  };
}
