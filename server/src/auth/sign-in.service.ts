import { Injectable } from '@nestjs/common';
import type { Session } from '@woolgather/domain/users/records';
import type {
  LoginRequest,
  RegisterRequest,
} from '@woolgather/domain/users/requests';
import { RequestDeduplicator } from '../access/request-deduplicator.ts';
import { SessionsService } from '../access/sessions.service.ts';
import { TokenSigner } from '../access/token-signer.ts';
import { Database } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { UnauthorizedError } from '../core/errors.ts';
import { findUserByUsername } from '../users/users.queries.ts';
import { PasswordChecker } from './password-checker.ts';
import { assertUncommonPassword, hashPassword } from './password-hashing.ts';
import { UserCreator } from './user-creator.ts';

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly deduplicator: RequestDeduplicator,
    private readonly passwordChecker: PasswordChecker,
    private readonly sessions: SessionsService,
    private readonly tokens: TokenSigner,
    private readonly userCreator: UserCreator,
  ) {}

  async registerUser(request: RegisterRequest): Promise<Session> {
    const { username, password } = request;
    assertUncommonPassword(password, 'password');
    const session = await this.deduplicator.runOnce(
      request,
      async requestHash => {
        const passwordHash = await hashPassword(password);
        return runTransaction(this.database, async transaction => {
          const user = await this.userCreator.createUser(transaction, {
            username,
            passwordHash,
          });
          return this.sessions.insertSession(transaction, user, requestHash);
        });
      },
    );
    return this.sessions.issueFirstTokens(session);
  }

  async signInUser({
    username,
    password,
    deviceToken = '',
  }: LoginRequest): Promise<Session> {
    const user = await findUserByUsername(this.database, username);
    const device = await this.tokens.readDeviceToken(deviceToken);
    const isCorrect = await this.passwordChecker.isPasswordCorrect(
      user ?? { username, passwordHash: null },
      password,
      device?.userId === user?.id ? device?.sessionId : undefined,
    );
    if (!user || !isCorrect) {
      throw new UnauthorizedError('Wrong username or password');
    }
    return this.sessions.startSession(user);
  }
}
