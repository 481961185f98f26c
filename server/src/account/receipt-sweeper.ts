import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { lt, sql } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { JobQueue } from '../core/jobs/job-queue.ts';
import { commentReceipts } from '../engagement/engagement.table.ts';
import { kalReceipts, milestoneReceipts } from '../kals/receipts.table.ts';
import {
  notebookChanges,
  notebookReceipts,
} from '../notebook/notebook.table.ts';
import { publishReceipts } from '../projects/projects.table.ts';
import { additionReceipts } from '../stash/stash-ledger.table.ts';

/** Longer than a sign-in lasts. A later retry of a create whose record still exists gets `id_conflict`. */
export const RECEIPT_DAYS = 400;

const MAX_ROWS_PER_SWEEP = 10_000;

const RECEIPT_TABLES = [
  additionReceipts,
  commentReceipts,
  kalReceipts,
  milestoneReceipts,
  notebookChanges,
  notebookReceipts,
  publishReceipts,
];

/** Deletes the rows that exist only to recognize a retry, once no retry is to be expected. */
@Injectable()
export class ReceiptSweeper implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobQueue,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSweep('delete_old_receipts', async () => {
      const cutoff = subDays(this.clock.now(), RECEIPT_DAYS);
      for (const table of RECEIPT_TABLES) {
        await this.database.execute(sql`
          delete from ${table} where ctid = any(array(
            select ctid from ${table} where ${lt(table.createdAt, cutoff)} limit ${MAX_ROWS_PER_SWEEP}))`);
      }
    });
  }
}
