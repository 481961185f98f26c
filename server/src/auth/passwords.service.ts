import { Injectable } from '@nestjs/common';
import type { Session } from '@woolgather/domain/users/records';
import type {
  ChangePasswordRequest,
  ResetPasswordRequest,
} from '@woolgather/domain/users/requests';
import { SessionsService } from '../access/sessions.service.ts';
import type { Viewer } from '../access/viewer.ts';
import { Database } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import {
  findUserByUsername,
  getUser,
  updateUser,
} from '../users/users.queries.ts';
import { CodesService, ExpiredCodeError } from './codes.service.ts';
import { PasswordChecker } from './password-checker.ts';
import { assertUncommonPassword, hashPassword } from './password-hashing.ts';

@Injectable()
export class PasswordsService {
  constructor(
    private readonly database: Database,
    private readonly codes: CodesService,
    private readonly passwordChecker: PasswordChecker,
    private readonly sessions: SessionsService,
  ) {}

  /** Signs out every other device. */
  async changePassword(
    viewer: Viewer,
    { currentPassword, newPassword }: ChangePasswordRequest,
  ): Promise<void> {
    assertUncommonPassword(newPassword, 'newPassword');
    await this.passwordChecker.assertPassword(
      await getUser(this.database, viewer.id),
      currentPassword,
      'currentPassword',
    );
    await this.replacePassword(viewer.id, newPassword, viewer.sessionId);
  }

  /** Succeeds without sending when the account keeps no address. */
  async sendResetCode(username: string): Promise<void> {
    const user = await findUserByUsername(this.database, username);
    if (user?.email) {
      await this.codes.sendCode({
        userId: user.id,
        purpose: 'reset',
        email: user.email,
      });
    }
  }

  /** Signs out every device, then signs in the caller. */
  async resetPassword({
    username,
    code,
    newPassword,
  }: ResetPasswordRequest): Promise<Session> {
    assertUncommonPassword(newPassword, 'newPassword');
    const user = await findUserByUsername(this.database, username);
    if (!user?.email) {
      throw new ExpiredCodeError();
    }
    await this.codes.redeemCode(user.id, 'reset', code);
    await this.replacePassword(user.id, newPassword);
    return this.sessions.startSession(user);
  }

  private async replacePassword(
    userId: string,
    password: string,
    keptSessionId?: string,
  ): Promise<void> {
    const passwordHash = await hashPassword(password);
    await runTransaction(this.database, async transaction => {
      await updateUser(transaction, userId, { passwordHash });
      await this.sessions.endUserSessions(transaction, userId, keptSessionId);
    });
  }
}
