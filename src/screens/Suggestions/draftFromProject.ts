import type { Project } from '@woolgather/domain/projects/records';
import { toProjectYarn } from '@woolgather/domain/stash/project-yarn';
import type { StashYarn } from '@woolgather/domain/stash/records';
import type { DraftChanges } from '../../store/draftsSlice';

/** A project with no pattern of its own is credited to its maker. Their notes and photos are not copied. */
export function createDraftFromProject(
  project: Project,
  stashYarns: (StashYarn | null)[],
): DraftChanges {
  const {
    title,
    craft,
    difficulty,
    needleMm,
    patternName,
    patternDesigner,
    patternUrl,
  } = project;
  const credit =
    patternName || patternDesigner || patternUrl
      ? { patternName, patternDesigner, patternUrl }
      : { patternName: title, patternDesigner: project.owner.username };
  const yarns = project.yarns.map((projectYarn, index) => {
    const stashYarn = stashYarns[index];
    return stashYarn
      ? {
          ...toProjectYarn(stashYarn),
          colorHex: stashYarn.colorHex ?? projectYarn.colorHex,
          yardsNeeded: projectYarn.yardsNeeded,
        }
      : { ...projectYarn, stashYarnId: null };
  });
  return { title, craft, difficulty, needleMm, yarns, ...credit };
}
