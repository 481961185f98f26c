import { applyKalUpdate, type KalUpdate } from '@woolgather/domain/kals/events';
import type { KalMembership } from '@woolgather/domain/kals/records';
import type { Page } from '@woolgather/domain/pagination';
import {
  expireAllQueries,
  expireLists,
  expireQueries,
  removeRecord,
  updateRecord,
} from './cache/changes';
import type { CacheChange } from './cache/query';
import type { RecordKind, Records } from './cache/recordKinds';
import { isList } from './cache/records';

const LIST_KINDS = [
  'kalMember',
  'kalFinisher',
  'milestone',
  'message',
] as const;

/** `updateRecord` for the viewer's membership of a KAL. */
export function updateMembership(
  kalId: string,
  getFields: (membership: KalMembership) => Partial<KalMembership>,
): CacheChange {
  return updateRecord('kal', kalId, ({ membership }) => ({
    membership: membership && { ...membership, ...getFields(membership) },
  }));
}

/** Includes the KAL's lists, because membership, progress and settings decide what they show. */
export function listKalExpirations(kalId: string): CacheChange[] {
  return [
    expireQueries('kal', kalId),
    expireLists('kal'),
    ...LIST_KINDS.map(kind => expireQueries(kind, kalId)),
  ];
}

/** Applies `change` to those of a KAL's lists of `kind` that meet `isAffected`. */
export function changeKalLists<Kind extends RecordKind>(
  kalId: string,
  kind: Kind,
  change: CacheChange,
  isAffected: (list: Page<Records[Kind]>) => boolean = () => true,
): CacheChange {
  return (entry, isReplay) =>
    entry.kind === kind &&
    entry.subjectId === kalId &&
    isList(entry.result) &&
    isAffected(entry.result as Page<Records[Kind]>)
      ? change(entry, isReplay)
      : entry;
}

/** Only a list that is loaded whole can be compared with its count, so this never concerns a crowd. */
function expireMiscountedLists(
  kalId: string,
  kind: RecordKind,
  count: number | undefined,
): CacheChange {
  return changeKalLists(
    kalId,
    kind,
    expireAllQueries,
    ({ items, nextCursor }) =>
      count !== undefined && !nextCursor && items.length !== count,
  );
}

/** The timeline then offers to load them. */
const markUnsentMilestones: CacheChange = entry => ({
  ...entry,
  result: { ...(entry.result as object), hasUnsentMilestones: true },
});

export function listKalUpdateChanges(update: KalUpdate): CacheChange[] {
  const { kalId, changes, membership, removedUserId } = update;
  const isStale =
    update.isStale ||
    membership?.showsSpoilers !== undefined ||
    membership?.archived !== undefined;
  return [
    updateRecord('kal', kalId, kal => applyKalUpdate(kal, update)),
    expireMiscountedLists(kalId, 'kalMember', changes?.memberCount),
    expireMiscountedLists(kalId, 'kalFinisher', changes?.finisherCount),
    ...(update.hasUnsentMilestones
      ? [changeKalLists(kalId, 'milestone', markUnsentMilestones)]
      : []),
    ...(removedUserId
      ? LIST_KINDS.filter(kind => kind !== 'message').map(kind =>
          changeKalLists(kalId, kind, removeRecord(removedUserId)),
        )
      : []),
    ...(isStale ? listKalExpirations(kalId) : []),
  ];
}

/** The viewer joined or left, so the KAL's entries in Activity came or went too. */
export function listPresenceChanges({
  kalId,
}: {
  kalId: string;
}): CacheChange[] {
  return [
    ...listKalExpirations(kalId),
    expireQueries('notification'),
    expireQueries('unreadNotifications'),
  ];
}
