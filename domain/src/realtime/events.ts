import type { Message } from '../chat/records.ts';
import type { ThreadReference } from '../chat/threads.ts';
import type { ErrorBody } from '../errors.ts';
import type { KalServerEvents } from '../kals/events.ts';
import type { NotebookServerEvents } from '../notebook/events.ts';
import type { ActivityChange } from '../notifications/events.ts';
import type { PushContent } from '../notifications/push.ts';
import type { PatternServerEvents } from '../pattern-files/events.ts';
import type { StashServerEvents } from '../stash/events.ts';

/** The payload of each event that the server emits. */
export interface ServerEvents
  extends
    PatternServerEvents,
    NotebookServerEvents,
    KalServerEvents,
    StashServerEvents {
  /** A purchase, renewal, lapse or refund was applied to the member's account. */
  'billing:changed': { purchaseId: string };
  'message:new': Message;
  'message:deleted': Pick<
    Message,
    'id' | 'threadId' | 'kalId' | 'sequence' | 'senderId'
  >;
  'notifications:changed': ActivityChange;
  /** What the push service is sent too, for an app that is running. */
  'push:new': PushContent;
  /** The member's own read mark moved, perhaps on another device. */
  'thread:read': ThreadReference & { sequence: number; unreadCount: number };
  /** This user and their content are hidden from the member, for a reason that is not disclosed. */
  'user:hidden': { userId: string };
  'user:restored': { userId: string };
  /** The member's own video was published, or has failed. */
  'video:processed': { videoId: string };
}

export type ServerEventName = keyof ServerEvents;

/** The acknowledgement of `message:send`. */
export type SendMessageResult =
  | { message: Message; error?: undefined }
  | { message?: undefined; error: ErrorBody };
