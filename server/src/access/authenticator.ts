import { Injectable } from '@nestjs/common';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import {
  createBatchLoader,
  selectIdArray,
} from '../core/database/batch-loader.ts';
import { Database } from '../core/database/database.ts';
import { SuspendedError } from '../core/errors.ts';
import { hasPremium } from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { sessions } from './sessions.table.ts';
import {
  ExpiredTokenError,
  TokenSigner,
  type AccessClaims,
} from './token-signer.ts';
import { TombstonesService } from './tombstones.service.ts';
import type { Viewer } from './viewer.ts';

function createSessionUserLoader(database: Database) {
  const query = database
    .select({
      sessionId: sessions.id,
      id: users.id,
      verified: users.verified,
      role: users.role,
      suspended: users.suspended,
      premiumUntil: users.premiumUntil,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        sql`${sessions.id} = any(${selectIdArray('sessionIds')})`,
        isNull(users.deletedAt),
      ),
    )
    .prepare('session_users');
  return createBatchLoader(async sessionIds => {
    const rows = await query.execute({ sessionIds });
    return sessionIds.map(id => rows.find(row => row.sessionId === id));
  });
}

/** Reads the account on every request, so a sign-out, suspension, deletion or lapse applies to the next one. */
@Injectable()
export class Authenticator {
  private readonly sessionUserLoader: ReturnType<
    typeof createSessionUserLoader
  >;

  constructor(
    database: Database,
    private readonly tokens: TokenSigner,
    private readonly clock: Clock,
    private readonly tombstones: TombstonesService,
  ) {
    this.sessionUserLoader = createSessionUserLoader(database);
  }

  async getClaims(accessToken: string): Promise<AccessClaims> {
    try {
      return await this.tokens.verifyAccessToken(accessToken);
    } catch (error) {
      throw error instanceof ExpiredTokenError
        ? await this.tombstones.getTokenError(error.claims)
        : error;
    }
  }

  async getViewer(accessToken: string): Promise<Viewer> {
    const claims = await this.getClaims(accessToken);
    const { sessionId } = claims;
    const user = await this.sessionUserLoader.load(sessionId);
    if (!user) {
      throw await this.tombstones.getTokenError(claims);
    }
    if (user.suspended) {
      throw new SuspendedError();
    }
    return {
      id: user.id,
      sessionId,
      verified: user.verified,
      premium: hasPremium(user, this.clock.now()),
      moderator: user.role === 'moderator',
    };
  }
}
