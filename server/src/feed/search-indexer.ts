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
import { getProjectKeys, type IndexedColumns } from './search-keys.ts';
import { getFiberTerms, getSearchableWords } from './search-terms.ts';

type IndexedProject = IndexedColumns &
  Pick<
    ProjectRow,
    'id' | 'title' | 'palette' | 'patternName' | 'patternDesigner'
  >;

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
  const words = getSearchableWords(text);
  const fibers = getFiberTerms(fiberNames);
  const colors = project.palette.map(convertHexToLab);
  return {
    projectId: project.id,
    paletteLabs: colors.flatMap(({ l, a, b }) => [l, a, b]),
    fibers,
    words: ` ${words.join(' ')}`,
    keys: getProjectKeys(project, { words, fibers, colors }),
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
