import type { MilestoneKey } from '@woolgather/domain/kals/events';
import type { Milestone } from '@woolgather/domain/kals/records';
import type { CreateMilestoneRequest } from '@woolgather/domain/kals/requests';
import type { Page } from '@woolgather/domain/pagination';
import {
  getKalUrl,
  getMilestonesTag,
  kalEndpoints,
  listKalTags,
  type WithKalId,
} from './kalEndpoints';
import { createPagedQuery, type Cursor } from './pagination';

export type MilestoneListQuery = WithKalId<{ userId?: string }>;

function getMilestoneUrl({ kalId, milestoneId }: MilestoneKey): string {
  return getKalUrl(kalId, `/milestones/${milestoneId}`);
}

export const milestoneEndpoints = kalEndpoints.injectEndpoints({
  endpoints: build => ({
    listMilestones: build.infiniteQuery<
      Page<Milestone>,
      MilestoneListQuery,
      Cursor
    >({
      ...createPagedQuery(({ kalId, userId }: MilestoneListQuery) => ({
        url: getKalUrl(kalId, '/milestones'),
        params: { userId },
      })),
      providesTags: (_result, _error, { kalId }) => [
        getMilestonesTag(kalId),
        'MemberContent',
      ],
    }),
    createMilestone: build.mutation<
      Milestone,
      WithKalId<CreateMilestoneRequest>
    >({
      query: ({ kalId, ...body }) => ({
        url: getKalUrl(kalId, '/milestones'),
        method: 'POST',
        body,
      }),
      invalidatesTags: (_result, _error, { kalId }) => listKalTags(kalId),
    }),
    deleteMilestone: build.mutation<null, MilestoneKey>({
      query: key => ({ url: getMilestoneUrl(key), method: 'DELETE' }),
      invalidatesTags: (_result, _error, { kalId }) => listKalTags(kalId),
    }),
    setCheered: build.mutation<null, MilestoneKey & { cheered: boolean }>({
      query: ({ cheered, ...key }) => ({
        url: `${getMilestoneUrl(key)}/cheer`,
        method: cheered ? 'PUT' : 'DELETE',
      }),
    }),
    revealSpoiler: build.mutation<Milestone, MilestoneKey>({
      query: key => ({ url: `${getMilestoneUrl(key)}/reveal`, method: 'POST' }),
    }),
  }),
});

export const {
  useCreateMilestoneMutation,
  useDeleteMilestoneMutation,
  useListMilestonesInfiniteQuery,
} = milestoneEndpoints;
