import NetInfo from '@react-native-community/netinfo';
import axios from 'axios';
import { AppState } from 'react-native';
import type { Connectivity } from '../connectivity';

const PROBE_TIMEOUT_MS = 15_000;
const ONLINE_PROBE_INTERVAL_MS = 60_000;
const OFFLINE_PROBE_INTERVAL_MS = 5000;

/** Online means that there is a network and that the server answered the latest probe. */
export function createNativeConnectivity(apiUrl: string): Connectivity {
  // NetInfo replaces the result of its own probe with Android's, which fails on a network that blocks Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const listeners = new Set<() => void>();
  let hasNetwork = true;
  let isOnline = true;
  let probeCount = 0;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function setOnline(value: boolean): void {
    if (value !== isOnline) {
      isOnline = value;
      listeners.forEach(listener => listener());
    }
  }

  /** Supersedes any earlier probe. Both systems block a background app's requests, so probing stops there. */
  async function probeServer(): Promise<void> {
    clearTimeout(probeTimer);
    const probeNumber = ++probeCount;
    const isReachable = await axios
      .get(`${apiUrl}/health/live`, { timeout: PROBE_TIMEOUT_MS })
      .then(
        () => true,
        () => false,
      );
    if (
      probeNumber === probeCount &&
      hasNetwork &&
      AppState.currentState !== 'background'
    ) {
      setOnline(isReachable);
      probeTimer = setTimeout(
        probeServer,
        isReachable ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS,
      );
    }
  }

  NetInfo.addEventListener(({ isConnected }) => {
    // Null until known.
    if (hasNetwork !== (isConnected !== false)) {
      hasNetwork = !hasNetwork;
      setOnline(hasNetwork);
    }
    probeServer();
  });

  // iOS reports no change of network to a background app.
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
