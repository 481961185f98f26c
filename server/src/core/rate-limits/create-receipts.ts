import type { RateLimit } from '@woolgather/domain/limits';
import { eq } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Transaction } from '../database/database.ts';
import { acquireLock } from '../database/transactions.ts';
import { IdConflictError } from '../errors.ts';
import { assertRowRateLimit } from './row-rate-limit.ts';

/** One row for each create. It outlives the record, so deleting neither refunds the limit nor lets a retry restore it. */
export type ReceiptTable = PgTable & {
  id: AnyPgColumn;
  userId: AnyPgColumn<{ data: string; notNull: true }>;
  createdAt: AnyPgColumn<{ data: Date; notNull: true }>;
};

export interface Receipt {
  id: string;
  userId: string;
  createdAt: Date;
}

/** Counts a create against `limit`, unless that is null. A retry of an earlier create costs nothing, and the caller must then create nothing. */
export async function recordCreate(
  transaction: Transaction,
  table: ReceiptTable,
  limit: RateLimit | null,
  receipt: Receipt,
): Promise<{ isRetry: boolean }> {
  await acquireLock(transaction, `creates:${receipt.userId}`);
  const [existing] = await transaction
    .select({ userId: table.userId })
    .from(table)
    .where(eq(table.id, receipt.id));
  if (existing?.userId === receipt.userId) {
    return { isRetry: true };
  }
  if (limit) {
    await assertRowRateLimit(
      transaction,
      { limit, userIdColumn: table.userId, createdAtColumn: table.createdAt },
      receipt.userId,
      receipt.createdAt,
    );
  }
  const { rowCount } = await transaction
    .insert(table)
    .values(receipt)
    .onConflictDoNothing();
  if (rowCount === 0) {
    throw new IdConflictError();
  }
  return { isRetry: false };
}
