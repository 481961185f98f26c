import type { KalDraw } from '@woolgather/domain/kals/records';
import { and, eq } from 'drizzle-orm';
import { isUserVisible } from '../blocks/visibility.ts';
import type { Executor } from '../core/database/database.ts';
import type { MediaUrls } from '../core/media-urls.ts';
import { toUserSummary, userSummaryColumns } from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { kalDraws } from './draws.table.ts';

export async function listDraws(
  executor: Executor,
  viewerId: string,
  kalId: string,
  mediaUrls: MediaUrls,
): Promise<KalDraw[]> {
  const { id, prize, entrantCount, createdAt } = kalDraws;
  const rows = await executor
    .select({ id, prize, entrantCount, createdAt, winner: userSummaryColumns })
    .from(kalDraws)
    .leftJoin(
      users,
      and(eq(users.id, kalDraws.winnerId), isUserVisible(viewerId)),
    )
    .where(eq(kalDraws.kalId, kalId))
    .orderBy(createdAt, id);
  return rows.map(row => ({
    ...row,
    winner: row.winner && toUserSummary(row.winner, mediaUrls),
    createdAt: row.createdAt.toISOString(),
  }));
}
