import type {
  ImportRow,
  PreviewYarn,
  YarnValues,
} from '@woolgather/domain/stash/records';
import { importedYarnSchema } from '@woolgather/domain/stash/requests';
import { validateInput } from '@woolgather/domain/validation/validate';
import { parseDay } from './date-text.ts';
import { parseFiber } from './fiber-text.ts';
import { readColor, readColorPattern } from './read-color.ts';
import { readQuantity } from './read-quantity.ts';
import { readWeight } from './read-weight.ts';
import type { RowReader } from './row-reader.ts';
import { quoteCell } from './sheet.ts';

export type ParsedYarn = Omit<PreviewYarn, 'id'>;

export interface ParsedRow extends Omit<ImportRow, 'yarn'> {
  yarn: ParsedYarn;
  /** The fields of `yarn` that the file does not state. */
  assumedFields: (keyof YarnValues)[];
  /** The id that our own export gives. Empty in any other file. */
  exportedId: string;
}

/** Matches Ravelry's "All used up" and "Traded, sold, gifted", but not "Will trade or sell" or "Gifted to me". */
const NOT_OWNED_PATTERN =
  /^(?:(?:(?:all )?used(?:[ _-]up)?|traded|sold|gifted|given away|destashed|gone|finished)(?:[ ,/&]+(?:or |and )?|$))+$/i;

const FIELD_LABELS: Record<string, string> = {
  colorName: 'Color name',
  yardsPerSkein: 'Length of a skein',
  skeins: 'Skeins',
  brand: 'Brand',
  name: 'Yarn name',
  dyeLot: 'Dye lot',
  gramsPerSkein: 'Grams per skein',
  location: 'Kept in',
  price: 'Price',
  shop: 'Shop',
  notes: 'Notes',
};

/** Text that can't be read is added to `notes`. */
function readFiber(row: RowReader, notes: string[]): ParsedYarn['fiber'] {
  const [value] = row.listValues('fiber');
  if (!value) {
    return row.assumeDefault('fiber') ?? {};
  }
  const fiber = parseFiber(value.cell.text);
  if (!fiber) {
    row.problems.push(
      `The fiber ${quoteCell(value.cell)} has no percentages that total 100, so it is kept in the notes`,
    );
    notes.push(`Fiber: ${value.cell.text}`);
  }
  return fiber ?? {};
}

/** Text that can't be read is added to `notes`. */
function readPurchaseDay(row: RowReader, notes: string[]): string | null {
  const [value] = row.listValues('purchasedOn');
  const day = value
    ? parseDay(value.cell.day ?? value.cell.text, row.format.dayOrder)
    : null;
  if (value && !day) {
    row.problems.push(
      `The date ${quoteCell(value.cell)} isn’t one clear day, so it is kept in the notes`,
    );
    notes.push(`Bought: ${value.cell.text}`);
  }
  return day;
}

function readLabel(
  row: RowReader,
  field: 'brand' | 'location' | 'shop',
): string {
  return row.getText(field) || (row.assumeDefault(field) ?? '');
}

type YarnAmount = Pick<
  ParsedYarn,
  | 'weight'
  | 'weightGuessed'
  | 'yardsPerSkein'
  | 'gramsPerSkein'
  | 'skeins'
  | 'usedUp'
>;

function readAmount(row: RowReader): YarnAmount {
  const quantity = readQuantity(row);
  const weightReading = readWeight(row, quantity);
  const usedUp =
    NOT_OWNED_PATTERN.test(
      row.getText('status') || row.format.sheetName.trim(),
    ) ||
    (quantity.skeins !== null && quantity.skeins <= 0);
  if (!usedUp) {
    return { ...quantity, ...weightReading, usedUp };
  }
  // A used-up yarn is only a record, so it needs neither a length nor a sure weight.
  row.problems.length = 0;
  return {
    ...(weightReading.weight
      ? weightReading
      : { weight: 'worsted', weightGuessed: true }),
    yardsPerSkein: quantity.yardsPerSkein ?? 0,
    gramsPerSkein: quantity.gramsPerSkein,
    skeins: 0,
    usedUp,
  };
}

/** Only our export fills these columns, and no form edits them, so an invalid value is left out. */
function readExportedValue(
  row: RowReader,
  field: 'photoUrl' | 'createdAt',
): string | undefined {
  const text = row.getText(field);
  return text === ''
    ? undefined
    : validateInput<string>(importedYarnSchema.extract(field), text).value;
}

export function readYarn(row: RowReader): Omit<ParsedRow, 'sheet' | 'line'> {
  const notes = row.listTexts('notes');
  const yarn: ParsedYarn = {
    ...readAmount(row),
    ...readColor(row),
    ...readColorPattern(row),
    brand: readLabel(row, 'brand'),
    name:
      [...new Set(row.listTexts('name'))].join(' ') ||
      (row.assumeDefault('name') ?? ''),
    dyeLot: row.getText('dyeLot'),
    location: readLabel(row, 'location'),
    price: row.getText('price'),
    shop: readLabel(row, 'shop'),
    fiber: readFiber(row, notes),
    purchasedOn: readPurchaseDay(row, notes),
    notes: notes.join('\n'),
    photoUrl: readExportedValue(row, 'photoUrl'),
    createdAt: readExportedValue(row, 'createdAt'),
  };

  const { fields } = validateInput(importedYarnSchema, yarn);
  for (const [field, message] of Object.entries(fields ?? {})) {
    // A null was explained where it was read.
    if (yarn[field as keyof ParsedYarn] !== null) {
      row.problems.push(`${FIELD_LABELS[field]}: ${message}`);
    }
  }
  const validStatus = yarn.usedUp ? 'used_up' : 'ready';
  return {
    status: fields ? 'incomplete' : validStatus,
    yarn,
    problems: row.problems,
    assumedFields: row.assumedFields,
    exportedId: row.getText('exportedId'),
  };
}
