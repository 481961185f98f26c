import { Injectable } from '@nestjs/common';
import type { Session } from '@woolgather/domain/users/records';
import type {
  LoginRequest,
  RegisterRequest,
} from '@woolgather/domain/users/requests';
import { SessionsService } from '../access/sessions.service.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { UnauthorizedError } from '../core/errors.ts';
import { findUserByUsername, insertUser } from '../users/users.queries.ts';
import { PasswordChecker } from './password-checker.ts';
import { assertUncommonPassword, hashPassword } from './password-hashing.ts';

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly passwordChecker: PasswordChecker,
    private readonly sessions: SessionsService,
  ) {}

  async registerUser({
    username,
    password,
  }: RegisterRequest): Promise<Session> {
    assertUncommonPassword(password, 'password');
    const user = await insertUser(this.database, {
      username,
      passwordHash: await hashPassword(password),
      createdAt: this.clock.now(),
    });
    return this.sessions.startSession(user);
  }

  async signInUser({ username, password }: LoginRequest): Promise<Session> {
    const user = await findUserByUsername(this.database, username);
    const isCorrect = await this.passwordChecker.isPasswordCorrect(
      user ?? { username, passwordHash: null },
      password,
    );
    if (!user || !isCorrect) {
      throw new UnauthorizedError('Wrong username or password');
    }
    return this.sessions.startSession(user);
  }
}
