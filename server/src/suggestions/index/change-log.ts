import { sql } from 'drizzle-orm';
import type { Executor, Transaction } from '../../core/database/database.ts';
import { projects } from '../../projects/projects.table.ts';
import { projectChanges } from '../project-changes.table.ts';
import { PUBLISHED_MS } from './block-loader.ts';

type Changes = {
  /** A `pg_snapshot`, which the next call takes. */
  snapshot: string;
  /** The `publishedMs` of each changed project. */
  times: number[];
};

export async function recordChange(
  transaction: Transaction,
  projectId: string,
): Promise<void> {
  const transactionId = sql`pg_current_xact_id()`;
  await transaction
    .insert(projectChanges)
    .values({ projectId, transactionId })
    .onConflictDoUpdate({
      target: projectChanges.projectId,
      set: { transactionId },
    });
}

/**
 * Lists what was committed after `snapshot`, or nothing if that is null. A sequence number or a timestamp would miss a
 * transaction that commits after a later one.
 */
export async function listChanges(
  executor: Executor,
  snapshot: string | null,
): Promise<Changes> {
  const { rows } = await executor.execute<Changes>(sql`
    select pg_current_snapshot() as snapshot, to_json(array(
      select (select ${PUBLISHED_MS} from ${projects} where ${projects.id} = project_id)
      from ${projectChanges}
      where transaction_id between pg_snapshot_xmin(${snapshot}) and pg_snapshot_xmax(pg_current_snapshot())
        and not pg_visible_in_snapshot(transaction_id, ${snapshot})
    )) as times`);
  return rows[0];
}
