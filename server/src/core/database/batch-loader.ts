import DataLoader from 'dataloader';
import { sql, type SQL } from 'drizzle-orm';

const MAX_BATCH_SIZE = 100;

/** A placeholder for a batch's ids. The subquery hides their number from the planner, which then reuses one plan. */
export function selectIdArray(placeholderName: string): SQL {
  return sql`(select ${sql.placeholder(placeholderName)}::uuid[])::uuid[]`;
}

/**
 * Gives the loads of one event-loop turn to a single call of `loadBatch`, which returns their values in order. Nothing
 * is cached: the call starts after every request in it has arrived.
 */
export function createBatchLoader<Value, Key = string>(
  loadBatch: (keys: readonly Key[]) => Promise<Value[]>,
  maxBatchSize: number = MAX_BATCH_SIZE,
): DataLoader<Key, Value> {
  return new DataLoader(loadBatch, {
    cache: false,
    maxBatchSize,
    batchScheduleFn: dispatch => setImmediate(dispatch),
  });
}
