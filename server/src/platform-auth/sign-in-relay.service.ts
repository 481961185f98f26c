import { hash, randomBytes } from 'node:crypto';
import { Inject, Injectable, Logger, type OnModuleInit } from '@nestjs/common';
import type {
  AuthorizeQuery,
  ExchangeCodeRequest,
} from '@woolgather/domain/users/platform-sign-in';
import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import {
  InvalidInputError,
  NotFoundError,
  UnauthorizedError,
} from '../core/errors.ts';
import { JobQueue } from '../core/jobs/job-queue.ts';
import { Settings } from '../core/settings.ts';
import { IdentityProvider, type IdentityGrant } from './identity-provider.ts';
import {
  signInAttempts,
  type SignInAttemptRow,
} from './platform-auth.table.ts';

const ATTEMPT_MINUTES = 15;

export class PlatformSignInError extends UnauthorizedError {
  constructor() {
    super('Sign-in didn’t finish. Try again');
  }
}

/**
 * Relays the authorization code flow between the app and the provider. Apple redirects only to HTTPS and redeems a
 * code only with a client secret, so the app cannot talk to it directly.
 */
@Injectable()
export class SignInRelayService implements OnModuleInit {
  private readonly logger = new Logger(SignInRelayService.name);

  constructor(
    private readonly database: Database,
    private readonly settings: Settings,
    private readonly clock: Clock,
    private readonly jobs: JobQueue,
    @Inject(IdentityProvider)
    private readonly provider: IdentityProvider | null,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSweep('delete_expired_sign_in_attempts', async () => {
      await this.database
        .delete(signInAttempts)
        .where(lte(signInAttempts.expiresAt, this.clock.now()));
    });
  }

  hasProvider(): boolean {
    return this.provider !== null;
  }

  getProvider(): IdentityProvider {
    if (!this.provider) {
      throw new NotFoundError('Sign in with Apple isn’t available');
    }
    return this.provider;
  }

  /** Step 1. Returns the provider's URL for the browser. */
  async startAttempt(query: AuthorizeQuery): Promise<string> {
    const provider = this.getProvider();
    if (!provider.isAppRedirectUrl(query.redirect_uri)) {
      throw new InvalidInputError({
        redirect_uri: 'This isn’t a Woolgather address',
      });
    }
    const [attempt] = await this.database
      .insert(signInAttempts)
      .values({
        appRedirectUrl: query.redirect_uri,
        appState: query.state,
        nonce: query.nonce,
        codeChallenge: query.code_challenge,
        expiresAt: addMinutes(this.clock.now(), ATTEMPT_MINUTES),
      })
      .returning();
    return provider.getAuthorizationUrl(this.getCallbackUrl(), {
      state: attempt.id,
      nonce: attempt.nonce,
    });
  }

  /** Step 2. Redeems the provider's code, and returns the app's URL with a code of our own or an OAuth error. */
  async handleCallback(
    state: string,
    providerCode: string | undefined,
  ): Promise<string> {
    const [attempt] = await this.database
      .select()
      .from(signInAttempts)
      .where(
        and(
          eq(signInAttempts.id, state),
          isNull(signInAttempts.grant),
          this.isUnexpired(),
        ),
      );
    if (!attempt) {
      throw new PlatformSignInError();
    }
    const result = providerCode
      ? await this.redeemProviderCode(attempt, providerCode)
      : { error: 'access_denied' };
    return `${attempt.appRedirectUrl}?${new URLSearchParams({ ...result, state: attempt.appState })}`;
  }

  /** Step 3. Trades our code, once, for the identity token. Only the app that holds the PKCE verifier can. */
  async exchangeCode({
    code,
    codeVerifier,
  }: ExchangeCodeRequest): Promise<string> {
    const [attempt] = await this.database
      .update(signInAttempts)
      .set({ codeHash: null })
      .where(
        and(
          eq(signInAttempts.codeHash, hash('sha256', code)),
          eq(
            signInAttempts.codeChallenge,
            hash('sha256', codeVerifier, 'base64url'),
          ),
          this.isUnexpired(),
        ),
      )
      .returning();
    if (!attempt?.grant) {
      throw new PlatformSignInError();
    }
    return attempt.grant.identityToken;
  }

  /** Step 4. Ends the attempt, so that an identity token yields one session and cannot be replayed. */
  async consumeGrant(
    transaction: Transaction,
    subject: string,
    nonce: string,
  ): Promise<IdentityGrant> {
    const [attempt] = await transaction
      .delete(signInAttempts)
      .where(
        and(
          eq(signInAttempts.nonce, nonce),
          sql`${signInAttempts.grant}->>'subject' = ${subject}`,
          this.isUnexpired(),
        ),
      )
      .returning();
    if (!attempt?.grant) {
      throw new PlatformSignInError();
    }
    return attempt.grant;
  }

  private async redeemProviderCode(
    { id, nonce }: SignInAttemptRow,
    providerCode: string,
  ): Promise<{ code: string } | { error: string }> {
    const responseUrl = new URL(
      `${this.getCallbackUrl()}?${new URLSearchParams({ code: providerCode, state: id })}`,
    );
    try {
      const grant = await this.getProvider().redeemCode(responseUrl, {
        state: id,
        nonce,
      });
      const code = randomBytes(32).toString('base64url');
      await this.database
        .update(signInAttempts)
        .set({ grant, codeHash: hash('sha256', code) })
        .where(eq(signInAttempts.id, id));
      return { code };
    } catch (error) {
      this.logger.warn('Redeeming the provider code failed', error);
      return { error: 'server_error' };
    }
  }

  private getCallbackUrl(): string {
    return `${this.settings.publicUrl}/auth/platform/callback`;
  }

  private isUnexpired(): SQL {
    return gt(signInAttempts.expiresAt, this.clock.now());
  }
}
