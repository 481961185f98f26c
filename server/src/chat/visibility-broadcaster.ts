import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import {
  UserBlockedEvent,
  UserUnblockedEvent,
} from '../blocks/blocks.events.ts';
import type { Transaction } from '../core/database/database.ts';
import { EventBus } from '../core/event-bus.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { UserDeletedEvent, UserSuspendedEvent } from '../users/users.events.ts';
import { threadMembers } from './threads.table.ts';

/** Tells open apps that a user's content is hidden from them. The event is the same whatever the cause, as a 404 is. */
@Injectable()
export class VisibilityBroadcaster implements OnModuleInit {
  constructor(
    private readonly events: EventBus,
    private readonly broadcaster: Broadcaster,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(UserBlockedEvent, async (block, transaction) =>
      this.emitToPair(transaction, block, 'user:hidden'),
    );
    this.events.subscribe(UserUnblockedEvent, async (block, transaction) =>
      this.emitToPair(transaction, block, 'user:restored'),
    );
    for (const eventClass of [UserSuspendedEvent, UserDeletedEvent]) {
      this.events.subscribe(eventClass, ({ userId }, transaction) =>
        this.emitToThreads(transaction, userId),
      );
    }
  }

  private emitToPair(
    transaction: Transaction,
    { blockerId, blockedId }: UserBlockedEvent,
    name: 'user:hidden' | 'user:restored',
  ): void {
    this.broadcaster.emitToUsers(transaction, [blockerId], name, {
      userId: blockedId,
    });
    this.broadcaster.emitToUsers(transaction, [blockedId], name, {
      userId: blockerId,
    });
  }

  private async emitToThreads(
    transaction: Transaction,
    userId: string,
  ): Promise<void> {
    const memberships = await transaction
      .select({ threadId: threadMembers.threadId })
      .from(threadMembers)
      .where(eq(threadMembers.userId, userId));
    for (const { threadId } of memberships) {
      await this.broadcaster.emitToThread(
        transaction,
        threadId,
        'user:hidden',
        { userId },
      );
    }
  }
}
