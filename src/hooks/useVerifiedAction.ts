import { useCallback, useEffect, useRef } from 'react';
import { isRouteOpen, navigationRef } from '../navigation/navigationRef';
import { useAppStore } from '../store/hooks';
import { selectViewer } from '../store/sessionSlice';

/**
 * Returns a function that runs `action` at once for a verified viewer. Otherwise it opens Verify, and runs `action`
 * when that screen closes, provided that the viewer confirmed the code.
 */
export function useVerifiedAction(): (action: () => void) => void {
  const store = useAppStore();
  const unsubscribeRef = useRef<() => void>(undefined);
  useEffect(() => () => unsubscribeRef.current?.(), []);

  return useCallback(
    action => {
      const isVerified = () => selectViewer(store.getState()).verified;
      if (isVerified()) {
        action();
        return;
      }
      unsubscribeRef.current?.();
      navigationRef.navigate('Verify');
      unsubscribeRef.current = navigationRef.addListener('state', () => {
        if (isRouteOpen('Verify')) {
          return;
        }
        unsubscribeRef.current?.();
        if (isVerified()) {
          action();
        }
      });
    },
    [store],
  );
}
