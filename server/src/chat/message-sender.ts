import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { toMessageQuote } from '@woolgather/domain/chat/quotes';
import type { Message } from '@woolgather/domain/chat/records';
import {
  getRequestThread,
  type SendMessageRequest,
} from '@woolgather/domain/chat/requests';
import { withholdMessage } from '@woolgather/domain/chat/spoilers';
import type { ThreadReference } from '@woolgather/domain/chat/threads';
import { MAX_KAL_MEMBERS } from '@woolgather/domain/kals/requests';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { screenContent } from '../blocks/content-screening.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { acquireLock, runTransaction } from '../core/database/transactions.ts';
import { NotFoundError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import {
  assertRowRateLimit,
  type RowRateLimit,
} from '../core/rate-limits/row-rate-limit.ts';
import { KeyedLimiter } from '../core/work/keyed-limiter.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import {
  userSummaryColumns,
  type UserSummaryRow,
} from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { MessageSentEvent } from './chat.events.ts';
import { MessageReader } from './message-reader.ts';
import { appendMessage, getParentStepId } from './messages.queries.ts';
import { messages } from './messages.table.ts';
import { NO_SPOILERS, type SpoilerRules } from './thread-policy.ts';
import {
  getThreadMembership,
  listBlockedMemberIds,
} from './threads.queries.ts';
import { ThreadsService } from './threads.service.ts';
import { threads } from './threads.table.ts';

const MESSAGE_RATE_LIMIT: RowRateLimit = {
  limit: RATE_LIMITS.messages,
  userIdColumn: messages.senderId,
  createdAtColumn: messages.createdAt,
};

@Injectable()
export class MessageSender {
  /** Messages that would wait for one thread's row lock wait here, where they hold no connection. */
  private readonly threadQueue = new KeyedLimiter(1, MAX_KAL_MEMBERS);

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly uploads: UploadsService,
    private readonly broadcaster: Broadcaster,
    private readonly threadsService: ThreadsService,
    private readonly reader: MessageReader,
  ) {}

  /** A repeated `id` returns the stored message, even if the sender may no longer write to its thread. */
  sendMessage(viewer: Viewer, request: SendMessageRequest): Promise<Message> {
    const id = request.id ?? randomUUID();
    return this.threadQueue.runTask(getRequestThread(request).id, () =>
      runTransaction(this.database, async transaction => {
        await acquireLock(transaction, `messages:${viewer.id}`);
        const [{ sender, stored, storedThread }] = await transaction
          .select({
            sender: userSummaryColumns,
            stored: messages,
            storedThread: { id: threads.id, kind: threads.kind },
          })
          .from(users)
          .leftJoin(
            messages,
            and(eq(messages.id, id), eq(messages.senderId, users.id)),
          )
          .leftJoin(threads, eq(threads.id, messages.threadId))
          .where(eq(users.id, viewer.id));
        if (!stored || !storedThread) {
          return this.createMessage(transaction, viewer, sender, {
            ...request,
            id,
          });
        }
        return (
          (await this.reader.findMessage(
            transaction,
            viewer,
            storedThread,
            id,
          )) ?? this.reader.toMessage(stored, sender, storedThread.kind)
        );
      }),
    );
  }

  private async createMessage(
    transaction: Transaction,
    viewer: Viewer,
    sender: UserSummaryRow,
    request: SendMessageRequest & { id: string },
  ): Promise<Message> {
    const { id, body, stepId, photoUrl = null, replyToId = null } = request;
    const thread = getRequestThread(request);
    await this.assertCanSend(transaction, viewer, thread);
    const rules =
      stepId || photoUrl || replyToId
        ? await this.threadsService.loadSpoilerRules(
            transaction,
            viewer,
            thread,
          )
        : NO_SPOILERS;
    const values = {
      id,
      threadId: thread.id,
      senderId: viewer.id,
      body,
      photoKey: await this.uploads.getOwnPhotoKey(
        transaction,
        viewer.id,
        photoUrl,
      ),
      replyToId,
      stepId: rules.resolveStepId({
        stepId,
        hasPhoto: photoUrl !== null,
        parentStepId:
          replyToId &&
          (await getParentStepId(transaction, thread.id, replyToId)),
      }),
    };
    const row = await appendMessage(transaction, values, this.clock.now());
    const isHeld =
      thread.kind === 'kal' &&
      (await screenContent(this.events, transaction, 'message', id));
    const parent =
      replyToId &&
      (await this.reader.findWholeMessage(
        transaction,
        viewer,
        thread,
        replyToId,
      ));
    const message = {
      ...this.reader.toMessage(row, sender, thread.kind),
      hidden: isHeld,
      replyTo: parent ? toMessageQuote(parent) : null,
    };
    // The sender may have replied to a message that is withheld from them.
    const senderMessage =
      (parent &&
        (await this.reader.findMessage(transaction, viewer, thread, id))) ||
      message;
    if (!isHeld) {
      await this.broadcastMessage(transaction, message, senderMessage, rules);
      await this.events.emit(transaction, new MessageSentEvent(message));
    }
    return senderMessage;
  }

  /** The withheld form is the default, so a member who joins at this instant cannot get the whole one. */
  private async broadcastMessage(
    transaction: Transaction,
    message: Message,
    senderMessage: Message,
    rules: SpoilerRules,
  ): Promise<void> {
    const { threadId, senderId, replyTo } = message;
    const readerIds = await rules.listReaderIds(message.stepId);
    const quoteBlockedIds = replyTo
      ? await listBlockedMemberIds(transaction, threadId, replyTo.sender.id)
      : [];
    await this.broadcaster.emitToThread(
      transaction,
      threadId,
      'message:new',
      readerIds ? withholdMessage(message) : message,
      {
        authorId: senderId,
        variants: [
          {
            userIds: readerIds || replyTo ? [senderId] : [],
            payload: senderMessage,
          },
          {
            userIds: quoteBlockedIds.filter(
              userId => readerIds?.includes(userId) ?? true,
            ),
            payload: { ...message, replyTo: null },
          },
          { userIds: readerIds ?? [], payload: message },
        ],
      },
    );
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
}
