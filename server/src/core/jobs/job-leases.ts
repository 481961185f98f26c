import { Injectable, Logger } from '@nestjs/common';
import { lt, sql } from 'drizzle-orm';
import { Database, type Transaction } from '../database/database.ts';
import { acquireLock, runTransaction } from '../database/transactions.ts';
import { jobLeases } from './job-leases.table.ts';

const RENEWAL_INTERVAL_MS = 10_000;

// Reads the database's time and not `Clock`, because graphile-worker stamps its locks with it.
const EXPIRY_CUTOFF = sql`now() - interval '35 seconds'`;

// Ends the retries of a job that crashes its process every time.
const MAX_TOTAL_ATTEMPTS = 30;

type AbandonedJob = {
  id: string;
  name: string;
  workerId: string;
  attempts: number;
  maxAttempts: number;
};

async function listAbandonedJobs(
  transaction: Transaction,
): Promise<AbandonedJob[]> {
  const { rows } = await transaction.execute<AbandonedJob>(sql`
    select id, task_identifier as name, locked_by as "workerId", attempts, max_attempts as "maxAttempts"
    from graphile_worker.jobs
    where locked_at < ${EXPIRY_CUTOFF} and id not in (select ${jobLeases.jobId} from ${jobLeases})`);
  return rows;
}

async function releaseJob(
  transaction: Transaction,
  job: AbandonedJob,
): Promise<void> {
  await transaction.execute(
    sql`select graphile_worker.force_unlock_workers(array[${job.workerId}])`,
  );
  // An interrupted last attempt is repeated, since that is the one on which a handler records its failure.
  if (job.attempts >= job.maxAttempts && job.attempts < MAX_TOTAL_ATTEMPTS) {
    await transaction.execute(
      sql`select from graphile_worker.reschedule_jobs(array[${job.id}::bigint], max_attempts => ${job.attempts + 1})`,
    );
  }
}

/** Requeues the jobs of a dead process within a minute. graphile-worker alone keeps them locked for four hours. */
@Injectable()
export class JobLeases {
  private readonly logger = new Logger(JobLeases.name);
  private readonly runningJobIds = new Set<string>();
  private timer?: NodeJS.Timeout;
  private currentCycle?: Promise<void>;

  constructor(private readonly database: Database) {}

  start(): void {
    this.timer = setInterval(() => {
      this.currentCycle ??= this.runCycle()
        .catch(error => this.logger.warn('Job leases were not renewed', error))
        .finally(() => {
          this.currentCycle = undefined;
        });
    }, RENEWAL_INTERVAL_MS);
  }

  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.currentCycle;
  }

  async runWithLease(jobId: string, work: () => Promise<void>): Promise<void> {
    this.runningJobIds.add(jobId);
    try {
      await work();
    } finally {
      this.runningJobIds.delete(jobId);
    }
  }

  /** Renews the leases of this process, then unlocks every job whose lease has expired. */
  async runCycle(): Promise<void> {
    await this.renewLeases();
    await runTransaction(this.database, async transaction => {
      await acquireLock(transaction, 'job-leases');
      await transaction
        .delete(jobLeases)
        .where(lt(jobLeases.renewedAt, EXPIRY_CUTOFF));
      for (const job of await listAbandonedJobs(transaction)) {
        this.logger.warn(
          `Job ${job.name} was interrupted on attempt ${job.attempts}`,
        );
        await releaseJob(transaction, job);
      }
    });
  }

  private async renewLeases(): Promise<void> {
    if (this.runningJobIds.size > 0) {
      await this.database
        .insert(jobLeases)
        .values([...this.runningJobIds].map(id => ({ jobId: BigInt(id) })))
        .onConflictDoUpdate({
          target: jobLeases.jobId,
          set: { renewedAt: sql`now()` },
        });
    }
  }
}
