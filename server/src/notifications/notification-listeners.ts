import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { EngagementTarget } from '@woolgather/domain/engagement/targets';
import { EventBus } from '../core/event-bus.ts';
import {
  CommentAddedEvent,
  LikeAddedEvent,
} from '../engagement/engagement.events.ts';
import { GiftSentEvent } from '../gifts/gifts.events.ts';
import {
  KalAnnouncementPinnedEvent,
  KalEndedEvent,
  KalHostChangedEvent,
  KalMemberFinishedEvent,
  KalStartedEvent,
  KalStepReleasedEvent,
  MilestoneCheeredEvent,
} from '../kals/kals.events.ts';
import { Notifier, type NotificationEvent } from './notifier.ts';

function getTargetReference({
  type,
  id,
}: EngagementTarget): Pick<NotificationEvent, 'projectId' | 'videoId'> {
  return type === 'project' ? { projectId: id } : { videoId: id };
}

/** Decides who is notified of each event. */
@Injectable()
export class NotificationListeners implements OnModuleInit {
  constructor(
    private readonly events: EventBus,
    private readonly notifier: Notifier,
  ) {}

  onModuleInit(): void {
    this.subscribeToPersonalEvents();
    this.subscribeToGroupEvents();
  }

  private subscribeToPersonalEvents(): void {
    const { events, notifier } = this;
    events.subscribe(LikeAddedEvent, ({ target, userId }, transaction) =>
      notifier.notifyUser(transaction, target.ownerId, {
        kind: 'like',
        actorId: userId,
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
    events.subscribe(
      MilestoneCheeredEvent,
      ({ kalId, actorId, milestoneId, authorId }, transaction) =>
        notifier.notifyUser(transaction, authorId, {
          kind: 'cheer',
          kalId,
          actorId,
          milestoneId,
        }),
    );
    events.subscribe(KalHostChangedEvent, ({ kalId, hostId }, transaction) =>
      notifier.notifyUser(transaction, hostId, {
        kind: 'kal_host',
        kalId,
        occurrenceId: randomUUID(),
      }),
    );
  }

  private subscribeToGroupEvents(): void {
    const { events, notifier } = this;
    events.subscribe(
      KalAnnouncementPinnedEvent,
      ({ kalId, actorId }, transaction) =>
        notifier.notifyKalMembers(transaction, {
          kind: 'announcement',
          kalId,
          actorId,
          occurrenceId: randomUUID(),
        }),
    );
    events.subscribe(KalStepReleasedEvent, ({ kalId, stepId }, transaction) =>
      notifier.notifyKalMembers(transaction, {
        kind: 'clue',
        kalId,
        stepId,
        occurrenceId: randomUUID(),
      }),
    );
    events.subscribe(
      KalMemberFinishedEvent,
      ({ kalId, actorId }, transaction) =>
        notifier.notifyKalMembers(transaction, {
          kind: 'finisher',
          kalId,
          actorId,
        }),
    );
    events.subscribe(KalStartedEvent, ({ kalId }, transaction) =>
      notifier.notifyKalMembers(transaction, {
        kind: 'kal_started',
        kalId,
        occurrenceId: randomUUID(),
      }),
    );
    events.subscribe(KalEndedEvent, ({ kalId, actorId }, transaction) =>
      notifier.notifyKalMembers(transaction, {
        kind: 'kal_ended',
        kalId,
        actorId,
      }),
    );
  }
}
