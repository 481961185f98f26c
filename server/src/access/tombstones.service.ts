import { Injectable, type OnModuleInit } from '@nestjs/common';
import { USERNAME_RESERVATION_DAYS } from '@woolgather/domain/users/usernames';
import { addDays } from 'date-fns/addDays';
import { and, eq, gt, inArray, lte } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import {
  AccountDeletedError,
  UnauthorizedError,
  type ApiError,
} from '../core/errors.ts';
import { JobQueue } from '../core/jobs/job-queue.ts';
import { KeyedHasher } from '../core/keyed-hasher.ts';
import type { UserRow } from '../users/users.table.ts';
import { sessions } from './sessions.table.ts';
import type { SessionClaims } from './token-signer.ts';
import { tombstones } from './tombstones.table.ts';

/** Recognizes a deleted account's tokens and username after its rows are gone. */
@Injectable()
export class TombstonesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly hasher: KeyedHasher,
    private readonly jobs: JobQueue,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSweep('delete_expired_tombstones', async () => {
      await this.database
        .delete(tombstones)
        .where(lte(tombstones.expiresAt, this.clock.now()));
    });
  }

  /** Call this before the user's sessions end. */
  async recordDeletion(transaction: Transaction, user: UserRow): Promise<void> {
    const userSessions = await transaction
      .select({ id: sessions.id })
      .from(sessions)
      .where(eq(sessions.userId, user.id));
    await transaction
      .insert(tombstones)
      .values(
        [user, ...userSessions].map(({ id }) => ({ hash: this.hashId(id) })),
      );
    const expiresAt = addDays(this.clock.now(), USERNAME_RESERVATION_DAYS);
    await transaction
      .insert(tombstones)
      .values({ hash: this.hashUsername(user.username), expiresAt })
      .onConflictDoUpdate({ target: tombstones.hash, set: { expiresAt } });
  }

  /** Returns the error for an authentic token that has expired or whose session has ended. */
  async getTokenError({
    sessionId,
    userId = sessionId,
  }: SessionClaims): Promise<ApiError> {
    const tombstoneCount = await this.database.$count(
      tombstones,
      inArray(tombstones.hash, [this.hashId(sessionId), this.hashId(userId)]),
    );
    return tombstoneCount > 0
      ? new AccountDeletedError()
      : new UnauthorizedError();
  }

  async isUsernameReserved(
    transaction: Transaction,
    username: string,
  ): Promise<boolean> {
    const tombstoneCount = await transaction.$count(
      tombstones,
      and(
        eq(tombstones.hash, this.hashUsername(username)),
        gt(tombstones.expiresAt, this.clock.now()),
      ),
    );
    return tombstoneCount > 0;
  }

  private hashId(id: string): string {
    return this.hasher.hashValue('deleted-id', id);
  }

  private hashUsername(username: string): string {
    return this.hasher.hashValue('deleted-username', username.toLowerCase());
  }
}
