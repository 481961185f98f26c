import { Injectable } from '@nestjs/common';
import { toMessageQuote } from '@woolgather/domain/chat/quotes';
import type { Message, MessagePage } from '@woolgather/domain/chat/records';
import {
  GENERAL_TOPIC,
  type ListMessagesQuery,
} from '@woolgather/domain/chat/requests';
import { withholdMessage } from '@woolgather/domain/chat/spoilers';
import type {
  ThreadKind,
  ThreadReference,
} from '@woolgather/domain/chat/threads';
import { countSchema } from '@woolgather/domain/validation/scalars';
import { defineObject } from '@woolgather/domain/validation/schema';
import {
  and,
  asc,
  desc,
  eq,
  gt,
  inArray,
  isNull,
  lte,
  sql,
  type SQL,
} from 'drizzle-orm';
import Joi from 'joi';
import type { Viewer } from '../access/viewer.ts';
import { Database, type Executor } from '../core/database/database.ts';
import { buildPage, decodeCursor } from '../core/database/pagination.ts';
import { MediaUrls } from '../core/media-urls.ts';
import {
  toUserSummary,
  userSummaryColumns,
  type UserSummaryRow,
} from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { messageReveals, messages, type MessageRow } from './messages.table.ts';
import { NO_SPOILERS } from './thread-policy.ts';
import { getThreadMembership, isMessageVisible } from './threads.queries.ts';
import { ThreadsService } from './threads.service.ts';

/** A number pages toward older messages, and `after` toward newer ones. */
const positionSchema = Joi.alternatives<number | { after: number }>(
  countSchema,
  defineObject({ after: countSchema }),
);

function selectMessages(
  executor: Executor,
  viewerId: string,
  threadId: string,
  condition: SQL | undefined,
) {
  return executor
    .select({
      message: messages,
      sender: userSummaryColumns,
      revealed: sql<boolean>`${messages.stepId} is not null and exists (select from ${messageReveals}
        where ${messageReveals.messageId} = ${messages.id} and ${messageReveals.userId} = ${viewerId})`,
    })
    .from(messages)
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(
      and(
        eq(messages.threadId, threadId),
        isMessageVisible(viewerId),
        condition,
      ),
    );
}

type MessageView = Awaited<ReturnType<typeof selectMessages>>[number];

function hasTopic(stepId: string | undefined): SQL | undefined {
  if (stepId === GENERAL_TOPIC) {
    return isNull(messages.stepId);
  }
  return stepId ? eq(messages.stepId, stepId) : undefined;
}

/** Reads messages as one member may see them. */
@Injectable()
export class MessageReader {
  constructor(
    private readonly database: Database,
    private readonly mediaUrls: MediaUrls,
    private readonly threads: ThreadsService,
  ) {}

  async listMessages(
    viewer: Viewer,
    threadId: string,
    { cursor, around, stepId, limit }: ListMessagesQuery,
  ): Promise<MessagePage> {
    const { database } = this;
    const { kind, lastSequence, lastReadSequence } = await getThreadMembership(
      database,
      threadId,
      viewer.id,
    );
    await this.threads
      .getPolicy(kind)
      .assertCanRead(database, viewer, threadId);
    const position = cursor ? decodeCursor(cursor, positionSchema) : undefined;
    const splitSequence = Math.min(
      typeof position === 'number'
        ? position - 1
        : (position?.after ?? around ?? Infinity),
      lastSequence,
    );
    const listSide = (condition: SQL | undefined, order: SQL) =>
      selectMessages(
        database,
        viewer.id,
        threadId,
        and(hasTopic(stepId), condition),
      )
        .orderBy(order)
        .limit(limit + 1);
    const { sequence } = messages;
    const newerPage = buildPage(
      typeof position === 'number' || splitSequence === lastSequence
        ? []
        : await listSide(
            and(gt(sequence, splitSequence), lte(sequence, lastSequence)),
            asc(sequence),
          ),
      limit,
      view => ({ after: view.message.sequence }),
    );
    const olderPage = buildPage(
      typeof position === 'object'
        ? []
        : await listSide(lte(sequence, splitSequence), desc(sequence)),
      limit,
      view => view.message.sequence,
    );
    const views = [...newerPage.items.reverse(), ...olderPage.items];
    return {
      items: await this.toViewerMessages(
        database,
        viewer,
        { kind, id: threadId },
        views,
      ),
      nextCursor: olderPage.nextCursor,
      previousCursor: newerPage.nextCursor,
      lastSequence,
      lastReadSequence,
    };
  }

  /** The caller has checked that the viewer may read `thread`. */
  async findMessage(
    executor: Executor,
    viewer: Viewer,
    thread: ThreadReference,
    id: string,
  ): Promise<Message | undefined> {
    const views = await selectMessages(
      executor,
      viewer.id,
      thread.id,
      eq(messages.id, id),
    );
    const [message] = await this.toViewerMessages(
      executor,
      viewer,
      thread,
      views,
    );
    return message;
  }

  /** As `findMessage`, with nothing withheld and no quote. */
  async findWholeMessage(
    executor: Executor,
    viewer: Viewer,
    thread: ThreadReference,
    id: string,
  ): Promise<Message | undefined> {
    const [view] = await selectMessages(
      executor,
      viewer.id,
      thread.id,
      eq(messages.id, id),
    );
    return view && this.toMessage(view.message, view.sender, thread.kind);
  }

  toMessage(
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
      photoUrl: this.mediaUrls.getOptionalUrl(row.photoKey),
      thumbUrl: this.mediaUrls.getOptionalThumbnailUrl(row.photoKey),
      replyToId: row.replyToId,
      replyTo: null,
      stepId: row.stepId,
      spoiler: false,
      status: 'sent',
      hidden: row.hidden,
      createdAt: row.createdAt.toISOString(),
    };
  }

  /** Adds the quotes, and withholds the spoilers among both. */
  private async toViewerMessages(
    executor: Executor,
    viewer: Viewer,
    thread: ThreadReference,
    views: MessageView[],
  ): Promise<Message[]> {
    const parentIds = views.flatMap(view => view.message.replyToId ?? []);
    const parents =
      parentIds.length > 0
        ? await selectMessages(
            executor,
            viewer.id,
            thread.id,
            inArray(messages.id, parentIds),
          )
        : [];
    const rules = [...views, ...parents].some(
      view => view.message.stepId && view.sender.id !== viewer.id,
    )
      ? await this.threads.loadSpoilerRules(executor, viewer, thread)
      : NO_SPOILERS;
    const toViewerMessage = ({ message, sender, revealed }: MessageView) => {
      const whole = this.toMessage(message, sender, thread.kind);
      return sender.id !== viewer.id &&
        !revealed &&
        rules.isWithheld(message.stepId)
        ? withholdMessage(whole)
        : whole;
    };
    return views.map(toViewerMessage).map(message => {
      const parent = parents.find(
        view => view.message.id === message.replyToId,
      );
      return parent && !message.spoiler
        ? { ...message, replyTo: toMessageQuote(toViewerMessage(parent)) }
        : message;
    });
  }
}
