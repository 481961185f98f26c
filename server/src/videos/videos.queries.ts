import { inArray } from 'drizzle-orm';
import type { Executor } from '../core/database/database.ts';
import { uploads } from '../media/uploads.table.ts';

/** Has the next sweep delete those of `keys` that are unused. No draft holds a video's files, so they need no grace period. */
export async function expireUploads(
  executor: Executor,
  keys: (string | null)[],
  now: Date,
): Promise<void> {
  await executor
    .update(uploads)
    .set({ checkAt: now })
    .where(
      inArray(
        uploads.key,
        keys.filter(key => key !== null),
      ),
    );
}
