import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq, inArray } from 'drizzle-orm';
import { UserBlockedEvent } from '../blocks/blocks.events.ts';
import { Clock } from '../core/clock.ts';
import type { Transaction } from '../core/database/database.ts';
import { EventBus } from '../core/event-bus.ts';
import { uploads } from '../media/uploads.table.ts';
import { UserDeletedEvent, UserPurgingEvent } from '../users/users.events.ts';
import { KalLifecycle } from './kal-lifecycle.ts';
import { KalRoster } from './kal-roster.ts';
import { lockKals, updateKal } from './kals.queries.ts';
import { kals, type KalRow } from './kals.table.ts';
import { findEligibleHostId, hasSeveralMembers } from './members.queries.ts';
import { kalMembers } from './members.table.ts';

/** Updates KALs when a user blocks another or deletes their account. */
@Injectable()
export class KalUserListeners implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly roster: KalRoster,
    private readonly lifecycle: KalLifecycle,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(UserBlockedEvent, (event, transaction) =>
      this.removeBlockedMembers(transaction, event),
    );
    // The purge catches a join that was in flight during the deletion.
    for (const eventClass of [UserDeletedEvent, UserPurgingEvent]) {
      this.events.subscribe(eventClass, ({ userId }, transaction) =>
        this.removeUser(transaction, userId),
      );
    }
  }

  /** Locks every KAL that either user hosts, so that a join cannot race the block. */
  private async removeBlockedMembers(
    transaction: Transaction,
    { blockerId, blockedId }: UserBlockedEvent,
  ): Promise<void> {
    const hostedKals = await lockKals(
      transaction,
      inArray(kals.hostId, [blockerId, blockedId]),
    );
    for (const kal of hostedKals) {
      const memberId = kal.hostId === blockerId ? blockedId : blockerId;
      await this.roster.removeMember(transaction, kal.id, memberId);
    }
  }

  private async removeUser(
    transaction: Transaction,
    userId: string,
  ): Promise<void> {
    const joinedKalIds = transaction
      .select({ id: kalMembers.kalId })
      .from(kalMembers)
      .where(eq(kalMembers.userId, userId));
    for (const kal of await lockKals(
      transaction,
      inArray(kals.id, joinedKalIds),
    )) {
      await this.roster.removeMember(transaction, kal.id, userId);
      if (kal.hostId === userId) {
        await this.replaceHost(transaction, kal);
      }
    }
    const uploadKeys = transaction
      .select({ key: uploads.key })
      .from(uploads)
      .where(eq(uploads.ownerId, userId));
    await transaction
      .update(kals)
      .set({ coverKey: null })
      .where(inArray(kals.coverKey, uploadKeys));
  }

  private async replaceHost(
    transaction: Transaction,
    kal: KalRow,
  ): Promise<void> {
    if (!hasSeveralMembers(kal)) {
      return this.lifecycle.deleteKal(transaction, kal.id);
    }
    await updateKal(transaction, kal.id, {
      hostId: null,
      announcement: null,
      announcedAt: null,
    });
    const successorId = await findEligibleHostId(
      transaction,
      kal,
      this.clock.now(),
    );
    if (successorId) {
      await this.roster.changeHost(transaction, kal.id, successorId);
    } else {
      await this.lifecycle.endKal(transaction, kal, null);
    }
  }
}
