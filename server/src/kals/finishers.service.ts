import { Injectable } from '@nestjs/common';
import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import type { KalFinisher } from '@woolgather/domain/kals/records';
import {
  isDesignWithheld,
  isGalleryOpen,
  withholdFinisher,
} from '@woolgather/domain/kals/spoilers';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import { and, isNotNull, sql } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { isUserVisible } from '../blocks/visibility.ts';
import { Database } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { ConflictError, InvalidInputError } from '../core/errors.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { toUserSummary, userSummaryColumns } from '../users/user-mappers.ts';
import { users } from '../users/users.table.ts';
import { assertWritable, KalAccess, type JoinedKal } from './kal-access.ts';
import { KalBroadcaster } from './kal-broadcaster.ts';
import { findProjects } from './kal-projects.queries.ts';
import { isMembership } from './members.queries.ts';
import { kalMembers } from './members.table.ts';
import { milestones } from './milestones.table.ts';

const finalPhotoKey = sql<string | null>`(
  select ${milestones.photoKey} from ${milestones}
  where ${isMembership(milestones.kalId, milestones.userId)}
    and ${milestones.percent} = ${COMPLETE_PERCENT}
    and ${milestones.photoKey} is not null
    and not ${milestones.hidden}
  order by ${milestones.createdAt} desc limit 1)`;

/** The gallery accepts projects after closing, because a mystery's finishers must wait until then. */
function assertCanChangeGallery(kal: JoinedKal, viewer: Viewer): void {
  if (kal.status !== 'closed') {
    assertWritable(kal, viewer);
  }
  if (!kal.member.completedAt) {
    throw new ConflictError('not_finished', 'Post a 100% milestone first');
  }
  if (!isGalleryOpen(kal)) {
    throw new ConflictError(
      'mystery_open',
      'A mystery’s gallery opens when the KAL closes',
    );
  }
}

/** The Finished gallery. */
@Injectable()
export class FinishersService {
  constructor(
    private readonly database: Database,
    private readonly mediaUrls: MediaUrls,
    private readonly access: KalAccess,
    private readonly broadcaster: KalBroadcaster,
  ) {}

  /** In the order in which they finished. */
  async listFinishers(
    viewer: Viewer,
    kalId: string,
    query: PageQuery,
  ): Promise<Page<KalFinisher>> {
    const kal = await this.access.getJoinedKal(this.database, viewer, kalId);
    const keyset = createTimeKeyset(
      { createdAt: kalMembers.completedAt, id: kalMembers.userId },
      query,
      'oldest_first',
    );
    const rows = await this.database
      .select({
        ...userSummaryColumns,
        createdAt: sql`${kalMembers.completedAt}`.mapWith(
          kalMembers.completedAt,
        ),
        projectId: kalMembers.finishedProjectId,
        photoKey: finalPhotoKey,
      })
      .from(kalMembers)
      .innerJoin(users, isMembership(kalId, users.id))
      .where(
        and(
          isNotNull(kalMembers.completedAt),
          isUserVisible(viewer.id),
          keyset.condition,
        ),
      )
      .orderBy(...keyset.order)
      .limit(keyset.fetchCount);
    const projects = await findProjects(
      this.database,
      viewer.id,
      isGalleryOpen(kal) ? rows.map(row => row.projectId) : [],
      this.mediaUrls,
    );
    const page = mapPage(keyset.toPage(rows), row => ({
      id: row.id,
      user: toUserSummary(row, this.mediaUrls),
      completedAt: row.createdAt.toISOString(),
      project: projects.get(row.projectId) ?? null,
      thumbUrl: this.mediaUrls.getOptionalThumbnailUrl(row.photoKey),
      spoiler: false,
    }));
    return isDesignWithheld(kal, kal.member)
      ? mapPage(page, withholdFinisher)
      : page;
  }

  /** A null `projectId` takes the viewer's project out of the gallery. */
  setFinishedProject(
    viewer: Viewer,
    kalId: string,
    projectId: string | null,
  ): Promise<void> {
    return runTransaction(this.database, async transaction => {
      const kal = await this.access.lockJoinedKal(transaction, viewer, kalId);
      assertCanChangeGallery(kal, viewer);
      const projects = await findProjects(
        transaction,
        viewer.id,
        [projectId],
        this.mediaUrls,
      );
      if (projectId && projects.get(projectId)?.ownerId !== viewer.id) {
        throw new InvalidInputError({
          projectId: 'Choose one of your own projects',
        });
      }
      await transaction
        .update(kalMembers)
        .set({ finishedProjectId: projectId })
        .where(isMembership(kalId, viewer.id));
      this.broadcaster.broadcastMembership(transaction, kalId, viewer.id, {
        finishedProjectId: projectId,
      });
    });
  }
}
