import { Injectable } from '@nestjs/common';
import type { Milestone } from '@woolgather/domain/kals/records';
import { isSpoiler, withholdMilestone } from '@woolgather/domain/kals/spoilers';
import type { ListMilestonesQuery } from '@woolgather/domain/kals/requests';
import type { Page } from '@woolgather/domain/pagination';
import { and, eq, isNotNull, lte, not, or, sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { isUserVisible } from '../blocks/visibility.ts';
import { Database, type Executor } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { NotFoundError } from '../core/errors.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { toUserSummary, userSummaryColumns } from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { KalAccess, type JoinedKal } from './kal-access.ts';
import { isMembership } from './members.queries.ts';
import { kalMembers } from './members.table.ts';
import {
  milestoneCheers,
  milestoneReveals,
  milestones,
} from './milestones.table.ts';

function hasViewerRow(
  table: typeof milestoneCheers | typeof milestoneReveals,
  viewerId: string,
): SQL<boolean> {
  return sql`exists (select from ${table}
    where ${table.milestoneId} = ${milestones.id} and ${table.userId} = ${viewerId})`;
}

function selectMilestones(
  executor: Executor,
  kal: JoinedKal,
  condition: SQL | undefined,
) {
  const viewerId = kal.member.userId;
  return executor
    .select({
      id: milestones.id,
      percent: milestones.percent,
      note: milestones.note,
      photoKey: milestones.photoKey,
      hidden: milestones.hidden,
      createdAt: milestones.createdAt,
      user: userSummaryColumns,
      cheerCount: sql<number>`(
        select count(*)::int from ${milestoneCheers}
        join ${users} on ${users.id} = ${milestoneCheers.userId}
        where ${milestoneCheers.milestoneId} = ${milestones.id} and ${isUserVisible(viewerId)})`,
      cheered: hasViewerRow(milestoneCheers, viewerId),
      revealed: hasViewerRow(milestoneReveals, viewerId),
    })
    .from(milestones)
    .innerJoin(kalMembers, isMembership(milestones.kalId, milestones.userId))
    .innerJoin(users, eq(users.id, milestones.userId))
    .where(
      and(
        eq(milestones.kalId, kal.id),
        or(not(milestones.hidden), eq(milestones.userId, viewerId)),
        isUserVisible(viewerId),
        condition,
      ),
    );
}

function matchesQuery({
  userId,
  hasPhoto,
  maxPercent,
}: ListMilestonesQuery): SQL | undefined {
  return and(
    userId ? eq(milestones.userId, userId) : undefined,
    hasPhoto ? isNotNull(milestones.photoKey) : undefined,
    maxPercent === undefined ? undefined : lte(milestones.percent, maxPercent),
  );
}

type MilestoneView = Awaited<ReturnType<typeof selectMilestones>>[number];

/** Reads milestones as one member may see them. */
@Injectable()
export class MilestoneReader {
  constructor(
    private readonly database: Database,
    private readonly mediaUrls: MediaUrls,
    private readonly access: KalAccess,
  ) {}

  async listMilestones(
    viewer: Viewer,
    kalId: string,
    query: ListMilestonesQuery,
  ): Promise<Page<Milestone>> {
    const kal = await this.access.getJoinedKal(this.database, viewer, kalId);
    const keyset = createTimeKeyset(milestones, query);
    const rows = await selectMilestones(
      this.database,
      kal,
      and(matchesQuery(query), keyset.condition),
    )
      .orderBy(...keyset.order)
      .limit(keyset.fetchCount);
    return mapPage(keyset.toPage(rows), row => this.toMilestone(row, kal));
  }

  async getMilestone(
    executor: Executor,
    kal: JoinedKal,
    milestoneId: string,
  ): Promise<Milestone> {
    const [row] = await selectMilestones(
      executor,
      kal,
      eq(milestones.id, milestoneId),
    );
    if (!row) {
      throw new NotFoundError('This milestone isn’t available');
    }
    return this.toMilestone(row, kal);
  }

  private toMilestone(row: MilestoneView, kal: JoinedKal): Milestone {
    const milestone = {
      id: row.id,
      kalId: kal.id,
      userId: row.user.id,
      user: toUserSummary(row.user, this.mediaUrls),
      percent: row.percent,
      note: row.note || null,
      photoUrl: this.mediaUrls.getOptionalUrl(row.photoKey),
      thumbUrl: this.mediaUrls.getOptionalThumbnailUrl(row.photoKey),
      spoiler: false,
      hidden: row.hidden,
      cheerCount: row.cheerCount,
      cheered: row.cheered,
      createdAt: row.createdAt.toISOString(),
    };
    return isSpoiler(kal, row.percent, kal.member) && !row.revealed
      ? withholdMilestone(milestone)
      : milestone;
  }
}
