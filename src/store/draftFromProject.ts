import { getPatternDetails } from '@woolgather/domain/projects/pattern-details';
import type { Project } from '@woolgather/domain/projects/records';
import { toProjectYarn } from '@woolgather/domain/stash/project-yarn';
import type { StashYarn } from '@woolgather/domain/stash/records';
import type { DraftChanges } from './draftsSlice';

/** A yarn with no pick stays as designed. A project that credits no pattern is credited to its maker. */
export function createDraftFromProject(
  project: Project,
  stashYarns: (StashYarn | null)[],
): DraftChanges {
  const { title, owner, patternName, patternDesigner, patternUrl } = project;
  const hasCredit = Boolean(patternName || patternDesigner || patternUrl);
  return {
    ...getPatternDetails(project),
    ...(!hasCredit && { patternName: title, patternDesigner: owner.username }),
    title,
    yarns: project.yarns.map((projectYarn, index) => {
      const stashYarn = stashYarns[index];
      return stashYarn
        ? {
            ...toProjectYarn(stashYarn),
            colorHex: stashYarn.colorHex ?? projectYarn.colorHex,
            yardsNeeded: projectYarn.yardsNeeded,
          }
        : { ...projectYarn, stashYarnId: null };
    }),
  };
}
