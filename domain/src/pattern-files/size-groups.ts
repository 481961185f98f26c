export interface TextRange {
  start: number;
  /** Exclusive. */
  end: number;
}

/** A pattern with two sizes can't be told from a conversion such as "4 (10) cm". */
const MIN_SIZE_COUNT = 3;

// A number such as 18, 4.5, 4½ or 4 1/2, or the dash that stands for a size which skips a step.
const VALUE = String.raw`(?:\d{1,5}(?:\.\d{1,2})?(?: ?[¼½¾⅛⅜⅝⅞]| \d/\d(?![\d/]))?|[¼½¾]|(?<![\d¼½¾] ?)[-–—](?! ?\d))`;
const MEASURE = String.raw`(?:${VALUE}(?: ?(?:["”″]|[cm]m\b|in\b))?)`;
const LIST = String.raw`${MEASURE}(?:\s{0,3}[,:;/–-]\s{0,3}${MEASURE}){0,20}`;
const BRACKETED_LIST = String.raw`\s{0,3}[(\[{]\s{0,3}${LIST}\s{0,3}[)\]}]`;

// "18 (20, 22)", "18 (20, 22) (24, 26)", "18 [20:22]" and the Nordic "18 (20) 22 (24) 26".
const GROUP_PATTERN = new RegExp(
  String.raw`(?:${MEASURE},)?(?:${MEASURE}?${BRACKETED_LIST}\s{0,3}){1,20}(?:(?<=[(\[]${VALUE}[)\]]\s{0,3})${VALUE})?`,
  'g',
);
const VALUE_PATTERN = new RegExp(VALUE, 'g');

/** Finds each run of numbers that gives one value for every size. */
export function findSizeGroups(text: string): TextRange[][] {
  return [...text.matchAll(GROUP_PATTERN)]
    .map(group =>
      [...group[0].matchAll(VALUE_PATTERN)].map(value => ({
        start: group.index + value.index,
        end: group.index + value.index + value[0].length,
      })),
    )
    .filter(ranges => ranges.length >= MIN_SIZE_COUNT);
}
