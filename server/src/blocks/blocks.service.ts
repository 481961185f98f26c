import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import type { Block } from '@woolgather/domain/users/records';
import { and, eq, isNull } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Clock } from '../core/clock.ts';
import { Database } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { ConflictError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { toUserSummary, userSummaryColumns } from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { UserBlockedEvent, UserUnblockedEvent } from './blocks.events.ts';
import { blocks } from './blocks.table.ts';

@Injectable()
export class BlocksService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly mediaUrls: MediaUrls,
  ) {}

  async listBlockedUsers(
    viewer: Viewer,
    query: PageQuery,
  ): Promise<Page<Block>> {
    const keyset = createTimeKeyset(
      { createdAt: blocks.createdAt, id: blocks.blockedId },
      query,
    );
    const rows = await this.database
      .select({ ...userSummaryColumns, createdAt: blocks.createdAt })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(
        and(
          eq(blocks.blockerId, viewer.id),
          isNull(users.deletedAt),
          keyset.condition,
        ),
      )
      .orderBy(...keyset.order)
      .limit(keyset.fetchCount);
    return mapPage(keyset.toPage(rows), row => ({
      ...toUserSummary(row, this.mediaUrls),
      blockerId: viewer.id,
      blockedId: row.id,
    }));
  }

  /** Ignores visibility, so that a user who blocked first can still be blocked. */
  async blockUser(viewer: Viewer, blockedId: string): Promise<void> {
    if (blockedId === viewer.id) {
      throw new ConflictError('self_block', 'You can’t block yourself');
    }
    await runTransaction(this.database, async transaction => {
      await transaction
        .insert(blocks)
        .values({
          blockerId: viewer.id,
          blockedId,
          createdAt: this.clock.now(),
        })
        .onConflictDoNothing();
      await this.events.emit(
        transaction,
        new UserBlockedEvent(viewer.id, blockedId),
      );
    });
  }

  async unblockUser(viewer: Viewer, blockedId: string): Promise<void> {
    await runTransaction(this.database, async transaction => {
      await transaction
        .delete(blocks)
        .where(
          and(eq(blocks.blockerId, viewer.id), eq(blocks.blockedId, blockedId)),
        );
      await this.events.emit(
        transaction,
        new UserUnblockedEvent(viewer.id, blockedId),
      );
    });
  }
}
