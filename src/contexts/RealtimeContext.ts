import { createContext, use } from 'react';
import type { Realtime } from '../services/realtime';

export const RealtimeContext = createContext<Realtime | null>(null);

export function useRealtime(): Realtime {
  const realtime = use(RealtimeContext);
  if (!realtime) {
    throw new Error('useRealtime was called outside RealtimeContext');
  }
  return realtime;
}
