import type { SendMessageRequest } from '@woolgather/domain/chat/requests';
import type {
  SendMessageResult,
  ServerEvents,
} from '@woolgather/domain/realtime/events';

export interface RealtimeEvents extends ServerEvents {
  /** Follows every connection and reconnection. Events before it may have been missed. */
  connect: undefined;
}

export type RealtimeEventName = keyof RealtimeEvents;

export interface Realtime {
  /** Connects as the signed-in user, and keeps reconnecting until `disconnect`. */
  connect(): void;
  disconnect(): void;
  isConnected(): boolean;
  /** Returns the function that unsubscribes. */
  subscribe<Name extends RealtimeEventName>(
    name: Name,
    listener: (payload: RealtimeEvents[Name]) => void,
  ): () => void;
  /** Emits `message:send`. Rejects if the connection ends first, in which case the message may or may not be stored. */
  sendMessage(request: SendMessageRequest): Promise<SendMessageResult>;
}
