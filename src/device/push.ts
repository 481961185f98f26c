import type { PushContent } from '@woolgather/domain/notifications/push';

/** A push service's client. It delivers data only: `SystemNotifications` shows it. */
export interface Push {
  /** Returns the token at which the server reaches this device. */
  register(): Promise<string>;
  /** Invalidates the token, if there is one. */
  unregister(): Promise<void>;
  /** Returns the function that unsubscribes. */
  onMessage(listener: (content: PushContent) => void): () => void;
}
