import { Inject, Injectable, Logger } from '@nestjs/common';
import type { PushContent } from '@woolgather/domain/notifications/push';
import { and, eq, inArray } from 'drizzle-orm';
import { sessions } from '../access/sessions.table.ts';
import type { Viewer } from '../access/viewer.ts';
import { isUserActive } from '../blocks/visibility.ts';
import { Database } from '../core/database/database.ts';
import { acquireLock, runTransaction } from '../core/database/transactions.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { users } from '../users/users.table.ts';
import { PushSender } from './push-sender.ts';
import { pushTokens } from './push-tokens.table.ts';

export interface PushDelivery {
  userId: string;
  content: PushContent;
}

interface PushDevice {
  userId: string;
  token: string;
}

@Injectable()
export class PushService {
  private readonly logger = new Logger(PushService.name);

  constructor(
    private readonly database: Database,
    private readonly broadcaster: Broadcaster,
    @Inject(PushSender) private readonly sender: PushSender | null,
  ) {}

  /** Takes the token from any other session, since a phone serves one account at a time. */
  async registerToken({ sessionId }: Viewer, token: string): Promise<void> {
    await runTransaction(this.database, async transaction => {
      await acquireLock(transaction, `push-token:${sessionId}`);
      await transaction
        .delete(pushTokens)
        .where(eq(pushTokens.sessionId, sessionId));
      await transaction
        .insert(pushTokens)
        .values({ token, sessionId })
        .onConflictDoUpdate({ target: pushTokens.token, set: { sessionId } });
    });
  }

  /** Returns the deliveries worth retrying: those whose user has a device, but for which the sender accepted none. */
  async sendToUsers<Delivery extends PushDelivery>(
    deliveries: Delivery[],
  ): Promise<Delivery[]> {
    for (const { userId, content } of deliveries) {
      this.broadcaster.emitImmediately(userId, 'push:new', content);
    }
    const allDevices = await this.listDevices(
      deliveries.map(delivery => delivery.userId),
    );
    const failureFlags = await Promise.all(
      deliveries.map(async ({ userId, content }) => {
        const devices = allDevices.filter(device => device.userId === userId);
        return (
          devices.length > 0 && !(await this.sendToDevices(devices, content))
        );
      }),
    );
    return deliveries.filter((_delivery, index) => failureFlags[index]);
  }

  private async listDevices(userIds: string[]): Promise<PushDevice[]> {
    if (!this.sender) {
      return [];
    }
    return this.database
      .select({ userId: sessions.userId, token: pushTokens.token })
      .from(pushTokens)
      .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(inArray(sessions.userId, userIds), isUserActive()));
  }

  private async sendToDevices(
    devices: PushDevice[],
    content: PushContent,
  ): Promise<boolean> {
    const results = await Promise.allSettled(
      devices.map(({ token }) => this.sender?.sendPush({ ...content, token })),
    );
    for (const result of results) {
      if (result.status === 'rejected') {
        this.logger.warn('sendPush failed', result.reason);
      }
    }
    return results.some(result => result.status === 'fulfilled');
  }
}
