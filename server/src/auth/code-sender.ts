import { Inject, Injectable, Logger } from '@nestjs/common';
import { CODE_MINUTES } from '@woolgather/domain/users/requests';
import { eq } from 'drizzle-orm';
import { Database } from '../core/database/database.ts';
import { ConflictError, UnavailableError } from '../core/errors.ts';
import { Mailer } from '../mail/mailer.ts';
import { PushSender } from '../push/push-sender.ts';
import { pushTokens } from '../push/push-tokens.table.ts';
import type { CodePurpose } from './codes.table.ts';
import { Verifiers } from './verifiers.ts';

const SUBJECTS: Record<CodePurpose, string> = {
  verify: 'Your Woolgather code',
  reset: 'Reset your Woolgather password',
};

export interface CodeRecipient {
  channel: 'mail' | 'push';
  /** An email address or a push token. */
  address: string;
  verifierHash: string;
}

class EmailRequiredError extends ConflictError {
  constructor() {
    super('email_required', 'Enter an email address to get your code');
  }
}

/** Delivers codes. It queues no job: the member must hear of a failure, and an address that is not kept is never stored. */
@Injectable()
export class CodeSender {
  private readonly logger = new Logger(CodeSender.name);

  constructor(
    private readonly database: Database,
    private readonly mailer: Mailer,
    @Inject(PushSender) private readonly pushSender: PushSender | null,
    private readonly verifiers: Verifiers,
  ) {}

  getMailRecipient(email: string): CodeRecipient {
    return {
      channel: 'mail',
      address: email,
      verifierHash: this.verifiers.hashMailbox(email),
    };
  }

  /** Only the calling phone receives the code, so that it is known which token verified the account. */
  async getPushRecipient(sessionId: string): Promise<CodeRecipient> {
    const [device] = await this.database
      .select()
      .from(pushTokens)
      .where(eq(pushTokens.sessionId, sessionId));
    if (!device || !this.pushSender) {
      throw new EmailRequiredError();
    }
    const verifierHash = this.verifiers.hashPushToken(device.token);
    if (await this.verifiers.isBarred(verifierHash)) {
      throw new EmailRequiredError();
    }
    return { channel: 'push', address: device.token, verifierHash };
  }

  async deliverCode(
    { channel, address }: CodeRecipient,
    purpose: CodePurpose,
    code: string,
  ): Promise<void> {
    const subject = SUBJECTS[purpose];
    const body = `${code} is your Woolgather code. It expires in ${CODE_MINUTES} minutes.`;
    if (channel === 'mail') {
      await this.mailer
        .sendMail({ to: address, subject, body })
        .catch(error => {
          throw new UnavailableError(
            'We couldn’t send the email. Try again in a moment',
            error,
          );
        });
      return;
    }
    await this.pushSender
      ?.sendPush({
        token: address,
        title: subject,
        body,
        priority: 'high',
        data: { kind: 'code' },
      })
      .catch(error => {
        this.logger.warn('sendPush failed', error);
        throw new EmailRequiredError();
      });
  }
}
