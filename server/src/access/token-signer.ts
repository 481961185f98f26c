import { createSecretKey, type KeyObject } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { Clock } from '../core/clock.ts';
import { UnauthorizedError } from '../core/errors.ts';
import { Settings } from '../core/settings.ts';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_MINUTES = 15;

export interface AccessClaims {
  sessionId: string;
  /** The expiry, in seconds since the epoch. */
  exp: number;
}

export interface RefreshClaims {
  sessionId: string;
  generation: number;
}

@Injectable()
export class TokenSigner {
  private readonly key: KeyObject;
  // Saves a thread-pool round trip per request. Only the signature check is cached, never the session.
  private readonly verifiedAccessTokens = new LRUCache<string, AccessClaims>({
    max: 10_000,
  });

  constructor(
    settings: Settings,
    private readonly clock: Clock,
  ) {
    this.key = createSecretKey(settings.signingSecret, 'utf8');
  }

  signAccessToken(sessionId: string): Promise<string> {
    return new SignJWT({ sessionId })
      .setProtectedHeader({ alg: ALGORITHM })
      .setAudience('access')
      .setExpirationTime(addMinutes(this.clock.now(), ACCESS_TOKEN_MINUTES))
      .sign(this.key);
  }

  /** The token has no expiry of its own: it ends with its session. */
  signRefreshToken(claims: RefreshClaims): Promise<string> {
    return new SignJWT({ ...claims })
      .setProtectedHeader({ alg: ALGORITHM })
      .setAudience('refresh')
      .sign(this.key);
  }

  async verifyAccessToken(token: string): Promise<AccessClaims> {
    const cachedClaims = this.verifiedAccessTokens.get(token);
    if (cachedClaims && cachedClaims.exp * 1000 > this.clock.now().getTime()) {
      return cachedClaims;
    }
    const claims = await this.verifyToken<AccessClaims>(token, 'access');
    this.verifiedAccessTokens.set(token, claims);
    return claims;
  }

  verifyRefreshToken(token: string): Promise<RefreshClaims> {
    return this.verifyToken(token, 'refresh');
  }

  private async verifyToken<Claims>(
    token: string,
    audience: string,
  ): Promise<Claims> {
    try {
      const { payload } = await jwtVerify<Claims>(token, this.key, {
        algorithms: [ALGORITHM],
        audience,
        currentDate: this.clock.now(),
      });
      return payload;
    } catch {
      throw new UnauthorizedError();
    }
  }
}
