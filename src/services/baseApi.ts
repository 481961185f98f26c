import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AppDependencies } from '../store/dependencies';
import type { ApiRequest } from './api';
import { convertToFailure, type ApiFailure } from './errors';

const STALE_AFTER_SECONDS = 30;

const sendRequest: BaseQueryFn<ApiRequest, unknown, ApiFailure> = async (
  request,
  { extra, signal },
) => {
  const { api } = extra as AppDependencies;
  try {
    return { data: (await api.request({ signal, ...request })) ?? null };
  } catch (error) {
    return { error: convertToFailure(error) };
  }
};

/**
 * Each area adds its endpoints with `injectEndpoints`. A query whose result can contain other users or their content
 * provides the tag `MemberContent`, which blocking and unblocking invalidate.
 */
export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: ['MemberContent', 'Viewer', 'Profile', 'Reports'],
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  endpoints: () => ({}),
});
