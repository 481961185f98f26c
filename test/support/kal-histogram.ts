import { sql } from 'drizzle-orm';
import type { Executor } from '../../server/src/core/database/database.ts';

/** The server counts members by difference, so call this after inserting some directly. */
export async function recountKalMembers(executor: Executor, kalId: string) {
  await executor.execute(sql`
    update kals set progress_histogram = (
      select jsonb_object_agg(progress, member_count) from (
        select progress, count(*) as member_count from kal_members
        where kal_id = ${kalId} and not dormant group by progress) as counts)
    where id = ${kalId}`);
}
