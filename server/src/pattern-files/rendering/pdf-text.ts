import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import type {
  Area,
  PageContent,
} from '@woolgather/domain/pattern-files/records';
import {
  findSizeGroups,
  type TextRange,
} from '@woolgather/domain/pattern-files/size-groups';

/** A page of 6-point type holds about this many. */
const MAX_CHARACTER_COUNT = 20_000;
const MAX_SIZE_GROUP_COUNT = 200;

// PDFium marks a hyphen at the end of a line with U+0002 or U+FFFE. Symbol fonts use the private use area.
const UNPRINTABLE_PATTERN = /(?![\n\t])[\p{Cc}\p{Cs}\p{Co}\ufffe]/gu;

interface LoadedPage {
  handle: number;
  /** Of the rendered image. */
  width: number;
  height: number;
}

function toFraction(pixels: number, totalPixels: number): number {
  return Math.min(Math.max(pixels / totalPixels, 0), 1);
}

/** Returns two opposite corners of a character's box in the image, whatever the page's rotation and crop box. */
function getCorners(
  library: WrappedPdfiumModule,
  { handle, width, height }: LoadedPage,
  textPage: number,
  index: number,
): { x: number; y: number }[] {
  const { getValue, wasmExports } = library.pdfium;
  // An FS_RECTF of two corners, then the two integers of a converted point.
  const box = wasmExports.malloc(24);
  const point = box + 16;
  library.FPDFText_GetLooseCharBox(textPage, index, box);
  const corners = [box, box + 8].map(corner => {
    const [x, y] = [getValue(corner, 'float'), getValue(corner + 4, 'float')];
    // prettier-ignore
    library.FPDF_PageToDevice(handle, 0, 0, width, height, 0, x, y, point, point + 4);
    return {
      x: toFraction(getValue(point, 'i32'), width),
      y: toFraction(getValue(point + 4, 'i32'), height),
    };
  });
  wasmExports.free(box);
  return corners;
}

export function readPageText(
  library: WrappedPdfiumModule,
  page: LoadedPage,
): Pick<PageContent, 'text' | 'sizeGroups'> {
  const textPage = library.FPDFText_LoadPage(page.handle);
  const length = Math.min(
    library.FPDFText_CountChars(textPage),
    MAX_CHARACTER_COUNT,
  );
  // One code unit for each of PDFium's characters, so that an offset in `text` is a character's index.
  const text = Array.from({ length }, (_value, index) =>
    String.fromCharCode(library.FPDFText_GetUnicode(textPage, index)),
  ).join('');

  function getArea({ start, end }: TextRange): Area {
    const corners = [start, end - 1].flatMap(index =>
      getCorners(library, page, textPage, index),
    );
    const x = Math.min(...corners.map(corner => corner.x));
    const y = Math.min(...corners.map(corner => corner.y));
    const right = Math.max(...corners.map(corner => corner.x));
    const bottom = Math.max(...corners.map(corner => corner.y));
    return { x, y, width: right - x, height: bottom - y };
  }

  const sizeGroups = findSizeGroups(text)
    .slice(0, MAX_SIZE_GROUP_COUNT)
    .map(ranges => ranges.map(getArea));
  library.FPDFText_ClosePage(textPage);
  return { text: text.replace(UNPRINTABLE_PATTERN, '').trim(), sizeGroups };
}
