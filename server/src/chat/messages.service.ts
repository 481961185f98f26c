import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Message, MessagePage } from '@woolgather/domain/chat/records';
import {
  getRequestThread,
  type SendMessageRequest,
} from '@woolgather/domain/chat/requests';
import type {
  ThreadKind,
  ThreadReference,
} from '@woolgather/domain/chat/threads';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import type { PageQuery } from '@woolgather/domain/pagination';
import { countSchema } from '@woolgather/domain/validation/scalars';
import { and, desc, eq, lt, sql } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { buildPage, decodeCursor } from '../core/database/pagination.ts';
import { acquireLock, runTransaction } from '../core/database/transactions.ts';
import { IdConflictError, NotFoundError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { MediaUrls } from '../core/media-urls.ts';
import {
  assertRowRateLimit,
  type RowRateLimit,
} from '../core/rate-limits/row-rate-limit.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import {
  toUserSummary,
  userSummaryColumns,
  type UserSummaryRow,
} from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { MessageSentEvent } from './chat.events.ts';
import { messages, type MessageRow } from './messages.table.ts';
import { getThreadMembership, isMessageVisible } from './threads.queries.ts';
import { ThreadsService } from './threads.service.ts';
import { threads } from './threads.table.ts';

const MESSAGE_RATE_LIMIT: RowRateLimit = {
  limit: RATE_LIMITS.messages,
  userIdColumn: messages.senderId,
  createdAtColumn: messages.createdAt,
};

@Injectable()
export class MessagesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly mediaUrls: MediaUrls,
    private readonly broadcaster: Broadcaster,
    private readonly threadsService: ThreadsService,
  ) {}

  async listMessages(
    viewer: Viewer,
    threadId: string,
    { cursor, limit }: PageQuery,
  ): Promise<MessagePage> {
    const { kind, lastSequence, lastReadSequence } = await getThreadMembership(
      this.database,
      threadId,
      viewer.id,
    );
    await this.threadsService
      .getPolicy(kind)
      .assertCanRead(this.database, viewer, threadId);
    const endSequence = Math.min(
      cursor ? decodeCursor(cursor, countSchema) : Infinity,
      lastSequence + 1,
    );
    const rows = await this.database
      .select({ message: messages, sender: userSummaryColumns })
      .from(messages)
      .innerJoin(users, eq(users.id, messages.senderId))
      .where(
        and(
          eq(messages.threadId, threadId),
          lt(messages.sequence, endSequence),
          isMessageVisible(viewer.id),
        ),
      )
      .orderBy(desc(messages.sequence))
      .limit(limit + 1);
    const items = rows.map(row =>
      this.toMessage(row.message, row.sender, kind),
    );
    return {
      ...buildPage(items, limit, item => item.sequence),
      lastSequence,
      lastReadSequence,
    };
  }

  /** A repeated `id` returns the stored message, even if the sender may no longer write to its thread. */
  sendMessage(viewer: Viewer, request: SendMessageRequest): Promise<Message> {
    const { id = randomUUID(), body } = request;
    const thread = getRequestThread(request);
    return runTransaction(this.database, async transaction => {
      await acquireLock(transaction, `messages:${viewer.id}`);
      const [{ sender, stored, storedKind }] = await transaction
        .select({
          sender: userSummaryColumns,
          stored: messages,
          storedKind: threads.kind,
        })
        .from(users)
        .leftJoin(
          messages,
          and(eq(messages.id, id), eq(messages.senderId, users.id)),
        )
        .leftJoin(threads, eq(threads.id, messages.threadId))
        .where(eq(users.id, viewer.id));
      if (stored && storedKind) {
        return this.toMessage(stored, sender, storedKind);
      }
      await this.assertCanSend(transaction, viewer, thread);
      const row = await this.appendMessage(transaction, {
        id,
        threadId: thread.id,
        senderId: viewer.id,
        body,
      });
      const message = this.toMessage(row, sender, thread.kind);
      await this.broadcaster.emitToThread(
        transaction,
        thread.id,
        'message:new',
        message,
        { authorId: viewer.id },
      );
      await this.events.emit(transaction, new MessageSentEvent(id, thread));
      return message;
    });
  }

  async deleteMessage(viewer: Viewer, id: string): Promise<void> {
    await runTransaction(this.database, async transaction => {
      const [message] = await transaction
        .select()
        .from(messages)
        .where(eq(messages.id, id));
      if (!message) {
        throw new NotFoundError();
      }
      const { threadId, senderId } = message;
      const { kind } = await getThreadMembership(
        transaction,
        threadId,
        viewer.id,
      );
      await this.threadsService
        .getPolicy(kind)
        .assertCanDelete(transaction, viewer, message);
      await transaction
        .update(messages)
        .set({ deleted: true, body: '' })
        .where(eq(messages.id, id));
      await this.broadcaster.emitToThread(
        transaction,
        threadId,
        'message:deleted',
        { id, threadId },
        { authorId: senderId },
      );
    });
  }

  private async assertCanSend(
    transaction: Transaction,
    viewer: Viewer,
    thread: ThreadReference,
  ): Promise<void> {
    const { kind } = await getThreadMembership(
      transaction,
      thread.id,
      viewer.id,
    );
    if (kind !== thread.kind) {
      throw new NotFoundError();
    }
    await this.threadsService
      .getPolicy(kind)
      .assertCanSend(transaction, viewer, thread.id);
    await assertRowRateLimit(
      transaction,
      MESSAGE_RATE_LIMIT,
      viewer.id,
      this.clock.now(),
    );
  }

  /** The thread's row stays locked until commit, so sequences have no gaps and become visible in order. */
  private async appendMessage(
    transaction: Transaction,
    values: Pick<MessageRow, 'id' | 'threadId' | 'senderId' | 'body'>,
  ): Promise<MessageRow> {
    const [position] = await transaction
      .update(threads)
      .set({
        lastSequence: sql`${threads.lastSequence} + 1`,
        // Keeps times in sequence order when the clocks of two processes differ.
        lastMessageAt: sql`greatest(${threads.lastMessageAt}, ${this.clock.now().toISOString()})`,
      })
      .where(eq(threads.id, values.threadId))
      .returning({
        sequence: threads.lastSequence,
        createdAt: threads.lastMessageAt,
      });
    const [row] = await transaction
      .insert(messages)
      .values({ ...values, ...position })
      .onConflictDoNothing({ target: messages.id })
      .returning();
    if (!row) {
      throw new IdConflictError();
    }
    return row;
  }

  private toMessage(
    row: MessageRow,
    sender: UserSummaryRow,
    kind: ThreadKind,
  ): Message {
    return {
      id: row.id,
      threadId: row.threadId,
      conversationId: kind === 'conversation' ? row.threadId : null,
      kalId: kind === 'kal' ? row.threadId : null,
      sequence: row.sequence,
      senderId: row.senderId,
      sender: toUserSummary(sender, this.mediaUrls),
      body: row.body,
      status: 'sent',
      hidden: row.hidden,
      createdAt: row.createdAt.toISOString(),
    };
  }
}
