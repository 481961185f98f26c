import { COLOR_PATTERN_LABELS } from '@woolgather/domain/stash/color-patterns';
import type { StashYarn } from '@woolgather/domain/stash/records';
import { isAmbiguousLength } from '@woolgather/domain/validation/numbers';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import Papa from 'papaparse';
import { serializeFiber } from './parsing/fiber-text.ts';

/** Excel reads a CSV file as UTF-8 only if it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Also matches text that already looks escaped, so that an import can remove exactly one apostrophe. */
const FORMULA_PATTERN = /^'*[=+\-@]/;

/** Keeps every digit and never uses an exponent. */
const numberFormat = new Intl.NumberFormat('en-US', {
  useGrouping: false,
  maximumSignificantDigits: 17,
});

function formatAmount(amount: number | null): string {
  const text = amount === null ? '' : numberFormat.format(amount);
  // A fourth decimal shows that the dot does not group thousands.
  return isAmbiguousLength(text) ? `${text}0` : text;
}

/** Members keep these files, so every later release must read these headers. Add columns, and rename none. */
const COLUMNS: Record<string, (yarn: StashYarn) => string | null> = {
  Brand: yarn => yarn.brand,
  Yarn: yarn => yarn.name,
  'Color name': yarn => yarn.colorName,
  'Color hex': yarn => yarn.colorHex,
  'Color guessed': yarn => (yarn.colorGuessed ? 'yes' : 'no'),
  Weight: yarn => YARN_WEIGHT_LABELS[yarn.weight].name,
  Fiber: yarn => serializeFiber(yarn.fiber),
  'Yards per skein': yarn => formatAmount(yarn.yardsPerSkein),
  'Grams per skein': yarn => formatAmount(yarn.gramsPerSkein),
  Skeins: yarn => formatAmount(yarn.skeins),
  'Dye lot': yarn => yarn.dyeLot,
  'Stored in': yarn => yarn.location,
  Notes: yarn => yarn.notes,
  'Photo URL': yarn => yarn.photoUrl,
  'Added (UTC)': yarn => yarn.createdAt,
  'Color pattern': yarn => COLOR_PATTERN_LABELS[yarn.colorPattern],
  'Other colors': yarn => yarn.extraColorHexes.join(' '),
  'Weight guessed': yarn => (yarn.weightGuessed ? 'yes' : 'no'),
  Price: yarn => yarn.price,
  Shop: yarn => yarn.shop,
  'Purchase date': yarn => yarn.purchasedOn,
  'Woolgather ID': yarn => yarn.id,
};

function formatRows(rows: (string | null)[][]): string {
  const csv = Papa.unparse(rows, {
    escapeFormulae: FORMULA_PATTERN,
    // A spreadsheet may split on semicolons and tabs too.
    quotes: (text: string) => /[;\t]/.test(text),
  });
  return `${csv}\r\n`;
}

export async function* generateStashCsv(
  pages: AsyncIterable<StashYarn[]>,
): AsyncGenerator<string> {
  const getters = Object.values(COLUMNS);
  yield BYTE_ORDER_MARK + formatRows([Object.keys(COLUMNS)]);
  for await (const yarns of pages) {
    if (yarns.length > 0) {
      yield formatRows(
        yarns.map(yarn => getters.map(getValue => getValue(yarn))),
      );
    }
  }
}
