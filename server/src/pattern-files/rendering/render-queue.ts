import { Injectable } from '@nestjs/common';
import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, lte, or, type SQL } from 'drizzle-orm';
import { Clock } from '../../core/clock.ts';
import { Database, type Executor } from '../../core/database/database.ts';
import { runTransaction } from '../../core/database/transactions.ts';
import { JobQueue, type JobType } from '../../core/jobs/job-queue.ts';
import { patternFiles, type PatternFileRow } from '../pattern-files.table.ts';

/** Longer than a page's timeout. Each saved page renews it. */
export const RENDER_LEASE_SECONDS = 45;

export const RENDER_JOB: JobType<object> = { name: 'render_next_pattern_file' };

type QueuedState = Pick<
  PatternFileRow,
  'status' | 'failure' | 'renderAt' | 'renderAttemptCount'
>;

/**
 * Shares the workers among members in turns. A file is claimed by a lease on its row, so the sweep resumes it at its
 * next page if its worker dies.
 */
@Injectable()
export class RenderQueue {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobQueue,
  ) {}

  /** Runs the sweep now instead of at the next minute. */
  wakeWorker(executor: Executor): Promise<void> {
    return this.jobs.enqueue(executor, RENDER_JOB, {}, { maxAttempts: 1 });
  }

  /** Returns the values that the caller must write to the file's row in the same transaction. */
  async enqueueFile(executor: Executor): Promise<QueuedState> {
    await this.wakeWorker(executor);
    return {
      status: 'processing',
      failure: null,
      renderAt: this.clock.now(),
      renderAttemptCount: 0,
    };
  }

  getLeaseEnd(): Date {
    return addSeconds(this.clock.now(), RENDER_LEASE_SECONDS);
  }

  claimFile(): Promise<PatternFileRow | undefined> {
    return runTransaction(this.database, async transaction => {
      const [file] = await transaction
        .select()
        .from(patternFiles)
        .where(this.isWaiting())
        .orderBy(patternFiles.renderAt, patternFiles.renderedPageCount)
        .limit(1)
        .for('no key update');
      if (file) {
        await transaction
          .update(patternFiles)
          .set({
            renderAt: this.getLeaseEnd(),
            renderAttemptCount: file.renderAttemptCount + 1,
          })
          .where(eq(patternFiles.id, file.id));
      }
      return file;
    });
  }

  async isFirstPageWaiting(): Promise<boolean> {
    const fileCount = await this.database.$count(
      patternFiles,
      and(this.isWaiting(), eq(patternFiles.renderedPageCount, 0)),
    );
    return fileCount > 0;
  }

  /** Releases `file`, and moves all of its owner's waiting files behind those of other members. */
  async endTurn({ id, ownerId }: PatternFileRow): Promise<void> {
    await this.database
      .update(patternFiles)
      .set({ renderAt: this.clock.now() })
      .where(
        and(
          eq(patternFiles.ownerId, ownerId),
          eq(patternFiles.status, 'processing'),
          or(eq(patternFiles.id, id), this.isWaiting()),
        ),
      );
  }

  private isWaiting(): SQL {
    return lte(patternFiles.renderAt, this.clock.now());
  }
}
