import type { Ad } from '@woolgather/domain/ads/records';
import { MAX_PAGE_SIZE, type Page } from '@woolgather/domain/pagination';
import { baseApi } from './baseApi';

export const { useListAdsQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    listAds: build.query<Ad[], void>({
      query: () => ({ url: '/ads', params: { limit: MAX_PAGE_SIZE } }),
      transformResponse: (page: Page<Ad>) => page.items,
      providesTags: ['Viewer'],
    }),
  }),
});
