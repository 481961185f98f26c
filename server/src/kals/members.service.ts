import { Injectable } from '@nestjs/common';
import {
  COMPLETE_PERCENT,
  countMembers,
} from '@woolgather/domain/kals/progress';
import type { KalMember } from '@woolgather/domain/kals/records';
import {
  MAX_KAL_MEMBERS,
  type ListMembersQuery,
  type UpdateMembershipRequest,
} from '@woolgather/domain/kals/requests';
import type { Page } from '@woolgather/domain/pagination';
import { countSchema, uuidSchema } from '@woolgather/domain/validation/scalars';
import { defineObject } from '@woolgather/domain/validation/schema';
import { and, desc, sql } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { isUserVisible } from '../blocks/visibility.ts';
import { Database } from '../core/database/database.ts';
import { buildPage, decodeCursor } from '../core/database/pagination.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { ConflictError, ForbiddenError } from '../core/errors.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { toUserSummary, userSummaryColumns } from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import {
  assertWritable,
  HostCannotLeaveError,
  KalAccess,
} from './kal-access.ts';
import { KalBroadcaster } from './kal-broadcaster.ts';
import { KalLifecycle } from './kal-lifecycle.ts';
import { KalRoster } from './kal-roster.ts';
import { KalTransactions } from './kal-transactions.ts';
import {
  hasSeveralMembers,
  isMembership,
  isRemoval,
} from './members.queries.ts';
import { kalMembers, kalRemovals } from './members.table.ts';

const positionSchema = defineObject({
  progress: countSchema.max(COMPLETE_PERCENT),
  userId: uuidSchema,
});

@Injectable()
export class MembersService {
  constructor(
    private readonly database: Database,
    private readonly mediaUrls: MediaUrls,
    private readonly access: KalAccess,
    private readonly transactions: KalTransactions,
    private readonly roster: KalRoster,
    private readonly lifecycle: KalLifecycle,
    private readonly broadcaster: KalBroadcaster,
  ) {}

  /** Furthest along first. */
  async listMembers(
    viewer: Viewer,
    kalId: string,
    { cursor, limit, q }: ListMembersQuery,
  ): Promise<Page<KalMember>> {
    await this.access.getJoinedKal(this.database, viewer, kalId);
    const position = cursor ? decodeCursor(cursor, positionSchema) : undefined;
    const rows = await this.database
      .select({ member: kalMembers, user: userSummaryColumns })
      .from(kalMembers)
      .innerJoin(users, isMembership(kalId, users.id))
      .where(
        and(
          isUserVisible(viewer.id),
          q
            ? sql`strpos(lower(${users.username}), ${q.toLowerCase()}) > 0`
            : undefined,
          position &&
            sql`(${kalMembers.progress}, ${kalMembers.userId}) < (${position.progress}, ${position.userId})`,
        ),
      )
      .orderBy(desc(kalMembers.progress), desc(kalMembers.userId))
      .limit(limit + 1);
    const members = rows.map(({ member, user }) => ({
      kalId,
      userId: user.id,
      user: toUserSummary(user, this.mediaUrls),
      progress: member.progress,
      completedAt: member.completedAt?.toISOString() ?? null,
    }));
    return buildPage(members, limit, ({ progress, userId }) => ({
      progress,
      userId,
    }));
  }

  joinKal(viewer: Viewer, kalId: string): Promise<void> {
    return this.transactions.runInTurn(kalId, async transaction => {
      const kal = await this.access.lockVisibleKal(transaction, viewer, kalId);
      if (kal.member) {
        return;
      }
      if (
        (await transaction.$count(kalRemovals, isRemoval(kalId, viewer.id))) > 0
      ) {
        throw new ForbiddenError('The host removed you from this KAL');
      }
      assertWritable(kal, viewer);
      if (countMembers(kal.progressHistogram) >= MAX_KAL_MEMBERS) {
        throw new ConflictError(
          'kal_full',
          `This KAL has reached its limit of ${MAX_KAL_MEMBERS.toLocaleString('en-US')} makers`,
        );
      }
      await this.roster.addMember(transaction, kalId, viewer.id);
    });
  }

  /** A host may leave only a closed KAL, and stays named as its host. */
  leaveKal(viewer: Viewer, kalId: string): Promise<void> {
    return this.transactions.runInTurn(kalId, async transaction => {
      const kal = await this.access.lockVisibleKal(transaction, viewer, kalId);
      const isHost = kal.hostId === viewer.id;
      if (isHost && kal.status !== 'closed') {
        throw new HostCannotLeaveError();
      }
      await this.roster.removeMember(transaction, kalId, viewer.id);
      if (!hasSeveralMembers(kal)) {
        await this.lifecycle.deleteIfEmpty(transaction, kalId);
      }
    });
  }

  updateMembership(
    viewer: Viewer,
    kalId: string,
    changes: UpdateMembershipRequest,
  ): Promise<void> {
    return runTransaction(this.database, async transaction => {
      await this.access.getJoinedKal(transaction, viewer, kalId);
      await transaction
        .update(kalMembers)
        .set(changes)
        .where(isMembership(kalId, viewer.id));
      this.broadcaster.broadcastMembership(
        transaction,
        kalId,
        viewer.id,
        changes,
      );
    });
  }
}
