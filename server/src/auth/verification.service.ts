import { Injectable } from '@nestjs/common';
import type {
  CodeDelivery,
  CurrentUser,
  PendingCode,
} from '@woolgather/domain/users/records';
import type {
  ChangeEmailRequest,
  SendCodeRequest,
  VerifyCodeRequest,
} from '@woolgather/domain/users/requests';
import { subMinutes } from 'date-fns/subMinutes';
import {
  recordSessionRequest,
  RequestDeduplicator,
} from '../access/request-deduplicator.ts';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { ConflictError, ForbiddenError } from '../core/errors.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { toCurrentUser } from '../users/user-mappers.ts';
import { getUser, updateUser } from '../users/users.queries.ts';
import { CodeSender } from './code-sender.ts';
import { CodesService } from './codes.service.ts';
import type { CodeRow } from './codes.table.ts';
import { PasswordChecker } from './password-checker.ts';
import { Verifiers } from './verifiers.ts';

/** How long after verification a first recovery address needs no password. */
const FIRST_EMAIL_MINUTES = 30;

@Injectable()
export class VerificationService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mediaUrls: MediaUrls,
    private readonly codes: CodesService,
    private readonly deduplicator: RequestDeduplicator,
    private readonly passwordChecker: PasswordChecker,
    private readonly sender: CodeSender,
    private readonly verifiers: Verifiers,
  ) {}

  async sendCode(
    viewer: Viewer,
    { email, keepEmail }: SendCodeRequest,
  ): Promise<CodeDelivery> {
    // A kept address can reset the password, so an access token alone must not replace it.
    if (keepEmail && viewer.verified) {
      throw new ForbiddenError('Change your recovery address in Settings');
    }
    const recipient = email
      ? this.sender.getMailRecipient(email)
      : await this.sender.getPushRecipient(viewer.sessionId);
    await this.codes.sendCode({
      userId: viewer.id,
      purpose: 'verify',
      recipient,
      pendingEmail: keepEmail ? email : undefined,
    });
    return { channel: recipient.channel };
  }

  async getPendingCode(viewer: Viewer): Promise<PendingCode> {
    const code = await this.codes.findUsableCode(viewer.id, 'verify');
    if (!code) {
      return { channel: null, email: null };
    }
    return { channel: code.mailed ? 'mail' : 'push', email: code.pendingEmail };
  }

  async confirmCode(
    { id: userId, sessionId, verified }: Viewer,
    request: VerifyCodeRequest,
  ): Promise<CurrentUser> {
    await this.deduplicator.runOnce(
      { ...request, sessionId },
      async requestHash => {
        const code = await this.codes.checkCode(userId, 'verify', request.code);
        // Checked only now, so that no one but the mailbox's owner learns of the suspension.
        if (
          !verified &&
          code.verifierHash &&
          (await this.verifiers.isBarred(code.verifierHash))
        ) {
          throw new ConflictError(
            'verifier_barred',
            'This address belongs to a suspended account, so it can’t verify another',
          );
        }
        return runTransaction(this.database, async transaction => {
          await this.codes.redeemCode(transaction, code);
          await this.applyCode(transaction, code);
          return recordSessionRequest(transaction, sessionId, requestHash);
        });
      },
    );
    return this.getCurrentUser(userId);
  }

  /** The address is kept once `confirmCode` receives the code sent to it. */
  async requestEmailChange(
    viewer: Viewer,
    { email, password }: ChangeEmailRequest,
  ): Promise<void> {
    await this.passwordChecker.assertPassword(viewer, password, 'password');
    await this.sendAddressCode(viewer.id, email);
  }

  /** As `requestEmailChange`, for the question that follows verification. */
  async requestFirstEmail(viewer: Viewer, email: string): Promise<void> {
    const user = await getUser(this.database, viewer.id);
    const isJustVerified =
      user.verifiedAt !== null &&
      user.verifiedAt > subMinutes(this.clock.now(), FIRST_EMAIL_MINUTES);
    if (user.email || !isJustVerified) {
      throw new ConflictError(
        'password_required',
        'Enter your password to add a recovery address',
      );
    }
    await this.sendAddressCode(viewer.id, email);
  }

  async removeEmail(viewer: Viewer): Promise<CurrentUser> {
    await runTransaction(this.database, async transaction => {
      await this.codes.revokeCodes(transaction, viewer.id);
      await updateUser(transaction, viewer.id, { email: null });
    });
    return this.getCurrentUser(viewer.id);
  }

  private sendAddressCode(userId: string, email: string): Promise<void> {
    return this.codes.sendCode({
      userId,
      purpose: 'verify',
      recipient: this.sender.getMailRecipient(email),
      pendingEmail: email,
    });
  }

  private async applyCode(
    transaction: Transaction,
    { userId, pendingEmail, verifierHash }: CodeRow,
  ): Promise<void> {
    const { verified, verifierHashes } = await getUser(transaction, userId);
    await updateUser(transaction, userId, {
      ...(!verified && { verified: true, verifiedAt: this.clock.now() }),
      ...(pendingEmail && { email: pendingEmail }),
      ...(verifierHash && {
        verifierHashes: [...new Set([...verifierHashes, verifierHash])],
      }),
    });
  }

  private async getCurrentUser(userId: string): Promise<CurrentUser> {
    return toCurrentUser(
      await getUser(this.database, userId),
      this.mediaUrls,
      this.clock.now(),
    );
  }
}
