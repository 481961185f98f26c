import { Body, Controller, Get, Patch, Put, Query } from '@nestjs/common';
import {
  unreadCountSchema,
  type UnreadCount,
} from '@woolgather/domain/chat/records';
import {
  notificationSchema,
  notificationSettingsSchema,
  unreadActivitySchema,
  type NotificationRecord,
  type NotificationSettings,
  type UnreadActivity,
} from '@woolgather/domain/notifications/records';
import {
  changeNotificationSettingSchema,
  readNotificationsSchema,
  type ChangeNotificationSettingRequest,
  type ReadNotificationsRequest,
} from '@woolgather/domain/notifications/requests';
import {
  definePage,
  pageQuerySchema,
  type Page,
  type PageQuery,
} from '@woolgather/domain/pagination';
import {
  Access,
  CurrentViewer,
  RateLimited,
} from '../access/access.decorators.ts';
import type { Viewer } from '../access/viewer.ts';
import { Returns, ReturnsNothing } from '../core/http/decorators.ts';
import { NotificationsService } from './notifications.service.ts';

@Controller('notifications')
export class NotificationsController {
  constructor(private readonly notifications: NotificationsService) {}

  @Get()
  @Access('member')
  @Returns(definePage(notificationSchema))
  listNotifications(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<NotificationRecord>> {
    return this.notifications.listNotifications(viewer, query);
  }

  @Get('unread-count')
  @Access('member')
  @Returns(unreadCountSchema)
  async getUnreadCount(@CurrentViewer() viewer: Viewer): Promise<UnreadCount> {
    const { unreadKeys } = await this.notifications.getUnreadActivity(viewer);
    return { unreadCount: unreadKeys.length };
  }

  @Get('unread')
  @Access('member')
  @Returns(unreadActivitySchema)
  getUnreadActivity(@CurrentViewer() viewer: Viewer): Promise<UnreadActivity> {
    return this.notifications.getUnreadActivity(viewer);
  }

  @Put('read')
  @Access('member')
  @RateLimited('continuous')
  @ReturnsNothing()
  markRead(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: readNotificationsSchema })
    { through }: ReadNotificationsRequest,
  ): Promise<void> {
    return this.notifications.markRead(viewer, new Date(through));
  }

  @Get('settings')
  @Access('member')
  @Returns(notificationSettingsSchema)
  getSettings(@CurrentViewer() viewer: Viewer): Promise<NotificationSettings> {
    return this.notifications.getSettings(viewer);
  }

  @Patch('settings')
  @Access('member')
  @RateLimited('frequent')
  @ReturnsNothing()
  changeSetting(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: changeNotificationSettingSchema })
    request: ChangeNotificationSettingRequest,
  ): Promise<void> {
    return this.notifications.changeSetting(viewer, request);
  }
}
