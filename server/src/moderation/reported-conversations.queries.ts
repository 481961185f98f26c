import type {
  ReportableMember,
  ReportedMessage,
} from '@woolgather/domain/moderation/records';
import { MAX_REPORTED_MESSAGES } from '@woolgather/domain/moderation/reports';
import { and, desc, eq, gt, isNull, ne, not, sql } from 'drizzle-orm';
import { messages } from '../chat/messages.table.ts';
import { threads } from '../chat/threads.table.ts';
import {
  hasParticipant,
  isBetween,
  isPeer,
} from '../conversations/conversations.queries.ts';
import { conversations } from '../conversations/conversations.table.ts';
import type { Executor } from '../core/database/database.ts';
import { hasUsername } from '../users/users.queries.ts';
import { users } from '../users/users.table.ts';

// Nothing here applies the visibility rule, so that blocking first shields no one.

const MAX_RECENT_PEERS = 10;

const memberColumns = { id: users.id, username: users.username };

/** The latest direct messages between two users, oldest first, and the photos that `reportedId` sent among them. */
export async function readRecentMessages(
  executor: Executor,
  reporterId: string,
  reportedId: string,
): Promise<{ messages: ReportedMessage[]; photoKeys: string[] }> {
  const conversationId = sql`(select ${conversations.id} from ${conversations} where ${isBetween(reporterId, reportedId)})`;
  const rows = await executor
    .select()
    .from(messages)
    .where(and(eq(messages.threadId, conversationId), not(messages.deleted)))
    .orderBy(desc(messages.sequence))
    .limit(MAX_REPORTED_MESSAGES);
  rows.reverse();
  return {
    messages: rows.map(({ senderId, body, createdAt }) => ({
      fromReporter: senderId === reporterId,
      body,
      createdAt: createdAt.toISOString(),
    })),
    photoKeys: rows.flatMap(({ senderId, photoKey }) =>
      photoKey && senderId === reportedId ? photoKey : [],
    ),
  };
}

/** With `username`, that member. Without it, the peers of the viewer's latest conversations. */
export function listReportableMembers(
  executor: Executor,
  viewerId: string,
  username?: string,
): Promise<ReportableMember[]> {
  if (username) {
    return executor
      .select(memberColumns)
      .from(users)
      .where(
        and(
          hasUsername(username),
          ne(users.id, viewerId),
          isNull(users.deletedAt),
        ),
      );
  }
  return executor
    .select(memberColumns)
    .from(conversations)
    .innerJoin(threads, eq(threads.id, conversations.id))
    .innerJoin(users, isPeer(viewerId))
    .where(and(hasParticipant(viewerId), gt(threads.lastSequence, 0)))
    .orderBy(desc(threads.lastMessageAt))
    .limit(MAX_RECENT_PEERS);
}
