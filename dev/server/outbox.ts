import { randomUUID } from 'node:crypto';
import type { Clock } from '../../server/src/core/clock.ts';
import type { Mail, Mailer } from '../../server/src/mail/mailer.ts';
import type {
  PushMessage,
  PushSender,
} from '../../server/src/push/push-sender.ts';
import type { OutboxItem } from '../outbox-item.ts';

const MAX_ITEM_COUNT = 50_000;

/** Stands in for the mail server and the push service, and keeps what they were given. */
export class Outbox implements Mailer, PushSender {
  private readonly items: OutboxItem[] = [];

  constructor(private readonly clock: Clock) {}

  async sendMail({ to, subject, body }: Mail): Promise<void> {
    this.addItem({ channel: 'mail', to, title: subject, body });
  }

  async sendPush({ token, ...content }: PushMessage): Promise<void> {
    this.addItem({ channel: 'push', to: token, ...content });
  }

  /** Newest first. `to` is an address or a push token. */
  listItems(to?: string): OutboxItem[] {
    return this.items
      .filter(item => !to || item.to.toLowerCase() === to.toLowerCase())
      .reverse();
  }

  private addItem(item: Omit<OutboxItem, 'id' | 'sentAt'>): void {
    this.items.push({
      ...item,
      id: randomUUID(),
      sentAt: this.clock.now().toISOString(),
    });
    if (this.items.length > MAX_ITEM_COUNT) {
      this.items.shift();
    }
  }
}
