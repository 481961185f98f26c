import { MAX_STASH_FILE_BYTES } from '@woolgather/domain/limits';
import type { ImportPreview } from '@woolgather/domain/stash/records';
import { MAX_STASH_FILE_ROWS } from '@woolgather/domain/stash/requests';
import {
  FileRefusedError,
  MISSING_HEADER,
  TOO_MANY_ROWS,
  TOO_MUCH_CONTENT,
  UNREADABLE_FILE,
} from './file-errors.ts';
import { readCsv } from './read-csv.ts';
import {
  findTable,
  listSkippedHeaders,
  readTable,
  type Table,
} from './read-table.ts';
import { isWorkbook, readWorkbook } from './read-workbook.ts';
import type { ParsedRow } from './read-yarn.ts';
import type { Sheet } from './sheet.ts';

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

/** Judges the format by `bytes`, never by a file name. Throws `FileRefusedError`. */
export function parseStashFile(bytes: Buffer): ParsedFile {
  const sheets = readSheets(bytes).filter(sheet => sheet.rows.length > 0);
  const tables = sheets.flatMap(sheet => findTable(sheet) ?? []);
  if (tables.length === 0) {
    throw new FileRefusedError(MISSING_HEADER);
  }
  assertWithinLimits(tables);
  const readSheetNames = new Set(tables.map(table => table.sheetName));
  return {
    rows: tables.flatMap(readTable),
    skippedSheets: sheets
      .flatMap(sheet => sheet.name ?? [])
      .filter(name => !readSheetNames.has(name)),
    skippedLines: tables.flatMap(table => table.skippedLines),
    skippedColumns: [...new Set(tables.flatMap(listSkippedHeaders))],
  };
}
