import type { UnreadCount } from '@woolgather/domain/chat/records';
import type {
  NotificationRecord,
  NotificationSettings,
} from '@woolgather/domain/notifications/records';
import type {
  ChangeNotificationSettingRequest,
  ReadNotificationsRequest,
} from '@woolgather/domain/notifications/requests';
import type { Page } from '@woolgather/domain/pagination';
import type { PushTokenRequest } from '@woolgather/domain/users/requests';
import { baseApi } from './baseApi';
import { createPagedQuery, type Cursor } from './pagination';

export const notificationEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    listNotifications: build.infiniteQuery<
      Page<NotificationRecord>,
      void,
      Cursor
    >({
      ...createPagedQuery(() => ({ url: '/notifications' })),
      providesTags: ['Notifications', 'MemberContent'],
    }),
    countUnreadNotifications: build.query<UnreadCount, void>({
      query: () => ({ url: '/notifications/unread-count' }),
      providesTags: ['Notifications', 'MemberContent'],
    }),
    markNotificationsRead: build.mutation<null, ReadNotificationsRequest>({
      query: body => ({ url: '/notifications/read', method: 'PUT', body }),
    }),
    getNotificationSettings: build.query<NotificationSettings, void>({
      query: () => ({ url: '/notifications/settings' }),
    }),
    changeNotificationSetting: build.mutation<
      null,
      ChangeNotificationSettingRequest
    >({
      query: body => ({
        url: '/notifications/settings',
        method: 'PATCH',
        body,
      }),
      onQueryStarted({ category, enabled }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          notificationEndpoints.util.updateQueryData(
            'getNotificationSettings',
            undefined,
            settings => {
              const others = settings.disabledCategories.filter(
                disabled => disabled !== category,
              );
              settings.disabledCategories = enabled
                ? others
                : [...others, category];
            },
          ),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
    registerPushToken: build.mutation<null, PushTokenRequest>({
      query: body => ({ url: '/me/push-token', method: 'PUT', body }),
    }),
  }),
});

export const {
  useChangeNotificationSettingMutation,
  useCountUnreadNotificationsQuery,
  useGetNotificationSettingsQuery,
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
  useRegisterPushTokenMutation,
} = notificationEndpoints;
