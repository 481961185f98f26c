import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { ProjectYarnInput } from '@woolgather/domain/projects/requests';
import { createNeed } from '@woolgather/domain/suggestions/supplies';
import { eq } from 'drizzle-orm';
import { EventBus } from '../core/event-bus.ts';
import { getFiberTerms } from '../feed/search-terms.ts';
import { ProjectSavedEvent } from '../projects/projects.events.ts';
import type { ProjectRow } from '../projects/projects.table.ts';
import { packYarns } from './candidates.ts';
import { getFiberMask } from './indexed-filters.ts';
import { projectNeeds, type NewProjectNeed } from './project-needs.table.ts';

export function buildNeedRows(
  project: Pick<
    ProjectRow,
    'id' | 'createdAt' | 'craft' | 'difficulty' | 'needleMm' | 'totalYards'
  >,
  yarns: ProjectYarnInput[],
): NewProjectNeed[] {
  const packedYarns = packYarns(yarns);
  const fiberMask = getFiberMask(
    getFiberTerms(yarns.flatMap(yarn => Object.keys(yarn.fiber))),
  );
  const needs = yarns
    .map(createNeed)
    .sort((first, second) => second.centiyards - first.centiyards);
  return needs.map(({ weight, centiyards, lab }, lengthRank) => ({
    projectId: project.id,
    publishedMs: project.createdAt.getTime(),
    craft: project.craft,
    difficulty: project.difficulty,
    needleMm: project.needleMm,
    totalYards: project.totalYards,
    fiberMask,
    lengthRank,
    needCount: needs.length,
    weight,
    centiyards,
    longestCentiyards: needs[0].centiyards,
    labL: lab.l,
    labA: lab.a,
    labB: lab.b,
    packedYarns,
  }));
}

@Injectable()
export class NeedIndexer implements OnModuleInit {
  constructor(private readonly events: EventBus) {}

  onModuleInit(): void {
    this.events.subscribe(
      ProjectSavedEvent,
      async ({ project, yarns }, transaction) => {
        await transaction
          .delete(projectNeeds)
          .where(eq(projectNeeds.projectId, project.id));
        await transaction
          .insert(projectNeeds)
          .values(buildNeedRows(project, yarns));
      },
    );
  }
}
