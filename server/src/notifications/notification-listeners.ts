import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { EngagementTarget } from '@woolgather/domain/engagement/targets';
import { EventBus } from '../core/event-bus.ts';
import {
  CommentAddedEvent,
  CommentDeletedEvent,
  LikeAddedEvent,
  LikeRemovedEvent,
} from '../engagement/engagement.events.ts';
import { GiftSentEvent } from '../gifts/gifts.events.ts';
import type { NotificationEvent } from './notification-event.ts';
import { Notifier } from './notifier.ts';

function getTargetReference({
  type,
  id,
}: EngagementTarget): Pick<NotificationEvent, 'projectId' | 'videoId'> {
  return type === 'project' ? { projectId: id } : { videoId: id };
}

/** Decides who is notified of each like, comment and gift. */
@Injectable()
export class NotificationListeners implements OnModuleInit {
  constructor(
    private readonly events: EventBus,
    private readonly notifier: Notifier,
  ) {}

  onModuleInit(): void {
    const { events, notifier } = this;
    events.subscribe(LikeAddedEvent, ({ target, userId }, transaction) =>
      notifier.notifyUser(transaction, target.ownerId, {
        kind: 'like',
        actorId: userId,
        occurrenceId: userId,
        ...getTargetReference(target),
      }),
    );
    events.subscribe(
      CommentAddedEvent,
      ({ target, commentId, authorId }, transaction) =>
        notifier.notifyUser(transaction, target.ownerId, {
          kind: 'comment',
          actorId: authorId,
          commentId,
          ...getTargetReference(target),
        }),
    );
    events.subscribe(
      GiftSentEvent,
      ({ giftSendId, fromId, toId, videoId }, transaction) =>
        notifier.notifyUser(transaction, toId, {
          kind: 'gift',
          actorId: fromId,
          videoId,
          giftSendId,
        }),
    );
    events.subscribe(LikeRemovedEvent, ({ target }, transaction) =>
      notifier.retractEvent(transaction, {
        kind: 'like',
        ...getTargetReference(target),
      }),
    );
    events.subscribe(
      CommentDeletedEvent,
      ({ target, commentId }, transaction) =>
        notifier.retractEvent(transaction, { kind: 'comment', commentId }, [
          target.ownerId,
        ]),
    );
  }
}
