import type { Project } from './records.ts';

type PatternDetails = Pick<
  Project,
  | 'craft'
  | 'difficulty'
  | 'needleMm'
  | 'patternName'
  | 'patternDesigner'
  | 'patternUrl'
>;

/** What a draft takes from the project that inspired it: the pattern's facts and credit, but not its maker's notes. */
export function getPatternDetails(project: Project): PatternDetails {
  const {
    craft,
    difficulty,
    needleMm,
    patternName,
    patternDesigner,
    patternUrl,
  } = project;
  return {
    craft,
    difficulty,
    needleMm,
    patternName,
    patternDesigner,
    patternUrl,
  };
}
