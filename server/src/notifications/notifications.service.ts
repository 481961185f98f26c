import { Injectable, type OnModuleInit } from '@nestjs/common';
import type {
  NotificationRecord,
  NotificationSettings,
  UnreadActivity,
} from '@woolgather/domain/notifications/records';
import type { ChangeNotificationSettingRequest } from '@woolgather/domain/notifications/requests';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import { subDays } from 'date-fns/subDays';
import { and, eq, lt, lte, not } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { JobQueue } from '../core/jobs/job-queue.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { toUserSummary } from '../users/user-mappers.ts';
import { selectRowActorGroup } from './actor-groups.ts';
import { selectHappenedAt } from './notification-conditions.ts';
import { describeNotification } from './notification-text.ts';
import {
  listOptOuts,
  listUnreadKeys,
  selectVisibleNotifications,
  type NotificationRow,
} from './notifications.queries.ts';
import { notificationOptOuts, notifications } from './notifications.table.ts';

const RETENTION_DAYS = 90;

@Injectable()
export class NotificationsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobQueue,
    private readonly mediaUrls: MediaUrls,
    private readonly broadcaster: Broadcaster,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSweep('delete_old_notifications', async () => {
      await this.database
        .delete(notifications)
        .where(
          lt(
            notifications.createdAt,
            subDays(this.clock.now(), RETENTION_DAYS),
          ),
        );
    });
  }

  async listNotifications(
    viewer: Viewer,
    query: PageQuery,
  ): Promise<Page<NotificationRecord>> {
    const keyset = createTimeKeyset(notifications, query);
    const rows = await selectVisibleNotifications(
      this.database,
      viewer.id,
      keyset.condition,
      keyset.fetchCount,
    )
      .prepare(
        query.cursor ? 'notifications_next_page' : 'notifications_first_page',
      )
      .execute();
    return mapPage(keyset.toPage(rows), row => this.toRecord(row));
  }

  async getUnreadActivity(viewer: Viewer): Promise<UnreadActivity> {
    return { unreadKeys: await listUnreadKeys(this.database, viewer.id) };
  }

  async markRead(viewer: Viewer, through: Date): Promise<void> {
    await runTransaction(this.database, async transaction => {
      await transaction
        .update(notifications)
        .set({
          read: true,
          readThrough: this.clock.now(),
          retracted: false,
          pushDueAt: null,
        })
        .where(
          and(
            eq(notifications.recipientId, viewer.id),
            not(notifications.read),
            lte(selectHappenedAt(selectRowActorGroup(1)), through),
          ),
        );
      this.broadcaster.emitToUsers(
        transaction,
        [viewer.id],
        'notifications:changed',
        {
          type: 'read',
          unreadKeys: await listUnreadKeys(transaction, viewer.id),
        },
      );
    });
  }

  async getSettings(viewer: Viewer): Promise<NotificationSettings> {
    const optOuts = await listOptOuts(this.database, [viewer.id]);
    return { disabledCategories: optOuts.map(optOut => optOut.category) };
  }

  async changeSetting(
    viewer: Viewer,
    { category, enabled }: ChangeNotificationSettingRequest,
  ): Promise<void> {
    if (enabled) {
      await this.database
        .delete(notificationOptOuts)
        .where(
          and(
            eq(notificationOptOuts.userId, viewer.id),
            eq(notificationOptOuts.category, category),
          ),
        );
    } else {
      await this.database
        .insert(notificationOptOuts)
        .values({ userId: viewer.id, category })
        .onConflictDoNothing();
    }
  }

  private toRecord(row: NotificationRow): NotificationRecord {
    const actor = row.actorGroup?.latest ?? row.actor;
    return {
      ...describeNotification(row),
      id: row.id,
      key: row.key,
      kind: row.kind,
      actor: actor && toUserSummary(actor, this.mediaUrls),
      thumbUrl: this.mediaUrls.getOptionalThumbnailUrl(row.photoKey),
      read: row.read,
      createdAt: row.happenedAt.toISOString(),
    };
  }
}
