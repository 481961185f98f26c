import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import type { Milestone } from '@woolgather/domain/kals/records';
import {
  getLowerPercentMessage,
  type CreateMilestoneRequest,
} from '@woolgather/domain/kals/requests';
import { isSpoiler, withholdSpoiler } from '@woolgather/domain/kals/spoilers';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { ConflictError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { recordCreate } from '../core/rate-limits/create-receipts.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import {
  assertHost,
  assertWritable,
  KalAccess,
  type JoinedKal,
} from './kal-access.ts';
import { KalRoster } from './kal-roster.ts';
import { KalMemberFinishedEvent } from './kals.events.ts';
import { kalMembers } from './members.table.ts';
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
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly uploads: UploadsService,
    private readonly broadcaster: Broadcaster,
    private readonly access: KalAccess,
    private readonly roster: KalRoster,
    private readonly reader: MilestoneReader,
  ) {}

  createMilestone(
    viewer: Viewer,
    kalId: string,
    { id = randomUUID(), percent, note, photoUrl }: CreateMilestoneRequest,
  ): Promise<Milestone> {
    return runTransaction(this.database, async transaction => {
      const kal = await this.access.lockJoinedKal(transaction, viewer, kalId);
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
      const member = await this.roster.refreshProgress(
        transaction,
        kalId,
        viewer.id,
      );
      const milestone = await this.reader.getMilestone(
        transaction,
        { ...kal, member },
        id,
      );
      await this.broadcastMilestone(transaction, kal, milestone);
      if (percent === COMPLETE_PERCENT && !kal.member.completedAt) {
        await this.events.emit(
          transaction,
          new KalMemberFinishedEvent(kalId, viewer.id, id),
        );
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
    return runTransaction(this.database, async transaction => {
      const kal = await this.access.lockJoinedKal(transaction, viewer, kalId);
      const { userId } = await this.reader.getMilestone(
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
      await this.roster.refreshProgress(transaction, kalId, userId);
      await this.broadcaster.emitToThread(
        transaction,
        kalId,
        'milestone:deleted',
        { kalId, milestoneId },
        { authorId: userId },
      );
    });
  }

  /** In a mystery the withheld form is the default, so a member who joins at this instant cannot get the full one. */
  private async broadcastMilestone(
    transaction: Transaction,
    kal: JoinedKal,
    milestone: Milestone,
  ): Promise<void> {
    const authorId = milestone.userId;
    if (!kal.mystery) {
      return this.broadcaster.emitToThread(
        transaction,
        kal.id,
        'milestone:new',
        milestone,
        { authorId },
      );
    }
    const { userId, progress, showsSpoilers } = kalMembers;
    const members = await transaction
      .select({ userId, progress, showsSpoilers })
      .from(kalMembers)
      .where(eq(kalMembers.kalId, kal.id));
    const userIds = members
      .filter(member => !isSpoiler(kal, milestone.percent, member))
      .map(member => member.userId);
    await this.broadcaster.emitToThread(
      transaction,
      kal.id,
      'milestone:new',
      withholdSpoiler(milestone),
      {
        authorId,
        variant: { userIds, payload: milestone },
      },
    );
  }
}
