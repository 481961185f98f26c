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

export type ParsedAmount =
  | { amount: number; problem?: undefined }
  | { amount?: undefined; problem: string };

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
const TERM_SEPARATOR_PATTERN = /(?<=[a-z]\.?) ?(?:[/,(]|per) ?(?=\d)/;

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

function parseDigits(digits: string, measure: Measure): number | null {
  if (digits.includes('e')) {
    const amount = Number(digits.replace(',', '.'));
    return Number.isFinite(amount) ? amount : null;
  }
  const fraction = FRACTION_PATTERN.exec(digits);
  if (fraction) {
    const [, whole = 0, numerator, denominator] = fraction;
    return Number(whole) + Number(numerator) / Number(denominator);
  }
  return measure === 'count' ? parseDecimal(digits) : parseLength(digits);
}

function findTerm(cell: Cell, measure: Measure): Term | undefined {
  const terms =
    cell.text.length > MAX_AMOUNT_LENGTH ? [] : splitTerms(cell.text);
  return terms.find(({ unitWord }) => {
    const unit = parseUnit(unitWord);
    return unit
      ? UNIT_MEASURES[unit] === measure
      : unitWord === '' && terms.length === 1;
  });
}

/** Reads `cell` in yards, grams or skeins. A unit written in the cell overrides `defaultUnit`. */
export function parseAmount(
  cell: Cell,
  measure: Measure,
  { defaultUnit, hasDecimalCommas }: AmountFormat,
): ParsedAmount {
  const { digits = '', unitWord = '' } = findTerm(cell, measure) ?? {};
  const resolvedDigits =
    hasDecimalCommas && measure !== 'count'
      ? resolveSeparators(digits)
      : digits;
  const amount = cell.value ?? parseDigits(resolvedDigits, measure);
  if (amount === null) {
    return {
      problem: isAmbiguousLength(digits)
        ? `${quoteCell(cell)} could mean ${digits.replace('.', '')} or about ${Math.round(Number(digits))}`
        : `${quoteCell(cell)} isn’t a number of ${UNIT_CHOICES[measure]}`,
    };
  }
  const unit = parseUnit(unitWord) ?? defaultUnit;
  return unit && UNIT_MEASURES[unit] === measure
    ? { amount: convertToBaseUnit(amount, unit) }
    : { problem: `${quoteCell(cell)} needs a unit (${UNIT_CHOICES[measure]})` };
}

/** True if some of `texts` use a decimal comma and none uses a decimal point. */
export function detectDecimalCommas(texts: string[]): boolean {
  const marks = new Set(
    texts.map(text => /\d([.,])(?:\d{1,2}|\d{4,})(?!\d)/.exec(text)?.[1]),
  );
  return marks.has(',') && !marks.has('.');
}
