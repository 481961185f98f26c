import { Injectable, type OnModuleInit } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import { SessionsService } from '../access/sessions.service.ts';
import { TombstonesService } from '../access/tombstones.service.ts';
import type { Viewer } from '../access/viewer.ts';
import { PasswordChecker } from '../auth/password-checker.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { InvalidInputError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { JobQueue, type JobType } from '../core/jobs/job-queue.ts';
import { UserDeletedEvent, UserPurgingEvent } from '../users/users.events.ts';
import { getUser } from '../users/users.queries.ts';
import { users } from '../users/users.table.ts';

const PURGE_TIMEOUT_SECONDS = 600;
const PURGE_USER_JOB: JobType<{ userId: string }> = { name: 'purge_user' };

@Injectable()
export class AccountDeletionService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly jobs: JobQueue,
    private readonly passwordChecker: PasswordChecker,
    private readonly sessions: SessionsService,
    private readonly tombstones: TombstonesService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(PURGE_USER_JOB, ({ userId }) =>
      this.purgeUser(userId),
    );
  }

  async deleteOwnAccount(
    viewer: Viewer,
    password: string | undefined,
  ): Promise<void> {
    const user = await getUser(this.database, viewer.id);
    if (user.passwordHash !== null) {
      if (!password) {
        throw new InvalidInputError({ password: 'Enter your password' });
      }
      await this.passwordChecker.assertPassword(viewer, password, 'password');
    }
    await this.deleteAccount(viewer.id);
  }

  /** Setting `deletedAt` hides all of the user's content at once. A job then removes it. */
  deleteAccount(userId: string): Promise<void> {
    return runTransaction(this.database, async transaction => {
      const [user] = await transaction
        .update(users)
        .set({ deletedAt: this.clock.now(), email: null })
        .where(and(eq(users.id, userId), isNull(users.deletedAt)))
        .returning();
      if (user) {
        await this.tombstones.recordDeletion(transaction, user);
        await this.sessions.endUserSessions(transaction, userId);
        await this.events.emit(transaction, new UserDeletedEvent(userId));
        await this.jobs.enqueue(transaction, PURGE_USER_JOB, { userId });
      }
    });
  }

  private purgeUser(userId: string): Promise<void> {
    return runTransaction(
      this.database,
      async transaction => {
        // The lock keeps a request still in flight from adding a row that the listeners have already passed.
        await transaction
          .select({ id: users.id })
          .from(users)
          .where(eq(users.id, userId))
          .for('update');
        await this.events.emit(transaction, new UserPurgingEvent(userId));
        await transaction.delete(users).where(eq(users.id, userId));
      },
      { statementTimeoutSeconds: PURGE_TIMEOUT_SECONDS },
    );
  }
}
