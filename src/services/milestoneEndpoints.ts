import type { MilestoneKey } from '@woolgather/domain/kals/events';
import type { Milestone } from '@woolgather/domain/kals/records';
import type { CreateMilestoneRequest } from '@woolgather/domain/kals/requests';
import type { Page } from '@woolgather/domain/pagination';
import { getKalTag, getKalUrl, kalApi, type WithKalId } from './kalEndpoints';
import { createPagedQuery, type Cursor } from './pagination';

export type MilestoneListQuery = WithKalId<{ userId?: string }>;

export function getMilestonesTag(kalId: string): {
  type: 'Milestones';
  id: string;
} {
  return { type: 'Milestones', id: kalId };
}

function getMilestoneUrl({ kalId, milestoneId }: MilestoneKey): string {
  return getKalUrl(kalId, `/milestones/${milestoneId}`);
}

/** The whole timeline reloads, because the viewer's progress decides which milestones are spoilers. */
function listProgressTags(
  _result: unknown,
  _error: unknown,
  { kalId }: WithKalId,
) {
  return [getKalTag(kalId), getMilestonesTag(kalId), 'KalList'] as const;
}

export const milestoneApi = kalApi.injectEndpoints({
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
      invalidatesTags: listProgressTags,
    }),
    deleteMilestone: build.mutation<null, MilestoneKey>({
      query: key => ({ url: getMilestoneUrl(key), method: 'DELETE' }),
      invalidatesTags: listProgressTags,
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
} = milestoneApi;
