import type { MilestoneKey } from '@woolgather/domain/kals/events';
import type { Milestone } from '@woolgather/domain/kals/records';
import type { CreateMilestoneRequest } from '@woolgather/domain/kals/requests';
import type { Page } from '@woolgather/domain/pagination';
import { t } from '../i18n';
import { baseApi } from './baseApi';
import { mergeRecords, removeRecord } from './cache/changes';
import type { Query } from './cache/query';
import { listKalExpirations } from './kalChanges';
import { getKalUrl, getProgressQueueId, type WithKalId } from './kalEndpoints';
import {
  listMilestoneChanges,
  raiseProgress,
  setOwnCheer,
} from './milestoneChanges';
import type { WriteDefinition } from './writeDefinition';

function getMilestoneUrl({ kalId, milestoneId }: MilestoneKey): string {
  return getKalUrl(kalId, `/milestones/${milestoneId}`);
}

/** `hasUnsentMilestones` is set by an event, when a crowd posts more than the server sends. */
export type Timeline = Page<Milestone> & { hasUnsentMilestones?: boolean };

/** A KAL's timeline, or with `userId` that member's part of it. */
export function queryMilestones(
  kalId: string,
  userId?: string,
): Query<Timeline> {
  return {
    url: getKalUrl(kalId, '/milestones'),
    params: { userId },
    kind: 'milestone',
    subjectId: kalId,
    match: userId ? { kalId, userId } : { kalId },
    isSaved: true,
  };
}

/** The group's photos, up to `maxPercent` of the design. */
export function queryMilestonePhotos(
  kalId: string,
  maxPercent: number,
): Query<Page<Milestone>> {
  return {
    ...queryMilestones(kalId),
    params: { hasPhoto: true, maxPercent },
    match: { kalId, hasPhoto: true },
  };
}

export type OutgoingMilestone = WithKalId<Omit<CreateMilestoneRequest, 'id'>>;

export const milestoneWrite: WriteDefinition<OutgoingMilestone, Milestone> = {
  getQueueId: ({ kalId }) => getProgressQueueId(kalId),
  send: ({ id, payload: { kalId, ...fields } }, { api }) =>
    api.request({
      url: getKalUrl(kalId, '/milestones'),
      method: 'POST',
      body: { ...fields, id },
    }),
  listPendingChanges: ({ payload, createdAt }) => [
    raiseProgress({ ...payload, createdAt }),
  ],
  listChanges: milestone => listMilestoneChanges(milestone, milestone.userId),
  listRefusalChanges: (_failure, { kalId }) => listKalExpirations(kalId),
  createdKind: 'milestone',
  describe: ({ percent, note }) => ({
    title: t('Your milestone at {{percent}}%', { percent }),
    text: note,
  }),
};

export const cheerWrite: WriteDefinition<MilestoneKey & { cheered: boolean }> =
  {
    getQueueId: ({ milestoneId }) => `cheer:${milestoneId}`,
    send: ({ payload }, { api }) =>
      api.request({
        url: `${getMilestoneUrl(payload)}/cheer`,
        method: payload.cheered ? 'PUT' : 'DELETE',
      }),
    listPendingChanges: ({ payload }) => [
      setOwnCheer(payload.milestoneId, payload.cheered),
    ],
    listChanges: (_result, { milestoneId, cheered }) => [
      setOwnCheer(milestoneId, cheered),
    ],
    listRefusalChanges: (_failure, { kalId }) => listKalExpirations(kalId),
    mergePayloads: (_earlier, later) => later,
  };

export const milestoneEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    deleteMilestone: build.mutation<null, MilestoneKey>({
      query: key => ({
        url: getMilestoneUrl(key),
        method: 'DELETE',
        listChanges: () => [
          removeRecord(key.milestoneId),
          ...listKalExpirations(key.kalId),
        ],
        failureChanges: listKalExpirations(key.kalId),
      }),
    }),
    revealSpoiler: build.mutation<Milestone, MilestoneKey>({
      query: key => ({
        url: `${getMilestoneUrl(key)}/reveal`,
        method: 'POST',
        isIdempotent: true,
        listChanges: (milestone: Milestone) => [
          mergeRecords('milestone', milestone),
        ],
      }),
    }),
  }),
});

export const { useDeleteMilestoneMutation, useRevealSpoilerMutation } =
  milestoneEndpoints;
