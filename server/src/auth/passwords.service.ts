import { Injectable } from '@nestjs/common';
import type { Session } from '@woolgather/domain/users/records';
import type {
  ChangePasswordRequest,
  ResetPasswordRequest,
} from '@woolgather/domain/users/requests';
import {
  recordSessionRequest,
  RequestDeduplicator,
} from '../access/request-deduplicator.ts';
import { SessionsService } from '../access/sessions.service.ts';
import type { Viewer } from '../access/viewer.ts';
import { Database } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { findUserByUsername, updateUser } from '../users/users.queries.ts';
import { CodeSender } from './code-sender.ts';
import { CodesService, ExpiredCodeError } from './codes.service.ts';
import { PasswordChecker } from './password-checker.ts';
import { assertUncommonPassword, hashPassword } from './password-hashing.ts';

@Injectable()
export class PasswordsService {
  constructor(
    private readonly database: Database,
    private readonly codes: CodesService,
    private readonly deduplicator: RequestDeduplicator,
    private readonly passwordChecker: PasswordChecker,
    private readonly sender: CodeSender,
    private readonly sessions: SessionsService,
  ) {}

  /** Signs out every other device. */
  async changePassword(
    viewer: Viewer,
    request: ChangePasswordRequest,
  ): Promise<void> {
    const { id: userId, sessionId } = viewer;
    assertUncommonPassword(request.newPassword, 'newPassword');
    await this.deduplicator.runOnce(
      { ...request, sessionId },
      async requestHash => {
        await this.passwordChecker.assertPassword(
          viewer,
          request.currentPassword,
          'currentPassword',
        );
        const passwordHash = await hashPassword(request.newPassword);
        return runTransaction(this.database, async transaction => {
          await this.codes.revokeCodes(transaction, userId);
          await updateUser(transaction, userId, { passwordHash });
          await this.sessions.endUserSessions(transaction, userId, sessionId);
          return recordSessionRequest(transaction, sessionId, requestHash);
        });
      },
    );
  }

  /** Succeeds without sending when the account keeps no address, so that a stranger cannot tell. */
  async sendResetCode(username: string): Promise<void> {
    const user = await findUserByUsername(this.database, username);
    if (user?.email) {
      await this.codes.sendCode({
        userId: user.id,
        purpose: 'reset',
        recipient: this.sender.getMailRecipient(user.email),
      });
    }
  }

  /** Signs out every device, then signs in the caller. A suspended account gets no session, so nothing commits. */
  async resetPassword(request: ResetPasswordRequest): Promise<Session> {
    assertUncommonPassword(request.newPassword, 'newPassword');
    const user = await findUserByUsername(this.database, request.username);
    if (!user?.email) {
      throw new ExpiredCodeError();
    }
    const session = await this.deduplicator.runOnce(
      request,
      async requestHash => {
        const code = await this.codes.checkCode(user.id, 'reset', request.code);
        const passwordHash = await hashPassword(request.newPassword);
        return runTransaction(this.database, async transaction => {
          await this.codes.redeemCode(transaction, code);
          const updatedUser = await updateUser(transaction, user.id, {
            passwordHash,
          });
          await this.sessions.endUserSessions(transaction, user.id);
          return this.sessions.insertSession(
            transaction,
            updatedUser,
            requestHash,
          );
        });
      },
    );
    return this.sessions.issueFirstTokens(session);
  }
}
