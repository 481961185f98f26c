import { Injectable, type OnModuleInit } from '@nestjs/common';
import { EventBus } from '../core/event-bus.ts';
import {
  LikeAddedEvent,
  LikeRemovedEvent,
} from '../engagement/engagement.events.ts';
import { GiftSentEvent } from '../gifts/gifts.events.ts';
import { getTargetReference } from './notification-event.ts';
import { Notifier } from './notifier.ts';

/** Decides who is notified of each like and gift. */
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
  }
}
