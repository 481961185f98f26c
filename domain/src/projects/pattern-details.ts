import type { Project } from './records.ts';

type PatternDetails = Pick<
  Project,
  | 'craft'
  | 'category'
  | 'audience'
  | 'techniques'
  | 'difficulty'
  | 'needleMm'
  | 'otherNeedlesMm'
  | 'patternName'
  | 'patternDesigner'
  | 'patternUrl'
>;

/** What a draft or a notebook entry takes from the project that inspired it: the pattern's facts and credit, but not its maker's notes. */
export function getPatternDetails(project: Project): PatternDetails {
  return {
    craft: project.craft,
    category: project.category,
    audience: project.audience,
    techniques: project.techniques,
    difficulty: project.difficulty,
    needleMm: project.needleMm,
    otherNeedlesMm: project.otherNeedlesMm,
    patternName: project.patternName,
    patternDesigner: project.patternDesigner,
    patternUrl: project.patternUrl,
  };
}
