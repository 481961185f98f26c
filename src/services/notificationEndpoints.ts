import {
  applyActivityChange,
  type ActivityChange,
} from '@woolgather/domain/notifications/events';
import type {
  NotificationRecord,
  NotificationSettings,
  UnreadActivity,
} from '@woolgather/domain/notifications/records';
import type {
  ChangeNotificationSettingRequest,
  ReadNotificationsRequest,
} from '@woolgather/domain/notifications/requests';
import type { Page } from '@woolgather/domain/pagination';
import type { PushTokenRequest } from '@woolgather/domain/users/requests';
import { baseApi } from './baseApi';
import {
  expireAllQueries,
  expireQueries,
  updateRecords,
} from './cache/changes';
import type { CacheChange, Query } from './cache/query';
import { editRecords } from './cache/records';
import type { WriteDefinition } from './writeDefinition';

export function queryNotifications(): Query<Page<NotificationRecord>> {
  return {
    url: '/notifications',
    kind: 'notification',
    isSaved: true,
    maxAgeMs: 0,
  };
}

export function queryUnreadNotifications(): Query<UnreadActivity> {
  return {
    url: '/notifications/unread',
    kind: 'unreadNotifications',
    isSaved: true,
  };
}

export function queryNotificationSettings(): Query<NotificationSettings> {
  return {
    url: '/notifications/settings',
    kind: 'notificationSettings',
    isSaved: true,
  };
}

const COMMENT_KEY_PATTERN = /^(comment|reply|mention):/;

export function listActivityChanges(change: ActivityChange): CacheChange[] {
  const key = change.type === 'read' ? undefined : change.key;
  const removeEntry: CacheChange = entry =>
    editRecords(entry, (record, kind) =>
      kind === 'notification' && record.key === key ? null : record,
    );
  return [
    updateRecords('unreadNotifications', ({ unreadKeys }) => ({
      unreadKeys: applyActivityChange(unreadKeys, change),
    })),
    change.type === 'read'
      ? updateRecords('notification', entry => ({
          read: !change.unreadKeys.includes(entry.key),
        }))
      : expireQueries('notification'),
    ...(change.type === 'retracted' ? [removeEntry] : []),
    // The entry opens the comments, which must then include the new one.
    ...(COMMENT_KEY_PATTERN.test(key ?? '') ? [expireQueries('comment')] : []),
    // Moderation has hidden or restored one of the viewer's records, of any kind.
    ...(key?.startsWith('content_') ? [expireAllQueries] : []),
  ];
}

function listReadChanges({ through }: ReadNotificationsRequest): CacheChange[] {
  return [
    updateRecords('notification', ({ read, createdAt }) => ({
      read: read || !through || createdAt <= through,
    })),
    updateRecords('unreadNotifications', () => ({ unreadKeys: [] })),
  ];
}

export const activityReadWrite: WriteDefinition<ReadNotificationsRequest> = {
  getQueueId: () => 'activityReadMarks',
  send: ({ payload }, { api }) =>
    api.request({ url: '/notifications/read', method: 'PUT', body: payload }),
  listPendingChanges: ({ payload }) => listReadChanges(payload),
  listChanges: (_result, payload) => [
    ...listReadChanges(payload),
    // Entries later than the mark stay unread.
    expireQueries('unreadNotifications'),
  ],
  listRefusalChanges: (_failure, payload) => listReadChanges(payload),
  mergePayloads: (_earlier, later) => later,
  isSilent: true,
};

function listSettingChanges({
  category,
  enabled,
}: ChangeNotificationSettingRequest): CacheChange[] {
  return [
    updateRecords('notificationSettings', ({ disabledCategories }) => {
      const others = disabledCategories.filter(other => other !== category);
      return { disabledCategories: enabled ? others : [...others, category] };
    }),
  ];
}

export const notificationSettingWrite: WriteDefinition<ChangeNotificationSettingRequest> =
  {
    getQueueId: ({ category }) => `notificationSetting:${category}`,
    send: ({ payload }, { api }) =>
      api.request({
        url: '/notifications/settings',
        method: 'PATCH',
        body: payload,
      }),
    listPendingChanges: ({ payload }) => listSettingChanges(payload),
    listChanges: (_result, payload) => listSettingChanges(payload),
    mergePayloads: (_earlier, later) => later,
  };

export const { useRegisterPushTokenMutation } = baseApi.injectEndpoints({
  endpoints: build => ({
    registerPushToken: build.mutation<null, PushTokenRequest>({
      query: body => ({ url: '/me/push-token', method: 'PUT', body }),
    }),
  }),
});
