import type { PushContent } from '@woolgather/domain/notifications/push';

export interface PushMessage extends PushContent {
  token: string;
}

export abstract class PushSender {
  abstract sendPush(message: PushMessage): Promise<void>;
}
