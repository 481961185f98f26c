import {
  isAmbiguousLength,
  parseDecimal,
  parseLength,
} from '@woolgather/domain/validation/numbers';
import { quoteCell, type Cell } from './sheet.ts';
import {
  convertToBaseUnit,
  parseUnit,
  UNIT_MEASURES,
  type Measure,
  type Unit,
} from './units.ts';

/** In yards, grams and skeins. */
export type Amounts = Partial<Record<Measure, number>>;

type ParsedAmounts =
  | { amounts: Amounts; problem?: undefined }
  | { amounts?: undefined; problem: string };

interface AmountFormat {
  defaultUnit: Unit | undefined;
  hasDecimalCommas: boolean;
}

interface Term {
  digits: string;
  unitWord: string;
}

const MAX_AMOUNT_LENGTH = 60;
const FRACTION_PATTERN = /^(?:(\d+)[ -])?(\d)\/([2-8])$/;
const ACCOUNTING_NEGATIVE_PATTERN = /^\(([\d.,]+)\)$|^([\d.,]+)-$/;
const FILLER_PREFIX_PATTERN = /^(['~≈x×+]|approx\.?|about|ca?\.) ?/;
const FILLER_SUFFIX_PATTERN = /\)$| each$| ?(\/|per) ?(skein|ball|hank)$/;
const TERM_PATTERN = /^([\d.,'’ /-]*\d\.?(?:e[+-]\d+)?) ?([a-z]*)\.?$/;
const TERM_SEPARATOR_PATTERN =
  /(?<=[a-z]\.?)(?<!\de) ?(?:[/,(=:–-]|per|for)? ?(?:[~≈]|approx\.?|ca\.?)? ?(?=\d)|(?<=\d) ?(?:\/|per) ?(?=\d{2,} ?g)/;
const MULTIPLIER_PATTERN = /^(\d+) ?[x×] ?(?=\d)|(?<=[a-z]) ?[x×] ?(\d+)$/i;

const UNIT_CHOICES: Record<Measure, string> = {
  length: 'yd or m',
  mass: 'g or oz',
  count: 'skeins',
};

/** Splits "approx. 220 yds (200 m)" into its amounts. Returns nothing if any part is not an amount. */
function splitTerms(text: string): Term[] {
  const matches = text
    // Normalizing alone would turn 2½ into 21/2.
    .replace(/(\d)([¼-¾⅓-⅞])/, '$1 $2')
    .normalize('NFKC')
    .toLowerCase()
    .replace('⁄', '/')
    .replace('−', '-')
    .replace(ACCOUNTING_NEGATIVE_PATTERN, '-$1$2')
    .replace(/\s+/g, ' ')
    .replace(FILLER_PREFIX_PATTERN, '')
    .replace(FILLER_SUFFIX_PATTERN, '')
    .split(TERM_SEPARATOR_PATTERN)
    .map(part => TERM_PATTERN.exec(part));
  return matches.every(match => match !== null)
    ? matches.map(([, digits, unitWord]) => ({ digits, unitWord }))
    : [];
}

/** In a sheet with decimal commas, "1.100" is 1100 and "87,489" is about 87. A skein of "1,094" is 1094 anywhere. */
function resolveSeparators(digits: string): string {
  // A fourth decimal stops `parseLength` from reading the comma as grouping.
  return isAmbiguousLength(digits)
    ? digits.replace('.', '')
    : digits.replace(/^\d{2,3},\d{3}$/, '$&0');
}

function parseDigits(
  digits: string,
  unit: Unit | undefined,
  hasDecimalCommas: boolean,
): number | null {
  if (digits.includes('e')) {
    const amount = Number(digits.replace(',', '.'));
    return Number.isFinite(amount) ? amount : null;
  }
  const fraction = FRACTION_PATTERN.exec(digits);
  if (fraction) {
    const [, whole = 0, numerator, denominator] = fraction;
    return Number(whole) + Number(numerator) / Number(denominator);
  }
  // Nobody has thousands of these, so "1,250" is a decimal.
  return unit === 'skein' || unit === 'kg' || unit === 'lb'
    ? parseDecimal(digits)
    : parseLength(hasDecimalCommas ? resolveSeparators(digits) : digits);
}

function describeUnreadable(
  cell: Cell,
  measure: Measure,
  digits: string = '',
): string {
  return isAmbiguousLength(digits)
    ? `${quoteCell(cell)} could mean ${digits.replace('.', '')} or about ${Math.round(Number(digits))}`
    : `${quoteCell(cell)} isn’t a number of ${UNIT_CHOICES[measure]}`;
}

/**
 * Reads every amount in `cell`, such as both of "125 yards per 50g" or "3 x 50 g". A bare number is in
 * `defaultUnit`.
 */
export function parseAmounts(
  cell: Cell,
  measure: Measure,
  { defaultUnit, hasDecimalCommas }: AmountFormat,
): ParsedAmounts {
  const text = cell.text.length > MAX_AMOUNT_LENGTH ? '' : cell.text;
  const multiplier = MULTIPLIER_PATTERN.exec(text);
  const count = Number(multiplier?.[1] ?? multiplier?.[2] ?? 1);
  const amounts: Amounts = multiplier ? { count } : {};
  const terms = splitTerms(text.replace(MULTIPLIER_PATTERN, '')).filter(
    ({ unitWord }, index) =>
      parseUnit(unitWord) || (unitWord === '' && index === 0),
  );
  if (terms.length === 0 && cell.value !== undefined) {
    terms.push({ digits: '', unitWord: '' });
  }
  for (const { digits, unitWord } of terms) {
    const unit = parseUnit(unitWord) ?? defaultUnit;
    const amount = cell.value ?? parseDigits(digits, unit, hasDecimalCommas);
    if (amount === null) {
      return { problem: describeUnreadable(cell, measure, digits) };
    }
    if (!unit) {
      return {
        problem: `${quoteCell(cell)} needs a unit (${UNIT_CHOICES[measure]})`,
      };
    }
    amounts[UNIT_MEASURES[unit]] ??= count * convertToBaseUnit(amount, unit);
  }
  return terms.length > 0
    ? { amounts }
    : { problem: describeUnreadable(cell, measure) };
}

/** True if some of `texts` use a decimal comma and none uses a decimal point. */
export function detectDecimalCommas(texts: string[]): boolean {
  const marks = new Set(
    texts.map(text => /\d([.,])(?:\d{1,2}|\d{4,})(?!\d)/.exec(text)?.[1]),
  );
  return marks.has(',') && !marks.has('.');
}
