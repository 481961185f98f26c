import {
  countRecognizedColumns,
  matchColumns,
  type Column,
} from './columns.ts';
import { readYarn, type ParsedRow } from './read-yarn.ts';
import { RowReader } from './row-reader.ts';
import {
  hasContent,
  MAX_HEADER_ROWS,
  type Sheet,
  type SheetRow,
} from './sheet.ts';
import { detectWeightScale } from './weight-text.ts';

/** The part of a sheet from its header down. */
export interface Table {
  sheetName: string | null;
  headers: string[];
  columns: Column[];
  rows: SheetRow[];
}

const MIN_RECOGNIZED_COLUMNS = 3;

function listTexts(row: SheetRow): string[] {
  return row.cells.map(cell => cell.text);
}

/** Takes the row with the most recognized columns as the header, so a title or summary above it is passed over. */
export function findTable(sheet: Sheet): Table | null {
  const scores = sheet.rows
    .slice(0, MAX_HEADER_ROWS)
    .map(row => countRecognizedColumns(listTexts(row)));
  const bestScore = Math.max(...scores);
  if (bestScore < MIN_RECOGNIZED_COLUMNS) {
    return null;
  }
  const headerIndex = scores.indexOf(bestScore);
  const headers = listTexts(sheet.rows[headerIndex]);
  const columns = matchColumns(headers);
  const isRepeatedHeader = ({ cells }: SheetRow) =>
    columns.every(column => cells[column.index]?.text === column.header);
  return {
    sheetName: sheet.name,
    headers,
    columns,
    rows: sheet.rows
      .slice(headerIndex + 1)
      .filter(row => !isRepeatedHeader(row)),
  };
}

export function listSkippedHeaders({ headers, columns }: Table): string[] {
  const readIndexes = new Set(columns.map(column => column.index));
  return headers.filter((header, index) => header && !readIndexes.has(index));
}

/** An unquoted separator, as in 1,094, moves the rest of a CSV row into the wrong columns. */
function findShiftedRows({ sheetName, headers, rows }: Table): Set<SheetRow> {
  if (sheetName !== null) {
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

export function readTable(table: Table): ParsedRow[] {
  const readers = table.rows.map(
    row => new RowReader(table.columns, row.cells),
  );
  const context = {
    sheetName: table.sheetName ?? '',
    weightScale: detectWeightScale(
      readers.map(reader => reader.getText('weight')),
    ),
  };
  const shiftedRows = findShiftedRows(table);
  return table.rows.map((row, index) => {
    const parsedRow = {
      sheet: context.sheetName,
      line: row.line,
      ...readYarn(readers[index], context),
    };
    return shiftedRows.has(row) ? markAsShifted(parsedRow) : parsedRow;
  });
}
