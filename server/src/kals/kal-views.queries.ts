import { and, eq, sql } from 'drizzle-orm';
import { isUserActive } from '../blocks/visibility.ts';
import {
  isThreadMembership,
  selectUnreadCount,
} from '../chat/threads.queries.ts';
import { threadMembers, threads } from '../chat/threads.table.ts';
import type { Executor } from '../core/database/database.ts';
import type { TimeKeyset } from '../core/database/pagination.ts';
import {
  userSummaryColumns,
  type UserSummaryRow,
} from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { kalDraws } from './draws.table.ts';
import { isKalVisible } from './kals.queries.ts';
import { kals, type KalRow } from './kals.table.ts';
import {
  isMembership,
  isRemoval,
  selectInvisibleProgress,
} from './members.queries.ts';
import { kalMembers, kalRemovals, type KalMemberRow } from './members.table.ts';

/** A KAL's row with all that depends on the viewer. */
export interface KalView {
  kal: KalRow;
  host: UserSummaryRow | null;
  member: KalMemberRow | null;
  invisibleProgress: number[];
  unreadCount: number;
  lastSequence: number;
  threadMember: { muted: boolean; lastReadSequence: number } | null;
  removed: boolean;
  hasDraws: boolean;
}

export function listKalViews(
  executor: Executor,
  viewerId: string,
  { condition, order, fetchCount }: Omit<TimeKeyset, 'toPage'>,
): Promise<KalView[]> {
  return executor
    .select({
      kal: kals,
      host: userSummaryColumns,
      member: kalMembers,
      invisibleProgress: selectInvisibleProgress(viewerId),
      unreadCount: selectUnreadCount(viewerId, kals.id),
      lastSequence: sql<number>`(select ${threads.lastSequence} from ${threads} where ${threads.id} = ${kals.id})`,
      threadMember: {
        muted: threadMembers.muted,
        lastReadSequence: threadMembers.lastReadSequence,
      },
      removed: sql<boolean>`exists (select from ${kalRemovals} where ${isRemoval(kals.id, viewerId)})`,
      hasDraws: sql<boolean>`exists (select from ${kalDraws} where ${kalDraws.kalId} = ${kals.id})`,
    })
    .from(kals)
    .leftJoin(users, and(eq(users.id, kals.hostId), isUserActive()))
    .leftJoin(kalMembers, isMembership(kals.id, viewerId))
    .leftJoin(threadMembers, isThreadMembership(kals.id, viewerId))
    .where(and(isKalVisible(viewerId), condition))
    .orderBy(...order)
    .limit(fetchCount);
}
