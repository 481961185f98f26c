import { Injectable } from '@nestjs/common';
import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import { and, asc, desc, eq, not } from 'drizzle-orm';
import { isUnblocked } from '../blocks/visibility.ts';
import { ThreadsService } from '../chat/threads.service.ts';
import { Clock } from '../core/clock.ts';
import type { Transaction } from '../core/database/database.ts';
import { EventBus } from '../core/event-bus.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { KalHostChangedEvent } from './kals.events.ts';
import { updateKal } from './kals.queries.ts';
import { isMembership, refreshProgressHistogram } from './members.queries.ts';
import { kalMembers, type KalMemberRow } from './members.table.ts';
import { milestones } from './milestones.table.ts';

/** Changes a KAL's members, and keeps its counts and chat thread consistent. The caller holds the KAL's lock. */
@Injectable()
export class KalRoster {
  constructor(
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly threads: ThreadsService,
    private readonly broadcaster: Broadcaster,
  ) {}

  async addMember(
    transaction: Transaction,
    kalId: string,
    userId: string,
  ): Promise<void> {
    await transaction
      .insert(kalMembers)
      .values({ kalId, userId, joinedAt: this.clock.now() });
    await this.refreshProgress(transaction, kalId, userId);
    await this.threads.addMember(transaction, kalId, userId);
    await this.broadcastUpdate(transaction, kalId, userId);
  }

  /** Does nothing if the user is not a member. */
  async removeMember(
    transaction: Transaction,
    kalId: string,
    userId: string,
  ): Promise<void> {
    const { rowCount } = await transaction
      .delete(kalMembers)
      .where(isMembership(kalId, userId));
    if (!rowCount) {
      return;
    }
    await refreshProgressHistogram(transaction, kalId);
    await this.threads.removeMember(transaction, kalId, userId);
    this.broadcaster.emitToUsers(transaction, [userId], 'kal:left', { kalId });
    await this.broadcastUpdate(transaction, kalId, userId);
  }

  /** Sets the member's progress to their highest milestone, and `completedAt` to their first one at 100. */
  async refreshProgress(
    transaction: Transaction,
    kalId: string,
    userId: string,
  ): Promise<KalMemberRow> {
    const [highest] = await transaction
      .select({ percent: milestones.percent, createdAt: milestones.createdAt })
      .from(milestones)
      .where(and(eq(milestones.kalId, kalId), eq(milestones.userId, userId)))
      .orderBy(desc(milestones.percent), asc(milestones.createdAt))
      .limit(1);
    const progress = highest?.percent ?? 0;
    const [member] = await transaction
      .update(kalMembers)
      .set({
        progress,
        completedAt: progress === COMPLETE_PERCENT ? highest.createdAt : null,
      })
      .where(isMembership(kalId, userId))
      .returning();
    await refreshProgressHistogram(transaction, kalId);
    return member;
  }

  /** Members who have a block with the new host leave, as they would had the block come later. */
  async changeHost(
    transaction: Transaction,
    kalId: string,
    hostId: string,
  ): Promise<void> {
    await updateKal(transaction, kalId, { hostId });
    const blockedMembers = await transaction
      .select({ userId: kalMembers.userId })
      .from(kalMembers)
      .where(
        and(
          eq(kalMembers.kalId, kalId),
          not(isUnblocked(hostId, kalMembers.userId)),
        ),
      );
    for (const { userId } of blockedMembers) {
      await this.removeMember(transaction, kalId, userId);
    }
    await this.events.emit(transaction, new KalHostChangedEvent(kalId, hostId));
    await this.broadcastUpdate(transaction, kalId);
  }

  /** Members who have a block with `actorId` are not told. */
  async broadcastUpdate(
    transaction: Transaction,
    kalId: string,
    actorId?: string,
  ): Promise<void> {
    await this.broadcaster.emitToThread(
      transaction,
      kalId,
      'kal:updated',
      { kalId },
      { authorId: actorId },
    );
  }
}
