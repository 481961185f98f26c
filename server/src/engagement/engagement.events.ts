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

/** Not emitted for a retry. `authorId` may be the target's owner. */
export class CommentAddedEvent {
  constructor(
    readonly target: OwnedTarget,
    readonly commentId: string,
    readonly authorId: string,
  ) {}
}

export class CommentDeletedEvent {
  constructor(
    readonly target: OwnedTarget,
    readonly commentId: string,
  ) {}
}
