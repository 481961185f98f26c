import { Injectable, type OnModuleInit } from '@nestjs/common';
import { REFRESH_TOKEN_LIMIT } from '@woolgather/domain/route-limits';
import type { Session } from '@woolgather/domain/users/records';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, lte, ne, type SQL } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { SuspendedError, UnauthorizedError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { JobQueue } from '../core/jobs/job-queue.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { LocalRateLimiter } from '../core/rate-limits/local-rate-limiter.ts';
import { toCurrentUser } from '../users/user-mappers.ts';
import { getUser } from '../users/users.queries.ts';
import type { UserRow } from '../users/users.table.ts';
import { SessionsEndedEvent } from './access.events.ts';
import { sessions } from './sessions.table.ts';
import { TokenSigner, type RefreshClaims } from './token-signer.ts';

const SESSION_DAYS = 365;

function assertNotSuspended(user: UserRow): void {
  if (user.suspended) {
    throw new SuspendedError();
  }
}

@Injectable()
export class SessionsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly jobs: JobQueue,
    private readonly mediaUrls: MediaUrls,
    private readonly rateLimiter: LocalRateLimiter,
    private readonly tokens: TokenSigner,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSweep('delete_expired_sessions', () =>
      runTransaction(this.database, transaction =>
        this.deleteSessions(
          transaction,
          lte(sessions.expiresAt, this.clock.now()),
        ),
      ),
    );
  }

  async startSession(user: UserRow): Promise<Session> {
    assertNotSuspended(user);
    const [session] = await this.database
      .insert(sessions)
      .values({
        userId: user.id,
        expiresAt: addDays(this.clock.now(), SESSION_DAYS),
      })
      .returning();
    return this.issueTokens(user, { sessionId: session.id, generation: 0 });
  }

  /**
   * A refresh token stays valid until its successor is first redeemed, because a phone can lose the reply. An older
   * one can only be a copy, so redeeming it ends the session.
   */
  async refreshSession(refreshToken: string): Promise<Session> {
    const { sessionId, generation } =
      await this.tokens.verifyRefreshToken(refreshToken);
    this.rateLimiter.consumeAttempt(
      `refresh:${sessionId}`,
      REFRESH_TOKEN_LIMIT,
    );
    const [session] = await this.database
      .update(sessions)
      .set({ redeemedGeneration: generation })
      .where(
        and(
          eq(sessions.id, sessionId),
          lte(sessions.redeemedGeneration, generation),
          gt(sessions.expiresAt, this.clock.now()),
        ),
      )
      .returning();
    if (!session) {
      await this.endSession(refreshToken);
      throw new UnauthorizedError();
    }
    const user = await getUser(this.database, session.userId);
    assertNotSuspended(user);
    return this.issueTokens(user, { sessionId, generation: generation + 1 });
  }

  async endSession(refreshToken: string): Promise<void> {
    const { sessionId } = await this.tokens.verifyRefreshToken(refreshToken);
    this.rateLimiter.consumeAttempt(`logout:${sessionId}`, REFRESH_TOKEN_LIMIT);
    await runTransaction(this.database, transaction =>
      this.deleteSessions(transaction, eq(sessions.id, sessionId)),
    );
  }

  async endUserSessions(
    transaction: Transaction,
    userId: string,
    exceptSessionId?: string,
  ): Promise<void> {
    await this.deleteSessions(
      transaction,
      and(
        eq(sessions.userId, userId),
        exceptSessionId ? ne(sessions.id, exceptSessionId) : undefined,
      ),
    );
  }

  private async deleteSessions(
    transaction: Transaction,
    condition: SQL | undefined,
  ): Promise<void> {
    const deleted = await transaction
      .delete(sessions)
      .where(condition)
      .returning({ id: sessions.id });
    if (deleted.length > 0) {
      await this.events.emit(
        transaction,
        new SessionsEndedEvent(deleted.map(session => session.id)),
      );
    }
  }

  private async issueTokens(
    user: UserRow,
    claims: RefreshClaims,
  ): Promise<Session> {
    return {
      accessToken: await this.tokens.signAccessToken(claims.sessionId),
      refreshToken: await this.tokens.signRefreshToken(claims),
      user: toCurrentUser(user, this.mediaUrls, this.clock.now()),
    };
  }
}
