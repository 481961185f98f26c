import { convertGramsToSkeins } from '@woolgather/domain/stash/quantity';
import { parseAmount } from './amount-text.ts';
import type { AmountScope } from './columns.ts';
import type { RowReader } from './row-reader.ts';
import { parseUnit, type Measure } from './units.ts';

export interface RowQuantity {
  yardsPerSkein: number | null;
  /** Zero or negative for a yarn that is used up. */
  skeins: number | null;
  gramsPerSkein: number | null;
}

/** Undefined when the row leaves it out, and null when it is unreadable. */
type Amount = number | null | undefined;

interface Amounts {
  yards: Amount;
  grams: Amount;
  skeins: Amount;
}

// Ravelry rounds lengths to a tenth of a yard, and people round skeins to a tenth.
const LENGTH_ROUNDING_YARDS = 0.5;
const COUNT_ROUNDING_SKEINS = 0.1;

function readAmount(
  row: RowReader,
  scope: AmountScope,
  measure: Measure,
): Amount {
  const values = row.listValues(`${scope} ${measure}`);
  // Yards win over meters, so that the result does not depend on the order of the columns.
  const value = values.find(({ column }) => column.unit === 'yd') ?? values[0];
  if (!value) {
    return undefined;
  }
  const { cell, column } = value;

  const { amount, problem } = parseAmount(cell, measure, {
    defaultUnit: column.unit ?? parseUnit(row.getText('lengthUnit')),
    hasDecimalCommas: row.format.hasDecimalCommas,
  });
  if (problem) {
    row.problems.push(`${column.header}: ${problem}`);
  }
  return amount ?? null;
}

function readAmounts(row: RowReader, scope: AmountScope): Amounts {
  return {
    yards: readAmount(row, scope, 'length'),
    grams: readAmount(row, scope, 'mass'),
    skeins: readAmount(row, scope, 'count'),
  };
}

/** A length with no count of skeins, as for handspun, is taken as one skein. */
function deriveYardsPerSkein(
  { yards, grams, skeins }: Amounts,
  gramsPerSkein: number | null,
): number | undefined {
  const weighedSkeins =
    grams && gramsPerSkein && convertGramsToSkeins(grams, gramsPerSkein);
  return yards ? Math.abs(yards / (skeins || weighedSkeins || 1)) : undefined;
}

function countSkeins(
  row: RowReader,
  { yards, grams, skeins }: Amounts,
  { yardsPerSkein, gramsPerSkein }: Omit<RowQuantity, 'skeins'>,
): number | null {
  if (yards === null || skeins === null) {
    return null;
  }
  if (yards !== undefined && yardsPerSkein) {
    const measuredSkeins = yards / yardsPerSkein;
    const difference = Math.abs(measuredSkeins - (skeins ?? measuredSkeins));
    if (difference > COUNT_ROUNDING_SKEINS) {
      row.problems.push('The number of skeins and the total length disagree');
      return null;
    }
    const isCountExact = difference * yardsPerSkein <= LENGTH_ROUNDING_YARDS;
    return skeins !== undefined && isCountExact ? skeins : measuredSkeins;
  }
  if (skeins !== undefined) {
    return skeins;
  }
  if (yards === 0 || grams === 0) {
    return 0;
  }
  if (grams && gramsPerSkein) {
    return convertGramsToSkeins(grams, gramsPerSkein);
  }
  row.problems.push('The number of skeins is missing');
  return null;
}

/** Reads what is left of the yarn where the row says so, and otherwise what was bought. */
export function readQuantity(row: RowReader): RowQuantity {
  const perSkein = readAmounts(row, 'skein');
  const total = readAmounts(row, 'total');
  const remaining = readAmounts(row, 'remaining');

  const gramsPerSkein = perSkein.grams || null;
  const yardsPerSkein =
    perSkein.yards === undefined
      ? (deriveYardsPerSkein(total, gramsPerSkein) ??
        deriveYardsPerSkein(remaining, gramsPerSkein))
      : perSkein.yards;
  if (yardsPerSkein === undefined) {
    row.problems.push('The length of a skein is missing');
  }

  const skeinSize = { yardsPerSkein: yardsPerSkein ?? null, gramsPerSkein };
  const hasRemaining = Object.values(remaining).some(
    amount => amount !== undefined,
  );
  return {
    ...skeinSize,
    skeins: countSkeins(row, hasRemaining ? remaining : total, skeinSize),
  };
}
