import type { ListKalsQuery } from '@woolgather/domain/kals/requests';
import type { KalStatus } from '@woolgather/domain/kals/status';
import {
  and,
  eq,
  gt,
  isNotNull,
  lte,
  ne,
  not,
  or,
  type SQL,
} from 'drizzle-orm';
import { isUserVisible } from '../blocks/visibility.ts';
import type { Transaction } from '../core/database/database.ts';
import { matchesQuery } from '../core/database/text-search.ts';
import { kals, type KalRow } from './kals.table.ts';
import { kalMembers } from './members.table.ts';

/**
 * Needs `users` left-joined as the host and `kalMembers` as the viewer's membership. Members keep a KAL whose host is
 * suspended or gone. They never have a block with the host, since that makes them dormant. A KAL whose members are all
 * dormant is kept only for their return.
 */
export function isKalVisible(viewerId: string): SQL | undefined {
  return and(
    or(not(kals.hidden), eq(kals.hostId, viewerId)),
    or(
      isNotNull(kalMembers.userId),
      and(
        isNotNull(kals.hostId),
        isUserVisible(viewerId),
        ne(kals.progressHistogram, {}),
      ),
    ),
  );
}

/** The SQL form of `getKalStatus`. */
function hasStatus(status: KalStatus, now: Date): SQL | undefined {
  if (status === 'closed') {
    return lte(kals.endsAt, now);
  }
  const compareStart = status === 'active' ? lte : gt;
  return and(gt(kals.endsAt, now), compareStart(kals.startsAt, now));
}

export function matchesKalQuery(
  query: ListKalsQuery,
  now: Date,
): SQL | undefined {
  const isMine = query.scope !== 'discover';
  const statuses = query.status ?? (isMine ? [] : ['upcoming', 'active']);
  return and(
    isMine
      ? eq(kalMembers.archived, query.scope === 'archived')
      : not(kals.hidden),
    or(...statuses.map(status => hasStatus(status, now))),
    query.craft && eq(kals.craft, query.craft),
    // A project's page must not tell which mystery it solves.
    query.projectId
      ? and(eq(kals.projectId, query.projectId), not(kals.mystery))
      : undefined,
    query.q ? matchesQuery(kals.searchText, query.q) : undefined,
  );
}

/**
 * Every change to a KAL, except a new milestone, takes this lock first. The fixed order prevents deadlocks,
 * and the lock's strength lets other tables insert references meanwhile.
 */
export function lockKals(
  transaction: Transaction,
  condition: SQL,
): Promise<KalRow[]> {
  return transaction
    .select()
    .from(kals)
    .where(condition)
    .orderBy(kals.id)
    .for('no key update');
}

export async function updateKal(
  transaction: Transaction,
  kalId: string,
  changes: Partial<KalRow>,
): Promise<void> {
  await transaction.update(kals).set(changes).where(eq(kals.id, kalId));
}
