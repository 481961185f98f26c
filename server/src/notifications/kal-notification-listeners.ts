import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Message } from '@woolgather/domain/chat/records';
import { listMentionedUsernames } from '@woolgather/domain/users/mentions';
import { and, eq, inArray, ne, sql } from 'drizzle-orm';
import { MessageDeletedEvent, MessageSentEvent } from '../chat/chat.events.ts';
import type { Transaction } from '../core/database/database.ts';
import { EventBus } from '../core/event-bus.ts';
import {
  KalAnnouncementPinnedEvent,
  KalAnnouncementUnpinnedEvent,
  KalEndedEvent,
  KalEndingEvent,
  KalFinishRemovedEvent,
  KalHostChangedEvent,
  KalMemberFinishedEvent,
  KalPrizeDrawnEvent,
  KalStartedEvent,
  KalStepCorrectedEvent,
  KalStepReleasedEvent,
  MilestoneCheeredEvent,
  MilestoneCheersRemovedEvent,
} from '../kals/kals.events.ts';
import { isKalMember } from '../kals/members.queries.ts';
import { users } from '../users/users.table.ts';
import { Notifier } from './notifier.ts';

/** Decides who is notified of each event in a KAL. */
@Injectable()
export class KalNotificationListeners implements OnModuleInit {
  constructor(
    private readonly events: EventBus,
    private readonly notifier: Notifier,
  ) {}

  onModuleInit(): void {
    this.subscribeToPersonalEvents();
    this.subscribeToGroupEvents();
    this.subscribeToRetractions();
  }

  private subscribeToPersonalEvents(): void {
    const { events, notifier } = this;
    events.subscribe(
      MilestoneCheeredEvent,
      ({ authorId, ...references }, transaction) =>
        notifier.notifyUser(transaction, authorId, {
          kind: 'cheer',
          ...references,
          occurrenceId: references.actorId,
        }),
    );
    events.subscribe(
      KalHostChangedEvent,
      async ({ kalId, hostId, blockerIds }, transaction) => {
        const event = { kalId, occurrenceId: randomUUID() };
        await notifier.notifyUser(transaction, hostId, {
          kind: 'kal_host',
          ...event,
        });
        await notifier.notifyUsers(transaction, inArray(users.id, blockerIds), {
          kind: 'kal_paused',
          ...event,
        });
      },
    );
    events.subscribe(KalEndingEvent, ({ kalId, hostId }, transaction) =>
      notifier.notifyUser(transaction, hostId, {
        kind: 'kal_ending',
        kalId,
        occurrenceId: randomUUID(),
      }),
    );
    events.subscribe(MessageSentEvent, ({ message }, transaction) =>
      this.notifyOfMessage(transaction, message),
    );
  }

  private subscribeToGroupEvents(): void {
    const kindsByEventClass = [
      [KalAnnouncementPinnedEvent, 'announcement'],
      [KalStepReleasedEvent, 'clue'],
      [KalStepCorrectedEvent, 'clue_corrected'],
      [KalMemberFinishedEvent, 'finisher'],
      [KalPrizeDrawnEvent, 'prize'],
      [KalStartedEvent, 'kal_started'],
      [KalEndedEvent, 'kal_ended'],
    ] as const;
    for (const [eventClass, kind] of kindsByEventClass) {
      this.events.subscribe<{ kalId: string }>(
        eventClass,
        (references, transaction) =>
          this.notifier.notifyKalMembers(transaction, {
            kind,
            ...references,
            occurrenceId: randomUUID(),
          }),
      );
    }
  }

  private subscribeToRetractions(): void {
    const { events, notifier } = this;
    events.subscribe(KalFinishRemovedEvent, ({ kalId }, transaction) =>
      notifier.retractEvent(transaction, { kind: 'finisher', kalId }),
    );
    events.subscribe(KalAnnouncementUnpinnedEvent, ({ kalId }, transaction) =>
      notifier.retractEvent(transaction, { kind: 'announcement', kalId }),
    );
    events.subscribe(
      MilestoneCheersRemovedEvent,
      ({ milestoneId, authorId }, transaction) =>
        notifier.retractEvent(transaction, { kind: 'cheer', milestoneId }, [
          authorId,
        ]),
    );
    for (const kind of ['reply', 'mention'] as const) {
      events.subscribe(MessageDeletedEvent, ({ messageId }, transaction) =>
        notifier.retractEvent(transaction, { kind, messageId }),
      );
    }
  }

  /** A member who is both replied to and mentioned is told of the reply. */
  private async notifyOfMessage(
    transaction: Transaction,
    { id, kalId, senderId, body, replyTo }: Message,
  ): Promise<void> {
    if (!kalId) {
      return;
    }
    const references = { kalId, messageId: id, actorId: senderId };
    const usernames = listMentionedUsernames(body);
    if (replyTo) {
      await this.notifier.notifyUsers(
        transaction,
        and(isKalMember(kalId), eq(users.id, replyTo.sender.id)),
        { kind: 'reply', ...references },
      );
    }
    if (usernames.length > 0) {
      await this.notifier.notifyUsers(
        transaction,
        and(
          isKalMember(kalId),
          inArray(sql`lower(${users.username})`, usernames),
          replyTo ? ne(users.id, replyTo.sender.id) : undefined,
        ),
        { kind: 'mention', ...references },
      );
    }
  }
}
