import type { Message } from '../chat/records.ts';
import type { ThreadReference } from '../chat/threads.ts';
import type { ErrorBody } from '../errors.ts';
import type { KalServerEvents } from '../kals/events.ts';
import type { NotebookServerEvents } from '../notebook/events.ts';

/** The payload of each event that the server emits. */
export interface ServerEvents extends NotebookServerEvents, KalServerEvents {
  /** A purchase, renewal, lapse or refund was applied to the member's account. */
  'billing:changed': { purchaseId: string };
  'message:new': Message;
  'message:deleted': { id: string; threadId: string };
  /** The member's Activity has a new entry, or was read. */
  'notifications:changed': null;
  /** The member's own read mark moved, perhaps on another device. */
  'thread:read': ThreadReference;
}

export type ServerEventName = keyof ServerEvents;

/** The acknowledgement of `message:send`. */
export type SendMessageResult =
  | { message: Message; error?: undefined }
  | { message?: undefined; error: ErrorBody };
