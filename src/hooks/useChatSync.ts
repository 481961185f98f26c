import { useEffect, useRef } from 'react';
import { useRealtime } from '../contexts/RealtimeContext';
import { chatEndpoints } from '../services/chatEndpoints';
import { useAppDispatch, useAppStore } from '../store/hooks';
import { receiveMessage, removeMessage } from '../store/messageCache';
import { startOutboxSender } from '../store/outboxSender';
import { useIsOnline } from './useIsOnline';
import { useRealtimeEvent } from './useRealtimeEvent';

/** Every member of a busy KAL hears each message, so they refetch their unread counts at most this often. */
const KAL_COUNT_INTERVAL_MS = 2000;

const { invalidateTags } = chatEndpoints.util;

/** Holds the realtime connection, sends the outbox, and keeps cached threads and unread counts current. */
export function useChatSync(): void {
  const realtime = useRealtime();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const kalCountTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function scheduleKalCountRefetch(): void {
    kalCountTimer.current ??= setTimeout(() => {
      kalCountTimer.current = undefined;
      dispatch(invalidateTags(['Threads']));
    }, KAL_COUNT_INTERVAL_MS);
  }

  useRealtimeEvent('connect', () =>
    dispatch(invalidateTags(['Conversations', 'Messages', 'Threads'])),
  );
  useRealtimeEvent('message:new', message => {
    dispatch(receiveMessage(message));
    if (message.kalId) {
      scheduleKalCountRefetch();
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

  useEffect(() => () => clearTimeout(kalCountTimer.current), []);
  useEffect(() => startOutboxSender(store, realtime), [store, realtime]);
  useEffect(() => {
    // Following the device's state skips the backoff when the network returns.
    if (isOnline) {
      realtime.connect();
      return () => realtime.disconnect();
    }
  }, [isOnline, realtime]);
}
