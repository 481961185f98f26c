/** Enough to recognize a line, and small enough to store for every pattern. */
export const EXCERPT_LENGTH = 120;
/** Reaches a heading from within most runs of repeated rows. */
export const CONTEXT_LINE_COUNT = 24;

const MAX_UNSPLIT_LENGTH = 120;
const ABBREVIATIONS =
  'alt|approx|beg|ch|col|cont|decs?|e\\.g|fig|foll|i\\.e|incl|incs?|no|pat|patt|prev|rem|reps?|sk|sl';
// No sentence ends at an abbreviation, as in "Rep. Rows 1 and 2", or at a leading step number, as in "12. Knit".
const SENTENCE_BREAK_PATTERN = /(?<=[.!?]) (?=[A-Z])/;
const UNFINISHED_PATTERN = new RegExp(`(^\\d+|\\b(${ABBREVIATIONS}))\\.$`, 'i');

/** The line that the member is working from. */
export interface Bookmark {
  lineIndex: number;
  excerpt: string;
  /** Excerpts of the lines above and below that are not blank, nearest first. */
  before?: string[];
  after?: string[];
}

export interface BookmarkMatch {
  lineIndex: number;
  /** False if the line was changed, or if another fits as well. */
  isCertain: boolean;
}

function splitSentences(paragraph: string): string[] {
  const sentences: string[] = [];
  for (const part of paragraph.split(SENTENCE_BREAK_PATTERN)) {
    const isContinued = UNFINISHED_PATTERN.test(sentences.at(-1) ?? '');
    sentences.push(isContinued ? `${sentences.pop()} ${part}` : part);
  }
  return sentences;
}

/** Splits at line breaks, and a long paragraph into its sentences, so that a bookmark marks one instruction. */
export function splitLines(notes: string): string[] {
  return notes
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map(line => line.trimEnd())
    .flatMap(line =>
      line.length > MAX_UNSPLIT_LENGTH ? splitSentences(line) : line,
    );
}

function getExcerpt(line: string): string {
  return line.slice(0, EXCERPT_LENGTH);
}

function getContext(lines: readonly string[]): string[] {
  return lines.filter(Boolean).slice(0, CONTEXT_LINE_COUNT).map(getExcerpt);
}

export function createBookmark(
  lines: readonly string[],
  lineIndex: number,
): Required<Bookmark> {
  return {
    lineIndex,
    excerpt: getExcerpt(lines[lineIndex]),
    before: getContext(lines.slice(0, lineIndex).reverse()),
    after: getContext(lines.slice(lineIndex + 1)),
  };
}

/** Returns the start of `context` that `getLine` repeats. */
function getMatchingRun(
  context: string[],
  getLine: (distance: number) => string | undefined,
): string[] {
  const end = context.findIndex((line, index) => line !== getLine(index + 1));
  return end < 0 ? context : context.slice(0, end);
}

/**
 * Finds the bookmarked line, which an update may have moved or corrected, by its text and its surroundings. Returns
 * undefined only if all of `lines` are blank.
 */
export function findBookmarkedLine(
  lines: readonly string[],
  { lineIndex, excerpt, before = [], after = [] }: Bookmark,
): BookmarkMatch | undefined {
  const indexes = lines.flatMap((line, index) => (line ? [index] : []));
  const excerpts = indexes.map(index => getExcerpt(lines[index]));
  const counts = new Map<string, number>();
  excerpts.forEach(line => counts.set(line, (counts.get(line) ?? 0) + 1));

  const candidates = indexes.map((index, position) => {
    const above = getMatchingRun(before, offset => excerpts[position - offset]);
    const below = getMatchingRun(after, offset => excerpts[position + offset]);
    const hasSameText = excerpts[position] === excerpt;
    const matchedLines = [
      ...above,
      ...below,
      ...(hasSameText ? [excerpt] : []),
    ];
    return {
      index,
      hasSameText,
      matchCount: matchedLines.length,
      // A corrected line still has both of its neighbours. An inserted one has only one of them.
      isPlausible:
        hasSameText ||
        (matchedLines.length > 0 &&
          above[0] === before[0] &&
          below[0] === after[0]),
      // Repeated rows match in many places, but a heading matches in one.
      isAnchored: matchedLines.some(line => counts.get(line) === 1),
    };
  });
  const [best, ...others] = candidates.sort(
    (first, second) =>
      Number(second.isPlausible) - Number(first.isPlausible) ||
      Number(second.isAnchored) - Number(first.isAnchored) ||
      second.matchCount - first.matchCount ||
      Math.abs(first.index - lineIndex) - Math.abs(second.index - lineIndex),
  );
  if (!best) {
    return undefined;
  }
  const contextLength = before.length + after.length;
  const isUnmoved =
    best.index === lineIndex && best.matchCount === contextLength + 1;
  const isOnlyFit =
    best.hasSameText &&
    best.isAnchored &&
    (best.matchCount > 1 || contextLength === 0) &&
    !others.some(other => other.isPlausible && other.isAnchored);
  return { lineIndex: best.index, isCertain: isUnmoved || isOnlyFit };
}
