import { Injectable, type OnModuleInit } from '@nestjs/common';
import type {
  ThreadKind,
  ThreadReference,
} from '@woolgather/domain/chat/threads';
import { and, eq, lt, not, sql } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import {
  Database,
  type Executor,
  type Transaction,
} from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { IdConflictError } from '../core/errors.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { RealtimeGateway } from '../realtime/realtime.gateway.ts';
import {
  NO_SPOILERS,
  type SpoilerRules,
  type ThreadPolicy,
} from './thread-policy.ts';
import {
  getThreadMembership,
  isThreadMemberRow,
  isThreadMembership,
  selectUnreadCount,
} from './threads.queries.ts';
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

  async loadSpoilerRules(
    executor: Executor,
    viewer: Viewer,
    { kind, id }: ThreadReference,
  ): Promise<SpoilerRules> {
    return (
      this.getPolicy(kind).loadSpoilerRules?.(executor, viewer, id) ??
      NO_SPOILERS
    );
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
      .where(isThreadMemberRow(threadId, userId));
    await this.broadcaster.leaveThread(transaction, threadId, userId);
  }

  async setMemberDormant(
    transaction: Transaction,
    threadId: string,
    userId: string,
    dormant: boolean,
  ): Promise<void> {
    await transaction
      .update(threadMembers)
      .set({ dormant })
      .where(isThreadMemberRow(threadId, userId));
    if (dormant) {
      await this.broadcaster.leaveThread(transaction, threadId, userId);
    } else {
      await this.broadcaster.joinThread(transaction, threadId, userId);
    }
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
        const { rows } = await transaction.execute<{ count: number }>(
          sql`select ${selectUnreadCount(viewer.id, threadId)} as count`,
        );
        this.broadcaster.emitToUsers(transaction, [viewer.id], 'thread:read', {
          kind,
          id: threadId,
          sequence: lastReadSequence,
          unreadCount: rows[0].count,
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
      .where(and(eq(threadMembers.userId, userId), not(threadMembers.dormant)));
    return rows.map(row => row.threadId);
  }
}
