import { Injectable, type OnModuleInit } from '@nestjs/common';
import { CATEGORIES_BY_KIND } from '@woolgather/domain/notifications/kinds';
import type { PushContent } from '@woolgather/domain/notifications/push';
import { addMinutes } from 'date-fns/addMinutes';
import { subHours } from 'date-fns/subHours';
import {
  and,
  eq,
  inArray,
  isNotNull,
  lte,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { acquireLock, runTransaction } from '../core/database/transactions.ts';
import {
  JobQueue,
  type JobOptions,
  type JobType,
} from '../core/jobs/job-queue.ts';
import { PushService } from '../push/push.service.ts';
import { isUnread } from './notification-conditions.ts';
import { createDigestPush, createSinglePush } from './notification-text.ts';
import {
  listOptOuts,
  selectVisibleNotifications,
  type NotificationRow,
} from './notifications.queries.ts';
import { notifications } from './notifications.table.ts';

export const SEND_PRIORITY_PUSHES: JobType<object> = {
  name: 'send_priority_pushes',
};

/** Runs ahead of every ordinary job. */
export const PUSH_JOB_OPTIONS: JobOptions = { priority: -10, maxAttempts: 8 };

const BATCH_SIZE = 200;
const RETRY_DELAY_MINUTES = 5;
const MAX_RETRY_HOURS = 6;

interface Delivery {
  userId: string;
  content: PushContent;
  rows: NotificationRow[];
}

/** Passes one parameter, since a digest batch has no bound on its rows. */
function hasIdIn(ids: string[]): SQL {
  return sql`${notifications.id} = any(${sql.param(ids)})`;
}

function createPriorityDeliveries(rows: NotificationRow[]): Delivery[] {
  return rows
    .map(row => ({
      userId: row.recipientId,
      content: createSinglePush(row, 'high'),
      rows: [row],
    }))
    .reverse();
}

function createDigestDeliveries(allRows: NotificationRow[]): Delivery[] {
  return [...new Set(allRows.map(row => row.recipientId))].map(userId => {
    const rows = allRows.filter(row => row.recipientId === userId);
    return { userId, content: createDigestPush(rows), rows };
  });
}

/** Pushes priority notifications singly from a job, and the others as digests from a sweep, so neither waits for the other. */
@Injectable()
export class PushDispatcher implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobQueue,
    private readonly push: PushService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(SEND_PRIORITY_PUSHES, () =>
      this.sendDuePushes(true),
    );
    this.jobs.registerSweep('retry_priority_pushes', () =>
      this.sendDuePushes(true),
    );
    this.jobs.registerSweep('send_digests', () => this.sendDuePushes(false));
  }

  private async sendDuePushes(isPriority: boolean): Promise<void> {
    let ids = await this.claimBatch(isPriority);
    while (ids.length > 0) {
      await this.sendBatch(ids, isPriority);
      ids = await this.claimBatch(isPriority);
    }
  }

  /** Postpones the claimed rows, so that other workers skip them and a crash or a failed send leads to a retry. */
  private claimBatch(isPriority: boolean): Promise<string[]> {
    const now = this.clock.now();
    const isInQueue = eq(notifications.priority, isPriority);
    // A digest takes all of its recipient's waiting rows, so the next one is a full interval away.
    const batchColumn = isPriority
      ? notifications.id
      : notifications.recipientId;
    return runTransaction(this.database, async transaction => {
      await acquireLock(transaction, `push-queue:${isPriority}`);
      const dueKeys = transaction
        .select({ key: batchColumn })
        .from(notifications)
        .where(and(isInQueue, lte(notifications.pushDueAt, now)))
        .orderBy(notifications.pushDueAt)
        .limit(BATCH_SIZE);
      const claimableIds = transaction
        .select({ id: notifications.id })
        .from(notifications)
        .where(
          and(
            isInQueue,
            not(notifications.read),
            isNotNull(notifications.pushDueAt),
            inArray(batchColumn, dueKeys),
          ),
        )
        .for('update', { skipLocked: true });
      const rows = await transaction
        .update(notifications)
        .set({ pushDueAt: addMinutes(now, RETRY_DELAY_MINUTES) })
        .where(inArray(notifications.id, claimableIds))
        .returning({ id: notifications.id });
      return rows.map(row => row.id);
    });
  }

  private async sendBatch(ids: string[], isPriority: boolean): Promise<void> {
    const rows = await this.listPushableRows(ids);
    const failedDeliveries = await this.push.sendToUsers(
      isPriority
        ? createPriorityDeliveries(rows)
        : createDigestDeliveries(rows),
    );
    const retryCutoff = subHours(this.clock.now(), MAX_RETRY_HOURS);
    const retriedIds = new Set(
      failedDeliveries
        .flatMap(delivery => delivery.rows)
        .filter(row => row.createdAt > retryCutoff)
        .map(row => row.id),
    );
    await this.database
      .update(notifications)
      .set({ pushDueAt: null })
      .where(hasIdIn(ids.filter(id => !retriedIds.has(id))));
  }

  /** Drops what was read, undone, hidden, blocked, muted or switched off while it waited. */
  private async listPushableRows(ids: string[]): Promise<NotificationRow[]> {
    const rows = await selectVisibleNotifications(
      this.database,
      notifications.recipientId,
      and(hasIdIn(ids), isUnread),
      ids.length,
    );
    const optOuts = await listOptOuts(this.database, [
      ...new Set(rows.map(row => row.recipientId)),
    ]);
    return rows.filter(
      row =>
        !row.isKalMuted &&
        !optOuts.some(
          ({ userId, category }) =>
            userId === row.recipientId &&
            category === CATEGORIES_BY_KIND[row.kind],
        ),
    );
  }
}
