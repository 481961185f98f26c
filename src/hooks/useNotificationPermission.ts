import { useEffect, useState } from 'react';
import { useDevice } from '../contexts/DeviceContext';
import { useIsAppActive } from './useIsAppActive';

/**
 * Asks for the permission once the device has a push service, and reads it again whenever the user returns, perhaps
 * from the system's settings. Returns `undefined` until it is known.
 */
export function useNotificationPermission(): boolean | undefined {
  const { notifications, push } = useDevice();
  const isAppActive = useIsAppActive();
  const [hasAsked, setHasAsked] = useState(false);
  const [isGranted, setIsGranted] = useState<boolean>();

  useEffect(() => {
    if (push) {
      notifications.requestPermission().finally(() => setHasAsked(true));
    }
  }, [notifications, push]);

  useEffect(() => {
    if (hasAsked && isAppActive) {
      notifications.hasPermission().then(setIsGranted);
    }
  }, [notifications, hasAsked, isAppActive]);

  return isGranted;
}
