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
  };
}
