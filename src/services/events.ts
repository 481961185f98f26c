import { BILLING_CHANGES } from './billingEndpoints';
import {
  addRecord,
  expireAllQueries,
  expireQueries,
  removeRecord,
  removeUser,
} from './cache/changes';
import type { CacheChange } from './cache/query';
import type { RecordKind } from './cache/recordKinds';
import { listDeletedMessageChanges, listMessageChanges } from './chatChanges';
import {
  applyCheer,
  listKalExpirations,
  listProgressExpirations,
  raiseProgress,
} from './kalChanges';
import type { RealtimeEventName, RealtimeEvents } from './realtime';

/** Events keep these current, so they are outdated after any time without a connection. */
const LIVE_KINDS: RecordKind[] = [
  'conversation',
  'kal',
  'kalFinisher',
  'kalMember',
  'message',
  'milestone',
  'notification',
  'unreadConversations',
  'unreadNotifications',
];

type EventHandlers = {
  [Name in RealtimeEventName]?: (
    payload: RealtimeEvents[Name],
    viewerId: string,
  ) => CacheChange[];
};

/** What each socket event says about cached records. */
export const EVENT_HANDLERS: EventHandlers = {
  connect: () => [
    ...LIVE_KINDS.map(kind => expireQueries(kind)),
    ...BILLING_CHANGES,
  ],
  'billing:changed': () => BILLING_CHANGES,
  'kal:closed': ({ kalId }) => listKalExpirations(kalId),
  'kal:left': ({ kalId }) => listKalExpirations(kalId),
  'kal:updated': ({ kalId }) => listKalExpirations(kalId),
  'message:deleted': listDeletedMessageChanges,
  'message:new': listMessageChanges,
  'milestone:cheer': (cheer, viewerId) => [applyCheer(cheer, viewerId)],
  'milestone:deleted': ({ kalId, milestoneId }) => [
    removeRecord(milestoneId),
    ...listKalExpirations(kalId),
  ],
  'milestone:new': (milestone, viewerId) => [
    addRecord('milestone', milestone),
    ...(milestone.userId === viewerId
      ? [raiseProgress(milestone), ...listKalExpirations(milestone.kalId)]
      : listProgressExpirations(milestone.kalId)),
  ],
  'notifications:changed': () => [
    expireQueries('notification'),
    expireQueries('unreadNotifications'),
    expireQueries('comment'),
  ],
  'thread:read': ({ kind }) => [
    expireQueries(kind),
    expireQueries('unreadConversations'),
  ],
  'user:hidden': ({ userId }) => [
    removeUser(userId),
    expireQueries('unreadConversations'),
    expireQueries('unreadNotifications'),
  ],
  'user:restored': () => [expireAllQueries],
  'video:processed': () => [expireQueries('video')],
};
