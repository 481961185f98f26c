// A line that starts in lower case, with a bracket or with a quantity continues the one before. "2. Knit" does not.
const WRAPPED_LINE_PATTERN = /([^.!?:\s]) *\r?\n(?=[a-z([]|\d(?!\d*[.:] ))/g;

/** Removes the line breaks that a page's width put into its sentences, so that they wrap anew at any text size. */
export function unwrapLines(text: string): string {
  return text.replace(WRAPPED_LINE_PATTERN, '$1 ');
}
