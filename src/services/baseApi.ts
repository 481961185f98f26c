import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiRequest } from './api';
import { cacheChanged } from './cache/changes';
import {
  createEntry,
  getQueryKey,
  type CacheChange,
  type CacheEntry,
} from './cache/query';
import type { QueryFetch } from './cache/responses';
import type { AppDependencies } from './dependencies';
import {
  ApiError,
  convertToFailure,
  getErrorCode,
  getErrorStatus,
  isOutcomeUnknown,
  type ApiFailure,
} from './errors';

/** A write that the user waits for. One that can wait goes through the outbox. */
export interface MutationRequest extends ApiRequest {
  /** Sending it again has no further effect. The default is true, except for a POST whose body has no `id`. */
  isIdempotent?: boolean;
  /** What the reply says about cached records. */
  listChanges?(result: unknown): CacheChange[];
  /** Applied after a failure, which may mean that the cache is outdated, or that the write happened unanswered. */
  failureChanges?: CacheChange[];
}

const REPEAT_DELAYS_MS = [300, 1500];

/** A deletion that gets one of these has nothing left to delete. */
const DELETED_CODES = ['not_found', 'account_deleted'];

function hasIdempotentForm({ method, body }: ApiRequest): boolean {
  return method !== 'POST' || Boolean((body as { id?: string })?.id);
}

/** Repeats an idempotent request whose answer was lost, since the repeat's answer says whether it happened. */
async function sendUntilAnswered(
  { api, device }: AppDependencies,
  request: MutationRequest,
  getRevocation: () => ApiFailure | undefined,
): Promise<unknown> {
  const { isIdempotent = hasIdempotentForm(request) } = request;
  for (let attempt = 0; ; attempt++) {
    try {
      // A repeat would go out without a token, so the reason that the session ended is the answer.
      const revocation = getRevocation();
      if (revocation) {
        throw new ApiError(revocation);
      }
      return await api.request(request);
    } catch (error) {
      if (
        request.method === 'DELETE' &&
        DELETED_CODES.includes(getErrorCode(error))
      ) {
        return null;
      }
      const canRepeat =
        isIdempotent &&
        attempt < REPEAT_DELAYS_MS.length &&
        isOutcomeUnknown(error) &&
        device.connectivity.isOnline();
      if (!canRepeat) {
        throw error;
      }
      await new Promise<void>(resolve =>
        setTimeout(resolve, REPEAT_DELAYS_MS[attempt]),
      );
    }
  }
}

const sendMutation: BaseQueryFn<MutationRequest, unknown, ApiFailure> = async (
  request,
  { dispatch, extra, signal },
) => {
  const dependencies = extra as AppDependencies;
  let revocation: ApiFailure | undefined;
  const unsubscribe = dependencies.api.subscribeToSession(event => {
    if (event.type === 'revoked') {
      revocation = event.failure;
    }
  });
  try {
    const result = await sendUntilAnswered(
      dependencies,
      { signal, ...request },
      () => revocation,
    );
    dispatch(cacheChanged(request.listChanges?.(result) ?? []));
    return { data: result ?? null };
  } catch (error) {
    dispatch(cacheChanged(request.failureChanges ?? []));
    return { error: convertToFailure(error) };
  } finally {
    unsubscribe();
  }
};

/** Each area adds its mutations with `injectEndpoints`. Every read of the server goes through `fetchEntry`. */
export const baseApi = createApi({
  baseQuery: sendMutation,
  endpoints: build => ({
    fetchEntry: build.query<CacheEntry, QueryFetch>({
      async queryFn({ query, cursor }, { extra, signal }) {
        const { url, method, params, body, timeoutMs } = query;
        try {
          const result = await (extra as AppDependencies).api.request({
            url,
            method,
            params: { ...params, cursor },
            body,
            timeoutMs,
            signal,
          });
          return { data: createEntry(query, result) };
        } catch (error) {
          return getErrorStatus(error) === 404
            ? { data: createEntry(query, undefined) }
            : { error: convertToFailure(error) };
        }
      },
      serializeQueryArgs: ({ queryArgs }) => getQueryKey(queryArgs.query),
      // `combineResponse` shares by id, which also holds when items move.
      structuralSharing: false,
    }),
  }),
});
