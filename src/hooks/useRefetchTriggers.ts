import { setupListeners } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../contexts/DeviceContext';
import { useAppDispatch } from '../store/hooks';

/** Drives RTK Query's `refetchOnFocus` and `refetchOnReconnect`, whose default listeners are the browser's. */
export function useRefetchTriggers(): void {
  const dispatch = useAppDispatch();
  const { connectivity } = useDevice();

  useEffect(
    () =>
      setupListeners(
        dispatch,
        (_, { onFocus, onFocusLost, onOnline, onOffline }) => {
          const appStateSubscription = AppState.addEventListener(
            'change',
            status => dispatch(status === 'active' ? onFocus() : onFocusLost()),
          );
          const unsubscribeFromConnectivity = connectivity.subscribe(() =>
            dispatch(connectivity.isOnline() ? onOnline() : onOffline()),
          );
          return () => {
            appStateSubscription.remove();
            unsubscribeFromConnectivity();
          };
        },
      ),
    [dispatch, connectivity],
  );
}
