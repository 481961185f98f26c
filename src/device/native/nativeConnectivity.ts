import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '../connectivity';

export function createNativeConnectivity(apiUrl: string): Connectivity {
  // The default reachabilityUrl is a third party's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.ok,
    useNativeReachability: false,
  });

  let isOnline = true;
  const listeners = new Set<() => void>();
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    // Both are null until known.
    const isReachable = isConnected !== false && isInternetReachable !== false;
    if (isReachable !== isOnline) {
      isOnline = isReachable;
      listeners.forEach(listener => listener());
    }
  });

  // Both systems block a background app's requests, and iOS reports no change of network to it.
  AppState.addEventListener('change', status => {
    if (status === 'active') {
      NetInfo.refresh();
    }
  });

  return {
    isOnline: () => isOnline,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
