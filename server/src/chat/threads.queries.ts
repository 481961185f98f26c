import {
  MAX_UNREAD_COUNT,
  type ThreadKind,
} from '@woolgather/domain/chat/threads';
import { and, eq, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isUnblocked, isUserVisible } from '../blocks/visibility.ts';
import type { Executor } from '../core/database/database.ts';
import { NotFoundError } from '../core/errors.ts';
import { users } from '../users/users.table.ts';
import { messages } from './messages.table.ts';
import { threadMembers, threads } from './threads.table.ts';

/** An id as a value, a column or a prepared statement's placeholder. */
type Id = string | SQLWrapper;

export interface ThreadMembership {
  kind: ThreadKind;
  lastSequence: number;
  lastReadSequence: number;
}

/** Matches a dormant row too. */
export function isThreadMemberRow(threadId: Id, userId: Id): SQL {
  return sql`(${threadMembers.threadId} = ${threadId} and ${threadMembers.userId} = ${userId})`;
}

export function isThreadMembership(threadId: Id, userId: Id): SQL {
  return sql`(${isThreadMemberRow(threadId, userId)} and not ${threadMembers.dormant})`;
}

/** The query must join the sender's `users` row. */
export function isMessageVisible(viewerId: Id): SQL {
  return sql`(not ${messages.deleted}
    and (not ${messages.hidden} or ${messages.senderId} = ${viewerId})
    and ${isUserVisible(viewerId)})`;
}

/** A subquery for the unread messages of the enclosing query's `threadMembers` row, in index order. */
export function selectUnreadMessages(viewerId: Id): SQL {
  return sql`select from ${messages} join ${users} on ${users.id} = ${messages.senderId}
    where ${messages.threadId} = ${threadMembers.threadId}
      and ${messages.sequence} > ${threadMembers.lastReadSequence}
      and ${messages.senderId} <> ${viewerId}
      and ${isMessageVisible(viewerId)}
    order by ${messages.sequence}`;
}

/** Stops at `MAX_UNREAD_COUNT`. It is 0 for a user outside the thread. */
export function selectUnreadCount(viewerId: Id, threadId: Id): SQL<number> {
  return sql<number>`(select count(*)::int from ${threadMembers},
    lateral (${selectUnreadMessages(viewerId)} limit ${sql.raw(String(MAX_UNREAD_COUNT))}) as unread
    where ${isThreadMembership(threadId, viewerId)})`;
}

/** Throws `NotFoundError` unless the user is in the thread. */
export async function getThreadMembership(
  executor: Executor,
  threadId: string,
  userId: string,
): Promise<ThreadMembership> {
  const [membership] = await executor
    .select({
      kind: threads.kind,
      lastSequence: threads.lastSequence,
      lastReadSequence: threadMembers.lastReadSequence,
    })
    .from(threadMembers)
    .innerJoin(threads, eq(threads.id, threadMembers.threadId))
    .where(isThreadMembership(threadId, userId));
  if (!membership) {
    throw new NotFoundError();
  }
  return membership;
}

/** The thread's members who have a block with `userId`, either way. */
export async function listBlockedMemberIds(
  executor: Executor,
  threadId: string,
  userId: string,
): Promise<string[]> {
  const rows = await executor
    .select({ id: threadMembers.userId })
    .from(threadMembers)
    .where(
      and(
        eq(threadMembers.threadId, threadId),
        not(threadMembers.dormant),
        not(isUnblocked(userId, threadMembers.userId)),
      ),
    );
  return rows.map(row => row.id);
}
