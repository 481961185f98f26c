import type { KalServerEvents } from '@woolgather/domain/kals/events';
import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import type { Milestone } from '@woolgather/domain/kals/records';
import {
  addRecord,
  adjustRecord,
  expireAllQueries,
  expireQueries,
  removeRecord,
  updateRecord,
} from './cache/changes';
import type { CacheChange } from './cache/query';
import { getRecordId } from './cache/recordKinds';
import {
  changeKalLists,
  listKalExpirations,
  updateMembership,
} from './kalChanges';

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

function addFinisher({
  kalId,
  user,
  createdAt,
  thumbUrl,
  spoiler,
}: Milestone): CacheChange {
  const finisher = {
    id: user.id,
    user,
    completedAt: createdAt,
    project: null,
    thumbUrl,
    spoiler,
  };
  return changeKalLists(
    kalId,
    'kalFinisher',
    addRecord('kalFinisher', finisher),
    ({ items, nextCursor }) =>
      !nextCursor && !items.some(({ id }) => id === user.id),
  );
}

/** Expires what the viewer's own milestone may have uncovered. */
function listSpoilerExpirations({ kalId, percent }: Milestone): CacheChange[] {
  return [
    changeKalLists(kalId, 'milestone', expireAllQueries, ({ items }) =>
      items.some(item => item.spoiler && item.percent <= percent),
    ),
    changeKalLists(kalId, 'message', expireAllQueries, ({ items }) =>
      items.some(item => item.spoiler),
    ),
    ...(percent === COMPLETE_PERCENT
      ? [expireQueries('kal', kalId), expireQueries('kalFinisher', kalId)]
      : []),
  ];
}

export function listMilestoneChanges(
  milestone: Milestone,
  viewerId: string,
): CacheChange[] {
  const { userId, percent } = milestone;
  return [
    addRecord('milestone', {
      ...milestone,
      hasPhoto: milestone.photoUrl !== null,
    }),
    updateRecord(
      'kalMember',
      getRecordId('kalMember', milestone),
      ({ progress }) => ({ progress: Math.max(progress, percent) }),
    ),
    ...(percent === COMPLETE_PERCENT ? [addFinisher(milestone)] : []),
    ...(userId === viewerId
      ? [raiseProgress(milestone), ...listSpoilerExpirations(milestone)]
      : []),
  ];
}

export function listDeletedMilestoneChanges(
  deletion: KalServerEvents['milestone:deleted'],
  viewerId: string,
): CacheChange[] {
  const { kalId, milestoneId, userId, progress } = deletion;
  return [
    removeRecord(milestoneId),
    updateRecord('kalMember', getRecordId('kalMember', deletion), () => ({
      progress,
    })),
    ...(progress < COMPLETE_PERCENT
      ? [changeKalLists(kalId, 'kalFinisher', removeRecord(userId))]
      : []),
    ...(userId === viewerId ? listKalExpirations(kalId) : []),
  ];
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
