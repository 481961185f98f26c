import type { Message } from '@woolgather/domain/chat/records';
import type { SendMessageRequest } from '@woolgather/domain/chat/requests';
import type { ServerEvents } from '@woolgather/domain/realtime/events';

export interface RealtimeEvents extends ServerEvents {
  /** Follows every connection and reconnection. Events before it may have been missed. */
  connect: undefined;
}

export type RealtimeEventName = keyof RealtimeEvents;

export interface Realtime {
  /** Connects as the signed-in user, and keeps reconnecting until `disconnect`. */
  connect(): void;
  disconnect(): void;
  /** Returns the function that unsubscribes. */
  subscribe<Name extends RealtimeEventName>(
    name: Name,
    listener: (payload: RealtimeEvents[Name]) => void,
  ): () => void;
  /** Emits `message:send`. Rejects with an `ApiError`, as a request does. */
  sendMessage(request: SendMessageRequest): Promise<Message>;
}
