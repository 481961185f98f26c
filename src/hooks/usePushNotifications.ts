import type { PushContent } from '@woolgather/domain/notifications/push';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../contexts/DeviceContext';
import type { NotificationChannel } from '../device/systemNotifications';
import { createLink } from '../navigation/links';
import { navigationRef } from '../navigation/navigationRef';
import { useRegisterPushTokenMutation } from '../services/notificationEndpoints';
import type { AppThunk } from '../store/createAppStore';
import { useAppDispatch } from '../store/hooks';
import { pushRegistered } from '../store/sessionSlice';
import { useIsOnline } from './useIsOnline';
import { useNotificationPermission } from './useNotificationPermission';

// Codes fall back to mail and notifications stay in Activity, so a failure is not worth interrupting the user.
export function logPushFailure(error: unknown): void {
  console.warn('Push notification call failed', error);
}

function getChannel({ data, priority }: PushContent): NotificationChannel {
  switch (data.kind) {
    case 'code':
      return 'codes';
    case 'message':
      return 'messages';
    default:
      return priority === 'high' ? 'priority' : 'digest';
  }
}

function isConversationOnScreen({ data }: PushContent): boolean {
  const route = navigationRef.getCurrentRoute();
  return (
    AppState.currentState === 'active' &&
    route?.name === 'Conversation' &&
    data.path === `messages/${route.params.conversationId}`
  );
}

/** A device that may not show notifications registers no token, so its verification code goes by mail. */
function usePushRegistration(): void {
  const { push } = useDevice();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const isGranted = useNotificationPermission();
  const [registerToken] = useRegisterPushTokenMutation();

  useEffect(() => {
    if (isGranted && isOnline) {
      push
        ?.register()
        .then(token => registerToken({ token }).unwrap())
        .then(() => dispatch(pushRegistered()), logPushFailure);
    }
  }, [push, isGranted, isOnline, registerToken, dispatch]);
}

/** An event can arrive by the socket and by the push service, and is shown once. Returns the function that stops. */
function showIncomingPushes(): AppThunk<() => void> {
  return (_dispatch, _getState, { device, realtime }) => {
    const shownEventIds = new Set<string | undefined>();
    function showPush(content: PushContent): void {
      const { title, body, data } = content;
      const isRepeat = data.eventId && shownEventIds.has(data.eventId);
      shownEventIds.add(data.eventId);
      if (!isRepeat && !isConversationOnScreen(content)) {
        device.notifications
          .show({
            title,
            body,
            channel: getChannel(content),
            url: data.path && createLink(data.path),
          })
          .catch(logPushFailure);
      }
    }
    const stops = [
      realtime.subscribe('push:new', showPush),
      device.push?.onMessage(showPush),
    ];
    return () => stops.forEach(stop => stop?.());
  };
}

/** Registers the device for pushes, and shows those that arrive. */
export function usePushNotifications(): void {
  const dispatch = useAppDispatch();
  usePushRegistration();
  useEffect(() => dispatch(showIncomingPushes()), [dispatch]);
}
