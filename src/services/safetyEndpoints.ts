import type { ContentStatus } from '@woolgather/domain/moderation/content-status';
import type { ReportableMembers } from '@woolgather/domain/moderation/records';
import type {
  CreateReportRequest,
  TargetReference,
} from '@woolgather/domain/moderation/reports';
import type { Page } from '@woolgather/domain/pagination';
import type { Block } from '@woolgather/domain/users/records';
import { baseApi } from './baseApi';
import { expireAllQueries, expireQueries, removeUser } from './cache/changes';
import type { Query } from './cache/query';

export function queryBlockedUsers(): Query<Page<Block>> {
  return { url: '/blocks', kind: 'block' };
}

/** With an empty `username`, the peers of the viewer's latest conversations. */
export function queryReportableMembers(
  username: string,
): Query<ReportableMembers> {
  return { url: '/reports/members', params: { username } };
}

export function queryContentStatus({
  targetType,
  targetId,
}: TargetReference): Query<ContentStatus> {
  return {
    url: '/content-status',
    params: { targetType, targetId },
    maxAgeMs: 0,
  };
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
