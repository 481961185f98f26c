import { BILLING_CHANGES } from './billingEndpoints';
import { expireAllQueries, expireQueries, removeUser } from './cache/changes';
import type { CacheChange } from './cache/query';
import type { RecordKind } from './cache/recordKinds';
import {
  listDeletedMessageChanges,
  listMessageChanges,
  listThreadReadChanges,
} from './chatChanges';
import { listKalUpdateChanges, listPresenceChanges } from './kalChanges';
import {
  applyCheer,
  listDeletedMilestoneChanges,
  listMilestoneChanges,
} from './milestoneChanges';
import { listActivityChanges } from './notificationEndpoints';
import { NOTEBOOK_EVENT_HANDLERS } from './notebookChanges';
import {
  listDeletedFileChanges,
  listFileChanges,
} from './patternFileEndpoints';
import { listReadingChanges } from './readingEndpoints';
import type { RealtimeEventName, RealtimeEvents } from './realtime';
import { STASH_EVENT_HANDLERS } from './stashChanges';

/** Events keep these current, so they are outdated after any time without a connection. */
const LIVE_KINDS: RecordKind[] = [
  'conversation',
  'kal',
  'kalFinisher',
  'kalMember',
  'message',
  'milestone',
  'notebookEntry',
  'journalNote',
  'notification',
  'patternFile',
  'reading',
  'stashYarn',
  'unreadConversations',
  'unreadNotifications',
  'video',
];

type EventHandlers = {
  [Name in RealtimeEventName]?: (
    payload: RealtimeEvents[Name],
    viewerId: string,
  ) => CacheChange[];
};

/** What each socket event says about cached records. */
export const EVENT_HANDLERS: EventHandlers = {
  ...NOTEBOOK_EVENT_HANDLERS,
  ...STASH_EVENT_HANDLERS,
  connect: () => [
    ...LIVE_KINDS.map(kind => expireQueries(kind)),
    ...BILLING_CHANGES,
  ],
  'billing:changed': () => BILLING_CHANGES,
  'kal:joined': listPresenceChanges,
  'kal:left': listPresenceChanges,
  'kal:updated': listKalUpdateChanges,
  'message:deleted': listDeletedMessageChanges,
  'message:new': listMessageChanges,
  'milestone:cheer': (cheer, viewerId) => [applyCheer(cheer, viewerId)],
  'milestone:deleted': listDeletedMilestoneChanges,
  'milestone:new': listMilestoneChanges,
  'notifications:changed': listActivityChanges,
  'patternFile:changed': listFileChanges,
  'patternFile:deleted': listDeletedFileChanges,
  'reading:changed': listReadingChanges,
  'thread:read': listThreadReadChanges,
  'user:hidden': ({ userId }) => [
    removeUser(userId),
    expireQueries('patternStatus'),
    expireQueries('unreadConversations'),
    expireQueries('unreadNotifications'),
  ],
  'user:restored': () => [expireAllQueries],
  'video:processed': () => [expireQueries('video')],
};
