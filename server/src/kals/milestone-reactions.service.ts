import { Injectable } from '@nestjs/common';
import type { Milestone } from '@woolgather/domain/kals/records';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { EventBus } from '../core/event-bus.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { CrowdBroadcaster } from './crowd-broadcaster.ts';
import { assertWritable, KalAccess } from './kal-access.ts';
import {
  MilestoneCheeredEvent,
  MilestoneCheersRemovedEvent,
} from './kals.events.ts';
import { MilestoneReader } from './milestone-reader.ts';
import { milestoneCheers, milestoneReveals } from './milestones.table.ts';

/** Cheering a milestone and revealing a spoiler. Neither changes progress, so neither takes the KAL's lock. */
@Injectable()
export class MilestoneReactionsService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly broadcaster: Broadcaster,
    private readonly crowd: CrowdBroadcaster,
    private readonly access: KalAccess,
    private readonly reader: MilestoneReader,
  ) {}

  setCheered(
    viewer: Viewer,
    kalId: string,
    milestoneId: string,
    cheered: boolean,
  ): Promise<void> {
    return runTransaction(this.database, async transaction => {
      const kal = await this.access.getJoinedKal(transaction, viewer, kalId);
      const milestone = await this.reader.getMilestone(
        transaction,
        kal,
        milestoneId,
      );
      assertWritable(kal, viewer);
      const userId = viewer.id;
      const { rowCount } = cheered
        ? await transaction
            .insert(milestoneCheers)
            .values({ milestoneId, userId, createdAt: this.clock.now() })
            .onConflictDoNothing()
        : await transaction
            .delete(milestoneCheers)
            .where(
              and(
                eq(milestoneCheers.milestoneId, milestoneId),
                eq(milestoneCheers.userId, userId),
              ),
            );
      if (!rowCount) {
        return;
      }
      this.crowd.scheduleRound(transaction, kalId, {
        kind: 'cheer',
        emit: round =>
          this.broadcaster.emitToThread(
            round,
            kalId,
            'milestone:cheer',
            { kalId, milestoneId, userId, cheered },
            { authorId: userId },
          ),
      });
      const authorId = milestone.userId;
      await this.events.emit(
        transaction,
        cheered
          ? new MilestoneCheeredEvent(kalId, userId, milestoneId, authorId)
          : new MilestoneCheersRemovedEvent(milestoneId, authorId),
      );
    });
  }

  revealSpoiler(
    viewer: Viewer,
    kalId: string,
    milestoneId: string,
  ): Promise<Milestone> {
    return runTransaction(this.database, async transaction => {
      const kal = await this.access.getJoinedKal(transaction, viewer, kalId);
      const milestone = await this.reader.getMilestone(
        transaction,
        kal,
        milestoneId,
      );
      if (!milestone.spoiler) {
        return milestone;
      }
      await transaction
        .insert(milestoneReveals)
        .values({ milestoneId, userId: viewer.id })
        .onConflictDoNothing();
      return this.reader.getMilestone(transaction, kal, milestoneId);
    });
  }
}
