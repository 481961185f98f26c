import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import type { Milestone } from '@woolgather/domain/kals/records';
import {
  getLowerPercentMessage,
  type CreateMilestoneRequest,
} from '@woolgather/domain/kals/requests';
import { withholdMilestone } from '@woolgather/domain/kals/spoilers';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { screenContent } from '../blocks/content-screening.ts';
import { Clock } from '../core/clock.ts';
import { type Transaction } from '../core/database/database.ts';
import { ConflictError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { recordCreate } from '../core/rate-limits/create-receipts.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { CrowdBroadcaster, type CrowdEvent } from './crowd-broadcaster.ts';
import {
  assertHost,
  assertWritable,
  KalAccess,
  type JoinedKal,
} from './kal-access.ts';
import { getMilestoneProgress, KalRoster } from './kal-roster.ts';
import { KalTransactions } from './kal-transactions.ts';
import {
  KalMemberFinishedEvent,
  MilestoneCheersRemovedEvent,
} from './kals.events.ts';
import { listUnspoiledMemberIds, lockMember } from './members.queries.ts';
import { MilestoneReader } from './milestone-reader.ts';
import { milestones } from './milestones.table.ts';
import { milestoneReceipts } from './receipts.table.ts';

function assertCanPost(kal: JoinedKal, viewer: Viewer, percent: number): void {
  assertWritable(kal, viewer);
  if (kal.status === 'upcoming') {
    throw new ConflictError(
      'kal_not_started',
      'Milestones open when the KAL starts',
    );
  }
  if (percent < kal.member.progress) {
    throw new ConflictError(
      'percent_too_low',
      getLowerPercentMessage(kal.member.progress),
    );
  }
}

@Injectable()
export class MilestonesService {
  constructor(
    private readonly transactions: KalTransactions,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly uploads: UploadsService,
    private readonly broadcaster: Broadcaster,
    private readonly crowd: CrowdBroadcaster,
    private readonly access: KalAccess,
    private readonly roster: KalRoster,
    private readonly reader: MilestoneReader,
  ) {}

  createMilestone(
    viewer: Viewer,
    kalId: string,
    { id = randomUUID(), percent, note, photoUrl }: CreateMilestoneRequest,
  ): Promise<Milestone> {
    return this.transactions.runInTurn(kalId, async transaction => {
      const kal = await this.access.lockMembership(transaction, viewer, kalId);
      const receipt = { id, userId: viewer.id, createdAt: this.clock.now() };
      const { isRetry } = await recordCreate(
        transaction,
        milestoneReceipts,
        RATE_LIMITS.milestones,
        receipt,
      );
      if (isRetry) {
        return this.reader.getMilestone(transaction, kal, id);
      }
      assertCanPost(kal, viewer, percent);
      const photoKey = await this.uploads.getOwnPhotoKey(
        transaction,
        viewer.id,
        photoUrl,
      );
      await transaction
        .insert(milestones)
        .values({ ...receipt, kalId, percent, note, photoKey });
      const isHeld =
        note !== '' &&
        (await screenContent(this.events, transaction, 'milestone', id));
      const isFinish = percent === COMPLETE_PERCENT && !kal.member.completedAt;
      const progress = {
        progress: percent,
        completedAt: isFinish ? receipt.createdAt : kal.member.completedAt,
      };
      const milestone = await this.reader.getMilestone(
        transaction,
        { ...kal, member: { ...kal.member, ...progress } },
        id,
      );
      await this.roster.setProgress(transaction, kal.member, progress);
      const event: CrowdEvent = {
        kind: 'milestone',
        emit: round => this.broadcastMilestone(round, kal, milestone),
      };
      this.crowd.scheduleRound(transaction, kalId, ...(isHeld ? [] : [event]));
      if (isFinish) {
        await this.events.emit(transaction, new KalMemberFinishedEvent(kalId));
      }
      return milestone;
    });
  }

  /** The author's progress returns to their highest remaining milestone. */
  deleteMilestone(
    viewer: Viewer,
    kalId: string,
    milestoneId: string,
  ): Promise<void> {
    return this.transactions.runInTurn(kalId, async transaction => {
      const kal = await this.access.lockJoinedKal(transaction, viewer, kalId);
      const { userId, cheerCount } = await this.reader.getMilestone(
        transaction,
        kal,
        milestoneId,
      );
      if (userId !== viewer.id) {
        assertHost(kal, viewer);
      }
      assertWritable(kal, viewer);
      const [{ photoKey }] = await transaction
        .delete(milestones)
        .where(eq(milestones.id, milestoneId))
        .returning();
      await this.uploads.releaseUploads(transaction, [photoKey]);
      const [member] = await lockMember(transaction, kalId, userId);
      const remaining = await getMilestoneProgress(transaction, kalId, userId);
      await this.roster.setProgress(transaction, member, remaining);
      const deletion = {
        kalId,
        milestoneId,
        userId,
        progress: remaining.progress,
      };
      this.crowd.scheduleRound(transaction, kalId, {
        kind: 'deletion',
        emit: round =>
          this.broadcaster.emitToThread(
            round,
            kalId,
            'milestone:deleted',
            deletion,
            { authorId: userId },
          ),
      });
      if (cheerCount > 0) {
        await this.events.emit(
          transaction,
          new MilestoneCheersRemovedEvent(milestoneId, userId),
        );
      }
    });
  }

  /** In a mystery the withheld form is the default, so a member who joins at this instant cannot get the full one. */
  private async broadcastMilestone(
    transaction: Transaction,
    kal: JoinedKal,
    milestone: Milestone,
  ): Promise<void> {
    const readerIds = await listUnspoiledMemberIds(
      transaction,
      kal,
      milestone.percent,
    );
    await this.broadcaster.emitToThread(
      transaction,
      kal.id,
      'milestone:new',
      readerIds ? withholdMilestone(milestone) : milestone,
      {
        authorId: milestone.userId,
        variants: [{ userIds: readerIds ?? [], payload: milestone }],
      },
    );
  }
}
