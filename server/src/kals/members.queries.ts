import {
  countMembers,
  type ProgressHistogram,
} from '@woolgather/domain/kals/progress';
import { isSpoiler } from '@woolgather/domain/kals/spoilers';
import { and, eq, gt, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isUnblocked, isUserActive } from '../blocks/visibility.ts';
import type { Executor, Transaction } from '../core/database/database.ts';
import { users } from '../users/users.table.ts';
import { kals, type KalRow } from './kals.table.ts';
import { kalMembers, kalRemovals, type KalMemberRow } from './members.table.ts';

/** Matches a dormant row too. */
export function isMemberRow(
  kalId: string | SQLWrapper,
  userId: string | SQLWrapper,
): SQL {
  return sql`(${eq(kalMembers.kalId, kalId)} and ${eq(kalMembers.userId, userId)})`;
}

export function isMembership(
  kalId: string | SQLWrapper,
  userId: string | SQLWrapper,
): SQL {
  return sql`(${isMemberRow(kalId, userId)} and not ${kalMembers.dormant})`;
}

export async function lockMember(
  transaction: Transaction,
  kalId: string,
  userId: string,
): Promise<KalMemberRow[]> {
  return transaction
    .select()
    .from(kalMembers)
    .where(isMemberRow(kalId, userId))
    .for('no key update');
}

/** A condition on `users`. */
export function isKalMember(kalId: string): SQL {
  return sql`exists (select from ${kalMembers} where ${isMembership(kalId, users.id)})`;
}

/** Adds `differences` to the stored counts, and drops those that reach zero. */
export async function adjustProgressHistogram(
  transaction: Transaction,
  kalId: string,
  differences: ProgressHistogram,
): Promise<void> {
  const entries = Object.entries(differences).map(
    ([percent, difference]) =>
      sql`${percent}::text, nullif(coalesce((${kals.progressHistogram} ->> ${percent}::text)::int, 0) + ${difference}, 0)`,
  );
  await transaction
    .update(kals)
    .set({
      progressHistogram: sql`jsonb_strip_nulls(${kals.progressHistogram} || jsonb_build_object(${sql.join(entries, sql`, `)}))`,
    })
    .where(eq(kals.id, kalId));
}

/** The members for whom content at `percent` is no spoiler, or null if that is all of them. */
export async function listUnspoiledMemberIds(
  executor: Executor,
  kal: KalRow,
  percent: number,
): Promise<string[] | null> {
  if (!kal.mystery || percent === 0) {
    return null;
  }
  const { userId, progress, showsSpoilers } = kalMembers;
  // Members in the same state share a row, so a full KAL returns at most about 200.
  const groups = await executor
    .select({
      progress,
      showsSpoilers,
      userIds: sql<string[]>`json_agg(${userId})`,
    })
    .from(kalMembers)
    .where(and(eq(kalMembers.kalId, kal.id), not(kalMembers.dormant)))
    .groupBy(progress, showsSpoilers, sql`${userId} = ${kal.hostId}`);
  return groups
    .filter(
      group => !isSpoiler(kal, percent, { ...group, userId: group.userIds[0] }),
    )
    .flatMap(group => group.userIds);
}

export function isMemberInactive(): SQL {
  return sql`${kalMembers.userId} in (select ${users.id} from ${users} where not ${isUserActive()})`;
}

/**
 * The progress of each member of the selected KAL whom the viewer may not see. Under `or`, PostgreSQL hashes both sets
 * once. A join would be planned for a KAL of average size, and take seconds for a full one.
 */
export function selectInvisibleProgress(
  viewerId: string | SQLWrapper,
): SQL<number[]> {
  return sql`array(
    select ${kalMembers.progress} from ${kalMembers}
    where ${kalMembers.kalId} = ${kals.id} and not ${kalMembers.dormant} and (
      not (${isUnblocked(viewerId, kalMembers.userId)})
      or ${isMemberInactive()}))`;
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
    .innerJoin(users, isMembership(kal.id, users.id))
    .where(
      and(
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
