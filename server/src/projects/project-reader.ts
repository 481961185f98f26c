import { Injectable } from '@nestjs/common';
import type { Project, ProjectYarn } from '@woolgather/domain/projects/records';
import {
  and,
  eq,
  getTableName,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { isContentVisibleOrOwn } from '../blocks/content-visibility.ts';
import { Database } from '../core/database/database.ts';
import { NotFoundError } from '../core/errors.ts';
import { MediaUrls } from '../core/media-urls.ts';
import { selectVisibleCommentCount } from '../engagement/engagement.queries.ts';
import { MediaAccess } from '../media/media-access.ts';
import { toPhoto, type StoredPhoto } from '../media/media-keys.ts';
import { uploads } from '../media/uploads.table.ts';
import { users } from '../users/users.table.ts';
import {
  getProjectSummaryColumns,
  projectDetailColumns,
  toProjectSummary,
} from './projects.queries.ts';
import { projectPhotos, projects, projectYarns } from './projects.table.ts';

export class ProjectNotFoundError extends NotFoundError {
  constructor() {
    super('This project isn’t available');
  }
}

/** A photo or a yarn is keyed by its project and position, so its id is derived from those. */
function selectEntryId(table: typeof projectPhotos | typeof projectYarns): SQL {
  return sql`md5(concat(${getTableName(table)}::text, ${table.projectId}, ${table.position}))::uuid`;
}

/** The yarns of the selected `projects` row. */
export function selectProjectYarns(
  viewerId: string | SQLWrapper,
): SQL<ProjectYarn[]> {
  return sql<ProjectYarn[]>`to_json(array(
    select json_build_object(
      'id', ${selectEntryId(projectYarns)},
      'projectId', ${projectYarns.projectId},
      'weight', ${projectYarns.weight},
      'colorHex', ${projectYarns.colorHex},
      'fiber', ${projectYarns.fiber},
      'yardsNeeded', ${projectYarns.yardsNeeded},
      'name', ${projectYarns.name},
      'colorName', ${projectYarns.colorName},
      'heldTogether', ${projectYarns.heldTogether},
      'stashYarnId', case when ${projects.ownerId} = ${viewerId} then ${projectYarns.stashYarnId} end)
    from ${projectYarns}
    where ${projectYarns.projectId} = ${projects.id}
    order by ${projectYarns.position}))`;
}

function prepareProjectQuery(database: Database) {
  const viewerId = sql.placeholder('viewerId');
  return database
    .select({
      ...getProjectSummaryColumns(viewerId),
      commentCount: selectVisibleCommentCount(viewerId, {
        type: 'project',
        id: projects.id,
      }),
      ...projectDetailColumns,
      photos: sql<(StoredPhoto & { id: string })[]>`to_json(array(
        select json_build_object(
          'id', ${selectEntryId(projectPhotos)},
          'key', ${uploads.key}, 'width', ${uploads.width}, 'height', ${uploads.height})
        from ${projectPhotos} join ${uploads} on ${uploads.key} = ${projectPhotos.key}
        where ${projectPhotos.projectId} = ${projects.id}
        order by ${projectPhotos.position}))`,
      yarns: selectProjectYarns(viewerId),
    })
    .from(projects)
    .innerJoin(users, eq(users.id, projects.ownerId))
    .where(
      and(
        eq(projects.id, sql.placeholder('projectId')),
        or(
          isContentVisibleOrOwn(viewerId, projects),
          sql`${sql.placeholder('isModerating')} and ${users.deletedAt} is null`,
        ),
      ),
    )
    .prepare('project_detail');
}

@Injectable()
export class ProjectReader {
  private readonly projectQuery: ReturnType<typeof prepareProjectQuery>;

  constructor(
    database: Database,
    private readonly mediaAccess: MediaAccess,
    private readonly mediaUrls: MediaUrls,
  ) {
    this.projectQuery = prepareProjectQuery(database);
  }

  /** Ignores blocks, suspensions and removals, so that a moderator can judge a report or an appeal. */
  async getProjectAsModerator(
    viewerId: string,
    projectId: string,
  ): Promise<Project> {
    const project = await this.getProject(viewerId, projectId, true);
    if (project.status === 'published') {
      return project;
    }
    return {
      ...project,
      cover: this.mediaAccess.signPhoto(project.cover),
      photos: project.photos.map(photo => this.mediaAccess.signPhoto(photo)),
    };
  }

  /** Takes its own connection, so call it outside a transaction. */
  async getProject(
    viewerId: string,
    projectId: string,
    isModerating: boolean = false,
  ): Promise<Project> {
    const [row] = await this.projectQuery.execute({
      viewerId,
      projectId,
      isModerating,
    });
    if (!row) {
      throw new ProjectNotFoundError();
    }
    return {
      ...row,
      ...toProjectSummary(row, this.mediaUrls),
      photos: row.photos.map((photo, order) => ({
        ...toPhoto(photo, this.mediaUrls),
        id: photo.id,
        projectId,
        order,
      })),
    };
  }
}
