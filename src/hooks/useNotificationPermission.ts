import { useEffect, useState } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import { useIsAppActive } from './useIsAppActive';

/**
 * Asks for the permission, and reads it again whenever the user returns, perhaps
 * from the system's settings. Returns `undefined` until it is known.
 */
export function useNotificationPermission(): boolean | undefined {
  const { notifications } = useDevice();
  const isAppActive = useIsAppActive();
  const [hasAsked, setHasAsked] = useState(false);
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    notifications.requestPermission().finally(() => setHasAsked(true));
  }, [notifications]);

  useEffect(() => {
    if (hasAsked && isAppActive) {
      notifications.hasPermission().then(setIsGranted);
    }
  }, [notifications, hasAsked, isAppActive]);

  return isGranted;
}
