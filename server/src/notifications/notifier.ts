import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, inArray, not, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import { isForeignKeyViolation } from '../core/database/database-errors.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { acquireLock, runTransaction } from '../core/database/transactions.ts';
import { JobQueue, type JobType } from '../core/jobs/job-queue.ts';
import { isKalMember } from '../kals/members.queries.ts';
import { kalStepReaders } from '../kals/steps.table.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { users } from '../users/users.table.ts';
import { getEventKey, type NotificationEvent } from './notification-event.ts';
import { upsertNotifications } from './notification-upsert.ts';
import { listUnreadRecipientIds } from './notifications.queries.ts';
import { notifications } from './notifications.table.ts';
import { PUSH_JOB_OPTIONS, SEND_PRIORITY_PUSHES } from './push-dispatcher.ts';

type KalEvent = NotificationEvent & { kalId: string };

const NOTIFY_KAL_MEMBERS: JobType<{ event: KalEvent; createdAt: string }> = {
  name: 'notify_kal_members',
};

const RETRACT_NOTIFICATIONS: JobType<{ key: string; userIds: string[] }> = {
  name: 'retract_notifications',
};

/** A correction concerns only the members who have opened the step. */
function isKalRecipient({ kind, kalId, stepId }: KalEvent): SQL | undefined {
  const readerIds = sql`(select ${kalStepReaders.userId} from ${kalStepReaders} where ${kalStepReaders.stepId} = ${stepId})`;
  return and(
    isKalMember(kalId),
    kind === 'clue_corrected' ? inArray(users.id, readerIds) : undefined,
  );
}

/** Stores notifications, schedules their pushes, and tells the recipients' phones. */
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
    this.jobs.registerHandler(RETRACT_NOTIFICATIONS, ({ key, userIds }) =>
      this.broadcastRetraction(key, userIds),
    );
  }

  notifyUser(
    transaction: Transaction,
    userId: string,
    event: NotificationEvent,
  ): Promise<void> {
    return this.notifyUsers(transaction, eq(users.id, userId), event);
  }

  /** `isRecipient` is a condition on `users`. */
  async notifyUsers(
    transaction: Transaction,
    isRecipient: SQL | undefined,
    event: NotificationEvent,
    createdAt: Date = this.clock.now(),
  ): Promise<void> {
    const entries = await upsertNotifications(
      transaction,
      isRecipient,
      event,
      createdAt,
    );
    if (entries.some(entry => entry.priority)) {
      await this.jobs.enqueue(
        transaction,
        SEND_PRIORITY_PUSHES,
        {},
        PUSH_JOB_OPTIONS,
      );
    }
    this.broadcaster.emitToUsers(
      transaction,
      entries.map(entry => entry.recipientId),
      'notifications:changed',
      { type: 'added', key: getEventKey(event) },
    );
  }

  /** A job writes the rows, so the caller's time does not depend on the KAL's size. Events of one key share the job. */
  notifyKalMembers(transaction: Transaction, event: KalEvent): Promise<void> {
    return this.jobs.enqueue(
      transaction,
      NOTIFY_KAL_MEMBERS,
      { event, createdAt: this.clock.now().toISOString() },
      { ...PUSH_JOB_OPTIONS, key: `notify:${getEventKey(event)}` },
    );
  }

  /**
   * Tells the recipients' phones that `event` was undone. Reads leave it out without this call. Pass `userIds` when
   * the entries go with a deleted record.
   */
  retractEvent(
    transaction: Transaction,
    event: NotificationEvent,
    userIds: string[] = [],
  ): Promise<void> {
    const key = getEventKey(event);
    return this.jobs.enqueue(
      transaction,
      RETRACT_NOTIFICATIONS,
      { key, userIds },
      { ...PUSH_JOB_OPTIONS, key: `retract:${key}` },
    );
  }

  private async fanOutToMembers(
    event: KalEvent,
    createdAt: Date,
  ): Promise<void> {
    try {
      await runTransaction(this.database, async transaction => {
        await acquireLock(transaction, getEventKey(event));
        await this.notifyUsers(
          transaction,
          isKalRecipient(event),
          event,
          createdAt,
        );
      });
    } catch (error) {
      // A violation means that the step or the actor was deleted while the job waited.
      if (!isForeignKeyViolation(error)) {
        throw error;
      }
    }
  }

  private broadcastRetraction(key: string, userIds: string[]): Promise<void> {
    return runTransaction(this.database, async transaction => {
      await acquireLock(transaction, key);
      const hasKey = eq(notifications.eventKey, key);
      const entries = await transaction
        .select({ id: notifications.recipientId })
        .from(notifications)
        .where(hasKey);
      const unreadIds = new Set(await listUnreadRecipientIds(transaction, key));
      const clearedIds = [...userIds, ...entries.map(entry => entry.id)].filter(
        id => !unreadIds.has(id),
      );
      await transaction
        .update(notifications)
        .set({ retracted: true })
        .where(
          and(
            hasKey,
            not(notifications.read),
            not(notifications.retracted),
            sql`${notifications.recipientId} = any(${sql.param(clearedIds)})`,
          ),
        );
      for (const isUnread of [true, false]) {
        this.broadcaster.emitToUsers(
          transaction,
          isUnread ? [...unreadIds] : clearedIds,
          'notifications:changed',
          { type: 'retracted', key, isUnread },
        );
      }
    });
  }
}
