import { isConnectionError } from '../services/errors';
import { useRealtimeEvent } from './useRealtimeEvent';

/**
 * Calls `retry` when the socket connects, if `error` is a connection error. With a weak signal the device never
 * reports being offline, so `refetchOnReconnect` does not fire.
 */
export function useRetryOnConnect(error: unknown, retry: () => unknown): void {
  useRealtimeEvent('connect', () => {
    if (isConnectionError(error)) {
      retry();
    }
  });
}
