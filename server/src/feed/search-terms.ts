import { foldText } from '@woolgather/domain/validation/text';

const MAX_PREFIX_LENGTH = 12;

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

/** Splits `text` into distinct words without case or accents. */
export function splitWords(text: string): string[] {
  const spacedText = foldText(text).replace(
    SINGLE_CHARACTER_WORD_PATTERN,
    ' $& ',
  );
  return [...new Set(spacedText.match(WORD_PATTERN))];
}

/** The longest beginning of `word` that is indexed. */
export function getLongestPrefix(word: string): string {
  return word.slice(0, MAX_PREFIX_LENGTH);
}

/** The distinct beginnings of `words` that are indexed. */
export function getPrefixes(words: string[]): string[] {
  const prefixes = new Set<string>();
  for (const word of words.map(getLongestPrefix)) {
    for (let length = 1; length <= word.length; length++) {
      prefixes.add(word.slice(0, length));
    }
  }
  return [...prefixes];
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
