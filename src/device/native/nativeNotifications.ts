import notifee, {
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  type AndroidChannel,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { t } from '../../i18n';
import { COLORS } from '../../theme/tokens';
import type { IncomingLinks } from '../incomingLinks';
import type {
  NotificationChannel,
  SystemNotification,
  SystemNotifications,
} from '../systemNotifications';

/** Android fixes a channel's importance when it is first created, so raising it needs a new id. */
function listChannels(): (AndroidChannel & { id: NotificationChannel })[] {
  const urgent = { importance: AndroidImportance.HIGH, sound: 'default' };
  return [
    { id: 'codes', name: t('Verification codes'), ...urgent },
    { id: 'messages', name: t('Messages'), ...urgent },
    { id: 'priority', name: t('Priority updates'), ...urgent },
    {
      id: 'digest',
      name: t('Activity digest'),
      importance: AndroidImportance.DEFAULT,
    },
  ];
}

/** Notifee renders text as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text
        .replaceAll('&', '&amp;')
        .replaceAll('<', '&lt;')
        .replaceAll('\n', '<br>')
    : text;
}

async function showNotification({
  title,
  body,
  channel,
  url,
}: SystemNotification): Promise<void> {
  await notifee.displayNotification({
    title: escapeText(title),
    body: escapeText(body),
    data: url ? { url } : {},
    android: {
      channelId: channel,
      smallIcon: 'ic_notification',
      color: COLORS.light.accent,
      // Without it, a tap does not open the app.
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
    },
    ios: {
      threadId: url ?? channel,
      ...(channel === 'digest' ? {} : { sound: 'default' }),
    },
  });
}

function getUrl(notification: Notification | undefined): string | undefined {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : undefined;
}

function createPressedLinks(): IncomingLinks {
  const listeners = new Set<(url: string) => void>();
  // At a cold start, the press can arrive before React has mounted.
  let undeliveredUrl: string | undefined;

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const url = getUrl(detail.notification);
    if (type === EventType.PRESS && url) {
      undeliveredUrl = listeners.size === 0 ? url : undefined;
      listeners.forEach(listener => listener(url));
    }
  }
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async getInitialUrl() {
      const initial = await notifee.getInitialNotification();
      const url = undeliveredUrl ?? getUrl(initial?.notification);
      undeliveredUrl = undefined;
      return url;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Call it while the entry file loads: Notifee needs its background handler before any component mounts. */
export function createNativeNotifications(): SystemNotifications {
  return {
    async requestPermission() {
      // Android drops a notification whose channel does not exist, and lists the channels in its settings.
      await notifee.createChannels(listChannels());
      await notifee.requestPermission();
    },
    async hasPermission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    // Notifee's method does nothing on iOS.
    openSettings: () =>
      Platform.OS === 'android'
        ? notifee.openNotificationSettings()
        : Linking.openSettings(),
    show: showNotification,
    dismissAll: () => notifee.cancelDisplayedNotifications(),
    pressedLinks: createPressedLinks(),
  };
}
