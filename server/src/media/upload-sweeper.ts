import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { and, eq, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { EventBus } from '../core/event-bus.ts';
import { JobQueue, type JobType } from '../core/jobs/job-queue.ts';
import { getThumbnailKey } from '../core/media-urls.ts';
import { UserPurgingEvent } from '../users/users.events.ts';
import { MediaStore } from './media-store.ts';
import { retainedUploads } from './retained-uploads.table.ts';
import { buildUsedCondition, isUploadRetained } from './upload-usage.ts';
import { uploads } from './uploads.table.ts';

const BATCH_SIZE = 500;
const RECHECK_DAYS = 7;

const DELETE_FILES_JOB: JobType<{ keys: string[] }> = {
  name: 'delete_media_files',
};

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
      this.releaseUserUploads(transaction, userId),
    );
  }

  /** Erases the files and their thumbnails, even if rows still refer to them. */
  async deleteFiles(transaction: Transaction, keys: string[]): Promise<void> {
    if (keys.length > 0) {
      await this.jobs.enqueue(transaction, DELETE_FILES_JOB, { keys });
    }
  }

  private async releaseUserUploads(
    transaction: Transaction,
    userId: string,
  ): Promise<void> {
    const isOwnedByUser = eq(uploads.ownerId, userId);
    await transaction
      .delete(retainedUploads)
      .where(
        inArray(
          retainedUploads.key,
          transaction
            .select({ key: uploads.key })
            .from(uploads)
            .where(isOwnedByUser),
        ),
      );
    await transaction
      .update(uploads)
      .set({ attached: true, checkAt: this.clock.now() })
      .where(isOwnedByUser);
  }

  private async sweepUploads(): Promise<void> {
    const isUnused = sql`not ${await buildUsedCondition(this.database)} and not ${isUploadRetained()}`;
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
    await this.deleteFiles(
      transaction,
      deletedUploads.map(upload => upload.key),
    );
    return dueUploads.length;
  }
}
