import type { SharedValues } from '@woolgather/domain/stash/requests';
import { detectDecimalCommas } from './amount-text.ts';
import { detectDayOrder } from './date-text.ts';
import type { Table } from './find-table.ts';
import { readYarn, type ParsedRow } from './read-yarn.ts';
import { RowReader, type TableFormat } from './row-reader.ts';
import { hasContent, listColumnTexts, type SheetRow } from './sheet.ts';
import { detectWeightScale } from './weight-text.ts';

/** An unquoted separator, as in 1,094, moves the rest of a CSV row into the wrong columns. */
function findShiftedRows({ sheetName, headers, rows }: Table): Set<SheetRow> {
  if (sheetName !== null || !headers) {
    return new Set();
  }
  // Some programs end every row but the header with a separator.
  const usualCellCount = Math.max(
    headers.length,
    Math.min(...rows.map(row => row.cells.length)),
  );
  return new Set(
    rows.filter(
      ({ cells }) =>
        cells.length > usualCellCount ||
        hasContent(cells.slice(headers.length)),
    ),
  );
}

function markAsShifted(row: ParsedRow): ParsedRow {
  return {
    ...row,
    status: 'incomplete',
    yarn: { ...row.yarn, yardsPerSkein: null, skeins: null, usedUp: false },
    problems: [
      'This row has more cells than the header, so its values may be in the wrong columns',
    ],
  };
}

function detectFormat(
  { sheetName, columns, rows }: Table,
  defaults: SharedValues,
): TableFormat {
  function listFieldTexts(fieldPattern: RegExp): string[] {
    return columns
      .filter(column => fieldPattern.test(column.field ?? ''))
      .flatMap(({ index }) => listColumnTexts(rows, index));
  }

  return {
    sheetName: sheetName ?? '',
    columns: columns.filter(column => column.field),
    weightScale: detectWeightScale(listFieldTexts(/^weight$/)),
    hasDecimalCommas: detectDecimalCommas(
      listFieldTexts(/ (length|mass|count)$/),
    ),
    dayOrder: detectDayOrder(listFieldTexts(/^purchasedOn$/)),
    defaults,
  };
}

export function readTable(table: Table, defaults: SharedValues): ParsedRow[] {
  const format = detectFormat(table, defaults);
  const shiftedRows = findShiftedRows(table);
  return table.rows.map(row => {
    const parsedRow = {
      sheet: format.sheetName,
      line: row.line,
      ...readYarn(new RowReader(format, row.cells)),
    };
    return shiftedRows.has(row) ? markAsShifted(parsedRow) : parsedRow;
  });
}
