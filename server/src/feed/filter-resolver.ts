import type { ScopedFilters } from '@woolgather/domain/projects/filters';
import { and, eq } from 'drizzle-orm';
import { isContentVisibleOrOwn } from '../blocks/content-visibility.ts';
import type { Executor } from '../core/database/database.ts';
import { ProjectNotFoundError } from '../projects/project-reader.ts';
import { projects, type ProjectRow } from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';
import type { ResolvedFilters } from './filter-definitions.ts';
import { listPatternHashes } from './pattern-keys.ts';
import { resolveQuery } from './query-resolver.ts';

export interface Resolution {
  filters: ResolvedFilters;
  /** What was searched for instead of `q`. */
  correctedQuery?: string;
}

export async function getVisibleProject(
  executor: Executor,
  viewerId: string,
  projectId: string,
): Promise<ProjectRow> {
  const [row] = await executor
    .select({ project: projects })
    .from(projects)
    .innerJoin(users, eq(users.id, projects.ownerId))
    .where(
      and(
        eq(projects.id, projectId),
        isContentVisibleOrOwn(viewerId, projects),
      ),
    );
  if (!row) {
    throw new ProjectNotFoundError();
  }
  return row.project;
}

export async function resolveFilters(
  executor: Executor,
  viewerId: string,
  filters: ScopedFilters,
): Promise<Resolution> {
  const { q, samePatternAs } = filters;
  const query = q ? await resolveQuery(executor, viewerId, q) : undefined;
  const patternHashes = samePatternAs
    ? listPatternHashes(
        await getVisibleProject(executor, viewerId, samePatternAs),
      )
    : undefined;
  return {
    filters: { ...filters, terms: query?.terms, patternHashes },
    correctedQuery: query?.correctedQuery,
  };
}
