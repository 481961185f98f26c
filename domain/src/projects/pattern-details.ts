type PatternField =
  | 'craft'
  | 'category'
  | 'audience'
  | 'techniques'
  | 'difficulty'
  | 'needleMm'
  | 'otherNeedlesMm'
  | 'patternName'
  | 'patternDesigner'
  | 'patternUrl';

/** What passes between a project, a notebook entry and a draft: the pattern's facts and credit, but no maker's notes. */
export function getPatternDetails<Source extends Record<PatternField, unknown>>(
  source: Source,
): Pick<Source, PatternField> {
  return {
    craft: source.craft,
    category: source.category,
    audience: source.audience,
    techniques: source.techniques,
    difficulty: source.difficulty,
    needleMm: source.needleMm,
    otherNeedlesMm: source.otherNeedlesMm,
    patternName: source.patternName,
    patternDesigner: source.patternDesigner,
    patternUrl: source.patternUrl,
  };
}
