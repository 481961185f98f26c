import { Injectable } from '@nestjs/common';
import { RATE_LIMITS, type RateLimit } from '@woolgather/domain/limits';
import type { Viewer } from '../access/viewer.ts';
import { Database } from '../core/database/database.ts';
import { InvalidInputError } from '../core/errors.ts';
import { RateLimiter } from '../core/rate-limits/rate-limiter.ts';
import { getUser } from '../users/users.queries.ts';
import type { UserRow } from '../users/users.table.ts';
import { verifyPassword } from './password-hashing.ts';

type Credentials = Pick<UserRow, 'username' | 'passwordHash'>;

/** The keys include the hash, so a new password starts with no failures. */
function listLimits(
  { username, passwordHash }: Credentials,
  deviceId: string | undefined,
): { key: string; limit: RateLimit }[] {
  const key = `password:${username.toLowerCase()}:${passwordHash}`;
  return deviceId
    ? [
        { key: `${key}:${deviceId}`, limit: RATE_LIMITS.failedSignIns },
        { key: `${key}:known`, limit: RATE_LIMITS.failedKnownDeviceSignIns },
      ]
    : [{ key, limit: RATE_LIMITS.failedSignIns }];
}

/** Limits failed attempts per account. A phone on which the owner has signed in is counted apart from strangers. */
@Injectable()
export class PasswordChecker {
  constructor(
    private readonly database: Database,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** `deviceId` is the id of a session, current or past, that the calling phone has proved to be its own. */
  async isPasswordCorrect(
    credentials: Credentials,
    password: string,
    deviceId: string | undefined,
  ): Promise<boolean> {
    const limits = listLimits(credentials, deviceId);
    // Counted before the check, so that parallel guesses cannot pass the limit.
    for (const { key, limit } of limits) {
      await this.rateLimiter.consumeAttempt(key, limit);
    }
    const { passwordHash } = credentials;
    const isCorrect =
      passwordHash !== null && (await verifyPassword(passwordHash, password));
    if (isCorrect) {
      await Promise.all(
        limits.map(({ key }) => this.rateLimiter.refundAttempt(key)),
      );
    }
    return isCorrect;
  }

  /** Confirms a sensitive action. Answers 400 on `fieldName`, since a 401 would sign the member out. */
  async assertPassword(
    viewer: Viewer,
    password: string,
    fieldName: string,
  ): Promise<void> {
    const user = await getUser(this.database, viewer.id);
    if (!(await this.isPasswordCorrect(user, password, viewer.sessionId))) {
      throw new InvalidInputError({ [fieldName]: 'Wrong password' });
    }
  }
}
