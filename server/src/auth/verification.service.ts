import { Injectable } from '@nestjs/common';
import type {
  CodeDelivery,
  CurrentUser,
} from '@woolgather/domain/users/records';
import type {
  ChangeEmailRequest,
  SendCodeRequest,
} from '@woolgather/domain/users/requests';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { ForbiddenError } from '../core/errors.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { toCurrentUser } from '../users/user-mappers.ts';
import { getUser, updateUser } from '../users/users.queries.ts';
import { CodesService } from './codes.service.ts';
import { PasswordChecker } from './password-checker.ts';

@Injectable()
export class VerificationService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mediaUrls: MediaUrls,
    private readonly codes: CodesService,
    private readonly passwordChecker: PasswordChecker,
  ) {}

  async sendCode(
    viewer: Viewer,
    { email, keepEmail }: SendCodeRequest,
  ): Promise<CodeDelivery> {
    // A kept address can reset the password, so an access token alone must not replace it.
    if (keepEmail && viewer.verified) {
      throw new ForbiddenError('Change your recovery address in Settings');
    }
    await this.codes.sendCode({
      userId: viewer.id,
      purpose: 'verify',
      email,
      keepEmail,
    });
    return { channel: email ? 'mail' : 'push' };
  }

  async confirmCode(viewer: Viewer, code: string): Promise<CurrentUser> {
    const { pendingEmail } = await this.codes.redeemCode(
      viewer.id,
      'verify',
      code,
    );
    const user = await updateUser(this.database, viewer.id, {
      verified: true,
      email: pendingEmail ?? undefined,
    });
    return toCurrentUser(user, this.mediaUrls, this.clock.now());
  }

  /** The address is kept once `confirmCode` receives the code sent to it. */
  async requestEmailChange(
    viewer: Viewer,
    { email, password }: ChangeEmailRequest,
  ): Promise<void> {
    await this.passwordChecker.assertPassword(
      await getUser(this.database, viewer.id),
      password,
      'password',
    );
    await this.codes.sendCode({
      userId: viewer.id,
      purpose: 'verify',
      email,
      keepEmail: true,
    });
  }

  async removeEmail(viewer: Viewer): Promise<CurrentUser> {
    const user = await updateUser(this.database, viewer.id, { email: null });
    return toCurrentUser(user, this.mediaUrls, this.clock.now());
  }
}
