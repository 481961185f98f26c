import { Injectable } from '@nestjs/common';
import type {
  PatternDownload,
  PatternStatusList,
} from '@woolgather/domain/saved-patterns/records';
import type { PatternReference } from '@woolgather/domain/saved-patterns/requests';
import type { Viewer } from '../access/viewer.ts';
import { Database } from '../core/database/database.ts';
import {
  ProjectNotFoundError,
  ProjectReader,
} from '../projects/project-reader.ts';
import {
  findBlockedUserIds,
  findModeratedProjectIds,
  getRevisions,
} from './saved-patterns.queries.ts';

/** The library exists on the phone only. The server keeps no record of who saved what. */
@Injectable()
export class SavedPatternsService {
  constructor(
    private readonly database: Database,
    private readonly projectReader: ProjectReader,
  ) {}

  async downloadPattern(
    viewer: Viewer,
    projectId: string,
  ): Promise<PatternDownload> {
    // Read first, so that an edit between the two queries causes a needless update and not a missed one.
    const revisions = await getRevisions(this.database, viewer.id, [projectId]);
    const revision = revisions.get(projectId);
    if (!revision) {
      throw new ProjectNotFoundError();
    }
    return {
      project: await this.projectReader.getProject(viewer.id, projectId),
      revision,
    };
  }

  async checkPatterns(
    viewer: Viewer,
    patterns: PatternReference[],
  ): Promise<PatternStatusList> {
    const projectIds = patterns.map(pattern => pattern.projectId);
    const ownerIds = patterns.map(pattern => pattern.ownerId);
    const revisions = await getRevisions(this.database, viewer.id, projectIds);
    const blockedOwnerIds = await findBlockedUserIds(
      this.database,
      viewer.id,
      ownerIds,
    );
    const moderatedIds = await findModeratedProjectIds(
      this.database,
      projectIds,
    );
    return {
      items: patterns.map(({ projectId, ownerId }) => ({
        projectId,
        revision: revisions.get(projectId) ?? null,
        revoked: moderatedIds.has(projectId),
        hidden: blockedOwnerIds.has(ownerId),
      })),
    };
  }
}
