import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { UnreadCount } from '@woolgather/domain/chat/records';
import { MAX_UNREAD_COUNT } from '@woolgather/domain/chat/threads';
import type {
  NotificationRecord,
  NotificationSettings,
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
import { describeNotification } from './notification-text.ts';
import {
  listOptOuts,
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

  async getUnreadCount(viewer: Viewer): Promise<UnreadCount> {
    const rows = await selectVisibleNotifications(
      this.database,
      viewer.id,
      not(notifications.read),
      MAX_UNREAD_COUNT,
    )
      .prepare('notifications_unread')
      .execute();
    return { unreadCount: rows.length };
  }

  async markRead(viewer: Viewer, through: Date): Promise<void> {
    await runTransaction(this.database, async transaction => {
      await transaction
        .update(notifications)
        .set({ read: true, pushDueAt: null })
        .where(
          and(
            eq(notifications.recipientId, viewer.id),
            not(notifications.read),
            lte(notifications.createdAt, through),
          ),
        );
      this.broadcaster.emitToUsers(
        transaction,
        [viewer.id],
        'notifications:changed',
        null,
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
    return {
      ...describeNotification(row),
      id: row.id,
      kind: row.kind,
      actor: row.actor && toUserSummary(row.actor, this.mediaUrls),
      thumbUrl: this.mediaUrls.getOptionalThumbnailUrl(row.photoKey),
      read: row.read,
      createdAt: row.createdAt.toISOString(),
    };
  }
}
