import { Injectable, type OnModuleInit } from '@nestjs/common';
import { convertHexToLab } from '@woolgather/domain/color/distance';
import type { ProjectYarnInput } from '@woolgather/domain/projects/requests';
import { EventBus } from '../core/event-bus.ts';
import { ProjectSavedEvent } from '../projects/projects.events.ts';
import type { ProjectRow } from '../projects/projects.table.ts';
import {
  projectSearch,
  type ProjectSearchRow,
} from './project-search.table.ts';
import { getProjectKeys, type IndexedAttributes } from './search-keys.ts';
import { getFiberTerms, getSearchableWords } from './search-terms.ts';

type IndexedProject = IndexedAttributes &
  Pick<ProjectRow, 'id' | 'title' | 'patternName' | 'patternDesigner'>;

export function buildSearchRow(
  project: IndexedProject,
  yarns: ProjectYarnInput[],
): ProjectSearchRow {
  const fiberNames = yarns.flatMap(yarn => Object.keys(yarn.fiber));
  const text = [
    project.title,
    project.patternName,
    project.patternDesigner,
    ...yarns.flatMap(yarn => [yarn.name, yarn.colorName]),
    ...fiberNames,
  ].join(' ');
  return {
    projectId: project.id,
    paletteLabs: project.palette
      .map(convertHexToLab)
      .flatMap(({ l, a, b }) => [l, a, b]),
    keys: getProjectKeys(project),
    fibers: getFiberTerms(fiberNames),
    words: getSearchableWords(text)
      .map(word => `'${word}'`)
      .join(' '),
  };
}

@Injectable()
export class SearchIndexer implements OnModuleInit {
  constructor(private readonly events: EventBus) {}

  onModuleInit(): void {
    this.events.subscribe(
      ProjectSavedEvent,
      ({ project, yarns }, transaction) => {
        const row = buildSearchRow(project, yarns);
        return transaction
          .insert(projectSearch)
          .values(row)
          .onConflictDoUpdate({ target: projectSearch.projectId, set: row });
      },
    );
  }
}
