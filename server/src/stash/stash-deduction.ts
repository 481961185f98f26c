import {
  NO_DEDUCTION,
  reviseDeduction,
} from '@woolgather/domain/stash/deductions';
import {
  sumUsedYards,
  type YarnUsage,
} from '@woolgather/domain/stash/quantity';
import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../core/database/database.ts';
import { acquireLock } from '../core/database/transactions.ts';
import { deductionReceipts } from './stash-ledger.table.ts';
import { stashYarns, type StashYarnRow } from './stash.table.ts';

/**
 * Makes `usages` the total that `sourceId` has deducted from the stash of `ownerId`, so a repeat changes nothing and
 * `[]` returns what was taken. Ignores an id that is not in that stash, since a draft can outlive its yarn.
 * Returns the yarns that it changed.
 */
export async function settleDeduction(
  transaction: Transaction,
  ownerId: string,
  sourceId: string,
  usages: readonly YarnUsage[],
  now: Date,
): Promise<StashYarnRow[]> {
  await acquireLock(transaction, `deduction:${ownerId}:${sourceId}`);
  const receipts = await transaction
    .select()
    .from(deductionReceipts)
    .where(
      and(
        eq(deductionReceipts.ownerId, ownerId),
        eq(deductionReceipts.sourceId, sourceId),
      ),
    );
  const yarnIds = [
    ...receipts.map(receipt => receipt.yarnId),
    ...usages.flatMap(usage => usage.stashYarnId ?? []),
  ];
  const yarns = await transaction
    .select()
    .from(stashYarns)
    .where(
      and(eq(stashYarns.ownerId, ownerId), inArray(stashYarns.id, yarnIds)),
    )
    .orderBy(stashYarns.id)
    .for('no key update');

  const changedRows: StashYarnRow[] = [];
  for (const yarn of yarns) {
    const previous =
      receipts.find(({ yarnId }) => yarnId === yarn.id) ?? NO_DEDUCTION;
    const claimedYards = sumUsedYards(usages, yarn.id);
    if (claimedYards === previous.claimedYards) {
      continue;
    }
    const { skeins, ...deduction } = reviseDeduction(
      yarn,
      previous,
      claimedYards,
    );
    const [row] = await transaction
      .update(stashYarns)
      .set({ skeins, updatedAt: now })
      .where(eq(stashYarns.id, yarn.id))
      .returning();
    changedRows.push(row);
    await transaction
      .insert(deductionReceipts)
      .values({ ...deduction, ownerId, sourceId, yarnId: yarn.id })
      .onConflictDoUpdate({
        target: [
          deductionReceipts.ownerId,
          deductionReceipts.sourceId,
          deductionReceipts.yarnId,
        ],
        set: deduction,
      });
  }
  return changedRows;
}
