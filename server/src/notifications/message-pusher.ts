import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, lt, ne, not } from 'drizzle-orm';
import { MessageSentEvent } from '../chat/chat.events.ts';
import { messages } from '../chat/messages.table.ts';
import { isMessageVisible } from '../chat/threads.queries.ts';
import { threadMembers } from '../chat/threads.table.ts';
import { Database } from '../core/database/database.ts';
import { EventBus } from '../core/event-bus.ts';
import { JobQueue, type JobType } from '../core/jobs/job-queue.ts';
import { PushService } from '../push/push.service.ts';
import { users } from '../users/users.table.ts';
import { createExcerpt } from './notification-text.ts';
import { listOptOuts } from './notifications.queries.ts';
import { PUSH_JOB_OPTIONS } from './push-dispatcher.ts';

const SEND_MESSAGE_PUSH: JobType<{ messageId: string }> = {
  name: 'send_message_push',
};

/** Pushes direct messages at once, with or without Premium. They have their own unread counts, so none enters Activity. */
@Injectable()
export class MessagePusher implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly events: EventBus,
    private readonly jobs: JobQueue,
    private readonly push: PushService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(SEND_MESSAGE_PUSH, ({ messageId }) =>
      this.pushMessage(messageId),
    );
    this.events.subscribe(
      MessageSentEvent,
      async ({ message }, transaction) => {
        if (message.conversationId) {
          await this.jobs.enqueue(
            transaction,
            SEND_MESSAGE_PUSH,
            { messageId: message.id },
            PUSH_JOB_OPTIONS,
          );
        }
      },
    );
  }

  private async pushMessage(messageId: string): Promise<void> {
    const [message] = await this.database
      .select({
        recipientId: threadMembers.userId,
        senderName: users.username,
        threadId: messages.threadId,
        body: messages.body,
      })
      .from(messages)
      .innerJoin(users, eq(users.id, messages.senderId))
      .innerJoin(
        threadMembers,
        and(
          eq(threadMembers.threadId, messages.threadId),
          ne(threadMembers.userId, messages.senderId),
        ),
      )
      .where(
        and(
          eq(messages.id, messageId),
          isMessageVisible(threadMembers.userId),
          not(threadMembers.muted),
          lt(threadMembers.lastReadSequence, messages.sequence),
        ),
      );
    if (!message) {
      return;
    }
    const optOuts = await listOptOuts(this.database, [message.recipientId]);
    if (optOuts.some(({ category }) => category === 'messages')) {
      return;
    }
    const failures = await this.push.sendToUsers([
      {
        userId: message.recipientId,
        content: {
          title: message.senderName,
          body: createExcerpt(message.body) || 'Sent a photo',
          priority: 'high',
          data: {
            kind: 'message',
            path: `messages/${message.threadId}`,
            eventId: messageId,
          },
        },
      },
    ]);
    if (failures.length > 0) {
      throw new Error(`No device accepted the push for message ${messageId}`);
    }
  }
}
