import { randomInt } from 'node:crypto';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import { CODE_LENGTH, CODE_MINUTES } from '@woolgather/domain/users/requests';
import { addMinutes } from 'date-fns/addMinutes';
import { and, desc, eq, gt, lt, lte, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { InvalidInputError } from '../core/errors.ts';
import { JobQueue } from '../core/jobs/job-queue.ts';
import { KeyedHasher } from '../core/keyed-hasher.ts';
import { RateLimiter } from '../core/rate-limits/rate-limiter.ts';
import { CodeSender, type CodeRecipient } from './code-sender.ts';
import { codes, type CodePurpose, type CodeRow } from './codes.table.ts';

const MAX_ATTEMPTS_PER_CODE = 5;

interface CodeRequest {
  userId: string;
  purpose: CodePurpose;
  recipient: CodeRecipient;
  /** Becomes the recovery address once the code is confirmed. */
  pendingEmail?: string;
}

export class ExpiredCodeError extends InvalidInputError {
  constructor() {
    super({ code: 'That code has expired. Ask for a new one' });
  }
}

function isCode({
  userId,
  codeHash,
}: Pick<CodeRow, 'userId' | 'codeHash'>): SQL | undefined {
  return and(eq(codes.userId, userId), eq(codes.codeHash, codeHash));
}

/** Sends and redeems single-use codes. A new code leaves the earlier ones valid, since the member may be fetching one. */
@Injectable()
export class CodesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hasher: KeyedHasher,
    private readonly jobs: JobQueue,
    private readonly rateLimiter: RateLimiter,
    private readonly sender: CodeSender,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSweep('delete_expired_codes', async () => {
      await this.database
        .delete(codes)
        .where(lte(codes.expiresAt, this.clock.now()));
    });
  }

  /** The account and the recipient each have a limit for each purpose. A code that was not sent counts against neither. */
  async sendCode(request: CodeRequest): Promise<void> {
    const { userId, purpose, recipient } = request;
    const limits = [
      { key: `code:${purpose}:${userId}`, limit: RATE_LIMITS.codes },
      {
        key: `code:${purpose}:${recipient.verifierHash}`,
        limit: RATE_LIMITS.mailboxCodes,
      },
    ];
    const consumedKeys: string[] = [];
    try {
      for (const { key, limit } of limits) {
        await this.rateLimiter.consumeAttempt(key, limit);
        consumedKeys.push(key);
      }
      await this.issueCode(request);
    } catch (error) {
      await Promise.all(
        consumedKeys.map(key => this.rateLimiter.refundAttempt(key)),
      );
      throw error;
    }
  }

  /** Returns the newest code that can still be entered. */
  async findUsableCode(
    userId: string,
    purpose: CodePurpose,
  ): Promise<CodeRow | undefined> {
    const [row] = await this.database
      .select()
      .from(codes)
      .where(this.isUsable(userId, purpose))
      .orderBy(desc(codes.expiresAt))
      .limit(1);
    return row;
  }

  /** Counts an attempt against every usable code. Runs outside a transaction, so that a wrong attempt stays counted. */
  async checkCode(
    userId: string,
    purpose: CodePurpose,
    code: string,
  ): Promise<CodeRow> {
    const rows = await this.database
      .update(codes)
      .set({ attemptCount: sql`${codes.attemptCount} + 1` })
      .where(this.isUsable(userId, purpose))
      .returning();
    if (rows.length === 0) {
      throw new ExpiredCodeError();
    }
    const codeHash = this.hasher.hashValue(userId, code);
    const row = rows.find(candidate => candidate.codeHash === codeHash);
    if (!row) {
      throw new InvalidInputError({ code: 'That code isn’t right' });
    }
    return row;
  }

  /** Spends a code that `checkCode` returned, and revokes the user's others. */
  async redeemCode(transaction: Transaction, row: CodeRow): Promise<void> {
    const { rowCount } = await transaction.delete(codes).where(isCode(row));
    if (rowCount === 0) {
      throw new ExpiredCodeError();
    }
    await this.revokeCodes(transaction, row.userId);
  }

  /** Call this whenever the password or the recovery address changes. */
  async revokeCodes(transaction: Transaction, userId: string): Promise<void> {
    await transaction.delete(codes).where(eq(codes.userId, userId));
  }

  /** Stores the code first, so that a revocation during a slow delivery reaches it. */
  private async issueCode({
    userId,
    purpose,
    recipient,
    pendingEmail,
  }: CodeRequest): Promise<void> {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
      CODE_LENGTH,
      '0',
    );
    const codeHash = this.hasher.hashValue(userId, code);
    await this.database
      .insert(codes)
      .values({
        userId,
        purpose,
        codeHash,
        pendingEmail,
        verifierHash: recipient.verifierHash,
        mailed: recipient.channel === 'mail',
        attemptCount: 0,
        expiresAt: addMinutes(this.clock.now(), CODE_MINUTES),
      })
      .onConflictDoNothing();
    try {
      await this.sender.deliverCode(recipient, purpose, code);
    } catch (error) {
      await this.database.delete(codes).where(isCode({ userId, codeHash }));
      throw error;
    }
  }

  private isUsable(userId: string, purpose: CodePurpose): SQL | undefined {
    return and(
      eq(codes.userId, userId),
      eq(codes.purpose, purpose),
      lt(codes.attemptCount, MAX_ATTEMPTS_PER_CODE),
      gt(codes.expiresAt, this.clock.now()),
    );
  }
}
