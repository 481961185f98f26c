import type { RateLimit } from '@woolgather/domain/limits';
import { addSeconds } from 'date-fns/addSeconds';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import type { Transaction } from '../database/database.ts';
import { RateLimitError } from '../errors.ts';

export interface RowRateLimit {
  limit: RateLimit;
  userIdColumn: AnyPgColumn;
  createdAtColumn: AnyPgColumn<{ data: Date; notNull: true }>;
}

/**
 * Throws `RateLimitError` if the user already created `limit.maxCount` rows within the window. Counting rows makes a
 * retried create free. The caller holds a per-user `acquireLock`, and has looked for the retried id first.
 */
export async function assertRowRateLimit(
  transaction: Transaction,
  { limit, userIdColumn, createdAtColumn }: RowRateLimit,
  userId: string,
  now: Date,
): Promise<void> {
  const [oldestCounted] = await transaction
    .select({ createdAt: createdAtColumn })
    .from(userIdColumn.table)
    .where(
      and(
        eq(userIdColumn, userId),
        gt(createdAtColumn, addSeconds(now, -limit.windowSeconds)),
      ),
    )
    .orderBy(desc(createdAtColumn))
    .offset(limit.maxCount - 1)
    .limit(1);
  if (oldestCounted) {
    throw new RateLimitError(
      now,
      addSeconds(oldestCounted.createdAt, limit.windowSeconds),
    );
  }
}
