import { useSyncExternalStore } from 'react';
import { useDevice } from '../contexts/DeviceContext';

export function useIsOnline(): boolean {
  const { connectivity } = useDevice();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
