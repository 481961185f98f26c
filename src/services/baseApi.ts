import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { AppDependencies } from '../store/dependencies';
import type { ApiRequest } from './api';
import { CACHE_TAG_TYPES } from './cacheTags';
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

/** Each area adds its endpoints with `injectEndpoints`. */
export const baseApi = createApi({
  baseQuery: sendRequest,
  tagTypes: CACHE_TAG_TYPES,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: STALE_AFTER_SECONDS,
  endpoints: () => ({}),
});

export const { invalidateTags } = baseApi.util;
