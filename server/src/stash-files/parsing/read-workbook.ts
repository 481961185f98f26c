import { crc32 } from 'node:zlib';
import { read, type CellObject, type WorkSheet } from '@e965/xlsx';
import { MAX_SHEET_COLUMNS } from '@woolgather/domain/stash/import-layout';
import { unzipSync, zipSync } from 'fflate';
import {
  FileRefusedError,
  TOO_MANY_COLUMNS,
  TOO_MUCH_CONTENT,
  UNREADABLE_FILE,
} from './file-errors.ts';
import {
  createCell,
  hasContent,
  normalizeLineBreaks,
  type Cell,
  type Sheet,
  type SheetRow,
} from './sheet.ts';

const XLS_SIGNATURE = 'd0cf11e0';
const ZIP_SIGNATURE = '504b0304';

/** Well above what 10,000 rows of a Ravelry export unpack to. */
const MAX_UNPACKED_BYTES = 16 * 1024 * 1024;

function getSignature(bytes: Buffer): string {
  return bytes.toString('hex', 0, 4);
}

export function isWorkbook(bytes: Buffer): boolean {
  return [XLS_SIGNATURE, ZIP_SIGNATURE].includes(getSignature(bytes));
}

/** Neither library verifies or exposes the CRC that `archive` stores, and a damaged sheet would just lose rows. */
function hasChecksum(archive: Buffer, entry: Uint8Array): boolean {
  const checksum = Buffer.alloc(4);
  checksum.writeUInt32LE(crc32(entry));
  return archive.lastIndexOf(checksum) >= 0;
}

/**
 * Returns the archive with its entries uncompressed. SheetJS would inflate them without a limit, into buffers that a
 * worker's heap limit does not count, whereas fflate allocates only the size that an entry declares.
 */
function decompressArchive(bytes: Buffer): Buffer {
  let unpackedBytes = 0;
  const entries = unzipSync(bytes, {
    filter: entry => {
      unpackedBytes += Math.max(entry.size, entry.originalSize);
      if (unpackedBytes > MAX_UNPACKED_BYTES) {
        throw new FileRefusedError(TOO_MUCH_CONTENT);
      }
      return true;
    },
  });
  if (!Object.values(entries).every(entry => hasChecksum(bytes, entry))) {
    throw new FileRefusedError(UNREADABLE_FILE);
  }
  return Buffer.from(zipSync(entries, { level: 0 }));
}

function toCell(cell: CellObject | undefined): Cell {
  const storedText = String(cell?.v ?? '');
  const text = cell?.w ?? storedText;
  if (cell?.v instanceof Date) {
    return { ...createCell(text), day: cell.v.toJSON()?.slice(0, 10) };
  }
  if (cell?.t !== 'n') {
    return createCell(normalizeLineBreaks(text));
  }
  // A long dye lot is displayed as 1.21119E+11.
  return createCell(text.includes('E+') ? storedText : text, Number(cell.v));
}

function readRows(worksheet: WorkSheet): SheetRow[] {
  const grid: CellObject[][] = worksheet['!data'] ?? [];
  // A cell merged down several rows, such as a brand, applies to each of them.
  for (const { s: start, e: end } of worksheet['!merges'] ?? []) {
    grid.slice(start.r + 1, end.r + 1).forEach(row => {
      row[start.c] = grid[start.r]?.[start.c];
    });
  }
  return grid.flatMap((row, index) => {
    if (row.length > MAX_SHEET_COLUMNS) {
      throw new FileRefusedError(TOO_MANY_COLUMNS);
    }
    const cells = Array.from(row, toCell);
    return hasContent(cells) ? { line: index + 1, cells } : [];
  });
}

export function readWorkbook(bytes: Buffer): Sheet[] {
  const workbook = read(
    getSignature(bytes) === ZIP_SIGNATURE ? decompressArchive(bytes) : bytes,
    { dense: true, cellDates: true, cellFormula: false, cellHTML: false },
  );
  return workbook.SheetNames.map(name => ({
    name,
    rows: readRows(workbook.Sheets[name]),
  }));
}
