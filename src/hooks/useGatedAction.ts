import { CommonActions } from '@react-navigation/native';
import type { CurrentUser } from '@woolgather/domain/users/records';
import { useCallback, useEffect, useRef } from 'react';
import { isRouteOpen, navigationRef } from '../navigation/navigationRef';
import type { RouteName, RouteParams } from '../navigation/types';
import { useAppStore } from '../store/hooks';
import { selectViewer } from '../store/sessionSlice';

interface Requirement {
  isMet: (viewer: CurrentUser) => boolean;
  /** The screen on which the viewer can meet it. */
  route: {
    [Name in RouteName]: { name: Name; params?: RouteParams[Name] };
  }[RouteName];
}

/**
 * Returns a function that runs `action` at once if the viewer meets `requirement`. Otherwise it opens the requirement's
 * screen, and runs `action` when that screen closes, provided that the requirement is met by then.
 */
export function useGatedAction(): (
  requirement: Requirement,
  action?: () => void,
) => void {
  const store = useAppStore();
  const unsubscribeRef = useRef<() => void>(undefined);
  useEffect(() => () => unsubscribeRef.current?.(), []);

  return useCallback(
    ({ isMet, route }, action) => {
      const isAllowed = () => isMet(selectViewer(store.getState()));
      if (isAllowed()) {
        action?.();
        return;
      }
      unsubscribeRef.current?.();
      navigationRef.dispatch(CommonActions.navigate(route.name, route.params));
      unsubscribeRef.current = navigationRef.addListener('state', () => {
        if (isRouteOpen(route.name)) {
          return;
        }
        unsubscribeRef.current?.();
        if (isAllowed()) {
          action?.();
        }
      });
    },
    [store],
  );
}
