import { getPatternDetails } from '@woolgather/domain/projects/pattern-details';
import type { Project } from '@woolgather/domain/projects/records';
import type { DraftChanges } from './draftsSlice';

/** A project that credits no pattern is credited to its maker. */
export function createDraftFromProject(project: Project): DraftChanges {
  const { title, owner, patternName, patternDesigner, patternUrl } = project;
  const hasCredit = Boolean(patternName || patternDesigner || patternUrl);
  return {
    ...getPatternDetails(project),
    ...(!hasCredit && { patternName: title, patternDesigner: owner.username }),
    title,
    yarns: project.yarns.map(yarn => ({ ...yarn, stashYarnId: null })),
  };
}
