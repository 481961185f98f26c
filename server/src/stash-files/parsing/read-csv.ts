import { MAX_STASH_FILE_ROWS } from '@woolgather/domain/stash/requests';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { countRecognizedColumns } from './columns.ts';
import {
  FileRefusedError,
  MISSING_HEADER,
  TOO_MANY_COLUMNS,
  TOO_MANY_ROWS,
  UNREADABLE_FILE,
} from './file-errors.ts';
import {
  createCell,
  hasContent,
  MAX_COLUMNS,
  MAX_HEADER_ROWS,
  normalizeLineBreaks,
  type Sheet,
  type SheetRow,
} from './sheet.ts';

/** Includes empty rows, which do not count toward `MAX_STASH_FILE_ROWS`. */
const MAX_LINES = 100_000;

const DELIMITERS = [',', ';', '\t', '|'];

/** Picks the delimiter that yields the best header. Papa's own guess is misled by titles and decimal commas. */
function findDelimiter(text: string): string {
  const scores = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: MAX_HEADER_ROWS,
    });
    return Math.max(
      0,
      ...data.map(fields =>
        countRecognizedColumns(fields.slice(0, MAX_COLUMNS)),
      ),
    );
  });
  const bestScore = Math.max(...scores);
  if (bestScore === 0) {
    const isBinary = text.includes('\0');
    throw new FileRefusedError(isBinary ? UNREADABLE_FILE : MISSING_HEADER);
  }
  return DELIMITERS[scores.indexOf(bestScore)];
}

export function readCsv(bytes: Buffer): Sheet {
  const text = normalizeLineBreaks(
    iconv.decode(bytes, chardet.detect(bytes) ?? 'utf8'),
  );
  const rows: SheetRow[] = [];
  let line = 0;
  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    step: ({ data, errors }) => {
      line += 1;
      // After a stray quote the parser merges the following rows into one cell.
      if (errors.length > 0) {
        throw new FileRefusedError({
          reason: 'invalid',
          message: `Row ${line} has a quotation mark (") that is out of place or never closed. Fix it and try again`,
        });
      }
      if (data.findLastIndex(field => field !== '') >= MAX_COLUMNS) {
        throw new FileRefusedError(TOO_MANY_COLUMNS);
      }
      const cells = data.slice(0, MAX_COLUMNS).map(field => createCell(field));
      if (hasContent(cells)) {
        rows.push({ line, cells });
      }
      if (
        line > MAX_LINES ||
        rows.length > MAX_STASH_FILE_ROWS + MAX_HEADER_ROWS
      ) {
        throw new FileRefusedError(TOO_MANY_ROWS);
      }
    },
  });
  return { name: null, rows };
}
