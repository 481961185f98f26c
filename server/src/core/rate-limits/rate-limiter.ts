import { hash } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { RateLimit } from '@woolgather/domain/limits';
import { addSeconds } from 'date-fns/addSeconds';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { Clock } from '../clock.ts';
import { Database } from '../database/database.ts';
import { RateLimitError } from '../errors.ts';
import { JobQueue } from '../jobs/job-queue.ts';
import { rateLimits } from './rate-limits.table.ts';

/** Counts attempts that leave no row of their own, in fixed windows that follow `Clock`. Call it outside a transaction. */
@Injectable()
export class RateLimiter implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobQueue,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSweep('delete_expired_rate_limits', async () => {
      await this.database
        .delete(rateLimits)
        .where(lte(rateLimits.resetAt, this.clock.now()));
    });
  }

  /** Counts one attempt for `key`, and throws `RateLimitError` once it exceeds `limit`. */
  async consumeAttempt(key: string, limit: RateLimit): Promise<void> {
    const now = this.clock.now();
    const isExpired = lte(rateLimits.resetAt, now);
    const [window] = await this.database
      .insert(rateLimits)
      .values({
        keyHash: hash('sha256', key),
        count: 1,
        resetAt: addSeconds(now, limit.windowSeconds),
      })
      .onConflictDoUpdate({
        target: rateLimits.keyHash,
        set: {
          count: sql`case when ${isExpired} then 1 else least(${rateLimits.count}, ${limit.maxCount}) + 1 end`,
          resetAt: sql`case when ${isExpired} then excluded.reset_at else ${rateLimits.resetAt} end`,
        },
      })
      .returning();
    if (window.count > limit.maxCount) {
      throw new RateLimitError(now, window.resetAt);
    }
  }

  /** Takes back an attempt that turned out not to count, such as a correct password. */
  async refundAttempt(key: string): Promise<void> {
    await this.database
      .update(rateLimits)
      .set({ count: sql`${rateLimits.count} - 1` })
      .where(
        and(
          eq(rateLimits.keyHash, hash('sha256', key)),
          gt(rateLimits.count, 0),
        ),
      );
  }
}
