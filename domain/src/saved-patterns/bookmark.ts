/** Enough to recognize a line, and small enough to store for every pattern. */
const EXCERPT_LENGTH = 120;

const MAX_UNSPLIT_LENGTH = 120;
// The full stop of a leading step number, as in "12. Knit", ends no sentence.
const SENTENCE_BREAK_PATTERN = /(?<=[.!?])(?<!^\d+\.) (?=[A-Z])/;

/** The line that the member is working from. */
export interface Bookmark {
  lineIndex: number;
  excerpt: string;
}

/** Splits at line breaks, and a long paragraph into its sentences, so that a bookmark marks one instruction. */
export function splitLines(notes: string): string[] {
  return notes
    .split(/\r\n|[\n\r\u2028\u2029]/)
    .map(line => line.trimEnd())
    .flatMap(line =>
      line.length > MAX_UNSPLIT_LENGTH
        ? line.split(SENTENCE_BREAK_PATTERN)
        : line,
    );
}

export function createBookmark(line: string, lineIndex: number): Bookmark {
  return { lineIndex, excerpt: line.slice(0, EXCERPT_LENGTH) };
}

/**
 * Returns the index of the bookmarked line, which an update may have moved: the nearest one with the same text. Returns
 * undefined if no line has that text, since marking another instruction would mislead.
 */
export function findBookmarkedLine(
  lines: readonly string[],
  { lineIndex, excerpt }: Bookmark,
): number | undefined {
  return lines
    .flatMap((line, index) =>
      line.slice(0, EXCERPT_LENGTH) === excerpt ? [index] : [],
    )
    .sort(
      (first, second) =>
        Math.abs(first - lineIndex) - Math.abs(second - lineIndex),
    )
    .at(0);
}
