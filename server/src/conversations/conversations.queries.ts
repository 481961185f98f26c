import { MAX_UNREAD_COUNT } from '@woolgather/domain/chat/threads';
import { and, count, eq, gt, not, sql, type SQL } from 'drizzle-orm';
import { isUserVisible } from '../blocks/visibility.ts';
import { messages } from '../chat/messages.table.ts';
import {
  isThreadMembership,
  isMessageVisible,
  selectUnreadCount,
  selectUnreadMessages,
} from '../chat/threads.queries.ts';
import { threadMembers, threads } from '../chat/threads.table.ts';
import type { Executor } from '../core/database/database.ts';
import type { TimeKeyset } from '../core/database/pagination.ts';
import {
  userSummaryColumns,
  type UserSummaryRow,
} from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { conversations } from './conversations.table.ts';

const PREVIEW_LENGTH = 200;

export interface ConversationRow {
  id: string;
  peer: UserSummaryRow | null;
  lastMessage: { senderId: string; body: string } | null;
  lastMessageAt: Date;
  lastSequence: number;
  unreadCount: number;
  muted: boolean;
}

/** Joins `users` as the other member, unless they have deleted their account. */
export function isPeer(viewerId: string): SQL {
  return sql`${users.id} = case ${conversations.starterId}
      when ${viewerId} then ${conversations.recipientId} else ${conversations.starterId} end
    and ${users.deletedAt} is null`;
}

/** The user's peer has a message in the conversation. */
export function hasPeerMessage(userId: string): SQL {
  return sql`exists (select from ${messages}
    where ${messages.threadId} = ${conversations.id} and ${messages.senderId} <> ${userId} and not ${messages.deleted})`;
}

/** For a left join on `isPeer`. A conversation outlives its peer's account, but is hidden by a block or a suspension. */
function isConversationVisible(viewerId: string): SQL {
  return sql`(${users.id} is null or ${isUserVisible(viewerId)})`;
}

function selectLastMessage(
  viewerId: string,
): SQL<ConversationRow['lastMessage']> {
  return sql`(
    select json_build_object('senderId', ${messages.senderId}, 'body', left(${messages.body}, ${PREVIEW_LENGTH}))
    from ${messages} join ${users} on ${users.id} = ${messages.senderId}
    where ${messages.threadId} = ${conversations.id} and ${isMessageVisible(viewerId)}
    order by ${messages.sequence} desc limit 1)`;
}

export function isBetween(firstUserId: string, secondUserId: string): SQL {
  return sql`(${conversations.starterId}, ${conversations.recipientId})
    in ((${firstUserId}, ${secondUserId}), (${secondUserId}, ${firstUserId}))`;
}

/** Implied by the viewer's thread membership, but lets PostgreSQL skip their KAL threads. */
export function hasParticipant(userId: string): SQL {
  return sql`${userId} in (${conversations.starterId}, ${conversations.recipientId})`;
}

export function listConversationRows(
  executor: Executor,
  viewerId: string,
  condition: SQL | undefined,
  keyset?: TimeKeyset,
): Promise<ConversationRow[]> {
  return executor
    .select({
      id: conversations.id,
      peer: userSummaryColumns,
      lastMessage: selectLastMessage(viewerId),
      lastMessageAt: threads.lastMessageAt,
      lastSequence: threads.lastSequence,
      unreadCount: selectUnreadCount(viewerId, conversations.id),
      muted: threadMembers.muted,
    })
    .from(conversations)
    .innerJoin(threadMembers, isThreadMembership(conversations.id, viewerId))
    .innerJoin(threads, eq(threads.id, conversations.id))
    .leftJoin(users, isPeer(viewerId))
    .where(
      and(
        hasParticipant(viewerId),
        isConversationVisible(viewerId),
        condition,
        keyset?.condition,
      ),
    )
    .orderBy(...(keyset?.order ?? []))
    .limit(keyset?.fetchCount ?? 1);
}

/** Returns undefined if the conversation is hidden. The caller has checked that the viewer is in it. */
export async function findPeerStatus(
  executor: Executor,
  viewerId: string,
  conversationId: string,
): Promise<{ isDeleted: boolean } | undefined> {
  const [row] = await executor
    .select({ isDeleted: sql<boolean>`${users.id} is null` })
    .from(conversations)
    .leftJoin(users, isPeer(viewerId))
    .where(
      and(
        eq(conversations.id, conversationId),
        isConversationVisible(viewerId),
      ),
    );
  return row;
}

/** Counts unmuted conversations with an unread message. A peer who is not visible has no visible messages. */
export async function countUnreadConversations(
  executor: Executor,
  viewerId: string,
): Promise<number> {
  const unreadThreads = executor
    .select({ id: threads.id })
    .from(threads)
    .innerJoin(threadMembers, isThreadMembership(threads.id, viewerId))
    .where(
      and(
        eq(threads.kind, 'conversation'),
        not(threadMembers.muted),
        gt(threads.lastSequence, threadMembers.lastReadSequence),
        sql`exists (${selectUnreadMessages(viewerId)})`,
      ),
    )
    .limit(MAX_UNREAD_COUNT)
    .as('unread_threads');
  const [row] = await executor.select({ count: count() }).from(unreadThreads);
  return row.count;
}
