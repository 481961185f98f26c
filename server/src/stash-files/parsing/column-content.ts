import { parseAmounts } from './amount-text.ts';
import type { ColumnMeaning } from './columns.ts';
import { parseDay } from './date-text.ts';
import { parseFiber } from './fiber-text.ts';
import type { Measure } from './units.ts';
import { parseWeights } from './weight-text.ts';

/** No ply count or weight category is this high. */
const MIN_SKEIN_GRAMS = 20;
const MAX_WEIGHT_WORDS = 3;

function isMostly(
  texts: string[],
  predicate: (text: string) => unknown,
): boolean {
  return texts.filter(predicate).length > texts.length / 2;
}

function namesMeasure(text: string, measure: Measure): boolean {
  const { amounts } = parseAmounts({ text }, measure, {
    defaultUnit: undefined,
    hasDecimalCommas: false,
  });
  return amounts?.[measure] !== undefined;
}

function namesWeight(text: string): boolean {
  return (
    /[a-z]/i.test(text) &&
    text.split(' ').length <= MAX_WEIGHT_WORDS &&
    parseWeights(text, 'category').length > 0
  );
}

const CONTENT_TESTS: [ColumnMeaning['field'], (text: string) => unknown][] = [
  ['skein length', text => namesMeasure(text, 'length')],
  ['total count', text => namesMeasure(text, 'count')],
  ['colorHex', text => /^#[0-9a-f]{6}$/i.test(text)],
  ['fiber', text => text.includes('%') && parseFiber(text)],
  ['weight', namesWeight],
];

/** What a column with no usual header holds, where its `texts` make that plain. */
export function inferMeaning(texts: string[]): ColumnMeaning | undefined {
  const match = CONTENT_TESTS.find(([, matches]) => isMostly(texts, matches));
  return match && { field: match[0] };
}

/** Resolves the headers that have two usual meanings: a shop's Weight is in grams, and `purchased_at` is a date. */
export function reviseMeaning(
  meaning: ColumnMeaning,
  texts: string[],
): ColumnMeaning {
  if (
    meaning.field === 'weight' &&
    isMostly(
      texts,
      text => Number(text) >= MIN_SKEIN_GRAMS || namesMeasure(text, 'mass'),
    )
  ) {
    return { field: 'skein mass', unit: 'g' };
  }
  if (
    meaning.field === 'shop' &&
    isMostly(texts, text => parseDay(text, 'dayFirst'))
  ) {
    return { field: 'purchasedOn' };
  }
  return meaning;
}
