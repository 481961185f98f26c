export interface PushMessage {
  token: string;
  title: string;
  body: string;
  priority: 'high' | 'normal';
  /** Read by the app, not shown. */
  data: Record<string, string>;
}

export abstract class PushSender {
  abstract sendPush(message: PushMessage): Promise<void>;
}
