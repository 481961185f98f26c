import { MAX_STASH_FILE_BYTES } from '@woolgather/domain/limits';
import type {
  ImportLayout,
  PreviewSheet,
} from '@woolgather/domain/stash/import-layout';
import type { ImportPreview } from '@woolgather/domain/stash/records';
import { MAX_STASH_FILE_ROWS } from '@woolgather/domain/stash/requests';
import {
  EMPTY_FILE,
  FileRefusedError,
  TOO_MANY_ROWS,
  TOO_MUCH_CONTENT,
  UNREADABLE_FILE,
} from './file-errors.ts';
import { findTable, type Table } from './find-table.ts';
import { readCsv } from './read-csv.ts';
import { readTable } from './read-table.ts';
import { isWorkbook, readWorkbook } from './read-workbook.ts';
import type { ParsedRow } from './read-yarn.ts';
import { markRepeats } from './repeats.ts';
import { listColumnTexts, shortenText, type Sheet } from './sheet.ts';

const SAMPLE_COUNT = 3;

export type ParsedFile = Omit<ImportPreview, 'rows'> & { rows: ParsedRow[] };

function readSheets(bytes: Buffer): Sheet[] {
  try {
    return isWorkbook(bytes) ? readWorkbook(bytes) : [readCsv(bytes)];
  } catch (error) {
    // The libraries report damage with errors of no particular type.
    throw error instanceof FileRefusedError
      ? error
      : new FileRefusedError(UNREADABLE_FILE);
  }
}

function assertWithinLimits(tables: Table[]): void {
  const rows = tables.flatMap(table => table.rows);
  if (rows.length > MAX_STASH_FILE_ROWS) {
    throw new FileRefusedError(TOO_MANY_ROWS);
  }
  // A workbook stores repeated text once, so its size does not bound the size of the preview.
  const textLength = rows
    .flatMap(row => row.cells)
    .reduce((sum, cell) => sum + cell.text.length, 0);
  if (textLength > MAX_STASH_FILE_BYTES) {
    throw new FileRefusedError(TOO_MUCH_CONTENT);
  }
}

function describeTable(
  table: Table,
  index: number,
  isIncluded: boolean,
): PreviewSheet {
  const columns = table.columns.map(column => ({
    index: column.index,
    header: column.header,
    field: column.field,
    unit: column.unit,
    samples: [...new Set(listColumnTexts(table.rows, column.index))]
      .slice(0, SAMPLE_COUNT)
      .map(shortenText),
  }));
  return {
    index,
    name: table.sheetName ?? '',
    isIncluded,
    hasHeader: table.headers !== null,
    isRecognized: table.isRecognized,
    rowCount: table.rows.length,
    columns: columns.filter(column => column.samples.length > 0),
  };
}

/** The sheets with usual headers, or else the first. */
function isIncludedByDefault(tables: Table[], index: number): boolean {
  return (
    tables[index].isRecognized ||
    (index === 0 && !tables.some(table => table.isRecognized))
  );
}

/** Judges the format by `bytes`, never by a file name. Throws `FileRefusedError`. */
export function parseStashFile(
  bytes: Buffer,
  layout: ImportLayout = {},
): ParsedFile {
  const choices = new Map(layout.sheets?.map(sheet => [sheet.index, sheet]));
  const allTables = readSheets(bytes)
    .filter(sheet => sheet.rows.length > 0)
    .map((sheet, index) => findTable(sheet, choices.get(index)));
  if (allTables.length === 0) {
    throw new FileRefusedError(EMPTY_FILE);
  }
  const tables = allTables.filter(
    (_, index) =>
      choices.get(index)?.isIncluded ?? isIncludedByDefault(allTables, index),
  );
  assertWithinLimits(tables);
  const sheets = allTables.map((table, index) =>
    describeTable(table, index, tables.includes(table)),
  );
  const skippedColumns = sheets
    .flatMap(sheet => (sheet.isIncluded ? sheet.columns : []))
    .filter(column => !column.field);
  return {
    rows: markRepeats(
      tables.map(table => readTable(table, layout.defaults ?? {})),
    ),
    sheets,
    skippedSheets: sheets
      .filter(sheet => !sheet.isIncluded)
      .map(sheet => sheet.name),
    skippedLines: tables.flatMap(table => table.skippedLines),
    skippedColumns: [...new Set(skippedColumns.map(column => column.header))],
  };
}
