import { Injectable, type OnModuleInit } from '@nestjs/common';
import { listMentionedUsernames } from '@woolgather/domain/users/mentions';
import { and, eq, inArray, notInArray, sql } from 'drizzle-orm';
import { isUserVisible } from '../blocks/visibility.ts';
import type { Transaction } from '../core/database/database.ts';
import { EventBus } from '../core/event-bus.ts';
import {
  CommentAddedEvent,
  CommentDeletingEvent,
} from '../engagement/engagement.events.ts';
import { users } from '../users/users.table.ts';
import { getTargetReference } from './notification-event.ts';
import { notifications } from './notifications.table.ts';
import { Notifier } from './notifier.ts';

/** Decides who is notified of a comment. */
@Injectable()
export class CommentNotificationListeners implements OnModuleInit {
  constructor(
    private readonly events: EventBus,
    private readonly notifier: Notifier,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(CommentAddedEvent, (event, transaction) =>
      this.notifyOfComment(transaction, event),
    );
    this.events.subscribe(CommentDeletingEvent, ({ commentId }, transaction) =>
      this.retractComment(transaction, commentId),
    );
  }

  /** Each member is told once: of a reply to them, or else of a comment on their work, or else of a mention. */
  private async notifyOfComment(
    transaction: Transaction,
    { target, comment: { id, authorId, body, replyTo } }: CommentAddedEvent,
  ): Promise<void> {
    const { ownerId } = target;
    const references = {
      actorId: authorId,
      commentId: id,
      ...getTargetReference(target),
    };
    // A block works both ways, so these are the users who may see the target.
    const canSeeTarget = isUserVisible(ownerId);
    const usernames = listMentionedUsernames(body);

    if (replyTo) {
      await this.notifier.notifyUsers(
        transaction,
        and(eq(users.id, replyTo.authorId), canSeeTarget),
        { kind: 'reply', ...references },
      );
    }
    if (replyTo?.authorId !== ownerId) {
      await this.notifier.notifyUser(transaction, ownerId, {
        kind: 'comment',
        ...references,
      });
    }
    if (usernames.length > 0) {
      await this.notifier.notifyUsers(
        transaction,
        and(
          inArray(sql`lower(${users.username})`, usernames),
          notInArray(
            users.id,
            replyTo ? [ownerId, replyTo.authorId] : [ownerId],
          ),
          canSeeTarget,
        ),
        { kind: 'mention', ...references },
      );
    }
  }

  private async retractComment(
    transaction: Transaction,
    commentId: string,
  ): Promise<void> {
    const groups = await transaction
      .select({
        kind: notifications.kind,
        userIds: sql<string[]>`json_agg(${notifications.recipientId})`,
      })
      .from(notifications)
      .where(eq(notifications.commentId, commentId))
      .groupBy(notifications.kind);
    for (const { kind, userIds } of groups) {
      await this.notifier.retractEvent(
        transaction,
        { kind, commentId },
        userIds,
      );
    }
  }
}
