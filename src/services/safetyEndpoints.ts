import type { CreateReportRequest } from '@woolgather/domain/moderation/reports';
import type { Page } from '@woolgather/domain/pagination';
import type { UserSummary } from '@woolgather/domain/users/records';
import { baseApi } from './baseApi';
import { createPagedQuery, type Cursor } from './pagination';

export const safetyEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    listBlockedUsers: build.infiniteQuery<Page<UserSummary>, void, Cursor>({
      ...createPagedQuery(() => ({ url: '/blocks' })),
      providesTags: ['MemberContent'],
    }),
    blockUser: build.mutation<null, string>({
      query: userId => ({ url: `/blocks/${userId}`, method: 'PUT' }),
      invalidatesTags: (_, error) => (error ? [] : ['MemberContent']),
    }),
    unblockUser: build.mutation<null, string>({
      query: userId => ({ url: `/blocks/${userId}`, method: 'DELETE' }),
      invalidatesTags: (_, error) => (error ? [] : ['MemberContent']),
    }),
    createReport: build.mutation<unknown, CreateReportRequest>({
      query: body => ({ url: '/reports', method: 'POST', body }),
      invalidatesTags: ['Reports'],
    }),
  }),
});

export const {
  useListBlockedUsersInfiniteQuery,
  useUnblockUserMutation,
  useCreateReportMutation,
} = safetyEndpoints;
