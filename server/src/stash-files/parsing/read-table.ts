import { detectDecimalCommas } from './amount-text.ts';
import {
  countRecognizedColumns,
  matchColumns,
  type Column,
} from './columns.ts';
import { readYarn, type ParsedRow } from './read-yarn.ts';
import { RowReader, type TableFormat } from './row-reader.ts';
import {
  hasContent,
  hasValue,
  MAX_HEADER_ROWS,
  type Sheet,
  type SheetRow,
} from './sheet.ts';
import { parseUnit } from './units.ts';
import { detectWeightScale } from './weight-text.ts';

/** The part of a sheet from its header down. */
export interface Table {
  sheetName: string | null;
  headers: string[];
  columns: Column[];
  rows: SheetRow[];
  skippedLines: number[];
}

const MIN_RECOGNIZED_COLUMNS = 3;

function listTexts(row: SheetRow): string[] {
  return row.cells.map(cell => cell.text);
}

/** Such as "(m)" under "Length". */
function isUnitRow(row: SheetRow): boolean {
  return row.cells.every(
    cell =>
      !hasValue(cell) ||
      /^[([].*[)\]]$/.test(cell.text) ||
      parseUnit(cell.text),
  );
}

function isRepeatedHeader({ cells }: SheetRow, columns: Column[]): boolean {
  return columns.every(column => cells[column.index]?.text === column.header);
}

/** A row with a yarn weight is a yarn, whatever it is called. */
function isTotalRow(row: SheetRow, columns: Column[]): boolean {
  const label = listTexts(row).find(text => text !== '') ?? '';
  return (
    /^((grand |sub)?totals?|sum):?$/i.test(label) &&
    columns
      .filter(({ field }) => field === 'weight' || field === 'ply')
      .every(({ index }) => [label, ''].includes(row.cells[index]?.text ?? ''))
  );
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
  const [headerRow, ...bodyRows] = sheet.rows.slice(scores.indexOf(bestScore));
  const unitRow =
    bodyRows[0] && isUnitRow(bodyRows[0]) ? bodyRows[0] : undefined;
  const headers = listTexts(headerRow);
  const columns = matchColumns(headers).map(column => ({
    ...column,
    unit:
      column.unit ??
      parseUnit(unitRow?.cells[column.index]?.text.replace(/\W/g, '') ?? ''),
  }));
  const isYarnRow = (row: SheetRow) =>
    row !== unitRow &&
    !isRepeatedHeader(row, columns) &&
    !isTotalRow(row, columns);
  return {
    sheetName: sheet.name,
    headers,
    columns,
    rows: bodyRows.filter(isYarnRow),
    skippedLines: bodyRows.filter(row => !isYarnRow(row)).map(row => row.line),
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

function detectFormat({ sheetName, columns, rows }: Table): TableFormat {
  function listColumnTexts(fieldPattern: RegExp): string[] {
    return columns
      .filter(column => fieldPattern.test(column.field))
      .flatMap(({ index }) =>
        rows.flatMap(row => row.cells[index]?.text ?? []),
      );
  }

  return {
    sheetName: sheetName ?? '',
    columns,
    weightScale: detectWeightScale(listColumnTexts(/^weight$/)),
    hasDecimalCommas: detectDecimalCommas(
      listColumnTexts(/ (length|mass|count)$/),
    ),
  };
}

export function readTable(table: Table): ParsedRow[] {
  const format = detectFormat(table);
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
