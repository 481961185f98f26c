import { foldText } from '@woolgather/domain/validation/text';

const MAX_WORD_CODE_POINTS = 40;

// Chinese and Japanese are written without spaces, so each of their characters is a word, as is each emoji.
const SINGLE_CHARACTER_WORD_PATTERN =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Extended_Pictographic}]/gu;
const WORD_PATTERN =
  /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|\p{Extended_Pictographic}/gu;
const JOINER_PATTERN = /['’-]/g;

/** A filter for the value also matches a fiber named by the key. */
const BROADER_FIBERS = new Map([
  ['merino', 'wool'],
  ['lambswool', 'wool'],
  ['polyamide', 'nylon'],
  ['flax', 'linen'],
  ['rayon', 'viscose'],
]);

/** Splits `text` into distinct words without case or accents. A word holds no quote, backslash or space. */
export function splitWords(text: string): string[] {
  const words =
    foldText(text)
      .replace(SINGLE_CHARACTER_WORD_PATTERN, ' $& ')
      .match(WORD_PATTERN) ?? [];
  return [
    ...new Set(
      words.map(word => [...word].slice(0, MAX_WORD_CODE_POINTS).join('')),
    ),
  ];
}

/** The words that find `text`: "t-shirt" and "tshirt" both find "T-shirt". */
export function getSearchableWords(text: string): string[] {
  return splitWords(`${text} ${text.replace(JOINER_PATTERN, '')}`);
}

/** The filter values that match `fiberNames`: "superwash merino" matches itself, "merino" and "wool". */
export function getFiberTerms(fiberNames: string[]): string[] {
  const terms = fiberNames.flatMap(name => [
    foldText(name),
    ...splitWords(name),
  ]);
  return [
    ...new Set([
      ...terms,
      ...terms.flatMap(term => BROADER_FIBERS.get(term) ?? []),
    ]),
  ];
}
