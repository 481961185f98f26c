import { getLabelKey } from '@woolgather/domain/stash/identity';
import type { ParsedRow } from './read-yarn.ts';
import { formatValue, getStatedValues } from './stated-values.ts';

/** Ravelry lists each yarn on the one sheet for its status. */
const STATUS_SHEET_PATTERN =
  /^(will trade or sell|all used up|traded, sold, gifted)$/i;

const DISTINGUISHING_FIELDS = [
  'brand',
  'dyeLot',
  'colorHex',
  'weight',
  'yardsPerSkein',
  'skeins',
  'location',
  'purchasedOn',
] as const;

/** Bounds the work for a file in which thousands of rows have one name. */
const MAX_COMPARISONS = 100;

interface Listing {
  row: ParsedRow;
  /** Empty where the row says nothing. */
  values: string[];
}

function createListing(row: ParsedRow): Listing {
  const stated = getStatedValues(row);
  return {
    row,
    values: DISTINGUISHING_FIELDS.map(field =>
      formatValue(stated[field]).toLowerCase(),
    ),
  };
}

function getNameKey({ row: { yarn } }: Listing): string {
  return `${getLabelKey({ name: yarn.name, colorName: yarn.colorName })}/${yarn.usedUp}`;
}

function agrees(first: Listing, second: Listing): boolean {
  return first.values.every(
    (value, index) =>
      value === '' || ['', value].includes(second.values[index]),
  );
}

function countCompleteRows(rows: ParsedRow[]): number {
  return rows.filter(row => row.status !== 'incomplete').length;
}

/**
 * Marks each row that says nothing new about a yarn of a fuller sheet, as the rows of a shortlist do. Alike rows of one
 * sheet are separate yarns. Returns all the rows, in their order.
 */
export function markRepeats(sheets: ParsedRow[][]): ParsedRow[] {
  if (sheets.length === 1) {
    return sheets[0];
  }
  const listingsByName = new Map<string, Listing[]>();
  const originals = new Map<ParsedRow, ParsedRow>();
  const comparedSheets = sheets
    .filter(rows => !STATUS_SHEET_PATTERN.test(rows[0]?.sheet ?? ''))
    .sort(
      (first, second) => countCompleteRows(second) - countCompleteRows(first),
    );

  for (const rows of comparedSheets) {
    const claimed = new Set<Listing>();
    for (const listing of rows.map(createListing)) {
      const alike = listingsByName.get(getNameKey(listing)) ?? [];
      const original = alike
        .slice(0, MAX_COMPARISONS)
        .find(other => !claimed.has(other) && agrees(listing, other));
      claimed.add(original ?? listing);
      if (original) {
        originals.set(listing.row, original.row);
      } else {
        alike.push(listing);
        listingsByName.set(getNameKey(listing), alike);
      }
    }
  }

  return sheets.flat().map(row => {
    const original = originals.get(row);
    return original
      ? {
          ...row,
          status: 'duplicate',
          isRepeat: true,
          problems: [`Also in row ${original.line} of “${original.sheet}”`],
        }
      : row;
  });
}
