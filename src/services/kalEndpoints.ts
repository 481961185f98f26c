import type {
  KalDetail,
  KalFinisher,
  KalMember,
  KalStep,
  KalSummary,
  TimeZoneOption,
} from '@woolgather/domain/kals/records';
import type {
  AnnouncementRequest,
  CreateKalRequest,
  CreateStepRequest,
  FinishedProjectRequest,
  ListKalsQuery,
  ListMembersQuery,
  TransferKalRequest,
  UpdateKalRequest,
  UpdateMembershipRequest,
  UpdateStepRequest,
} from '@woolgather/domain/kals/requests';
import type { Page } from '@woolgather/domain/pagination';
import type { ApiRequest } from './api';
import { baseApi } from './baseApi';
import type { CacheTag } from './cacheTags';
import { createPagedQuery, type Cursor } from './pagination';

type KalListQuery = Partial<Omit<ListKalsQuery, 'cursor'>>;
export type WithKalId<Fields = object> = Fields & { kalId: string };

type MemberListQuery = WithKalId<Partial<Omit<ListMembersQuery, 'cursor'>>>;

export function getKalUrl(kalId: string, path: string = ''): string {
  return `/kals/${encodeURIComponent(kalId)}${path}`;
}

export function getKalTag(kalId: string): CacheTag {
  return { type: 'Kal', id: kalId };
}

export function getMilestonesTag(kalId: string): CacheTag {
  return { type: 'Milestones', id: kalId };
}

/** Includes the timeline, because membership, progress and settings decide which milestones show, and as what. */
export function listKalTags(kalId: string): CacheTag[] {
  return [getKalTag(kalId), getMilestonesTag(kalId), 'KalList'];
}

/** A refusal invalidates the KAL too, since it often means that the KAL has changed. */
function defineKalMutation<Argument extends WithKalId>(
  method: ApiRequest['method'],
  getPath: (argument: Argument) => string = () => '',
) {
  return {
    query: (argument: Argument): ApiRequest => {
      const { kalId, ...body } = argument;
      return {
        url: getKalUrl(kalId, getPath(argument)),
        method,
        body: method === 'DELETE' ? undefined : body,
      };
    },
    invalidatesTags: (_result: unknown, _error: unknown, { kalId }: Argument) =>
      listKalTags(kalId),
  };
}

export const kalEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    listKals: build.infiniteQuery<Page<KalSummary>, KalListQuery, Cursor>({
      ...createPagedQuery((params: KalListQuery) => ({
        url: '/kals',
        params,
      })),
      providesTags: (_result, _error, { scope }) => [
        'KalList',
        'MemberContent',
        scope === 'mine' ? 'Threads' : 'Suggestions',
      ],
    }),
    getKal: build.query<KalDetail, string>({
      query: kalId => ({ url: getKalUrl(kalId) }),
      providesTags: (_result, _error, kalId) => [
        getKalTag(kalId),
        'MemberContent',
        'Suggestions',
        'Threads',
      ],
    }),
    listKalMembers: build.infiniteQuery<
      Page<KalMember>,
      MemberListQuery,
      Cursor
    >({
      ...createPagedQuery(({ kalId, ...params }: MemberListQuery) => ({
        url: getKalUrl(kalId, '/members'),
        params,
      })),
      providesTags: (_result, _error, { kalId }) => [
        getKalTag(kalId),
        'MemberContent',
      ],
    }),
    listKalFinishers: build.infiniteQuery<Page<KalFinisher>, string, Cursor>({
      ...createPagedQuery((kalId: string) => ({
        url: getKalUrl(kalId, '/finishers'),
      })),
      providesTags: (_result, _error, kalId) => [
        getKalTag(kalId),
        'MemberContent',
      ],
    }),
    listTimeZones: build.query<Page<TimeZoneOption>, void>({
      query: () => ({ url: '/time-zones' }),
    }),
    createKal: build.mutation<KalDetail, CreateKalRequest>({
      query: body => ({ url: '/kals', method: 'POST', body }),
      invalidatesTags: ['KalList'],
    }),
    updateKal: build.mutation<KalDetail, WithKalId<UpdateKalRequest>>(
      defineKalMutation('PATCH'),
    ),
    deleteKal: build.mutation<null, WithKalId>(defineKalMutation('DELETE')),
    closeKal: build.mutation<KalDetail, WithKalId>(
      defineKalMutation('POST', () => '/close'),
    ),
    transferKal: build.mutation<KalDetail, WithKalId<TransferKalRequest>>(
      defineKalMutation('PUT', () => '/host'),
    ),
    pinAnnouncement: build.mutation<null, WithKalId<AnnouncementRequest>>(
      defineKalMutation('PUT', () => '/announcement'),
    ),
    unpinAnnouncement: build.mutation<null, WithKalId>(
      defineKalMutation('DELETE', () => '/announcement'),
    ),
    joinKal: build.mutation<KalDetail, WithKalId>(
      defineKalMutation('POST', () => '/join'),
    ),
    leaveKal: build.mutation<null, WithKalId>(
      defineKalMutation('POST', () => '/leave'),
    ),
    updateKalMembership: build.mutation<
      null,
      WithKalId<UpdateMembershipRequest>
    >(defineKalMutation('PATCH', () => '/membership')),
    removeKalMember: build.mutation<null, WithKalId<{ userId: string }>>(
      defineKalMutation('DELETE', ({ userId }) => `/members/${userId}`),
    ),
    setFinishedProject: build.mutation<null, WithKalId<FinishedProjectRequest>>(
      defineKalMutation('PUT', () => '/finished-project'),
    ),
    createKalStep: build.mutation<KalStep, WithKalId<CreateStepRequest>>(
      defineKalMutation('POST', () => '/steps'),
    ),
    updateKalStep: build.mutation<
      KalStep,
      WithKalId<UpdateStepRequest & { id: string }>
    >(defineKalMutation('PATCH', ({ id }) => `/steps/${id}`)),
    deleteKalStep: build.mutation<null, WithKalId<{ id: string }>>(
      defineKalMutation('DELETE', ({ id }) => `/steps/${id}`),
    ),
  }),
});

export const {
  useCloseKalMutation,
  useCreateKalMutation,
  useCreateKalStepMutation,
  useDeleteKalMutation,
  useDeleteKalStepMutation,
  useGetKalQuery,
  useJoinKalMutation,
  useLeaveKalMutation,
  useListKalFinishersInfiniteQuery,
  useListKalMembersInfiniteQuery,
  useListKalsInfiniteQuery,
  useListTimeZonesQuery,
  usePinAnnouncementMutation,
  useRemoveKalMemberMutation,
  useSetFinishedProjectMutation,
  useTransferKalMutation,
  useUnpinAnnouncementMutation,
  useUpdateKalMembershipMutation,
  useUpdateKalMutation,
  useUpdateKalStepMutation,
} = kalEndpoints;
