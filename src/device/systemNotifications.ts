import type { IncomingLinks } from './incomingLinks';

export type NotificationChannel = 'codes' | 'messages' | 'priority' | 'digest';

export interface SystemNotification {
  title: string;
  body: string;
  channel: NotificationChannel;
  /** Reported through `pressedLinks` when the notification is tapped. */
  url?: string;
}

export interface SystemNotifications {
  /** Shows the system's prompt if the user has not answered it yet. */
  requestPermission(): Promise<void>;
  hasPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  show(notification: SystemNotification): Promise<void>;
  dismissAll(): Promise<void>;
  pressedLinks: IncomingLinks;
}
