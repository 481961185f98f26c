import { Injectable, type OnModuleInit } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { ContentVisibilityChangedEvent } from '../blocks/content.events.ts';
import type { Transaction } from '../core/database/database.ts';
import { EventBus } from '../core/event-bus.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { KalBroadcaster } from './kal-broadcaster.ts';
import { isMembership } from './members.queries.ts';
import { kalMembers } from './members.table.ts';
import { milestones } from './milestones.table.ts';
import { kalSteps } from './steps.table.ts';

/** Updates members' open screens when moderation hides or restores part of a KAL. */
@Injectable()
export class KalModerationListener implements OnModuleInit {
  constructor(
    private readonly events: EventBus,
    private readonly broadcaster: Broadcaster,
    private readonly kalBroadcaster: KalBroadcaster,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(
      ContentVisibilityChangedEvent,
      async ({ targetType, targetId, hidden }, transaction) => {
        if (targetType === 'kal') {
          await this.broadcaster.emitToThread(
            transaction,
            targetId,
            'kal:updated',
            { kalId: targetId, isStale: true },
          );
        } else if (targetType === 'step') {
          await this.broadcastStep(transaction, targetId);
        } else if (targetType === 'milestone' && hidden) {
          await this.broadcastMilestoneRemoval(transaction, targetId);
        }
      },
    );
  }

  private async broadcastStep(
    transaction: Transaction,
    stepId: string,
  ): Promise<void> {
    const [step] = await transaction
      .select({ kalId: kalSteps.kalId })
      .from(kalSteps)
      .where(eq(kalSteps.id, stepId));
    if (step) {
      await this.kalBroadcaster.broadcastDetails(transaction, step.kalId, {
        stepIds: [stepId],
      });
    }
  }

  private async broadcastMilestoneRemoval(
    transaction: Transaction,
    milestoneId: string,
  ): Promise<void> {
    const { kalId, userId, progress } = kalMembers;
    const [author] = await transaction
      .select({ kalId, userId, progress })
      .from(milestones)
      .innerJoin(kalMembers, isMembership(milestones.kalId, milestones.userId))
      .where(eq(milestones.id, milestoneId));
    if (author) {
      await this.broadcaster.emitToThread(
        transaction,
        author.kalId,
        'milestone:deleted',
        { ...author, milestoneId },
        { authorId: author.userId },
      );
    }
  }
}
