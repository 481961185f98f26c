import { Inject, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { sessions } from '../access/sessions.table.ts';
import type { Viewer } from '../access/viewer.ts';
import { Database } from '../core/database/database.ts';
import { acquireLock, runTransaction } from '../core/database/transactions.ts';
import { PushSender, type PushMessage } from './push-sender.ts';
import { pushTokens } from './push-tokens.table.ts';

@Injectable()
export class PushService {
  constructor(
    private readonly database: Database,
    @Inject(PushSender) private readonly sender: PushSender | null,
  ) {}

  /** Takes the token from any other session, since a phone serves one account at a time. */
  async registerToken({ sessionId }: Viewer, token: string): Promise<void> {
    await runTransaction(this.database, async transaction => {
      await acquireLock(transaction, `push-token:${sessionId}`);
      await transaction
        .delete(pushTokens)
        .where(eq(pushTokens.sessionId, sessionId));
      await transaction
        .insert(pushTokens)
        .values({ token, sessionId })
        .onConflictDoUpdate({ target: pushTokens.token, set: { sessionId } });
    });
  }

  /** Sends to each of the user's devices now. Returns whether the sender accepted at least one. */
  async sendToUser(
    userId: string,
    content: Omit<PushMessage, 'token'>,
  ): Promise<boolean> {
    const { sender } = this;
    if (!sender) {
      return false;
    }
    const devices = await this.database
      .select({ token: pushTokens.token })
      .from(pushTokens)
      .innerJoin(sessions, eq(sessions.id, pushTokens.sessionId))
      .where(eq(sessions.userId, userId));
    const results = await Promise.allSettled(
      devices.map(({ token }) => sender.sendPush({ ...content, token })),
    );
    return results.some(result => result.status === 'fulfilled');
  }
}
