import { normalizeHex } from '@woolgather/domain/color/hex';
import { getColorName } from '@woolgather/domain/color/names';
import type { ImportRow, PreviewYarn } from '@woolgather/domain/stash/records';
import { importedYarnSchema } from '@woolgather/domain/stash/requests';
import { validateInput } from '@woolgather/domain/validation/validate';
import {
  YARN_WEIGHT_LABELS,
  type YarnWeight,
} from '@woolgather/domain/yarn/weights';
import { guessColor } from './color-guess.ts';
import { parseFiber } from './fiber-text.ts';
import { readQuantity } from './read-quantity.ts';
import type { RowReader } from './row-reader.ts';
import { quoteCell } from './sheet.ts';
import { parseWeights } from './weight-text.ts';

export type ParsedYarn = Omit<PreviewYarn, 'id'>;
export type ParsedRow = Omit<ImportRow, 'yarn'> & { yarn: ParsedYarn };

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
  notes: 'Notes',
};

function readWeight(row: RowReader): YarnWeight | null {
  const readings = [...row.listValues('weight'), ...row.listValues('ply')].map(
    ({ cell, column }) => ({
      label: `${column.header}: ${quoteCell(cell)}`,
      weights: parseWeights(
        cell.text,
        column.field === 'ply' ? 'ply' : row.format.weightScale,
      ),
    }),
  );
  const clearReading = readings.find(({ weights }) => weights.length === 1);
  if (clearReading) {
    return clearReading.weights[0];
  }
  if (readings.length === 0) {
    row.problems.push('The yarn weight is missing');
    return null;
  }
  const [{ label, weights }] = readings;
  const names = weights.map(weight => YARN_WEIGHT_LABELS[weight].name);
  row.problems.push(
    names.length > 0
      ? `${label} could be ${names.join(' or ')}`
      : `${label} isn’t a yarn weight such as DK or 4 ply`,
  );
  return null;
}

function readExactColor(row: RowReader): string | null {
  for (const { cell, column } of row.listValues('colorHex')) {
    const hex = normalizeHex(cell.text);
    if (hex) {
      return hex;
    }
    row.problems.push(
      `${column.header}: ${quoteCell(cell)} isn’t a color code`,
    );
  }
  // Outside a hex column, "#815" and "370010" are a maker's shade numbers.
  const code = [row.getText('colorName'), row.getText('colorNumber')].find(
    text => /^#[0-9a-f]{6}$/i.test(text),
  );
  return code ? normalizeHex(code) : null;
}

function readColor(
  row: RowReader,
): Pick<ParsedYarn, 'colorHex' | 'colorName' | 'colorGuessed'> {
  const name = [...new Set(row.listTexts('colorName'))].join(', ');
  const family = row.getText('colorFamily');
  const label = name || row.getText('colorNumber') || family;
  const exactHex = readExactColor(row);
  if (exactHex) {
    const isNamed = label !== '' && label.toUpperCase() !== exactHex;
    return {
      colorHex: exactHex,
      colorName: isNamed ? label : getColorName(exactHex),
      colorGuessed: /^(yes|true)$/i.test(row.getText('colorGuessed')),
    };
  }
  // In our export an empty hex is deliberate.
  const colorHex = row.getText('colorGuessed')
    ? null
    : guessColor(name, family);
  return { colorHex, colorName: label, colorGuessed: colorHex !== null };
}

function readFiberAndNotes(
  row: RowReader,
): Pick<ParsedYarn, 'fiber' | 'notes'> {
  const notes = row.listTexts('notes');
  const [value] = row.listValues('fiber');
  const fiber = value ? parseFiber(value.cell.text) : {};
  if (!fiber) {
    row.problems.push(
      `The fiber ${quoteCell(value.cell)} has no percentages that total 100, so it is kept in the notes`,
    );
    notes.push(`Fiber: ${value.cell.text}`);
  }
  return { fiber: fiber ?? {}, notes: notes.join('\n') };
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

export function readYarn(
  row: RowReader,
): Pick<ParsedRow, 'status' | 'yarn' | 'problems'> {
  const weight = readWeight(row);
  const quantity = readQuantity(row);
  const usedUp =
    NOT_OWNED_PATTERN.test(
      row.getText('status') || row.format.sheetName.trim(),
    ) ||
    (quantity.skeins !== null && quantity.skeins <= 0);
  const yarn: ParsedYarn = {
    brand: row.getText('brand'),
    name: [...new Set(row.listTexts('name'))].join(' '),
    weight,
    ...readColor(row),
    ...quantity,
    skeins: usedUp ? 0 : quantity.skeins,
    usedUp,
    dyeLot: row.getText('dyeLot'),
    location: row.getText('location'),
    ...readFiberAndNotes(row),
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
  const ownedStatus = fields ? 'incomplete' : 'ready';
  return {
    status: usedUp ? 'used_up' : ownedStatus,
    yarn,
    problems: row.problems,
  };
}
