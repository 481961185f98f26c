import type { FollowListItem } from '@woolgather/domain/follows/records';
import type { Page } from '@woolgather/domain/pagination';
import { expireLists, updateRecord } from './cache/changes';
import type { CacheChange, Query } from './cache/query';
import { isList } from './cache/records';
import type { WriteDefinition } from './writeDefinition';

export type FollowDirection = 'followers' | 'following';

export function queryFollows(
  userId: string,
  direction: FollowDirection,
): Query<Page<FollowListItem>> {
  return {
    url: `/follows/${userId}/${direction}`,
    kind: 'user',
    subjectId: userId,
    maxAgeMs: 0,
  };
}

export interface FollowChange {
  userId: string;
  followed: boolean;
}

function setFollowed({ userId, followed }: FollowChange): CacheChange {
  return updateRecord('user', userId, user => ({
    followed,
    followerCount:
      (user.followerCount ?? 0) + Number(followed) - Number(user.followed),
  }));
}

/** Leaves the lists, so that a row just unfollowed stays until the next visit and can be followed again. */
const expireProfiles: CacheChange = entry =>
  entry.kind === 'user' && !isList(entry.result)
    ? { ...entry, isExpired: true }
    : entry;

export const followWrite: WriteDefinition<FollowChange> = {
  getQueueId: ({ userId }) => `follow:${userId}`,
  send: ({ payload: { userId, followed } }, { api }) =>
    api.request({
      url: `/follows/${userId}`,
      method: followed ? 'PUT' : 'DELETE',
    }),
  listPendingChanges: ({ payload }) => [setFollowed(payload)],
  listChanges: (_result, payload) => [
    setFollowed(payload),
    expireProfiles,
    expireLists('project'),
  ],
  listRefusalChanges: () => [expireProfiles],
  mergePayloads: (_earlier, later) => later,
};
