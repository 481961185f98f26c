import { Injectable, type OnModuleInit } from '@nestjs/common';
import type {
  EngagementTarget,
  EngagementTargetType,
} from '@woolgather/domain/engagement/targets';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { AnyPgColumn, PgTable } from 'drizzle-orm/pg-core';
import { isContentVisibleOrOwn } from '../blocks/content-visibility.ts';
import type { Executor, Transaction } from '../core/database/database.ts';
import { NotFoundError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { UserPurgingEvent } from '../users/users.events.ts';
import { users } from '../users/users.table.ts';
import type { OwnedTarget } from './engagement.events.ts';
import { comments, likes, type CounterName } from './engagement.table.ts';

export type TargetTable = PgTable &
  Record<
    'id' | 'ownerId' | 'status',
    AnyPgColumn<{ data: string; notNull: true }>
  > &
  Record<CounterName, AnyPgColumn<{ data: number; notNull: true }>>;

type RowCounterName = 'likeCount' | 'commentCount';

const COUNTED_TABLES = [
  { counterName: 'likeCount', rows: likes, userIdColumn: likes.userId },
  {
    counterName: 'commentCount',
    rows: comments,
    userIdColumn: comments.authorId,
  },
] as const;

/** Reads the records that are liked and commented on, and keeps their counters equal to their rows. */
@Injectable()
export class EngagementTargets implements OnModuleInit {
  private readonly tables = new Map<EngagementTargetType, TargetTable>();

  constructor(private readonly events: EventBus) {}

  onModuleInit(): void {
    this.events.subscribe(UserPurgingEvent, async ({ userId }, transaction) => {
      for (const type of this.tables.keys()) {
        await this.purgeUser(transaction, type, userId);
      }
    });
  }

  registerTable(type: EngagementTargetType, table: TargetTable): void {
    this.tables.set(type, table);
  }

  async assertVisible(
    executor: Executor,
    viewerId: string,
    target: EngagementTarget,
  ): Promise<void> {
    const table = this.getTable(target.type);
    const [row] = await executor
      .select({ id: table.id })
      .from(table)
      .innerJoin(users, eq(users.id, table.ownerId))
      .where(
        and(eq(table.id, target.id), isContentVisibleOrOwn(viewerId, table)),
      );
    if (!row) {
      throw new NotFoundError();
    }
  }

  /** Serializes changes to the target's likes and comments with each other and with its deletion. */
  async lockTarget(
    transaction: Transaction,
    target: EngagementTarget,
  ): Promise<OwnedTarget & { likeCount: number }> {
    const table = this.getTable(target.type);
    const [row] = await transaction
      .select({ ownerId: table.ownerId, likeCount: table.likeCount })
      .from(table)
      .where(eq(table.id, target.id))
      .for('no key update');
    if (!row) {
      throw new NotFoundError();
    }
    return { ...target, ...row };
  }

  /** Counts a like or comment of `userId` that was added (1) or removed (-1). */
  async changeCounter(
    transaction: Transaction,
    target: OwnedTarget,
    {
      counterName,
      userId,
      change,
    }: { counterName: RowCounterName; userId: string; change: 1 | -1 },
  ): Promise<void> {
    const table = this.getTable(target.type);
    await transaction
      .update(table)
      .set({
        [counterName]: sql`${table[counterName]} + ${change}`,
        engagementCount: sql`${table.engagementCount} + ${userId === target.ownerId ? 0 : change}`,
      })
      .where(eq(table.id, target.id));
  }

  private getTable(type: EngagementTargetType): TargetTable {
    const table = this.tables.get(type);
    if (!table) {
      throw new Error(`No table is registered for target type "${type}"`);
    }
    return table;
  }

  /** Deletes the user's likes and comments, and everyone's on the user's own records. */
  private async purgeUser(
    transaction: Transaction,
    type: EngagementTargetType,
    userId: string,
  ): Promise<void> {
    const table = this.getTable(type);
    const ownedIds = transaction
      .select({ id: table.id })
      .from(table)
      .where(eq(table.ownerId, userId));
    for (const { counterName, rows, userIdColumn } of COUNTED_TABLES) {
      await transaction
        .delete(rows)
        .where(
          and(eq(rows.targetType, type), inArray(rows.targetId, ownedIds)),
        );
      const removed = transaction.$with('removed').as(
        transaction
          .delete(rows)
          .where(and(eq(rows.targetType, type), eq(userIdColumn, userId)))
          .returning({ targetId: rows.targetId }),
      );
      await transaction
        .with(removed)
        .update(table)
        .set({
          [counterName]: sql`${table[counterName]} - totals.row_count`,
          engagementCount: sql`${table.engagementCount} - totals.row_count`,
        })
        .from(
          sql`(select target_id, count(*) as row_count from removed group by target_id) as totals`,
        )
        .where(sql`${table.id} = totals.target_id`);
    }
  }
}
