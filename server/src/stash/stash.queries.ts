import type { StashYarn } from '@woolgather/domain/stash/records';
import { MAX_STASH_YARNS } from '@woolgather/domain/stash/requests';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '../core/database/database.ts';
import { acquireLock } from '../core/database/transactions.ts';
import { ConflictError, IdConflictError } from '../core/errors.ts';
import type { MediaUrls } from '../core/media-urls.ts';
import { stashYarns, type StashYarnRow } from './stash.table.ts';

type NewYarnRow = typeof stashYarns.$inferInsert & { id: string };

export function isOwnYarn(ownerId: string, yarnId: string): SQL | undefined {
  return and(eq(stashYarns.id, yarnId), eq(stashYarns.ownerId, ownerId));
}

export function areOwnYarns(
  ownerId: string,
  yarnIds: string[],
): SQL | undefined {
  return and(
    sql`${stashYarns.id} = any(${sql.param(yarnIds)})`,
    eq(stashYarns.ownerId, ownerId),
  );
}

export function lockStash(
  transaction: Transaction,
  ownerId: string,
): Promise<void> {
  return acquireLock(transaction, `stash:${ownerId}`);
}

/** Newest first. */
export function listStashRows(
  executor: Executor,
  ownerId: string,
): Promise<StashYarnRow[]> {
  return executor
    .select()
    .from(stashYarns)
    .where(eq(stashYarns.ownerId, ownerId))
    .orderBy(desc(stashYarns.createdAt), desc(stashYarns.id));
}

/** Skips the rows whose id `ownerId` already has, which makes a retry safe. Returns the number inserted. */
export async function insertNewYarns(
  transaction: Transaction,
  ownerId: string,
  rows: NewYarnRow[],
): Promise<number> {
  await lockStash(transaction, ownerId);
  const existingRows = await transaction
    .select({ id: stashYarns.id, ownerId: stashYarns.ownerId })
    .from(stashYarns)
    .where(sql`${stashYarns.id} = any(${sql.param(rows.map(row => row.id))})`);
  if (existingRows.some(row => row.ownerId !== ownerId)) {
    throw new IdConflictError();
  }
  const existingIds = new Set(existingRows.map(row => row.id));
  const newRows = rows.filter(row => !existingIds.has(row.id));
  const yarnCount = await transaction.$count(
    stashYarns,
    eq(stashYarns.ownerId, ownerId),
  );
  if (yarnCount + newRows.length > MAX_STASH_YARNS) {
    throw new ConflictError(
      'stash_full',
      `A stash can hold ${MAX_STASH_YARNS.toLocaleString('en-US')} yarns. Delete some to make room`,
    );
  }
  if (newRows.length > 0) {
    await transaction.insert(stashYarns).values(newRows);
  }
  return newRows.length;
}

export function toStashYarn(
  {
    photoKey,
    createdAt,
    updatedAt,
    importDigest: _importDigest,
    ...fields
  }: StashYarnRow,
  mediaUrls: MediaUrls,
): StashYarn {
  return {
    ...fields,
    photoUrl: mediaUrls.getOptionalUrl(photoKey),
    thumbnailUrl: mediaUrls.getOptionalThumbnailUrl(photoKey),
    createdAt: createdAt.toISOString(),
    updatedAt: updatedAt.toISOString(),
  };
}
