import { randomUUID } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type {
  Conversation,
  UnreadCount,
} from '@woolgather/domain/chat/records';
import type { StartConversationRequest } from '@woolgather/domain/chat/requests';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import type { UserSummary } from '@woolgather/domain/users/records';
import { and, eq, gt, not, or } from 'drizzle-orm';
import { NIL as NIL_UUID } from 'uuid';
import type { Viewer } from '../access/viewer.ts';
import { isUserVisible } from '../blocks/visibility.ts';
import { ThreadsService } from '../chat/threads.service.ts';
import { threads } from '../chat/threads.table.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { acquireLock, runTransaction } from '../core/database/transactions.ts';
import { ConflictError, NotFoundError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { toUserSummary } from '../users/user-mappers.ts';
import { UserPurgingEvent } from '../users/users.events.ts';
import { hasUsername } from '../users/users.queries.ts';
import { users } from '../users/users.table.ts';
import { conversationPolicy } from './conversation-policy.ts';
import {
  countUnreadConversations,
  hasParticipant,
  hasPeerMessage,
  isBetween,
  listConversationRows,
  type ConversationRow,
} from './conversations.queries.ts';
import { conversations } from './conversations.table.ts';

const DELETED_MEMBER: UserSummary = {
  id: NIL_UUID,
  username: 'Deleted member',
  avatarUrl: null,
};

@Injectable()
export class ConversationsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly events: EventBus,
    private readonly mediaUrls: MediaUrls,
    private readonly threadsService: ThreadsService,
  ) {}

  onModuleInit(): void {
    this.threadsService.registerPolicy('conversation', conversationPolicy);
    this.events.subscribe(UserPurgingEvent, ({ userId }, transaction) =>
      this.deleteUserThreads(transaction, userId),
    );
  }

  /** Until its first message, a conversation is listed only for the user who started it. */
  async listConversations(
    viewer: Viewer,
    query: PageQuery,
  ): Promise<Page<Conversation>> {
    const keyset = createTimeKeyset(
      { createdAt: threads.lastMessageAt, id: threads.id },
      query,
    );
    const rows = await listConversationRows(
      this.database,
      viewer.id,
      or(gt(threads.lastSequence, 0), eq(conversations.starterId, viewer.id)),
      keyset,
    );
    return mapPage(
      keyset.toPage(
        rows.map(row => ({ ...row, createdAt: row.lastMessageAt })),
      ),
      row => this.toConversation(viewer, row),
    );
  }

  async getConversation(viewer: Viewer, id: string): Promise<Conversation> {
    const [row] = await listConversationRows(
      this.database,
      viewer.id,
      eq(conversations.id, id),
    );
    if (!row) {
      throw new NotFoundError();
    }
    return this.toConversation(viewer, row);
  }

  async getUnreadCount(viewer: Viewer): Promise<UnreadCount> {
    return {
      unreadCount: await countUnreadConversations(this.database, viewer.id),
    };
  }

  /** Two users share one conversation, so starting it again returns the first. */
  async startConversation(
    viewer: Viewer,
    { id = randomUUID(), username }: StartConversationRequest,
  ): Promise<Conversation> {
    const recipientId = await this.getRecipientId(viewer, username);
    const conversationId = await runTransaction(
      this.database,
      async transaction => {
        const memberIds = [viewer.id, recipientId].sort();
        await acquireLock(transaction, `conversation:${memberIds.join()}`);
        const [existing] = await transaction
          .select({ id: conversations.id })
          .from(conversations)
          .where(isBetween(viewer.id, recipientId));
        if (existing) {
          return existing.id;
        }
        await this.threadsService.createThread(transaction, {
          id,
          kind: 'conversation',
        });
        await transaction
          .insert(conversations)
          .values({ id, starterId: viewer.id, recipientId });
        for (const memberId of memberIds) {
          await this.threadsService.addMember(transaction, id, memberId);
        }
        return id;
      },
    );
    return this.getConversation(viewer, conversationId);
  }

  /** Answers alike for a missing, unverified or blocking user, so that a block is not revealed. */
  private async getRecipientId(
    viewer: Viewer,
    username: string,
  ): Promise<string> {
    const [recipient] = await this.database
      .select({ id: users.id })
      .from(users)
      .where(
        and(hasUsername(username), users.verified, isUserVisible(viewer.id)),
      );
    if (!recipient) {
      throw new NotFoundError('No verified member has that username');
    }
    if (recipient.id === viewer.id) {
      throw new ConflictError(
        'self_conversation',
        'You can’t message yourself',
      );
    }
    return recipient.id;
  }

  /** The user's own messages go by cascade. A conversation stays for a peer who wrote in it. */
  private async deleteUserThreads(
    transaction: Transaction,
    userId: string,
  ): Promise<void> {
    const rows = await transaction
      .select({ id: conversations.id })
      .from(conversations)
      .where(and(hasParticipant(userId), not(hasPeerMessage(userId))));
    for (const { id } of rows) {
      await this.threadsService.deleteThread(transaction, id);
    }
  }

  private toConversation(viewer: Viewer, row: ConversationRow): Conversation {
    const peer = row.peer
      ? toUserSummary(row.peer, this.mediaUrls)
      : DELETED_MEMBER;
    return {
      id: row.id,
      memberIds: [viewer.id, peer.id].sort(),
      peer,
      peerDeleted: row.peer === null,
      lastMessage: row.lastMessage,
      lastMessageAt: row.lastMessageAt.toISOString(),
      lastSequence: row.lastSequence,
      unreadCount: row.unreadCount,
      muted: row.muted,
    };
  }
}
