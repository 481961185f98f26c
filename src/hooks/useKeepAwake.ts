import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useDevice } from '../contexts/DeviceContext';

/** Keeps the display on while the calling screen is in front. */
export function useKeepAwake(): void {
  const { wakeLock } = useDevice();
  useFocusEffect(useCallback(() => wakeLock.acquire(), [wakeLock]));
}
