import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import {
  Database,
  type Executor,
  type Transaction,
} from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { EventBus } from '../core/event-bus.ts';
import { JobQueue, type JobType } from '../core/jobs/job-queue.ts';
import { getThumbnailKey } from '../core/media-urls.ts';
import { UserPurgingEvent } from '../users/users.events.ts';
import { users } from '../users/users.table.ts';
import { MediaStore } from './media-store.ts';
import { uploads } from './uploads.table.ts';

const BATCH_SIZE = 500;
const RECHECK_DAYS = 7;

const DELETE_FILES_JOB: JobType<{ keys: string[] }> = {
  name: 'delete_media_files',
};

/** No foreign key refers to the `uploads` row. Reading the catalog means that a new column needs no registration. */
async function buildUnusedCondition(executor: Executor): Promise<SQL> {
  const { rows } = await executor.execute<{
    tableName: string;
    columnName: string;
  }>(sql`
    select conrelid::regclass::text as "tableName", attname as "columnName"
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'uploads'::regclass`);
  const references = [
    ...rows.map(
      ({ tableName, columnName }) =>
        sql`select from ${sql.identifier(tableName)} where ${sql.identifier(columnName)} = ${uploads.key}`,
    ),
    // An avatar has no foreign key, because `users` cannot import `media`.
    sql`select from ${users} where ${users.id} = ${uploads.ownerId} and ${users.avatarKey} = ${uploads.key}`,
  ];
  return sql`not exists (${sql.join(references, sql` union all `)})`;
}

/** Deletes the uploads that no record uses. */
@Injectable()
export class UploadSweeper implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly jobs: JobQueue,
    private readonly store: MediaStore,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSweep('delete_unused_uploads', () => this.sweepUploads());
    this.jobs.registerHandler(DELETE_FILES_JOB, async ({ keys }) => {
      for (const key of keys) {
        await this.store.deleteFile(key);
        await this.store.deleteFile(getThumbnailKey(key));
      }
    });
    this.events.subscribe(UserPurgingEvent, ({ userId }, transaction) =>
      transaction
        .update(uploads)
        .set({ checkAt: this.clock.now() })
        .where(eq(uploads.ownerId, userId)),
    );
  }

  private async sweepUploads(): Promise<void> {
    const isUnused = await buildUnusedCondition(this.database);
    let checkedCount: number;
    do {
      checkedCount = await runTransaction(this.database, transaction =>
        this.sweepBatch(transaction, isUnused),
      );
    } while (checkedCount === BATCH_SIZE);
  }

  private async sweepBatch(
    transaction: Transaction,
    isUnused: SQL,
  ): Promise<number> {
    const now = this.clock.now();
    // The lock skips an upload that a request is attaching, and makes a later request wait for the outcome.
    const dueUploads = await transaction
      .select({ key: uploads.key })
      .from(uploads)
      .where(lte(uploads.checkAt, now))
      .orderBy(uploads.checkAt)
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true });
    const isDue = inArray(
      uploads.key,
      dueUploads.map(upload => upload.key),
    );
    const deletedUploads = await transaction
      .delete(uploads)
      .where(and(isDue, isUnused))
      .returning({ key: uploads.key });
    await transaction
      .update(uploads)
      .set({ checkAt: addDays(now, RECHECK_DAYS) })
      .where(isDue);
    if (deletedUploads.length > 0) {
      await this.jobs.enqueue(transaction, DELETE_FILES_JOB, {
        keys: deletedUploads.map(upload => upload.key),
      });
    }
    return dueUploads.length;
  }
}
