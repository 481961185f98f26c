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

/** A project was published from the notebook entry `entryId`. */
export class EntryPublishedEvent {
  constructor(
    readonly project: ProjectRow,
    readonly entryId: string,
    /** The stash yarns that the request asked to deduct. */
    readonly deductedYarns: ProjectYarnInput[],
  ) {}
}
