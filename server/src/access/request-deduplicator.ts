import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database, type Transaction } from '../core/database/database.ts';
import { UnauthorizedError } from '../core/errors.ts';
import { KeyedHasher } from '../core/keyed-hasher.ts';
import { sessions, type SessionRow } from './sessions.table.ts';

/** Stores `requestHash` on a session that already exists. */
export async function recordSessionRequest(
  transaction: Transaction,
  sessionId: string,
  requestHash: string | null,
): Promise<SessionRow> {
  const [session] = await transaction
    .update(sessions)
    .set({ requestHash })
    .where(eq(sessions.id, sessionId))
    .returning();
  if (!session) {
    throw new UnauthorizedError();
  }
  return session;
}

/** Makes a write that spends a username, a code or a password safe to repeat after its answer was lost. */
@Injectable()
export class RequestDeduplicator {
  constructor(
    private readonly database: Database,
    private readonly hasher: KeyedHasher,
  ) {}

  /**
   * `write` stores `requestHash` on a session, in the transaction that makes its change. A later or concurrent request
   * with the same `requestId` and fields then yields that session. One without a `requestId` is never a repeat.
   */
  async runOnce<Request extends { requestId?: string }>(
    request: Request,
    write: (requestHash: string | null) => Promise<SessionRow>,
  ): Promise<SessionRow> {
    if (!request.requestId) {
      return write(null);
    }
    const requestHash = this.hasher.hashValue(
      'request',
      JSON.stringify(request, Object.keys(request).sort()),
    );
    try {
      return (
        (await this.findSession(requestHash)) ?? (await write(requestHash))
      );
    } catch (error) {
      const concurrentSession = await this.findSession(requestHash);
      if (!concurrentSession) {
        throw error;
      }
      return concurrentSession;
    }
  }

  private async findSession(
    requestHash: string,
  ): Promise<SessionRow | undefined> {
    const [session] = await this.database
      .select()
      .from(sessions)
      .where(eq(sessions.requestHash, requestHash));
    return session;
  }
}
