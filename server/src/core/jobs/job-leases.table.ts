import { bigint, pgTable } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../database/columns.ts';

/** A row shows that a process is still running the job. Jobs that finish between two renewals never get one. */
export const jobLeases = pgTable('job_leases', {
  jobId: bigint({ mode: 'bigint' }).primaryKey(),
  renewedAt: defineTimestamp().notNull().defaultNow(),
});
