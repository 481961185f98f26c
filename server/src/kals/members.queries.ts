import { countMembers } from '@woolgather/domain/kals/progress';
import {
  and,
  count,
  eq,
  gt,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { isUnblocked, isUserActive } from '../blocks/visibility.ts';
import type { Transaction } from '../core/database/database.ts';
import { users } from '../users/users.table.ts';
import { kals, type KalRow } from './kals.table.ts';
import { kalMembers, kalRemovals } from './members.table.ts';

export function isMembership(
  kalId: string | SQLWrapper,
  userId: string | SQLWrapper,
): SQL {
  return sql`(${eq(kalMembers.kalId, kalId)} and ${eq(kalMembers.userId, userId)})`;
}

/** The caller holds the KAL's lock. Recounting, unlike adjusting, cannot drift. */
export async function refreshProgressHistogram(
  transaction: Transaction,
  kalId: string,
): Promise<void> {
  const rows = await transaction
    .select({ progress: kalMembers.progress, memberCount: count() })
    .from(kalMembers)
    .where(eq(kalMembers.kalId, kalId))
    .groupBy(kalMembers.progress);
  await transaction
    .update(kals)
    .set({
      progressHistogram: Object.fromEntries(
        rows.map(row => [row.progress, row.memberCount]),
      ),
    })
    .where(eq(kals.id, kalId));
}

/**
 * The progress of each member of the selected KAL whom the viewer may not see. Under `or`, PostgreSQL hashes both sets
 * once. A join would be planned for a KAL of average size, and take seconds for a full one.
 */
export function selectInvisibleProgress(viewerId: string): SQL<number[]> {
  return sql`array(
    select ${kalMembers.progress} from ${kalMembers}
    where ${kalMembers.kalId} = ${kals.id} and (
      not (${isUnblocked(viewerId, kalMembers.userId)})
      or ${kalMembers.userId} in (select ${users.id} from ${users} where not ${isUserActive()})))`;
}

export function hasSeveralMembers(kal: KalRow): boolean {
  return countMembers(kal.progressHistogram) > 1;
}

export function isRemoval(kalId: string | SQLWrapper, userId: string): SQL {
  return sql`(${eq(kalRemovals.kalId, kalId)} and ${eq(kalRemovals.userId, userId)})`;
}

/** Returns the longest-standing member who may host the KAL. With `candidateId`, only that member is considered. */
export async function findEligibleHostId(
  transaction: Transaction,
  kal: KalRow,
  now: Date,
  candidateId?: string,
): Promise<string | undefined> {
  const [member] = await transaction
    .select({ userId: kalMembers.userId })
    .from(kalMembers)
    .innerJoin(users, eq(users.id, kalMembers.userId))
    .where(
      and(
        eq(kalMembers.kalId, kal.id),
        candidateId ? eq(kalMembers.userId, candidateId) : undefined,
        isUserActive(),
        eq(users.verified, true),
        kal.premiumOnly ? gt(users.premiumUntil, now) : undefined,
      ),
    )
    .orderBy(kalMembers.joinedAt, kalMembers.userId)
    .limit(1);
  return member?.userId;
}
