import { MAX_STASH_FILE_BYTES } from '@woolgather/domain/limits';
import { MAX_SHEET_COLUMNS } from '@woolgather/domain/stash/import-layout';
import { MAX_STASH_FILE_ROWS } from '@woolgather/domain/stash/requests';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';
import { countRecognizedColumns, MIN_RECOGNIZED_COLUMNS } from './columns.ts';
import {
  FileRefusedError,
  TOO_MANY_COLUMNS,
  TOO_MANY_ROWS,
  UNREADABLE_FILE,
} from './file-errors.ts';
import {
  createCell,
  hasContent,
  MAX_HEADER_ROWS,
  normalizeLineBreaks,
  type Sheet,
  type SheetRow,
} from './sheet.ts';

/** Includes empty rows, which do not count toward `MAX_STASH_FILE_ROWS`. */
const MAX_LINES = 100_000;

const ENCODINGS = [
  'UTF-8',
  'UTF-8-SIG',
  'UTF-16',
  'UTF-16LE',
  'UTF-16BE',
  'windows-1252',
];

const DELIMITERS = [',', ';', '\t', '|'];

/** Prefers the best header, and then the most cells. Papa's own guess is misled by titles and decimal commas. */
function findDelimiter(text: string): string {
  const [best] = DELIMITERS.map(delimiter => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: MAX_HEADER_ROWS,
    });
    const rows = data.map(fields => fields.slice(0, MAX_SHEET_COLUMNS));
    return {
      delimiter,
      headerScore: Math.max(0, ...rows.map(countRecognizedColumns)),
      cellCount: rows.flat().length,
    };
  }).sort(
    (first, second) =>
      second.headerScore - first.headerScore ||
      second.cellCount - first.cellCount,
  );
  if (best.headerScore < MIN_RECOGNIZED_COLUMNS && text.includes('\0')) {
    throw new FileRefusedError(UNREADABLE_FILE);
  }
  return best.delimiter;
}

function decodeText(bytes: Buffer): string {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: MAX_STASH_FILE_BYTES,
  });
  // iconv-lite has no UTF-8-SIG, and removes a byte order mark by itself.
  return iconv.decode(bytes, encoding?.replace('-SIG', '') ?? 'utf8');
}

export function readCsv(bytes: Buffer): Sheet {
  const text = normalizeLineBreaks(decodeText(bytes));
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
      if (data.findLastIndex(field => field !== '') >= MAX_SHEET_COLUMNS) {
        throw new FileRefusedError(TOO_MANY_COLUMNS);
      }
      const cells = data
        .slice(0, MAX_SHEET_COLUMNS)
        .map(field => createCell(field));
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
