import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { matchProject } from '@woolgather/domain/suggestions/rules';
import { createNeed } from '@woolgather/domain/suggestions/supplies';
import { and, inArray } from 'drizzle-orm';
import type { Executor } from '../core/database/database.ts';
import type { MediaUrls } from '../core/media-urls.ts';
import {
  isProjectVisible,
  selectProjectSummaries,
  toProjectSummary,
} from '../projects/projects.queries.ts';
import { projects, projectYarns } from '../projects/projects.table.ts';
import { loadInventory } from '../suggestions/inventory.queries.ts';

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

/** Returns those of `projectIds` that "Suggest projects" would list as ready for the viewer. */
export async function findCoveredProjectIds(
  executor: Executor,
  viewerId: string,
  projectIds: string[],
): Promise<string[]> {
  if (projectIds.length === 0) {
    return [];
  }
  const neededYarns = await executor
    .select()
    .from(projectYarns)
    .where(inArray(projectYarns.projectId, projectIds));
  const inventory = await loadInventory(executor, viewerId);
  return projectIds.filter(projectId => {
    const needs = neededYarns
      .filter(yarn => yarn.projectId === projectId)
      .map(createNeed);
    return matchProject('ready', inventory, needs) !== null;
  });
}
