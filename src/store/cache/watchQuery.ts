import { getQueryKey, type Query } from '../../services/cache/query';
import { getCursorField } from '../../services/cache/responses';
import { getRetryDelayMs, isRetryable } from '../../services/errors';
import type { AppStore } from '../createAppStore';
import { selectRequestState, type RequestState } from './cacheSelectors';
import { fetchQuery, retainQuery } from './queryThunks';

const DEFAULT_MAX_AGE_MS = 30_000;

/** However many events expire a query, its requests start at least this far apart. */
const MIN_REFETCH_INTERVAL_MS = 1000;

function isOutdated(query: Query, { data, error }: RequestState): boolean {
  const { maxAgeMs = DEFAULT_MAX_AGE_MS } = query;
  return (
    Boolean(error) ||
    data?.result === undefined ||
    Date.now() - data.fetchedAtMs >= maxAgeMs
  );
}

/** How long until the query should be fetched again. Undefined if it is current. */
function getFetchDelayMs(
  query: Query,
  { data, error, startedTimeStamp }: RequestState,
  failureCount: number,
): number | undefined {
  if (error) {
    return isRetryable(error) ? getRetryDelayMs(failureCount) : undefined;
  }
  const intervalMs = data?.isExpired
    ? MIN_REFETCH_INTERVAL_MS
    : query.pollIntervalMs;
  return intervalMs && Math.max(startedTimeStamp + intervalMs - Date.now(), 0);
}

/**
 * Keeps a query current while it is in view: fetches it if it is outdated now or at a reconnection, when it expires,
 * and after a failure. Returns the function that stops it.
 */
export function watchQuery(store: AppStore, query: Query): () => void {
  const key = getQueryKey(query);
  let lastRequest: RequestState | undefined;
  let lastConnectionCount: number | undefined;
  let failureCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function fetchAgain({ error, originalArgs }: RequestState): void {
    const hasPageFailed = error && getCursorField(originalArgs.mode);
    store.dispatch(
      fetchQuery(query, hasPageFailed ? originalArgs.mode : 'background'),
    );
  }

  function scheduleFetch(): void {
    const request = selectRequestState(store.getState(), key);
    const { isOnline, connectionCount } = store.getState().connection;
    const isStarting = connectionCount !== lastConnectionCount;
    if (!request || (request === lastRequest && !isStarting)) {
      return;
    }
    if (
      request.status !== lastRequest?.status &&
      request.status !== 'pending'
    ) {
      failureCount = request.error ? failureCount + 1 : 0;
    }
    lastRequest = request;
    lastConnectionCount = connectionCount;
    clearTimeout(timer);
    if (request.status === 'pending') {
      return;
    }
    const delayMs =
      isStarting && isOutdated(query, request)
        ? 0
        : getFetchDelayMs(query, request, failureCount);
    if (delayMs !== undefined && isOnline) {
      timer = setTimeout(() => fetchAgain(request), delayMs);
    }
  }

  const releaseQuery = store.dispatch(retainQuery(query));
  const unsubscribe = store.subscribe(scheduleFetch);
  scheduleFetch();

  return () => {
    unsubscribe();
    clearTimeout(timer);
    releaseQuery();
  };
}
