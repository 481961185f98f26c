import type { ProjectYarnInput } from '@woolgather/domain/projects/requests';
import type { ProjectRow } from './projects.table.ts';

/** A project was published or edited. Its photos and yarns are already stored. */
export class ProjectSavedEvent {
  constructor(
    readonly project: ProjectRow,
    readonly yarns: ProjectYarnInput[],
  ) {}

  get projectId(): string {
    return this.project.id;
  }
}
