import { Injectable } from '@nestjs/common';
import { normalizeMailbox } from '@woolgather/domain/users/mailboxes';
import { and, arrayContains, isNotNull, or, sql } from 'drizzle-orm';
import { Database } from '../core/database/database.ts';
import { KeyedHasher } from '../core/keyed-hasher.ts';
import { users } from '../users/users.table.ts';

/** A verifier is a mailbox, push token or platform identity that verified an account. Only its keyed hash is kept. */
@Injectable()
export class Verifiers {
  constructor(
    private readonly database: Database,
    private readonly hasher: KeyedHasher,
  ) {}

  hashMailbox(email: string): string {
    return this.hasher.hashValue('mailbox', normalizeMailbox(email));
  }

  hashPushToken(token: string): string {
    return this.hasher.hashValue('push-token', token);
  }

  hashPlatformSubject(subject: string): string {
    return this.hasher.hashValue('platform-subject', subject);
  }

  /** Whether a suspended account holds the verifier. For an account with no hash, its recovery address counts. */
  async isBarred(verifierHash: string): Promise<boolean> {
    const candidates = await this.database
      .select({ verifierHashes: users.verifierHashes, email: users.email })
      .from(users)
      .where(
        and(
          users.suspended,
          or(
            arrayContains(users.verifierHashes, [verifierHash]),
            and(sql`${users.verifierHashes} = '{}'`, isNotNull(users.email)),
          ),
        ),
      );
    return candidates.some(
      ({ verifierHashes, email }) =>
        verifierHashes.includes(verifierHash) ||
        (email !== null && this.hashMailbox(email) === verifierHash),
    );
  }
}
