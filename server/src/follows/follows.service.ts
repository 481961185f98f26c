import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  MAX_FOLLOWED_USERS,
  type FollowListItem,
} from '@woolgather/domain/follows/records';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import { and, eq, or } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { UserBlockedEvent } from '../blocks/blocks.events.ts';
import { isUserVisible } from '../blocks/visibility.ts';
import { Clock } from '../core/clock.ts';
import {
  Database,
  type Executor,
  type Transaction,
} from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { acquireLock, runTransaction } from '../core/database/transactions.ts';
import { ConflictError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { toUserSummary, userSummaryColumns } from '../users/user-mappers.ts';
import { UserNotFoundError } from '../users/users.queries.ts';
import { users } from '../users/users.table.ts';
import {
  FOLLOW_LISTS,
  isFollow,
  isFollowedBy,
  type FollowListName,
} from './follows.queries.ts';
import { follows } from './follows.table.ts';

/** Keeps a follow from being added while a block between the same users commits. */
function lockPair(transaction: Transaction, userIds: string[]): Promise<void> {
  return acquireLock(transaction, `follow ${userIds.toSorted().join(' ')}`);
}

async function assertUserVisible(
  executor: Executor,
  viewer: Viewer,
  userId: string,
): Promise<void> {
  const isVisible = and(eq(users.id, userId), isUserVisible(viewer.id));
  if ((await executor.$count(users, isVisible)) === 0) {
    throw new UserNotFoundError();
  }
}

@Injectable()
export class FollowsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly mediaUrls: MediaUrls,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(
      UserBlockedEvent,
      async ({ blockerId, blockedId }, transaction) => {
        await lockPair(transaction, [blockerId, blockedId]);
        await transaction
          .delete(follows)
          .where(
            or(isFollow(blockerId, blockedId), isFollow(blockedId, blockerId)),
          );
      },
    );
  }

  async followUser(viewer: Viewer, followedId: string): Promise<void> {
    if (followedId === viewer.id) {
      throw new ConflictError('self_follow', 'You can’t follow yourself');
    }
    await runTransaction(this.database, async transaction => {
      await lockPair(transaction, [viewer.id, followedId]);
      await assertUserVisible(transaction, viewer, followedId);
      await transaction
        .insert(follows)
        .values({
          followerId: viewer.id,
          followedId,
          createdAt: this.clock.now(),
        })
        .onConflictDoNothing();
      const followedCount = await transaction.$count(
        follows,
        eq(follows.followerId, viewer.id),
      );
      if (followedCount > MAX_FOLLOWED_USERS) {
        throw new ConflictError(
          'follow_limit',
          `You can follow up to ${MAX_FOLLOWED_USERS.toLocaleString('en-US')} makers`,
        );
      }
    });
  }

  async unfollowUser(viewer: Viewer, followedId: string): Promise<void> {
    await this.database.delete(follows).where(isFollow(viewer.id, followedId));
  }

  /** Most recent follow first. */
  async listUsers(
    viewer: Viewer,
    userId: string,
    listName: FollowListName,
    query: PageQuery,
  ): Promise<Page<FollowListItem>> {
    await assertUserVisible(this.database, viewer, userId);
    const { ownerId, listedId } = FOLLOW_LISTS[listName];
    const keyset = createTimeKeyset(
      { createdAt: follows.createdAt, id: listedId },
      query,
    );
    const rows = await this.database
      .select({
        ...userSummaryColumns,
        followed: isFollowedBy(viewer.id, users.id),
        createdAt: follows.createdAt,
      })
      .from(follows)
      .innerJoin(users, eq(users.id, listedId))
      .where(
        and(eq(ownerId, userId), isUserVisible(viewer.id), keyset.condition),
      )
      .orderBy(...keyset.order)
      .limit(keyset.fetchCount);
    return mapPage(keyset.toPage(rows), row => ({
      ...toUserSummary(row, this.mediaUrls),
      followed: row.followed,
    }));
  }
}
