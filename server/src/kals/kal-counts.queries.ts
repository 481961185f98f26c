import {
  subtractFromHistogram,
  type ProgressHistogram,
} from '@woolgather/domain/kals/progress';
import { and, eq, not, sql } from 'drizzle-orm';
import { blocks } from '../blocks/blocks.table.ts';
import type { Executor } from '../core/database/database.ts';
import { kals } from './kals.table.ts';
import { isMemberInactive, isMembership } from './members.queries.ts';
import { kalMembers } from './members.table.ts';

export interface VisibleHistograms {
  hostId: string | null;
  /** What a member sees who has no block with another. */
  common: ProgressHistogram;
  /** What each of the others sees. */
  byUserId: Map<string, ProgressHistogram>;
}

type ProgressByUserId = Record<string, number>;

/** For each member with a block inside the KAL, the progress of those on its other side. */
async function loadBlockedProgress(
  executor: Executor,
  kalId: string,
): Promise<Map<string, ProgressByUserId>> {
  // A subquery, because a third join would be planned for a KAL of average size.
  const blockedProgress = sql<number>`(select ${kalMembers.progress} from ${kalMembers} where ${isMembership(kalId, blocks.blockedId)})`;
  const pairs = await executor
    .select({
      blockerId: blocks.blockerId,
      blockedId: blocks.blockedId,
      blockerProgress: kalMembers.progress,
      blockedProgress,
    })
    .from(blocks)
    .innerJoin(kalMembers, isMembership(kalId, blocks.blockerId))
    .where(sql`${blockedProgress} is not null`);
  const progressByViewerId = new Map<string, ProgressByUserId>();
  const addProgress = (viewerId: string, otherId: string, progress: number) =>
    progressByViewerId.set(
      viewerId,
      Object.assign(progressByViewerId.get(viewerId) ?? {}, {
        [otherId]: progress,
      }),
    );
  for (const pair of pairs) {
    addProgress(pair.blockerId, pair.blockedId, pair.blockedProgress);
    addProgress(pair.blockedId, pair.blockerId, pair.blockerProgress);
  }
  return progressByViewerId;
}

/** `selectInvisibleProgress` for all members at once. Undefined if the KAL has been deleted. */
export async function loadVisibleHistograms(
  executor: Executor,
  kalId: string,
): Promise<VisibleHistograms | undefined> {
  const [kal] = await executor
    .select({
      hostId: kals.hostId,
      histogram: kals.progressHistogram,
      inactiveProgress: sql<ProgressByUserId | null>`(
        select json_object_agg(user_id, progress) from ${kalMembers}
        where ${and(eq(kalMembers.kalId, kalId), not(kalMembers.dormant), isMemberInactive())})`,
    })
    .from(kals)
    .where(eq(kals.id, kalId));
  if (!kal) {
    return undefined;
  }
  const excludeMembers = (blockedProgress: ProgressByUserId) =>
    subtractFromHistogram(
      kal.histogram,
      Object.values({ ...kal.inactiveProgress, ...blockedProgress }),
    );
  const blockedProgress = await loadBlockedProgress(executor, kalId);
  return {
    hostId: kal.hostId,
    common: excludeMembers({}),
    byUserId: new Map(
      [...blockedProgress].map(([userId, progress]) => [
        userId,
        excludeMembers(progress),
      ]),
    ),
  };
}
