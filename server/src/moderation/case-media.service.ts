import { Injectable, type OnModuleInit } from '@nestjs/common';
import { APPEAL_DAYS } from '@woolgather/domain/moderation/content-status';
import { addDays } from 'date-fns/addDays';
import { and, eq, inArray, isNull, lte, ne, or } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { JobQueue } from '../core/jobs/job-queue.ts';
import { retainedUploads } from '../media/retained-uploads.table.ts';
import { UploadSweeper } from '../media/upload-sweeper.ts';
import { UploadsService } from '../media/uploads.service.ts';
import { users } from '../users/users.table.ts';
import { lockCase } from './moderation.queries.ts';
import { moderationCases, type CaseRow } from './moderation.table.ts';
import type { TargetContent } from './report-targets.ts';

/** Keeps a case's photos and video for moderators, withholds removed ones, and erases those once no undo is possible. */
@Injectable()
export class CaseMediaService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobQueue,
    private readonly sweeper: UploadSweeper,
    private readonly uploads: UploadsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSweep('expire_case_media', async () => {
      const dueCases = await this.database
        .selectDistinct({ id: retainedUploads.caseId })
        .from(retainedUploads)
        .where(lte(retainedUploads.expiresAt, this.clock.now()));
      for (const { id } of dueCases) {
        await runTransaction(this.database, transaction =>
          this.expireMedia(transaction, id),
        );
      }
    });
  }

  /** Adds the files that the target shows now, so that they outlive an edit or a deletion. */
  async retainMedia(
    transaction: Transaction,
    caseId: string,
    { photoKeys, videoKey }: TargetContent,
  ): Promise<void> {
    const keys = videoKey ? [videoKey] : photoKeys;
    if (keys.length === 0) {
      return;
    }
    const offset = await transaction.$count(
      retainedUploads,
      eq(retainedUploads.caseId, caseId),
    );
    await transaction
      .insert(retainedUploads)
      .values(
        keys.map((key, index) => ({ caseId, key, position: offset + index })),
      )
      .onConflictDoNothing();
  }

  /** The files of an open case do not expire. A decision starts their `APPEAL_DAYS`. */
  async applyCaseState(
    transaction: Transaction,
    { id, removed, openedAt }: CaseRow,
  ): Promise<void> {
    const isUndecided = openedAt !== null && !removed;
    const isOutdated = or(
      ne(retainedUploads.removed, removed),
      isNull(retainedUploads.expiresAt),
    );
    await transaction
      .update(retainedUploads)
      .set({
        removed,
        expiresAt: isUndecided ? null : addDays(this.clock.now(), APPEAL_DAYS),
      })
      .where(
        and(
          eq(retainedUploads.caseId, id),
          isUndecided ? undefined : isOutdated,
        ),
      );
  }

  /** Leaves the cases' files to the sweep. Returns their keys. */
  async releaseMedia(
    transaction: Transaction,
    caseIds: string[],
  ): Promise<string[]> {
    const rows = await transaction
      .delete(retainedUploads)
      .where(inArray(retainedUploads.caseId, caseIds))
      .returning();
    const keys = rows.map(row => row.key);
    await this.uploads.releaseUploads(transaction, keys);
    return keys;
  }

  private async expireMedia(
    transaction: Transaction,
    caseId: string,
  ): Promise<void> {
    const { removed, targetType, ownerId } = await lockCase(
      transaction,
      caseId,
    );
    const dueCount = await transaction.$count(
      retainedUploads,
      and(
        eq(retainedUploads.caseId, caseId),
        lte(retainedUploads.expiresAt, this.clock.now()),
      ),
    );
    // An undo may have committed since the sweep listed the case.
    if (dueCount === 0) {
      return;
    }
    const keys = await this.releaseMedia(transaction, [caseId]);
    if (!removed) {
      return;
    }
    await this.sweeper.deleteFiles(transaction, keys);
    if (targetType === 'user' && ownerId) {
      await transaction
        .update(users)
        .set({ avatarKey: null })
        .where(eq(users.id, ownerId));
    } else {
      await transaction
        .update(moderationCases)
        .set({ erased: true })
        .where(eq(moderationCases.id, caseId));
    }
  }
}
