import { createHmac, randomInt } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import { CODE_LENGTH, CODE_MINUTES } from '@woolgather/domain/users/requests';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import {
  ConflictError,
  InvalidInputError,
  UnavailableError,
} from '../core/errors.ts';
import { JobQueue } from '../core/jobs/job-queue.ts';
import { RateLimiter } from '../core/rate-limits/rate-limiter.ts';
import { Settings } from '../core/settings.ts';
import { Mailer } from '../mail/mailer.ts';
import { PushService } from '../push/push.service.ts';
import { codes, type CodeRow } from './codes.table.ts';

const MAX_ATTEMPTS_PER_CODE = 5;

const SUBJECTS: Record<CodeRow['purpose'], string> = {
  verify: 'Your Woolgather code',
  reset: 'Reset your Woolgather password',
};

interface CodeRequest {
  userId: string;
  purpose: CodeRow['purpose'];
  /** Without an address, the code goes by push. */
  email?: string;
  keepEmail?: boolean;
}

/** Sends and redeems single-use codes. */
@Injectable()
export class CodesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly jobs: JobQueue,
    private readonly rateLimiter: RateLimiter,
    private readonly mailer: Mailer,
    private readonly push: PushService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSweep('delete_expired_codes', async () => {
      await this.database
        .delete(codes)
        .where(lte(codes.expiresAt, this.clock.now()));
    });
  }

  /** Replaces the previous code. A failed delivery keeps that code and is not counted against the limit. */
  async sendCode(request: CodeRequest): Promise<void> {
    const { userId, purpose, email, keepEmail } = request;
    const limitKey = `code:${purpose}:${userId}`;
    await this.rateLimiter.consumeAttempt(limitKey, RATE_LIMITS.codes);
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
      CODE_LENGTH,
      '0',
    );
    try {
      await this.deliverCode(request, code);
    } catch (error) {
      await this.rateLimiter.refundAttempt(limitKey);
      throw error;
    }
    const values = {
      codeHash: this.hashCode(userId, code),
      pendingEmail: (keepEmail && email) || null,
      attemptCount: 0,
      expiresAt: addMinutes(this.clock.now(), CODE_MINUTES),
    };
    await this.database
      .insert(codes)
      .values({ userId, purpose, ...values })
      .onConflictDoUpdate({
        target: [codes.userId, codes.purpose],
        set: values,
      });
  }

  /** Runs outside a transaction, so that a wrong attempt stays counted. */
  async redeemCode(
    userId: string,
    purpose: CodeRow['purpose'],
    code: string,
  ): Promise<CodeRow> {
    const isUserCode = and(
      eq(codes.userId, userId),
      eq(codes.purpose, purpose),
    );
    const attempts = await this.database
      .update(codes)
      .set({ attemptCount: sql`${codes.attemptCount} + 1` })
      .where(
        and(
          isUserCode,
          lt(codes.attemptCount, MAX_ATTEMPTS_PER_CODE),
          gt(codes.expiresAt, this.clock.now()),
        ),
      );
    if (attempts.rowCount === 0) {
      throw new ExpiredCodeError();
    }
    const [redeemed] = await this.database
      .delete(codes)
      .where(and(isUserCode, eq(codes.codeHash, this.hashCode(userId, code))))
      .returning();
    if (!redeemed) {
      throw new InvalidInputError({ code: 'That code isn’t right' });
    }
    return redeemed;
  }

  // Not a job: the member must hear of a failure, and an address that is not kept must never be stored.
  private async deliverCode(
    { userId, purpose, email }: CodeRequest,
    code: string,
  ): Promise<void> {
    const subject = SUBJECTS[purpose];
    const body = `${code} is your Woolgather code. It expires in ${CODE_MINUTES} minutes.`;
    if (email) {
      await this.mailer.sendMail({ to: email, subject, body }).catch(error => {
        throw new UnavailableError(
          'We couldn’t send the email. Try again in a moment',
          error,
        );
      });
      return;
    }
    const isSent = await this.push.sendToUser(userId, {
      title: subject,
      body,
      priority: 'high',
      data: { kind: 'code' },
    });
    if (!isSent) {
      throw new ConflictError(
        'email_required',
        'Enter an email address to get your code',
      );
    }
  }

  private hashCode(userId: string, code: string): string {
    return createHmac('sha256', this.settings.signingSecret)
      .update(`${userId}:${code}`)
      .digest('hex');
  }
}

export class ExpiredCodeError extends InvalidInputError {
  constructor() {
    super({ code: 'That code has expired. Ask for a new one' });
  }
}
