import {
  getRemainingSkeins,
  sumUsedYards,
  type YarnUsage,
} from '@woolgather/domain/stash/quantity';
import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../core/database/database.ts';
import { stashYarns } from './stash.table.ts';

/**
 * Subtracts `usages` from the stash of `ownerId`, stopping at zero. Ignores an id that is not in that stash, since a
 * draft can outlive its yarn.
 */
export async function deductFromStash(
  transaction: Transaction,
  ownerId: string,
  usages: YarnUsage[],
  now: Date,
): Promise<void> {
  const yarnIds = usages.flatMap(usage => usage.stashYarnId ?? []);
  const yarns = await transaction
    .select()
    .from(stashYarns)
    .where(
      and(eq(stashYarns.ownerId, ownerId), inArray(stashYarns.id, yarnIds)),
    )
    .orderBy(stashYarns.id)
    .for('no key update');
  for (const yarn of yarns) {
    const usedYards = sumUsedYards(usages, yarn.id);
    await transaction
      .update(stashYarns)
      .set({ skeins: getRemainingSkeins(yarn, usedYards), updatedAt: now })
      .where(eq(stashYarns.id, yarn.id));
  }
}
