import type {
  AmountField,
  ColumnField,
} from '@woolgather/domain/stash/import-layout';
import { foldText } from '@woolgather/domain/validation/text';
import {
  convertToBaseUnit,
  parseUnit,
  UNIT_MEASURES,
  type Unit,
} from './units.ts';

type TextField = Exclude<ColumnField, AmountField>;

/** Usual headers by field, as `splitWords` spells them. The headers of our own export must stay here for good. */
const TEXT_HEADERS: Record<TextField, RegExp> = {
  brand:
    /^(brand|maker|manufacturer|company|dyer|make|mill|producer)( dyer| manufacturer)?$/,
  name: /^(yarn|name|line|base|product|range|title|item)$/,
  colorName: /^(colors?|color ?way|shade)( colorway| color)?$/,
  colorNumber: /^(color|colorway|shade) (code|number|no|num|id)$/,
  colorFamily: /^(color (family|group|category)|family)$/,
  colorHex: /^(color )?hex( code| color| value)?$/,
  colorPattern: /^(color|dye) (pattern|style|type|attributes?)$/,
  extraColorHexes: /^other colors$/,
  colorGuessed: /^color guessed$/,
  weight:
    /^(cyc )?(weight|wt|thickness)( class| category| type| number| ply| cyc)?$|^cyc( number)?$/,
  weightGuessed: /^weight guessed$/,
  ply: /^ply( weight)?$/,
  fiber:
    /^(fibers?|materials?|composition|content|blend)( content| type| composition| blend)?$/,
  dyeLot: /^(dye ?)?(lot|batch)( number| no)?$/,
  location:
    /^((storage )?location|storage|(stored|kept)( in| at)?|where( kept| stored)?|bin|box|shelf)$/,
  price:
    /^((purchase|unit|total) )?(price|cost|paid)( paid| each|( per)? (skein|ball|unit))?( usd| eur| gbp| cad| aud)?$/,
  shop: /^(shop|store|vendor|seller|supplier|retailer|source|(bought|purchased) (at|from)|where (bought|purchased)|purchase (location|place))$/,
  purchasedOn:
    /^(date( of)? )?(purchased?|bought|acquired)( date| on)?$|^date$/,
  notes: /^(notes?|comments?|remarks|description)$/,
  status: /^status$/,
  lengthUnit: /^((length|quantity) )?units?$/,
  photoUrl: /^photo url$/,
  createdAt: /^added utc$/,
  exportedId: /^woolgather id$/,
};

/** What a database puts around a header, as in `yarn_company_name`. */
const AFFIX_PATTERN = /^(yarn|stash|item|product|variant) | name$/g;

/** Matches "Meters per 100 g" and "Yards per pound". */
const RATE_PATTERN = /^(.+?) (?:per (\d*)|(\d+)) ?([a-z]+)$/;

/** What an amount describes: one skein, all that was bought, or what is left. */
export type AmountScope = 'skein' | 'total' | 'remaining';

export interface ColumnMeaning {
  /** Null for a column that is not read. */
  field: ColumnField | null;
  /** The unit that the header names. */
  unit?: Unit;
  /** The column gives the length of this many grams, which need not be a skein. */
  perGrams?: number;
}

export interface Column extends ColumnMeaning {
  index: number;
  header: string;
}

/** A row with this many is a header. */
export const MIN_RECOGNIZED_COLUMNS = 3;

const MAX_HEADER_LENGTH = 60;

const REMAINING_PATTERN = /^(remaining|left|leftover|hand|stock|available)$/;
const TOTAL_PATTERN = /^(total|bought|purchased)$/;
const COUNT_PATTERN = /^(quantity|qty|count|amount|many)$/;
const FILLER_PATTERN =
  /^(per|each|a|of|in|on|no|num|number|unit|net|how|approx|owned|weight|wt|length|size|s)$/;
const AMOUNT_WORD_PATTERNS = [
  REMAINING_PATTERN,
  TOTAL_PATTERN,
  COUNT_PATTERN,
  FILLER_PATTERN,
];

/** "Colour_Name" and "colorName" both become ["color", "name"]. */
function splitWords(header: string): string[] {
  const text = foldText(header.replace(/(?<=[a-z])(?=[A-Z][a-z])/g, ' '))
    .replaceAll('colour', 'color')
    .replaceAll('fibre', 'fiber');
  return text.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function isAmountWord(word: string): boolean {
  return (
    parseUnit(word) !== undefined ||
    AMOUNT_WORD_PATTERNS.some(pattern => pattern.test(word))
  );
}

/** Reads headers such as "Metres per ball", "Remaining yards", "Weight (g)" and "No. of skeins". */
function matchAmountHeader(words: string[]): ColumnMeaning | undefined {
  if (!words.every(isAmountWord)) {
    return undefined;
  }
  const hasWord = (pattern: RegExp) => words.some(word => pattern.test(word));
  const units = words.flatMap(word => parseUnit(word) ?? []);
  const isRemaining = hasWord(REMAINING_PATTERN);
  const isTotal = hasWord(TOTAL_PATTERN) || hasWord(COUNT_PATTERN);
  const wholeScope = isRemaining ? 'remaining' : 'total';
  const scope = isRemaining || isTotal ? wholeScope : 'skein';

  // "Yardage" names the measure, so "Yardage (m)" is in meters.
  const sizeUnits = [...new Set(units)].filter(unit => unit !== 'skein');
  if (sizeUnits.length > 0) {
    const unit = sizeUnits[sizeUnits.length - 1];
    const isUnitClear = sizeUnits.length === 1 || words[0] === 'yardage';
    return {
      field: `${scope} ${UNIT_MEASURES[sizeUnits[0]]}` as AmountField,
      unit: isUnitClear ? unit : undefined,
    };
  }
  if (words.includes('length')) {
    return { field: `${scope} length` };
  }
  if (hasWord(/^(weight|wt|size)$/)) {
    return words.length > 1 ? { field: `${scope} mass` } : undefined;
  }
  return units.length > 0 || hasWord(COUNT_PATTERN)
    ? { field: `${wholeScope} count`, unit: units[0] }
    : undefined;
}

function matchRateHeader(text: string): ColumnMeaning | undefined {
  const [, lengthText = '', perCount, bareCount, unitWord = ''] =
    RATE_PATTERN.exec(text) ?? [];
  const unit = parseUnit(unitWord);
  const meaning = unit && matchAmountHeader(lengthText.split(' '));
  return meaning?.field === 'skein length' &&
    unit &&
    UNIT_MEASURES[unit] === 'mass'
    ? {
        ...meaning,
        perGrams: convertToBaseUnit(Number(perCount || bareCount || 1), unit),
      }
    : undefined;
}

export function matchHeader(header: string): ColumnMeaning | undefined {
  if (header === '' || header.length > MAX_HEADER_LENGTH) {
    return undefined;
  }
  const text = splitWords(header).join(' ').replace(AFFIX_PATTERN, '');
  const field = (Object.keys(TEXT_HEADERS) as TextField[]).find(candidate =>
    TEXT_HEADERS[candidate].test(text),
  );
  return field
    ? { field }
    : (matchRateHeader(text) ?? matchAmountHeader(text.split(' ')));
}

export function countRecognizedColumns(headers: string[]): number {
  return new Set(headers.flatMap(header => matchHeader(header)?.field ?? []))
    .size;
}
