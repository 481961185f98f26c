import type { NotificationKind } from './kinds.ts';

export interface PushContent {
  title: string;
  body: string;
  priority: 'high' | 'normal';
  /** Read by the app, not shown. */
  data: {
    kind: NotificationKind | 'code' | 'message' | 'digest';
    /** The link that a tap opens, without its scheme. */
    path?: string;
    /** The same for each delivery of one event, by the socket or the push service. A code has none. */
    eventId?: string;
  };
}
