import type { Message } from '@woolgather/domain/chat/records';

export class MessageSentEvent {
  /** `message` is whole, with nothing withheld. */
  constructor(readonly message: Message) {}
}

export class MessageDeletedEvent {
  constructor(readonly messageId: string) {}
}
