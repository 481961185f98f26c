import { useEffect } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import { logPushFailure } from '../hooks/usePushNotifications';

/** Keeps the previous account's notifications off the phone, even if its sign-out never reached the server. */
export function GuestEffects(): null {
  const { notifications, push } = useDevice();
  useEffect(() => {
    Promise.all([push?.unregister(), notifications.dismissAll()]).catch(
      logPushFailure,
    );
  }, [notifications, push]);
  return null;
}
