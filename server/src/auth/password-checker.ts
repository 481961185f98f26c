import { Injectable } from '@nestjs/common';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import { InvalidInputError } from '../core/errors.ts';
import { RateLimiter } from '../core/rate-limits/rate-limiter.ts';
import type { UserRow } from '../users/users.table.ts';
import { verifyPassword } from './password-hashing.ts';

type Credentials = Pick<UserRow, 'username' | 'passwordHash'>;

/** Every route that takes a password shares one limit of failed attempts per account. */
@Injectable()
export class PasswordChecker {
  constructor(private readonly rateLimiter: RateLimiter) {}

  async isPasswordCorrect(
    { username, passwordHash }: Credentials,
    password: string,
  ): Promise<boolean> {
    const key = `password:${username.toLowerCase()}`;
    // Counted before the check, so that parallel guesses cannot pass the limit.
    await this.rateLimiter.consumeAttempt(key, RATE_LIMITS.failedSignIns);
    const isCorrect =
      passwordHash !== null && (await verifyPassword(passwordHash, password));
    if (isCorrect) {
      await this.rateLimiter.refundAttempt(key);
    }
    return isCorrect;
  }

  /** Confirms a sensitive action. Answers 400 on `fieldName`, since a 401 would sign the member out. */
  async assertPassword(
    user: Credentials,
    password: string,
    fieldName: string,
  ): Promise<void> {
    if (!(await this.isPasswordCorrect(user, password))) {
      throw new InvalidInputError({ [fieldName]: 'Wrong password' });
    }
  }
}
