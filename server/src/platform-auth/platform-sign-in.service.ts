import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { PlatformSignInRequest } from '@woolgather/domain/users/platform-sign-in';
import type { Session } from '@woolgather/domain/users/records';
import { eq } from 'drizzle-orm';
import { RequestDeduplicator } from '../access/request-deduplicator.ts';
import { SessionsService } from '../access/sessions.service.ts';
import type { SessionRow } from '../access/sessions.table.ts';
import { UserCreator } from '../auth/user-creator.ts';
import { Verifiers } from '../auth/verifiers.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { acquireLock, runTransaction } from '../core/database/transactions.ts';
import { ConflictError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { JobQueue, type JobType } from '../core/jobs/job-queue.ts';
import { UserDeletedEvent } from '../users/users.events.ts';
import { getUser } from '../users/users.queries.ts';
import type { UserRow } from '../users/users.table.ts';
import type { IdentityGrant } from './identity-provider.ts';
import { platformIdentities } from './platform-auth.table.ts';
import {
  PlatformSignInError,
  SignInRelayService,
} from './sign-in-relay.service.ts';

const REVOKE_TOKEN_JOB: JobType<{ refreshToken: string }> = {
  name: 'revoke_platform_token',
};

@Injectable()
export class PlatformSignInService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly deduplicator: RequestDeduplicator,
    private readonly events: EventBus,
    private readonly jobs: JobQueue,
    private readonly relay: SignInRelayService,
    private readonly sessions: SessionsService,
    private readonly userCreator: UserCreator,
    private readonly verifiers: Verifiers,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(UserDeletedEvent, ({ userId }, transaction) =>
      this.unlinkIdentity(transaction, userId),
    );
    this.jobs.registerHandler(REVOKE_TOKEN_JOB, ({ refreshToken }) =>
      this.relay.getProvider().revokeToken(refreshToken),
    );
  }

  async signInUser(request: PlatformSignInRequest): Promise<Session> {
    const session = await this.deduplicator.runOnce(request, requestHash =>
      this.redeemIdentityToken(request, requestHash),
    );
    return this.sessions.issueFirstTokens(session);
  }

  /** A refused username rolls the transaction back, so the app can retry with the same identity token. */
  private async redeemIdentityToken(
    { identityToken, nonce, username }: PlatformSignInRequest,
    requestHash: string | null,
  ): Promise<SessionRow> {
    const subject = await this.relay
      .getProvider()
      .verifyIdentityToken(identityToken, nonce);
    if (!subject) {
      throw new PlatformSignInError();
    }
    return runTransaction(this.database, async transaction => {
      await acquireLock(transaction, `identity:${subject}`);
      const grant = await this.relay.consumeGrant(transaction, subject, nonce);
      const [identity] = await transaction
        .update(platformIdentities)
        .set({ refreshToken: grant.refreshToken })
        .where(eq(platformIdentities.subject, subject))
        .returning();
      const user = identity
        ? await getUser(transaction, identity.userId)
        : await this.createUser(transaction, grant, username);
      return this.sessions.insertSession(transaction, user, requestHash);
    });
  }

  private async createUser(
    transaction: Transaction,
    { subject, refreshToken }: IdentityGrant,
    username: string | undefined,
  ): Promise<UserRow> {
    if (!username) {
      throw new ConflictError('username_required', 'Choose a username');
    }
    const user = await this.userCreator.createUser(transaction, {
      username,
      verified: true,
      verifierHashes: [this.verifiers.hashPlatformSubject(subject)],
    });
    await transaction
      .insert(platformIdentities)
      .values({ subject, userId: user.id, refreshToken });
    return user;
  }

  private async unlinkIdentity(
    transaction: Transaction,
    userId: string,
  ): Promise<void> {
    const [identity] = await transaction
      .delete(platformIdentities)
      .where(eq(platformIdentities.userId, userId))
      .returning();
    if (identity?.refreshToken) {
      await this.jobs.enqueue(transaction, REVOKE_TOKEN_JOB, {
        refreshToken: identity.refreshToken,
      });
    }
  }
}
