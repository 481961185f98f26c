import { createSecretKey, type KeyObject } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { decodeJwt, errors, jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { Clock } from '../core/clock.ts';
import { UnauthorizedError } from '../core/errors.ts';
import { Settings } from '../core/settings.ts';

const ALGORITHM = 'HS256';
const ACCESS_TOKEN_MINUTES = 15;

export interface SessionClaims {
  sessionId: string;
  /** Absent from the tokens of version 1.0.0. */
  userId?: string;
}

export interface AccessClaims extends SessionClaims {
  /** The expiry, in seconds since the epoch. */
  exp: number;
}

export interface RefreshClaims extends SessionClaims {
  generation: number;
}

/** The token's signature is valid, so `claims` can be trusted. */
export class ExpiredTokenError extends UnauthorizedError {
  constructor(readonly claims: SessionClaims) {
    super();
  }
}

function buildToken(claims: SessionClaims, audience: string): SignJWT {
  return new SignJWT({ ...claims })
    .setProtectedHeader({ alg: ALGORITHM })
    .setAudience(audience);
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

  signAccessToken(claims: SessionClaims): Promise<string> {
    return buildToken(claims, 'access')
      .setExpirationTime(addMinutes(this.clock.now(), ACCESS_TOKEN_MINUTES))
      .sign(this.key);
  }

  /** The token has no expiry of its own: it ends with its session. */
  signRefreshToken(claims: RefreshClaims): Promise<string> {
    return buildToken(claims, 'refresh').sign(this.key);
  }

  /** The token outlives its session, and proves only that the phone once held it. */
  signDeviceToken(claims: SessionClaims): Promise<string> {
    return buildToken(claims, 'device').sign(this.key);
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

  /** Returns undefined for a token that is not valid, which makes its sender a stranger. */
  readDeviceToken(token: string): Promise<SessionClaims | undefined> {
    return this.verifyToken<SessionClaims>(token, 'device').catch(
      () => undefined,
    );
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
    } catch (error) {
      throw error instanceof errors.JWTExpired
        ? new ExpiredTokenError(decodeJwt<SessionClaims>(token))
        : new UnauthorizedError();
    }
  }
}
