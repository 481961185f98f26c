import { Injectable, type OnModuleInit } from '@nestjs/common';
import type {
  ThreadKind,
  ThreadReference,
} from '@woolgather/domain/chat/threads';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database, type Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { IdConflictError } from '../core/errors.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { RealtimeGateway } from '../realtime/realtime.gateway.ts';
import type { ThreadPolicy } from './thread-policy.ts';
import { getThreadMembership, isThreadMembership } from './threads.queries.ts';
import { threadMembers, threads } from './threads.table.ts';

@Injectable()
export class ThreadsService implements OnModuleInit {
  private readonly policies = new Map<ThreadKind, ThreadPolicy>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly broadcaster: Broadcaster,
    private readonly gateway: RealtimeGateway,
  ) {}

  onModuleInit(): void {
    this.gateway.registerThreadIdLoader(userId => this.listThreadIds(userId));
  }

  registerPolicy(kind: ThreadKind, policy: ThreadPolicy): void {
    this.policies.set(kind, policy);
  }

  getPolicy(kind: ThreadKind): ThreadPolicy {
    const policy = this.policies.get(kind);
    if (!policy) {
      throw new Error(`No policy is registered for thread kind ${kind}`);
    }
    return policy;
  }

  /** Ids come from clients, so one that names another thread is refused. */
  async createThread(
    transaction: Transaction,
    { id, kind }: ThreadReference,
  ): Promise<void> {
    const { rowCount } = await transaction
      .insert(threads)
      .values({ id, kind, lastMessageAt: this.clock.now() })
      .onConflictDoNothing();
    if (rowCount === 0) {
      throw new IdConflictError();
    }
  }

  async deleteThread(
    transaction: Transaction,
    threadId: string,
  ): Promise<void> {
    await transaction.delete(threads).where(eq(threads.id, threadId));
    await this.broadcaster.clearThread(transaction, threadId);
  }

  /** Earlier messages are readable, but do not count as unread. */
  async addMember(
    transaction: Transaction,
    threadId: string,
    userId: string,
  ): Promise<void> {
    await transaction
      .insert(threadMembers)
      .values({
        threadId,
        userId,
        lastReadSequence: sql`(select ${threads.lastSequence} from ${threads} where ${threads.id} = ${threadId})`,
      })
      .onConflictDoNothing();
    await this.broadcaster.joinThread(transaction, threadId, userId);
  }

  async removeMember(
    transaction: Transaction,
    threadId: string,
    userId: string,
  ): Promise<void> {
    await transaction
      .delete(threadMembers)
      .where(isThreadMembership(threadId, userId));
    await this.broadcaster.leaveThread(transaction, threadId, userId);
  }

  /** The read mark never moves back, nor past the last message. */
  async markRead(
    viewer: Viewer,
    threadId: string,
    sequence: number,
  ): Promise<void> {
    await runTransaction(this.database, async transaction => {
      const { kind, lastSequence } = await getThreadMembership(
        transaction,
        threadId,
        viewer.id,
      );
      const lastReadSequence = Math.min(sequence, lastSequence);
      const { rowCount } = await transaction
        .update(threadMembers)
        .set({ lastReadSequence })
        .where(
          and(
            isThreadMembership(threadId, viewer.id),
            lt(threadMembers.lastReadSequence, lastReadSequence),
          ),
        );
      if (rowCount) {
        this.broadcaster.emitToUsers(transaction, [viewer.id], 'thread:read', {
          kind,
          id: threadId,
        });
      }
    });
  }

  async setMuted(
    viewer: Viewer,
    threadId: string,
    muted: boolean,
  ): Promise<void> {
    await getThreadMembership(this.database, threadId, viewer.id);
    await this.database
      .update(threadMembers)
      .set({ muted })
      .where(isThreadMembership(threadId, viewer.id));
  }

  private async listThreadIds(userId: string): Promise<string[]> {
    const rows = await this.database
      .select({ threadId: threadMembers.threadId })
      .from(threadMembers)
      .where(eq(threadMembers.userId, userId));
    return rows.map(row => row.threadId);
  }
}
