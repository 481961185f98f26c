import { useEffect } from 'react';
import { useRealtime } from '../contexts/RealtimeContext';
import { invalidateTags } from '../services/baseApi';
import { useAppDispatch, useAppStore } from '../store/hooks';
import { receiveMessage, removeMessage } from '../store/messageCache';
import { startOutboxSender } from '../store/outboxSender';
import { useBatchedInvalidation } from './useBatchedInvalidation';
import { useIsOnline } from './useIsOnline';
import { useRealtimeEvent } from './useRealtimeEvent';

/** Every member of a busy KAL receives each message, so they refetch their unread counts at most this often. */
const KAL_COUNT_INTERVAL_MS = 2000;

/** Holds the realtime connection, sends the outbox, and keeps cached threads and unread counts current. */
export function useChatSync(): void {
  const realtime = useRealtime();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const scheduleRefetch = useBatchedInvalidation(KAL_COUNT_INTERVAL_MS);

  useRealtimeEvent('connect', () =>
    dispatch(invalidateTags(['Conversations', 'Messages', 'Threads'])),
  );
  useRealtimeEvent('message:new', message => {
    dispatch(receiveMessage(message));
    if (message.kalId) {
      scheduleRefetch(['Threads']);
    } else {
      dispatch(invalidateTags(['Conversations']));
    }
  });
  useRealtimeEvent('message:deleted', message => {
    dispatch(removeMessage(message));
    dispatch(invalidateTags(['Conversations', 'Threads']));
  });
  useRealtimeEvent('thread:read', ({ kind }) =>
    dispatch(invalidateTags([kind === 'kal' ? 'Threads' : 'Conversations'])),
  );

  useEffect(() => startOutboxSender(store, realtime), [store, realtime]);
  useEffect(() => {
    // Following the device's state skips the backoff when the network returns.
    if (isOnline) {
      realtime.connect();
      return () => realtime.disconnect();
    }
  }, [isOnline, realtime]);
}
