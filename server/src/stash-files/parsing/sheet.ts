export interface Cell {
  /** Trimmed, as a spreadsheet displays it. */
  text: string;
  /** The stored value of a workbook's numeric cell, which `text` may round. */
  value?: number;
  /** YYYY-MM-DD, for a workbook's date cell. */
  day?: string;
}

export interface SheetRow {
  line: number;
  cells: Cell[];
}

export interface Sheet {
  /** Null for a CSV file. */
  name: string | null;
  /** Only the rows that have content. */
  rows: SheetRow[];
}

/** How many rows with content may precede the header, itself included. */
export const MAX_HEADER_ROWS = 50;

/** Matches the apostrophe that stops a spreadsheet from running a cell as a formula. */
const FORMULA_ESCAPE_PATTERN = /^'(?='*[=+\-@])/;

export function createCell(text: string, value?: number): Cell {
  // Pasting from the web leaves no-break spaces, and fixed-width exports pad with NUL.
  const plainText = text.replaceAll('\u00A0', ' ').replaceAll('\0', '').trim();
  return { text: plainText.replace(FORMULA_ESCAPE_PATTERN, ''), value };
}

export function normalizeLineBreaks(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

export function hasContent(cells: Cell[]): boolean {
  return cells.some(cell => cell.text !== '');
}

/** False for an empty cell and for the usual ways to write "I don't know". */
export function hasValue(cell: Cell): boolean {
  return !/^([-–—?]*|#?n\/?a|none|null|nan|unknown|tbd)$/i.test(cell.text);
}

const MAX_QUOTED_LENGTH = 40;

export function shortenText(text: string): string {
  return text.length > MAX_QUOTED_LENGTH
    ? `${text.slice(0, MAX_QUOTED_LENGTH)}…`
    : text;
}

export function quoteCell({ text }: Cell): string {
  return `“${shortenText(text)}”`;
}

/** The values in the column at `index`. */
export function listColumnTexts(rows: SheetRow[], index: number): string[] {
  return rows.flatMap(({ cells }) =>
    cells[index] && hasValue(cells[index]) ? cells[index].text : [],
  );
}
