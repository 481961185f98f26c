import { stemmer } from 'stemmer';
import { foldText } from '../validation/text.ts';

export const APOSTROPHE_PATTERN = /['’‘ʼ`´′＇]/g;

// Thai, Lao, Burmese, Korean, Khmer, Japanese and Chinese, which join words without spaces.
const UNSPACED_LETTERS =
  '\\u0e01-\\u0eff\\u1000-\\u109f\\u1100-\\u11ff\\u1780-\\u17ff\\u3041-\\u30fa\\u30fc-\\u30ff\\u3400-\\u9fff';
const UNSPACED_PATTERN = new RegExp(`[${UNSPACED_LETTERS}]`);
const SEPARATE_RUN_PATTERN = new RegExp(`[${UNSPACED_LETTERS}]+|\\d+`, 'g');
const WORD_PATTERN =
  /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*|\p{Extended_Pictographic}/gu;

/** British spellings, and the plurals that the stemmer does not know. */
const RESPELLINGS: [RegExp, string][] = [
  [/grey/, 'gray'],
  [/(col|fav|flav|harb|neighb|hon|arm|parl)our/, '$1or'],
  [/(fib|met|cent|lust|och)re(s?)$/, '$1er$2'],
  [/^mitred?/, 'miter'],
  [/^cos(y|ies)$/, 'coz$1'],
  [/^(wool|jewel|travel)l(e|ing)/, '$1$2'],
  [/(...)is(ed|ing)$/, '$1iz$2'],
  [/^bootee/, 'bootie'],
  [/^pyjama/, 'pajama'],
  [/^mum(s?)$/, 'mom$1'],
  [/(scar|lea|el|hal|wol|cal)ves$/, '$1f'],
];

/** The words of `text` in order, without case, accents or apostrophes. "Lamb’s 4ply" gives lambs, 4 and ply. */
export function splitWords(text: string): string[] {
  return (
    foldText(text.replace(APOSTROPHE_PATTERN, ''))
      .replace(/&/g, ' and ')
      .replace(SEPARATE_RUN_PATTERN, ' $& ')
      .match(WORD_PATTERN) ?? []
  );
}

export function isUnspacedScript(word: string): boolean {
  return UNSPACED_PATTERN.test(word);
}

const MAX_CACHED_STEMS = 50_000;
const stems = new Map<string, string>();

/** What the forms and spellings of `word` share: "colours", "colored" and "color" give one stem. */
export function getStem(word: string): string {
  let stem = stems.get(word);
  if (stem === undefined) {
    stem = stemmer(
      RESPELLINGS.reduce(
        (text, [pattern, replacement]) => text.replace(pattern, replacement),
        word,
      ),
    );
    if (stems.size === MAX_CACHED_STEMS) {
      stems.clear();
    }
    stems.set(word, stem);
  }
  return stem;
}
