import { Injectable, type OnModuleInit } from '@nestjs/common';
import { REFRESH_TOKEN_LIMIT } from '@woolgather/domain/route-limits';
import type { Session } from '@woolgather/domain/users/records';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, lte, ne, type SQL } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import {
  Database,
  type Executor,
  type Transaction,
} from '../core/database/database.ts';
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
import { sessions, type SessionRow } from './sessions.table.ts';
import { TokenSigner } from './token-signer.ts';
import { TombstonesService } from './tombstones.service.ts';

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
    private readonly tombstones: TombstonesService,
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
    return this.issueFirstTokens(
      await this.insertSession(this.database, user, null),
    );
  }

  /** `requestHash` comes from `RequestDeduplicator`. */
  async insertSession(
    executor: Executor,
    user: UserRow,
    requestHash: string | null,
  ): Promise<SessionRow> {
    assertNotSuspended(user);
    const [session] = await executor
      .insert(sessions)
      .values({
        userId: user.id,
        requestHash,
        expiresAt: addDays(this.clock.now(), SESSION_DAYS),
      })
      .returning();
    return session;
  }

  /** Refuses a session that has rotated its tokens: its first answer was not lost, so the request is a copy. */
  async issueFirstTokens(session: SessionRow): Promise<Session> {
    if (session.redeemedGeneration > 0) {
      throw new UnauthorizedError();
    }
    return this.issueTokens(session, 0);
  }

  /**
   * A refresh token stays valid until its successor is first redeemed, because a phone can lose the reply. An older
   * one can only be a copy, so redeeming it ends the session.
   */
  async refreshSession(refreshToken: string): Promise<Session> {
    const claims = await this.tokens.verifyRefreshToken(refreshToken);
    const { sessionId, generation } = claims;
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
      throw await this.tombstones.getTokenError(claims);
    }
    return this.issueTokens(session, generation + 1);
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
    { id: sessionId, userId }: SessionRow,
    generation: number,
  ): Promise<Session> {
    const user = await getUser(this.database, userId);
    assertNotSuspended(user);
    const claims = { sessionId, userId };
    return {
      accessToken: await this.tokens.signAccessToken(claims),
      refreshToken: await this.tokens.signRefreshToken({
        ...claims,
        generation,
      }),
      deviceToken: await this.tokens.signDeviceToken(claims),
      user: toCurrentUser(user, this.mediaUrls, this.clock.now()),
    };
  }
}
