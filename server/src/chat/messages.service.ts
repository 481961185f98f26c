import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Message } from '@woolgather/domain/chat/records';
import type { ThreadReference } from '@woolgather/domain/chat/threads';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { ContentVisibilityChangedEvent } from '../blocks/content.events.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { NotFoundError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { MessageDeletedEvent } from './chat.events.ts';
import { MessageReader } from './message-reader.ts';
import { messageReveals, messages, type MessageRow } from './messages.table.ts';
import { getThreadMembership } from './threads.queries.ts';
import { ThreadsService } from './threads.service.ts';
import { threads } from './threads.table.ts';

/** Throws `NotFoundError` unless the viewer is in the message's thread. */
async function getThreadMessage(
  transaction: Transaction,
  viewer: Viewer,
  id: string,
): Promise<{ row: MessageRow; thread: ThreadReference }> {
  const [row] = await transaction
    .select()
    .from(messages)
    .where(eq(messages.id, id));
  if (!row) {
    throw new NotFoundError();
  }
  const { kind } = await getThreadMembership(
    transaction,
    row.threadId,
    viewer.id,
  );
  return { row, thread: { kind, id: row.threadId } };
}

@Injectable()
export class MessagesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly events: EventBus,
    private readonly uploads: UploadsService,
    private readonly broadcaster: Broadcaster,
    private readonly threadsService: ThreadsService,
    private readonly reader: MessageReader,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(
      ContentVisibilityChangedEvent,
      async ({ targetType, targetId, hidden }, transaction) => {
        if (targetType === 'message' && hidden) {
          await this.broadcastRemoval(transaction, targetId);
        }
      },
    );
  }

  deleteMessage(viewer: Viewer, id: string): Promise<void> {
    return runTransaction(this.database, async transaction => {
      const { row, thread } = await getThreadMessage(transaction, viewer, id);
      await this.threadsService
        .getPolicy(thread.kind)
        .assertCanDelete(transaction, viewer, row);
      if (row.deleted) {
        return;
      }
      await transaction
        .update(messages)
        .set({ deleted: true, body: '', photoKey: null })
        .where(eq(messages.id, id));
      await this.uploads.releaseUploads(transaction, [row.photoKey]);
      await this.broadcastRemoval(transaction, id);
    });
  }

  revealSpoiler(viewer: Viewer, id: string): Promise<Message> {
    return runTransaction(this.database, async transaction => {
      const { thread } = await getThreadMessage(transaction, viewer, id);
      await this.threadsService
        .getPolicy(thread.kind)
        .assertCanRead(transaction, viewer, thread.id);
      await transaction
        .insert(messageReveals)
        .values({ messageId: id, userId: viewer.id })
        .onConflictDoNothing();
      const message = await this.reader.findMessage(
        transaction,
        viewer,
        thread,
        id,
      );
      if (!message) {
        throw new NotFoundError();
      }
      return message;
    });
  }

  private async broadcastRemoval(
    transaction: Transaction,
    id: string,
  ): Promise<void> {
    const { threadId, sequence, senderId } = messages;
    const [row] = await transaction
      .select({ message: { threadId, sequence, senderId }, kind: threads.kind })
      .from(messages)
      .innerJoin(threads, eq(threads.id, threadId))
      .where(eq(messages.id, id));
    if (!row) {
      return;
    }
    const { message, kind } = row;
    await this.broadcaster.emitToThread(
      transaction,
      message.threadId,
      'message:deleted',
      { ...message, id, kalId: kind === 'kal' ? message.threadId : null },
      { authorId: message.senderId },
    );
    await this.events.emit(transaction, new MessageDeletedEvent(id));
  }
}
