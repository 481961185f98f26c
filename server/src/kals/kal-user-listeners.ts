import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import {
  UserBlockedEvent,
  UserUnblockedEvent,
} from '../blocks/blocks.events.ts';
import { Clock } from '../core/clock.ts';
import type { Transaction } from '../core/database/database.ts';
import { EventBus } from '../core/event-bus.ts';
import { uploads } from '../media/uploads.table.ts';
import { UserDeletedEvent, UserPurgingEvent } from '../users/users.events.ts';
import { KalLifecycle } from './kal-lifecycle.ts';
import { KalRoster } from './kal-roster.ts';
import { lockKals, updateKal } from './kals.queries.ts';
import { kals, type KalRow } from './kals.table.ts';
import { findEligibleHostId } from './members.queries.ts';
import { kalMembers } from './members.table.ts';
import { kalStepPhotos } from './steps.table.ts';

/** A condition on `kals`, which a dormant membership meets too. */
function hasMemberRow(userId: string): SQL {
  return sql`${kals.id} = any(array(select ${kalMembers.kalId} from ${kalMembers} where ${kalMembers.userId} = ${userId}))`;
}

/** Updates KALs when a user blocks or unblocks another, or deletes their account. */
@Injectable()
export class KalUserListeners implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly roster: KalRoster,
    private readonly lifecycle: KalLifecycle,
  ) {}

  onModuleInit(): void {
    for (const eventClass of [UserBlockedEvent, UserUnblockedEvent]) {
      this.events.subscribe(
        eventClass,
        ({ blockerId, blockedId }, transaction) =>
          this.refreshDormancy(transaction, [blockerId, blockedId]),
      );
    }
    // The purge catches a join that was in flight during the deletion.
    for (const eventClass of [UserDeletedEvent, UserPurgingEvent]) {
      this.events.subscribe(eventClass, ({ userId }, transaction) =>
        this.removeUser(transaction, userId),
      );
    }
  }

  /** Locks the KALs that either user hosts or both are in, so that neither a join nor a handover can race the block. */
  private async refreshDormancy(
    transaction: Transaction,
    userIds: string[],
  ): Promise<void> {
    const lockedKals = await lockKals(
      transaction,
      sql`${inArray(kals.hostId, userIds)} or ${and(...userIds.map(hasMemberRow))}`,
    );
    for (const kal of lockedKals) {
      await this.roster.refreshDormancy(transaction, kal, userIds);
    }
  }

  private async removeUser(
    transaction: Transaction,
    userId: string,
  ): Promise<void> {
    for (const kal of await lockKals(
      transaction,
      sql`${eq(kals.hostId, userId)} or ${hasMemberRow(userId)}`,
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
    await transaction
      .delete(kalStepPhotos)
      .where(inArray(kalStepPhotos.key, uploadKeys));
  }

  private async replaceHost(
    transaction: Transaction,
    kal: KalRow,
  ): Promise<void> {
    if (await this.lifecycle.deleteIfEmpty(transaction, kal.id)) {
      return;
    }
    await updateKal(transaction, kal.id, {
      hostId: null,
      announcement: null,
      announcedAt: null,
    });
    await this.roster.refreshDormancy(transaction, {
      id: kal.id,
      hostId: null,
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
