import { Injectable } from '@nestjs/common';
import type { LikeState } from '@woolgather/domain/engagement/records';
import type { EngagementTarget } from '@woolgather/domain/engagement/targets';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { EventBus } from '../core/event-bus.ts';
import { EngagementTargets } from './engagement-targets.ts';
import { LikeAddedEvent, LikeRemovedEvent } from './engagement.events.ts';
import { hasTarget } from './engagement.queries.ts';
import { likes } from './engagement.table.ts';

@Injectable()
export class LikesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly targets: EngagementTargets,
  ) {}

  addLike(viewer: Viewer, target: EngagementTarget): Promise<LikeState> {
    return this.setLiked(viewer.id, target, true);
  }

  removeLike(viewer: Viewer, target: EngagementTarget): Promise<LikeState> {
    return this.setLiked(viewer.id, target, false);
  }

  private setLiked(
    userId: string,
    target: EngagementTarget,
    liked: boolean,
  ): Promise<LikeState> {
    return runTransaction(this.database, async transaction => {
      await this.targets.assertVisible(transaction, userId, target);
      const { likeCount, ...ownedTarget } = await this.targets.lockTarget(
        transaction,
        target,
      );
      const { rowCount } = liked
        ? await transaction
            .insert(likes)
            .values({
              userId,
              targetType: target.type,
              targetId: target.id,
              createdAt: this.clock.now(),
            })
            .onConflictDoNothing()
        : await transaction
            .delete(likes)
            .where(and(hasTarget(likes, target), eq(likes.userId, userId)));
      if (rowCount === 0) {
        return { liked, likeCount };
      }
      const change = liked ? 1 : -1;
      await this.targets.changeCounter(transaction, ownedTarget, {
        counterName: 'likeCount',
        userId,
        change,
      });
      await this.events.emit(
        transaction,
        liked
          ? new LikeAddedEvent(ownedTarget, userId)
          : new LikeRemovedEvent(ownedTarget),
      );
      return { liked, likeCount: likeCount + change };
    });
  }
}
