import { MAX_COUNTERS } from '@woolgather/domain/notebook/counter-requests';
import type { EntryContent } from '@woolgather/domain/notebook/records';
import { MAX_NOTEBOOK_ENTRIES } from '@woolgather/domain/notebook/requests';
import { MAX_PROJECT_YARNS } from '@woolgather/domain/projects/requests';
import { count, eq, max } from 'drizzle-orm';
import type { Transaction } from '../core/database/database.ts';
import { ConflictError, InvalidInputError } from '../core/errors.ts';
import { notebookEntries } from './notebook.table.ts';

export function assertListLimits({ yarns, counters }: EntryContent): void {
  if (yarns.length > MAX_PROJECT_YARNS) {
    throw new InvalidInputError({
      yarns: `Add at most ${MAX_PROJECT_YARNS} yarns`,
    });
  }
  if (counters.length > MAX_COUNTERS) {
    throw new InvalidInputError({
      counters: `Add at most ${MAX_COUNTERS} counters`,
    });
  }
}

/** Throws `ConflictError` if the notebook has no room. */
export async function getNextQueuePosition(
  transaction: Transaction,
  ownerId: string,
): Promise<number> {
  const [{ entryCount, lastPosition }] = await transaction
    .select({
      entryCount: count(),
      lastPosition: max(notebookEntries.queuePosition),
    })
    .from(notebookEntries)
    .where(eq(notebookEntries.ownerId, ownerId));
  if (entryCount >= MAX_NOTEBOOK_ENTRIES) {
    throw new ConflictError(
      'notebook_full',
      `A notebook can hold ${MAX_NOTEBOOK_ENTRIES.toLocaleString('en-US')} entries. Delete some to make room`,
    );
  }
  return (lastPosition ?? 0) + 1;
}
