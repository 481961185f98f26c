import type { CreateReportRequest } from '@woolgather/domain/moderation/reports';
import type { Page } from '@woolgather/domain/pagination';
import type { Block } from '@woolgather/domain/users/records';
import { baseApi } from './baseApi';
import { expireAllQueries, expireQueries, removeUser } from './cache/changes';
import type { Query } from './cache/query';

export function queryBlockedUsers(): Query<Page<Block>> {
  return { url: '/blocks', kind: 'block' };
}

export const safetyEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    blockUser: build.mutation<null, string>({
      query: userId => ({
        url: `/blocks/${userId}`,
        method: 'PUT',
        listChanges: () => [removeUser(userId), expireAllQueries],
      }),
    }),
    unblockUser: build.mutation<null, string>({
      query: userId => ({
        url: `/blocks/${userId}`,
        method: 'DELETE',
        listChanges: () => [expireAllQueries],
      }),
    }),
    createReport: build.mutation<unknown, CreateReportRequest>({
      query: body => ({
        url: '/reports',
        method: 'POST',
        body,
        isIdempotent: true,
        listChanges: () => [expireQueries('reportGroup')],
      }),
    }),
  }),
});

export const { useUnblockUserMutation, useCreateReportMutation } =
  safetyEndpoints;
