import { getRemainingSkeins } from '@woolgather/domain/stash/quantity';
import { and, eq, inArray } from 'drizzle-orm';
import type { Transaction } from '../core/database/database.ts';
import { stashYarns } from './stash.table.ts';

export interface YarnUsage {
  stashYarnId?: string | null;
  yardsNeeded: number;
}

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
    const usedYards = usages
      .filter(usage => usage.stashYarnId === yarn.id)
      .reduce((sum, usage) => sum + usage.yardsNeeded, 0);
    await transaction
      .update(stashYarns)
      .set({ skeins: getRemainingSkeins(yarn, usedYards), updatedAt: now })
      .where(eq(stashYarns.id, yarn.id));
  }
}
