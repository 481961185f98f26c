import { Injectable } from '@nestjs/common';
import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import { and, asc, desc, eq, inArray, not, sql } from 'drizzle-orm';
import { blocks } from '../blocks/blocks.table.ts';
import { isUnblocked } from '../blocks/visibility.ts';
import { ThreadsService } from '../chat/threads.service.ts';
import { Clock } from '../core/clock.ts';
import type { Transaction } from '../core/database/database.ts';
import { EventBus } from '../core/event-bus.ts';
import { EntriesService } from '../notebook/entries.service.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { CrowdBroadcaster } from './crowd-broadcaster.ts';
import { KalBroadcaster } from './kal-broadcaster.ts';
import { KalFinishRemovedEvent, KalHostChangedEvent } from './kals.events.ts';
import { updateKal } from './kals.queries.ts';
import type { KalRow } from './kals.table.ts';
import { adjustProgressHistogram, isMemberRow } from './members.queries.ts';
import { kalMembers, type KalMemberRow } from './members.table.ts';
import { milestones } from './milestones.table.ts';

type Progress = Pick<KalMemberRow, 'progress' | 'completedAt'>;

/** Progress is the member's highest milestone, and `completedAt` the time of their first one at 100. */
export async function getMilestoneProgress(
  transaction: Transaction,
  kalId: string,
  userId: string,
): Promise<Progress> {
  const [highest] = await transaction
    .select({ percent: milestones.percent, createdAt: milestones.createdAt })
    .from(milestones)
    .where(and(eq(milestones.kalId, kalId), eq(milestones.userId, userId)))
    .orderBy(desc(milestones.percent), asc(milestones.createdAt))
    .limit(1);
  const progress = highest?.percent ?? 0;
  return {
    progress,
    completedAt: progress === COMPLETE_PERCENT ? highest.createdAt : null,
  };
}

/** Changes a KAL's members, and keeps its counts and chat thread consistent. The caller holds the KAL's lock. */
@Injectable()
export class KalRoster {
  constructor(
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly entries: EntriesService,
    private readonly threads: ThreadsService,
    private readonly broadcaster: Broadcaster,
    private readonly kalBroadcaster: KalBroadcaster,
    private readonly crowd: CrowdBroadcaster,
  ) {}

  async addMember(
    transaction: Transaction,
    kalId: string,
    userId: string,
  ): Promise<void> {
    const [member] = await transaction
      .insert(kalMembers)
      .values({
        kalId,
        userId,
        joinedAt: this.clock.now(),
        ...(await getMilestoneProgress(transaction, kalId, userId)),
      })
      .returning();
    await this.threads.addMember(transaction, kalId, userId);
    await this.recordPresence(transaction, member, true);
  }

  /** Removes a dormant member too. Does nothing if the user is not a member. */
  async removeMember(
    transaction: Transaction,
    kalId: string,
    userId: string,
  ): Promise<void> {
    const [member] = await transaction
      .delete(kalMembers)
      .where(isMemberRow(kalId, userId))
      .returning();
    if (!member) {
      return;
    }
    await this.threads.removeMember(transaction, kalId, userId);
    if (!member.dormant) {
      await this.recordPresence(transaction, member, false);
    }
  }

  /**
   * Needs only the member's lock. Call it last, since it locks the KAL's row until commit. The caller schedules the
   * round that carries the new counts.
   */
  async setProgress(
    transaction: Transaction,
    member: KalMemberRow,
    { progress, completedAt }: Progress,
  ): Promise<void> {
    const { kalId, userId } = member;
    await transaction
      .update(kalMembers)
      .set({ progress, completedAt })
      .where(isMemberRow(kalId, userId));
    if (progress !== member.progress) {
      await this.entries.setKalProgress(transaction, userId, kalId, progress);
      await adjustProgressHistogram(transaction, kalId, {
        [member.progress]: -1,
        [progress]: 1,
      });
    }
    if (member.completedAt && !completedAt) {
      await this.events.emit(transaction, new KalFinishRemovedEvent(kalId));
    }
    this.kalBroadcaster.broadcastMembership(transaction, kalId, userId, {
      progress,
      completedAt: completedAt?.toISOString() ?? null,
    });
  }

  /**
   * Makes exactly those members dormant who have a block with the host. With `userIds`, it looks only at them.
   * Returns the ids of those who became dormant.
   */
  async refreshDormancy(
    transaction: Transaction,
    { id: kalId, hostId }: Pick<KalRow, 'id' | 'hostId'>,
    userIds?: string[],
  ): Promise<string[]> {
    const hasBlock = hostId
      ? not(isUnblocked(hostId, kalMembers.userId))
      : sql`false`;
    const changedMembers = await transaction
      .update(kalMembers)
      .set({ dormant: not(kalMembers.dormant) })
      .where(
        and(
          eq(kalMembers.kalId, kalId),
          userIds && inArray(kalMembers.userId, userIds),
          sql`${kalMembers.dormant} <> (${hasBlock})`,
        ),
      )
      .returning();
    for (const member of changedMembers) {
      await this.threads.setMemberDormant(
        transaction,
        kalId,
        member.userId,
        member.dormant,
      );
      await this.recordPresence(transaction, member, !member.dormant);
    }
    return changedMembers
      .filter(member => member.dormant)
      .map(member => member.userId);
  }

  async changeHost(
    transaction: Transaction,
    kalId: string,
    hostId: string,
  ): Promise<void> {
    await updateKal(transaction, kalId, { hostId });
    const dormantIds = await this.refreshDormancy(transaction, {
      id: kalId,
      hostId,
    });
    const blockers = await transaction
      .select({ id: blocks.blockerId })
      .from(blocks)
      .where(
        and(
          eq(blocks.blockedId, hostId),
          inArray(blocks.blockerId, dormantIds),
        ),
      );
    const blockerIds = blockers.map(blocker => blocker.id);
    await this.events.emit(
      transaction,
      new KalHostChangedEvent(kalId, hostId, blockerIds),
    );
    await this.kalBroadcaster.broadcastDetails(transaction, kalId);
    this.broadcaster.emitToUsers(transaction, [hostId], 'kal:updated', {
      kalId,
      isStale: true,
    });
  }

  private async recordPresence(
    transaction: Transaction,
    { kalId, userId, progress, completedAt }: KalMemberRow,
    isPresent: boolean,
  ): Promise<void> {
    await adjustProgressHistogram(transaction, kalId, {
      [progress]: isPresent ? 1 : -1,
    });
    if (completedAt && !isPresent) {
      await this.events.emit(transaction, new KalFinishRemovedEvent(kalId));
    }
    this.broadcaster.emitToUsers(
      transaction,
      [userId],
      isPresent ? 'kal:joined' : 'kal:left',
      { kalId },
    );
    this.crowd.scheduleRound(transaction, kalId);
  }
}
