import { Injectable } from '@nestjs/common';
import type { Page, PageQuery } from '@woolgather/domain/pagination';
import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { and, eq } from 'drizzle-orm';
import type { Viewer } from '../access/viewer.ts';
import { Database } from '../core/database/database.ts';
import { createTimeKeyset, mapPage } from '../core/database/pagination.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { hasTarget } from '../engagement/engagement.queries.ts';
import { likes } from '../engagement/engagement.table.ts';
import {
  getProjectSummaryColumns,
  isProjectVisible,
  toProjectSummary,
} from '../projects/projects.queries.ts';
import { projects } from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';

@Injectable()
export class LikedProjectsService {
  constructor(
    private readonly database: Database,
    private readonly mediaUrls: MediaUrls,
  ) {}

  /** Most recently liked first. */
  async listLikedProjects(
    viewer: Viewer,
    query: PageQuery,
  ): Promise<Page<ProjectSummary>> {
    const keyset = createTimeKeyset(
      { createdAt: likes.createdAt, id: likes.targetId },
      query,
    );
    const rows = await this.database
      .select({
        ...getProjectSummaryColumns(viewer.id),
        createdAt: likes.createdAt,
        publishedAt: projects.createdAt,
      })
      .from(likes)
      .innerJoin(
        projects,
        hasTarget(likes, { type: 'project', id: projects.id }),
      )
      .innerJoin(users, eq(users.id, projects.ownerId))
      .where(
        and(
          eq(likes.userId, viewer.id),
          isProjectVisible(viewer.id),
          keyset.condition,
        ),
      )
      .orderBy(...keyset.order)
      .limit(keyset.fetchCount);
    return mapPage(keyset.toPage(rows), row =>
      toProjectSummary({ ...row, createdAt: row.publishedAt }, this.mediaUrls),
    );
  }
}
