import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { and, inArray } from 'drizzle-orm';
import type { Executor } from '../core/database/database.ts';
import type { MediaUrls } from '../core/media-urls.ts';
import {
  isProjectVisible,
  selectProjectSummaries,
  toProjectSummary,
} from '../projects/projects.queries.ts';
import { projects } from '../projects/projects.table.ts';

/** Accepts null as a key, so that an optional reference needs no check. */
export type ProjectsById = Map<string | null, ProjectSummary>;

/** Leaves out the projects that the viewer may not see. */
export async function findProjects(
  executor: Executor,
  viewerId: string,
  optionalIds: (string | null)[],
  mediaUrls: MediaUrls,
): Promise<ProjectsById> {
  const projectIds = optionalIds.filter(id => id !== null);
  if (projectIds.length === 0) {
    return new Map();
  }
  const rows = await selectProjectSummaries(executor, viewerId).where(
    and(inArray(projects.id, projectIds), isProjectVisible(viewerId)),
  );
  return new Map(rows.map(row => [row.id, toProjectSummary(row, mediaUrls)]));
}
