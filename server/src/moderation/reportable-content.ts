import type { TargetReference } from '@woolgather/domain/moderation/reports';
import { and, eq, not } from 'drizzle-orm';
import { isUnblocked } from '../blocks/visibility.ts';
import { isThreadMembership } from '../chat/threads.queries.ts';
import { threadMembers } from '../chat/threads.table.ts';
import type { Transaction } from '../core/database/database.ts';
import { ConflictError, NotFoundError } from '../core/errors.ts';
import { kals } from '../kals/kals.table.ts';
import { isRemoval } from '../kals/members.queries.ts';
import { kalRemovals } from '../kals/members.table.ts';
import { findTargetContent, type TargetContent } from './report-targets.ts';

/** Includes a user whom a KAL's host has removed or blocked, so that doing so prevents no report. */
async function canReportInThread(
  transaction: Transaction,
  userId: string,
  threadId: string,
): Promise<boolean> {
  const membershipCount = await transaction.$count(
    threadMembers,
    isThreadMembership(threadId, userId),
  );
  const removalCount = await transaction.$count(
    kalRemovals,
    isRemoval(threadId, userId),
  );
  const hostBlockCount = await transaction.$count(
    kals,
    and(eq(kals.id, threadId), not(isUnblocked(userId, kals.hostId))),
  );
  return membershipCount + removalCount + hostBlockCount > 0;
}

export async function getReportableContent(
  transaction: Transaction,
  userId: string,
  target: TargetReference,
): Promise<TargetContent> {
  const content = await findTargetContent(transaction, target);
  if (
    !content ||
    (content.threadId &&
      !(await canReportInThread(transaction, userId, content.threadId)))
  ) {
    throw new NotFoundError();
  }
  if (content.ownerId === userId) {
    throw new ConflictError('own_content', 'You can’t report yourself');
  }
  return content;
}
