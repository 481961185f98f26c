import type { KalServerEvents } from '@woolgather/domain/kals/events';
import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import type { KalMembership, Milestone } from '@woolgather/domain/kals/records';
import {
  adjustRecord,
  expireLists,
  expireQueries,
  updateRecord,
} from './cache/changes';
import type { CacheChange } from './cache/query';

/** `updateRecord` for the viewer's membership of a KAL. */
export function updateMembership(
  kalId: string,
  getFields: (membership: KalMembership) => Partial<KalMembership>,
): CacheChange {
  return updateRecord('kal', kalId, ({ membership }) => ({
    membership: membership && { ...membership, ...getFields(membership) },
  }));
}

/** The effect of the viewer's own milestone on their progress. */
export function raiseProgress({
  kalId,
  percent,
  createdAt,
}: Pick<Milestone, 'kalId' | 'percent' | 'createdAt'>): CacheChange {
  return updateMembership(kalId, ({ progress, completedAt }) => ({
    progress: Math.max(progress, percent),
    completedAt:
      completedAt ?? (percent === COMPLETE_PERCENT ? createdAt : null),
  }));
}

export function listProgressExpirations(kalId: string): CacheChange[] {
  return [
    expireQueries('kal', kalId),
    expireLists('kal'),
    expireQueries('kalMember', kalId),
    expireQueries('kalFinisher', kalId),
  ];
}

/** Includes the timeline, because membership, progress and settings decide which milestones show, and as what. */
export function listKalExpirations(kalId: string): CacheChange[] {
  return [...listProgressExpirations(kalId), expireQueries('milestone', kalId)];
}

export function setOwnCheer(
  milestoneId: string,
  cheered: boolean,
): CacheChange {
  return updateRecord('milestone', milestoneId, milestone => ({
    cheered,
    cheerCount:
      milestone.cheerCount + Number(cheered) - Number(milestone.cheered),
  }));
}

export function applyCheer(
  { milestoneId, userId, cheered }: KalServerEvents['milestone:cheer'],
  viewerId: string,
): CacheChange {
  return userId === viewerId
    ? setOwnCheer(milestoneId, cheered)
    : adjustRecord('milestone', milestoneId, ({ cheerCount }) => ({
        cheerCount: cheerCount + (cheered ? 1 : -1),
      }));
}
