import type { Comment } from '@woolgather/domain/engagement/records';
import type { EngagementTarget } from '@woolgather/domain/engagement/targets';

export interface OwnedTarget extends EngagementTarget {
  ownerId: string;
}

/** Not emitted for a repeated like. `userId` may be the target's owner. */
export class LikeAddedEvent {
  constructor(
    readonly target: OwnedTarget,
    readonly userId: string,
  ) {}
}

export class LikeRemovedEvent {
  constructor(readonly target: OwnedTarget) {}
}

/** Not emitted for a retry. The author may be the target's owner. */
export class CommentAddedEvent {
  constructor(
    readonly target: OwnedTarget,
    readonly comment: Comment,
  ) {}
}

/** The comment's row is about to be removed. */
export class CommentDeletingEvent {
  constructor(readonly commentId: string) {}
}
