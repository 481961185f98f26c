import { coversProject } from '@woolgather/domain/suggestions/pairing';
import { inArray } from 'drizzle-orm';
import type { Executor } from '../core/database/database.ts';
import { projectYarns } from '../projects/projects.table.ts';
import { loadStash } from './stash-loader.ts';
import type { PreparedStash } from './prepared-stash.ts';
import { TimeSlicer } from './time-slicer.ts';

/** The ids of the projects that a stash covers. */
export interface Coverage {
  byFreeYarn: string[];
  withReservedYarn: string[];
}

export async function findCoverage(
  executor: Executor,
  ownerId: string,
  projectIds: string[],
): Promise<Coverage> {
  if (projectIds.length === 0) {
    return { byFreeYarn: [], withReservedYarn: [] };
  }
  const slicer = new TimeSlicer();
  const neededYarns = await executor
    .select()
    .from(projectYarns)
    .where(inArray(projectYarns.projectId, projectIds))
    .orderBy(projectYarns.position);

  async function listCoveredIds(stash: PreparedStash): Promise<string[]> {
    const coveredIds: string[] = [];
    await slicer.visitItems(projectIds, projectId => {
      const yarns = neededYarns.filter(yarn => yarn.projectId === projectId);
      if (coversProject(stash.getInventory(), yarns)) {
        coveredIds.push(projectId);
      }
    });
    return coveredIds;
  }

  const freeStash = await loadStash(executor, ownerId, {}, slicer);
  const byFreeYarn = await listCoveredIds(freeStash);
  if (freeStash.supplies.every(({ yarn }) => yarn.reservedYards === 0)) {
    return { byFreeYarn, withReservedYarn: byFreeYarn };
  }
  const wholeStash = await loadStash(
    executor,
    ownerId,
    { includeReserved: true },
    slicer,
  );
  return { byFreeYarn, withReservedYarn: await listCoveredIds(wholeStash) };
}
