/** An entry of `GET /dev/outbox`. */
export interface OutboxItem {
  id: string;
  channel: 'mail' | 'push';
  /** An email address or a push token. */
  to: string;
  title: string;
  body: string;
  priority?: 'high' | 'normal';
  data?: Record<string, string>;
  sentAt: string;
}
