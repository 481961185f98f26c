import { foldText } from '@woolgather/domain/validation/text';
import { parseUnit, UNIT_MEASURES, type Measure, type Unit } from './units.ts';

/** Usual headers by field, as `splitWords` spells them. The headers of our own export must stay here for good. */
const TEXT_HEADERS = {
  brand: /^(yarn )?(brand|maker|manufacturer|company|dyer|make)( name| dyer)?$/,
  name: /^(yarn|name|yarn name|(yarn )?(line|base)|product( name)?|range)$/,
  colorName: /^(yarn )?(colors?|color ?way|shade)( name| colorway| color)?$/,
  colorNumber: /^(color|colorway|shade) (code|number|no)$/,
  colorFamily: /^(color (family|group)|family)$/,
  colorHex: /^(color )?hex( code| color)?$/,
  colorGuessed: /^color guessed$/,
  weight:
    /^((yarn|cyc) )?(weight|wt|thickness)( class| category| number| ply| cyc)?$|^cyc( number)?$/,
  ply: /^(yarn )?ply( weight)?$/,
  fiber: /^(fibers?|materials?|composition|content|blend)( content| type)?$/,
  dyeLot: /^(dye ?)?(lot|batch)( number| no)?$/,
  location:
    /^((storage )?location|storage|(stored|kept)( in| at)?|where( kept| stored)?|bin|box|shelf)$/,
  notes: /^(notes?|comments?|remarks|description)$/,
  status: /^(stash )?status$/,
  lengthUnit: /^(length )?units?$/,
  photoUrl: /^photo url$/,
  createdAt: /^added utc$/,
};

export type TextField = keyof typeof TEXT_HEADERS;

/** What an amount describes: one skein, all that was bought, or what is left. */
export type AmountScope = 'skein' | 'total' | 'remaining';

export type Field = TextField | `${AmountScope} ${Measure}`;

export interface Column {
  index: number;
  header: string;
  field: Field;
  /** The unit that the header names. */
  unit?: Unit;
}

const MAX_HEADER_LENGTH = 60;

const REMAINING_PATTERN = /^(remaining|left|leftover|hand|stock|available)$/;
const TOTAL_PATTERN = /^(total|bought|purchased)$/;
const COUNT_PATTERN = /^(quantity|qty|count|amount|many)$/;
const FILLER_PATTERN =
  /^(per|each|a|of|in|on|no|number|how|approx|owned|weight|wt|length|size|s)$/;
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

type ColumnMeaning = Pick<Column, 'field' | 'unit'>;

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
      field: `${scope} ${UNIT_MEASURES[sizeUnits[0]]}`,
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
    ? { field: `${wholeScope} count`, unit: 'skein' }
    : undefined;
}

function matchHeader(header: string): ColumnMeaning | undefined {
  if (header === '' || header.length > MAX_HEADER_LENGTH) {
    return undefined;
  }
  const words = splitWords(header);
  const field = (Object.keys(TEXT_HEADERS) as TextField[]).find(candidate =>
    TEXT_HEADERS[candidate].test(words.join(' ')),
  );
  return field ? { field } : matchAmountHeader(words);
}

export function matchColumns(headers: string[]): Column[] {
  return headers.flatMap((header, index) => {
    const meaning = matchHeader(header);
    return meaning ? { index, header, ...meaning } : [];
  });
}

export function countRecognizedColumns(headers: string[]): number {
  return new Set(matchColumns(headers).map(column => column.field)).size;
}
