import { Module } from '@nestjs/common';
import { PushModule } from '../push/push.module.ts';
import { RealtimeModule } from '../realtime/realtime.module.ts';
import { CommentNotificationListeners } from './comment-notification-listeners.ts';
import { KalNotificationListeners } from './kal-notification-listeners.ts';
import { MessagePusher } from './message-pusher.ts';
import { NotificationListeners } from './notification-listeners.ts';
import { NotificationsController } from './notifications.controller.ts';
import { NotificationsService } from './notifications.service.ts';
import { Notifier } from './notifier.ts';
import { PushDispatcher } from './push-dispatcher.ts';

@Module({
  imports: [PushModule, RealtimeModule],
  controllers: [NotificationsController],
  providers: [
    CommentNotificationListeners,
    KalNotificationListeners,
    MessagePusher,
    NotificationListeners,
    NotificationsService,
    Notifier,
    PushDispatcher,
  ],
  exports: [Notifier],
})
export class NotificationsModule {}
