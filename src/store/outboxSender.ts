import type { SendMessageRequest } from '@woolgather/domain/chat/requests';
import type { Realtime } from '../services/realtime';
import type { AppStore } from './createAppStore';
import { receiveMessage } from './messageCache';
import { outboxMessageFailed, type OutboxMessage } from './outboxSlice';

const SEND_TIMEOUT_MS = 30_000;

function createRequest({
  id,
  body,
  thread,
}: OutboxMessage): SendMessageRequest {
  return thread.kind === 'kal'
    ? { id, body, kalId: thread.id }
    : { id, body, conversationId: thread.id };
}

function getRemainingMs(message: OutboxMessage): number {
  return Date.parse(message.createdAt) + SEND_TIMEOUT_MS - Date.now();
}

/**
 * Emits each `sending` message once per connection, until it is acknowledged or times out. The timeout counts from a
 * stored time, so it holds across a restart. Returns the function that stops it.
 */
export function startOutboxSender(
  store: AppStore,
  realtime: Realtime,
): () => void {
  // Keyed by object, because a retry replaces the message and must be emitted again.
  let emittedMessages = new WeakSet<OutboxMessage>();
  let timeoutTimer: ReturnType<typeof setTimeout> | undefined;

  function emitMessage(outboxMessage: OutboxMessage): void {
    emittedMessages.add(outboxMessage);
    realtime.sendMessage(createRequest(outboxMessage)).then(
      ({ message, error }) => {
        if (error) {
          store.dispatch(
            outboxMessageFailed({
              id: outboxMessage.id,
              errorMessage: error.message,
            }),
          );
        } else {
          store.dispatch(receiveMessage(message));
        }
      },
      () => {
        // The connection ended. The message is still `sending`, so the next connection emits it.
      },
    );
  }

  function processOutbox(): void {
    clearTimeout(timeoutTimer);
    const sendingMessages = store
      .getState()
      .outbox.messages.filter(message => message.status === 'sending');
    const [oldest] = sendingMessages;
    if (!oldest) {
      return;
    }
    if (getRemainingMs(oldest) <= 0) {
      // The store's subscription runs this function again for the rest.
      store.dispatch(outboxMessageFailed({ id: oldest.id }));
      return;
    }
    timeoutTimer = setTimeout(processOutbox, getRemainingMs(oldest));
    if (realtime.isConnected()) {
      sendingMessages
        .filter(message => !emittedMessages.has(message))
        .forEach(emitMessage);
    }
  }

  const unsubscribeFromStore = store.subscribe(processOutbox);
  const unsubscribeFromRealtime = realtime.subscribe('connect', () => {
    emittedMessages = new WeakSet();
    processOutbox();
  });
  processOutbox();

  return () => {
    unsubscribeFromStore();
    unsubscribeFromRealtime();
    clearTimeout(timeoutTimer);
  };
}
