import { hash } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  DIGEST_INTERVAL_MINUTES,
  type NotificationKind,
} from '@woolgather/domain/notifications/kinds';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { isUserActive, isUserVisible } from '../blocks/visibility.ts';
import { Clock } from '../core/clock.ts';
import { isForeignKeyViolation } from '../core/database/database-errors.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { JobQueue, type JobType } from '../core/jobs/job-queue.ts';
import { kalMembers } from '../kals/members.table.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { users } from '../users/users.table.ts';
import { notifications } from './notifications.table.ts';
import { PUSH_JOB_OPTIONS, SEND_PRIORITY_PUSHES } from './push-dispatcher.ts';

export interface NotificationEvent {
  kind: NotificationKind;
  /** Is never notified, and nor is anyone with a block to or from them. */
  actorId?: string | null;
  projectId?: string;
  videoId?: string;
  giftSendId?: string;
  commentId?: string;
  kalId?: string;
  stepId?: string;
  milestoneId?: string;
  /** Tells apart events whose other fields are equal. Without it, only the first of them notifies. */
  occurrenceId?: string;
}

type KalEvent = NotificationEvent & { kalId: string };

const NOTIFY_KAL_MEMBERS: JobType<{ event: KalEvent; createdAt: string }> = {
  name: 'notify_kal_members',
};

/** Sorted, so that the key does not depend on the order of the event's fields. */
function getEventKey({ kind, ...references }: NotificationEvent): string {
  return hash(
    'sha1',
    [kind, ...Object.values(references).sort()].join(),
    'base64url',
  );
}

/** Stores notifications and schedules their pushes. */
@Injectable()
export class Notifier implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobQueue,
    private readonly broadcaster: Broadcaster,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(NOTIFY_KAL_MEMBERS, ({ event, createdAt }) =>
      this.fanOutToMembers(event, new Date(createdAt)),
    );
  }

  async notifyUser(
    transaction: Transaction,
    userId: string,
    event: NotificationEvent,
  ): Promise<void> {
    if (
      await this.insertRows(
        transaction,
        eq(users.id, userId),
        event,
        this.clock.now(),
      )
    ) {
      this.broadcaster.emitToUsers(
        transaction,
        [userId],
        'notifications:changed',
        null,
      );
    }
  }

  /** A job writes the rows, so the caller's time does not depend on the KAL's size. */
  notifyKalMembers(transaction: Transaction, event: KalEvent): Promise<void> {
    return this.jobs.enqueue(
      transaction,
      NOTIFY_KAL_MEMBERS,
      { event, createdAt: this.clock.now().toISOString() },
      PUSH_JOB_OPTIONS,
    );
  }

  private async fanOutToMembers(
    event: KalEvent,
    createdAt: Date,
  ): Promise<void> {
    const memberIds = this.database
      .select({ id: kalMembers.userId })
      .from(kalMembers)
      .where(eq(kalMembers.kalId, event.kalId));
    try {
      await runTransaction(this.database, async transaction => {
        if (
          await this.insertRows(
            transaction,
            inArray(users.id, memberIds),
            event,
            createdAt,
          )
        ) {
          await this.broadcaster.emitToThread(
            transaction,
            event.kalId,
            'notifications:changed',
            null,
            {
              authorId: event.actorId ?? undefined,
            },
          );
        }
      });
    } catch (error) {
      // A violation means that the step or the actor was deleted while the job waited.
      if (!isForeignKeyViolation(error)) {
        throw error;
      }
    }
  }

  /** Inserts a row for each user who matches `isRecipient`. Returns whether any row was new. */
  private async insertRows(
    transaction: Transaction,
    isRecipient: SQL,
    event: NotificationEvent,
    createdAt: Date,
  ): Promise<boolean> {
    const {
      kind,
      actorId = null,
      projectId = null,
      videoId = null,
      giftSendId = null,
      commentId = null,
      kalId = null,
      stepId = null,
      milestoneId = null,
    } = event;
    const isEligible = actorId
      ? and(ne(users.id, actorId), isUserVisible(actorId))
      : isUserActive();
    const hasPriority = sql`coalesce(${users.premiumUntil} > ${createdAt}, false)`;
    const digestDueAt = addMinutes(createdAt, DIGEST_INTERVAL_MINUTES);
    const { rows } = await transaction.execute<{ priority: boolean }>(sql`
      insert into ${notifications} (
        recipient_id, kind, event_key, actor_id, project_id, comment_id, kal_id, step_id, milestone_id,
        video_id, gift_send_id, created_at, priority, push_due_at)
      select
        ${users.id}, ${kind}, ${getEventKey(event)}, ${actorId}, ${projectId}, ${commentId}, ${kalId}, ${stepId},
        ${milestoneId}, ${videoId}, ${giftSendId}, ${createdAt}, ${hasPriority},
        case when ${hasPriority} then ${createdAt}::timestamptz else ${digestDueAt} end
      from ${users} where ${and(isRecipient, isEligible)}
      on conflict do nothing
      returning priority`);
    if (rows.some(row => row.priority)) {
      await this.jobs.enqueue(
        transaction,
        SEND_PRIORITY_PUSHES,
        {},
        PUSH_JOB_OPTIONS,
      );
    }
    return rows.length > 0;
  }
}
