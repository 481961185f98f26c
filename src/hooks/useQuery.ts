import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';
import { shallowEqual } from 'react-redux';
import { getQueryKey, type Query } from '../services/cache/query';
import type { FetchMode } from '../services/cache/responses';
import {
  createQueryStateSelector,
  type QueryState,
} from '../store/cache/queryState';
import { fetchQuery, retainQuery } from '../store/cache/queryThunks';
import { watchQuery } from '../store/cache/watchQuery';
import { useAppSelector, useAppStore } from '../store/hooks';

export interface QueryResult<Result> extends QueryState<Result> {
  /** False during a background request, whose start and end would otherwise each render the screen. */
  isFetching: boolean;
  /** For the user's retry or pull to refresh. A list drops its later pages. */
  refetch: () => Promise<void>;
  fetchNextPage: () => Promise<void>;
  fetchPreviousPage: () => Promise<void>;
}

/** Returns the same object for as long as the query's key is the same. */
function useStableQuery<Result>(
  query: Query<Result> | undefined,
): Query<Result> | undefined {
  const key = query && getQueryKey(query);
  const [stable, setStable] = useState({ key, query });
  if (stable.key !== key) {
    setStable({ key, query });
    return query;
  }
  return stable.query;
}

function omitBackgroundRequest<Result>(
  state: QueryState<Result>,
): QueryState<Result> {
  return state.mode === 'background'
    ? { ...state, isFetching: false, mode: undefined }
    : state;
}

/** Listens instead of rendering, so that covering a screen renders none of its queries. */
function useWatchWhileInView(query: Query | undefined): void {
  const store = useAppStore();
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (!query) {
      return;
    }
    let stopWatching: (() => void) | undefined;
    const updateWatch = () => {
      const isInView =
        AppState.currentState !== 'background' &&
        (navigation?.isFocused() ?? true);
      if (isInView) {
        stopWatching ??= watchQuery(store, query);
      } else {
        stopWatching?.();
        stopWatching = undefined;
      }
    };
    const releaseQuery = store.dispatch(retainQuery(query));
    const appStateSubscription = AppState.addEventListener(
      'change',
      updateWatch,
    );
    const removeFocusListener = navigation?.addListener('focus', updateWatch);
    const removeBlurListener = navigation?.addListener('blur', updateWatch);
    updateWatch();

    return () => {
      appStateSubscription.remove();
      removeFocusListener?.();
      removeBlurListener?.();
      stopWatching?.();
      releaseQuery();
    };
  }, [store, navigation, query]);
}

/** The result of a query, kept current while its screen is in view. Pass undefined to skip it. */
export function useQuery<Result>(
  input: Query<Result> | undefined,
): QueryResult<Result> {
  const store = useAppStore();
  const query = useStableQuery(input);
  const selectState = useMemo(() => createQueryStateSelector(query), [query]);
  const state = useAppSelector(
    rootState => omitBackgroundRequest(selectState(rootState)),
    shallowEqual,
  );
  useWatchWhileInView(query);

  const fetchInMode = useCallback(
    async (mode: FetchMode) => query && store.dispatch(fetchQuery(query, mode)),
    [store, query],
  );
  return {
    ...state,
    refetch: useCallback(() => fetchInMode('refresh'), [fetchInMode]),
    fetchNextPage: useCallback(() => fetchInMode('nextPage'), [fetchInMode]),
    fetchPreviousPage: useCallback(
      () => fetchInMode('previousPage'),
      [fetchInMode],
    ),
  };
}
