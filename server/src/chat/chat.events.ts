import type { ThreadReference } from '@woolgather/domain/chat/threads';

export class MessageSentEvent {
  constructor(
    readonly messageId: string,
    readonly thread: ThreadReference,
  ) {}
}
