import { useEffect, useEffectEvent } from 'react';
import { useRealtime } from '../contexts/RealtimeContext';
import type { RealtimeEventName, RealtimeEvents } from '../services/realtime';

/** Calls the latest `listener` for each event while mounted. Refetch on `connect` whatever the events keep current. */
export function useRealtimeEvent<Name extends RealtimeEventName>(
  name: Name,
  listener: (payload: RealtimeEvents[Name]) => void,
): void {
  const realtime = useRealtime();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => realtime.subscribe(name, payload => handleEvent(payload)),
    [realtime, name],
  );
}
