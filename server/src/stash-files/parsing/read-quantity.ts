import type { AmountField } from '@woolgather/domain/stash/import-layout';
import { convertGramsToSkeins } from '@woolgather/domain/stash/quantity';
import { parseAmounts, type Amounts } from './amount-text.ts';
import type { AmountScope, Column } from './columns.ts';
import type { RowReader } from './row-reader.ts';
import { parseUnit, UNIT_MEASURES, type Measure, type Unit } from './units.ts';

export interface RowQuantity {
  yardsPerSkein: number | null;
  /** Zero or negative for a yarn that is used up. */
  skeins: number | null;
  gramsPerSkein: number | null;
}

/** Undefined when the row leaves it out, and null when it is unreadable. */
type Amount = number | null | undefined;

interface ScopeAmounts {
  yards: Amount;
  grams: Amount;
  skeins: Amount;
}

// Ravelry rounds lengths to a tenth of a yard, and people round skeins to a tenth.
const LENGTH_ROUNDING_YARDS = 0.5;
const COUNT_ROUNDING_SKEINS = 0.1;

/** Yarn that is only weighed, such as a cone, is counted in skeins of this size. */
const USUAL_SKEIN_GRAMS = 100;

/** A Unit column applies to a quantity only if it follows it directly. */
function getDefaultUnit(
  row: RowReader,
  column: Column,
  measure: Measure,
): Unit | undefined {
  const [value] = row.listValues('lengthUnit');
  const rowUnit = value && parseUnit(value.cell.text);
  if (measure !== 'count') {
    return [column.unit, rowUnit].find(
      unit => unit && UNIT_MEASURES[unit] === measure,
    );
  }
  const isAdjacent = value?.column.index === column.index + 1;
  return column.unit ?? (isAdjacent && rowUnit ? rowUnit : 'skein');
}

/** Null if the cell is unreadable. It may hold other measures than its column's, as "300g" under Quantity does. */
function readCell(
  row: RowReader,
  scope: AmountScope,
  measure: Measure,
): (Amounts & Pick<Column, 'perGrams'>) | null {
  const values = row.listValues(`${scope} ${measure}` as AmountField);
  // Yards win over meters, so that the result does not depend on the order of the columns.
  const value = values.find(({ column }) => column.unit === 'yd') ?? values[0];
  if (!value) {
    return {};
  }
  const { cell, column } = value;
  const { amounts, problem } = parseAmounts(cell, measure, {
    defaultUnit: getDefaultUnit(row, column, measure),
    hasDecimalCommas: row.format.hasDecimalCommas,
  });
  if (problem) {
    row.problems.push(`${column.header}: ${problem}`);
    return null;
  }
  return { ...amounts, perGrams: column.perGrams };
}

function readAmounts(row: RowReader, scope: AmountScope): ScopeAmounts {
  const length = readCell(row, scope, 'length');
  const mass = readCell(row, scope, 'mass');
  const count = readCell(row, scope, 'count');
  const amounts = { ...count, ...mass, ...length };
  return {
    yards: length && amounts.length,
    grams: mass && amounts.mass,
    skeins: count && amounts.count,
  };
}

/** The length and the grams of one skein. `isCounted` means that the row gives a number of skeins. */
function readSkein(
  row: RowReader,
  isCounted: boolean,
): Omit<ScopeAmounts, 'skeins'> {
  const length = readCell(row, 'skein', 'length');
  const mass = readCell(row, 'skein', 'mass');
  const yards = length && (length.length ?? mass?.length);
  const perGrams = length?.mass ?? length?.perGrams;
  if (!yards || !perGrams) {
    return { yards, grams: mass?.mass ?? length?.mass };
  }
  const grams = mass?.mass || length.mass || row.assumeDefault('gramsPerSkein');
  if (!grams && isCounted) {
    row.problems.push(
      `The length is for ${Math.round(perGrams)} g, so the grams per skein are needed too`,
    );
    return { yards: null, grams };
  }
  const skeinGrams = grams ?? Math.max(perGrams, USUAL_SKEIN_GRAMS);
  return { yards: yards * (skeinGrams / perGrams), grams: skeinGrams };
}

function deriveGramsPerSkein({
  grams,
  skeins,
}: ScopeAmounts): number | undefined {
  return grams && skeins ? Math.abs(grams / skeins) : undefined;
}

/** A length with no count of skeins, as for handspun, is taken as one skein. */
function deriveYardsPerSkein(
  { yards, grams, skeins }: ScopeAmounts,
  gramsPerSkein: number | null,
): number | undefined {
  const weighedSkeins =
    grams && gramsPerSkein && convertGramsToSkeins(grams, gramsPerSkein);
  return yards ? Math.abs(yards / (skeins || weighedSkeins || 1)) : undefined;
}

function countSkeins(
  row: RowReader,
  { yards, grams, skeins }: ScopeAmounts,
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
  if (grams) {
    row.problems.push(
      `The amount is ${Math.round(grams)} g, so the grams per skein are needed too`,
    );
  }
  if (grams !== undefined) {
    return null;
  }
  const defaultSkeins = row.assumeDefault('skeins');
  if (!defaultSkeins) {
    row.problems.push('The number of skeins is missing');
  }
  return defaultSkeins ?? null;
}

/** Reads what is left of the yarn where the row says so, and otherwise what was bought. */
export function readQuantity(row: RowReader): RowQuantity {
  const total = readAmounts(row, 'total');
  const remaining = readAmounts(row, 'remaining');
  const hasRemaining = Object.values(remaining).some(
    amount => amount !== undefined,
  );
  const owned = hasRemaining ? remaining : total;
  const skein = readSkein(row, owned.skeins !== undefined);

  let gramsPerSkein =
    (skein.grams || deriveGramsPerSkein(total)) ??
    row.assumeDefault('gramsPerSkein') ??
    null;
  const yardsPerSkein =
    skein.yards === undefined
      ? (deriveYardsPerSkein(total, gramsPerSkein) ??
        deriveYardsPerSkein(remaining, gramsPerSkein) ??
        row.assumeDefault('yardsPerSkein'))
      : skein.yards;
  if (yardsPerSkein === undefined) {
    row.problems.push('The length of a skein is missing');
  }
  // With nothing said of a skein, all that was bought is one.
  if (!yardsPerSkein || yardsPerSkein === total.yards) {
    gramsPerSkein ??= total.grams || null;
  }

  const skeinSize = { yardsPerSkein: yardsPerSkein ?? null, gramsPerSkein };
  return { ...skeinSize, skeins: countSkeins(row, owned, skeinSize) };
}
