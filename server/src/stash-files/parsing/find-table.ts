import { utils } from '@e965/xlsx';
import type { SheetChoice } from '@woolgather/domain/stash/import-layout';
import { inferMeaning, reviseMeaning } from './column-content.ts';
import {
  countRecognizedColumns,
  matchHeader,
  MIN_RECOGNIZED_COLUMNS,
  type Column,
} from './columns.ts';
import {
  hasValue,
  listColumnTexts,
  MAX_HEADER_ROWS,
  shortenText,
  type Sheet,
  type SheetRow,
} from './sheet.ts';
import { parseUnit } from './units.ts';

/** The part of a sheet from its header down. */
export interface Table {
  sheetName: string | null;
  /** Null if the sheet has no header. */
  headers: string[] | null;
  /** The header names enough usual columns. */
  isRecognized: boolean;
  columns: Column[];
  rows: SheetRow[];
  skippedLines: number[];
}

interface TableStart {
  rowIndex: number;
  isRecognized: boolean;
  isHeader: boolean;
}

/** How many rows are read to judge what a column holds. */
const SAMPLE_ROW_COUNT = 50;

function listTexts(row: SheetRow): string[] {
  return row.cells.map(cell => cell.text);
}

/** Such as "(m)" under "Length". */
function isUnitRow(row: SheetRow): boolean {
  return row.cells.every(
    cell =>
      !hasValue(cell) ||
      /^([([].*[)\]]|\p{Sc})$/u.test(cell.text) ||
      parseUnit(cell.text),
  );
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

/** Takes the row with the most usual headers, or else the first wide one, so a title or summary above is passed over. */
function findStart(rows: SheetRow[]): TableStart {
  const candidates = rows.slice(0, MAX_HEADER_ROWS).map(listTexts);
  const scores = candidates.map(countRecognizedColumns);
  const bestScore = Math.max(...scores);
  if (bestScore >= MIN_RECOGNIZED_COLUMNS) {
    return {
      rowIndex: scores.indexOf(bestScore),
      isRecognized: true,
      isHeader: true,
    };
  }
  const widths = candidates.map(texts => texts.filter(Boolean).length);
  const rowIndex = widths.findIndex(width => width > Math.max(...widths) / 2);
  // A yarn has an amount, whereas a header starts with no digit.
  const isHeader = !candidates[rowIndex].some(text => /^\d/.test(text));
  return { rowIndex, isRecognized: false, isHeader };
}

export function findTable(sheet: Sheet, choice?: SheetChoice): Table {
  const start = findStart(sheet.rows);
  const hasHeader = choice?.hasHeader ?? start.isHeader;
  const isRecognized = hasHeader && start.isRecognized;
  const headers = hasHeader ? listTexts(sheet.rows[start.rowIndex]) : null;
  const bodyRows = sheet.rows.slice(hasHeader ? start.rowIndex + 1 : 0);
  const unitRow =
    bodyRows[0] && isUnitRow(bodyRows[0]) ? bodyRows[0] : undefined;
  const sampleRows = bodyRows.slice(unitRow ? 1 : 0, SAMPLE_ROW_COUNT);

  function createColumn(index: number): Column {
    const header = headers?.[index] ?? '';
    const texts = listColumnTexts(sampleRows, index);
    const headerMeaning = matchHeader(header);
    const contentMeaning = isRecognized ? undefined : inferMeaning(texts);
    const meaning = headerMeaning
      ? reviseMeaning(headerMeaning, texts)
      : contentMeaning;
    const match = choice?.columns?.find(column => column.index === index);
    const { field = null, unit } = match ?? meaning ?? {};
    return {
      index,
      header: shortenText(header) || `Column ${utils.encode_col(index)}`,
      field,
      unit:
        unit ?? parseUnit(unitRow?.cells[index]?.text.replace(/\W/g, '') ?? ''),
      perGrams: meaning?.perGrams,
    };
  }

  const columnCount = sheet.rows.reduce(
    (count, row) => Math.max(count, row.cells.length),
    0,
  );
  const columns = Array.from({ length: columnCount }, (_, index) =>
    createColumn(index),
  );
  const isYarnRow = (row: SheetRow): boolean =>
    row !== unitRow &&
    !headers?.every(
      (header, index) => header === (row.cells[index]?.text ?? ''),
    ) &&
    !isTotalRow(row, columns);
  return {
    sheetName: sheet.name,
    headers,
    isRecognized,
    columns,
    rows: bodyRows.filter(isYarnRow),
    skippedLines: bodyRows.filter(row => !isYarnRow(row)).map(row => row.line),
  };
}
