import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium';
import type {
  PageContent,
  PatternFailure,
} from '@woolgather/domain/pattern-files/records';
import { readPageText } from './pdf-text.ts';
import { UnreadableFileError } from './render-protocol.ts';

/** 216 dots per inch. */
const PIXELS_PER_POINT = 3;
/** A3 at full resolution, and within the texture size of every phone. */
const MAX_EDGE_PIXELS = 3600;

// From PDFium's fpdfview.h.
const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const FPDF_ANNOT = 0x01;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const OPAQUE_WHITE = 0xffffffff;

const wasmBinary = new Uint8Array(
  await readFile(
    createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm'),
  ),
).buffer;

export async function createPdfium(): Promise<WrappedPdfiumModule> {
  const library = await init({ wasmBinary });
  library.PDFiumExt_Init();
  return library;
}

export interface PdfPage extends Omit<PageContent, 'charts'> {
  /** RGBA. */
  pixels: Uint8Array;
}

function getFailure(errorCode: number, password: string): PatternFailure {
  if (errorCode === FPDF_ERR_PASSWORD) {
    return password ? 'wrong_password' : 'password_required';
  }
  return errorCode === FPDF_ERR_SECURITY ? 'unsupported_protection' : 'damaged';
}

/** Each document needs its own instance of PDFium, so that no file shares memory with another member's, and none needs closing. */
export class PdfDocument {
  readonly pageCount: number;

  private readonly handle: number;

  constructor(
    private readonly library: WrappedPdfiumModule,
    bytes: Uint8Array,
    password: string,
  ) {
    const pointer = library.pdfium.wasmExports.malloc(bytes.length);
    library.pdfium.HEAPU8.set(bytes, pointer);
    const handle = library.FPDF_LoadMemDocument(
      pointer,
      bytes.length,
      password,
    );
    if (!handle) {
      throw new UnreadableFileError(
        getFailure(library.FPDF_GetLastError(), password),
      );
    }
    this.handle = handle;
    this.pageCount = library.FPDF_GetPageCount(handle);
  }

  renderPage(pageNumber: number): PdfPage {
    const { library } = this;
    const page = library.FPDF_LoadPage(this.handle, pageNumber - 1);
    if (!page) {
      throw new UnreadableFileError('damaged');
    }
    const edges = [
      library.FPDF_GetPageWidthF(page),
      library.FPDF_GetPageHeightF(page),
    ];
    const scale = Math.min(
      PIXELS_PER_POINT,
      MAX_EDGE_PIXELS / Math.max(...edges),
    );
    const [width, height] = edges.map(points =>
      Math.max(1, Math.round(points * scale)),
    );
    const pixels = this.renderPixels(page, width, height);
    const text = readPageText(library, { handle: page, width, height });
    library.FPDF_ClosePage(page);
    return { ...text, width, height, pixels };
  }

  private renderPixels(
    page: number,
    width: number,
    height: number,
  ): Uint8Array {
    const { library } = this;
    const bitmap = library.FPDFBitmap_Create(width, height, 1);
    if (!bitmap) {
      throw new UnreadableFileError('too_complex');
    }
    library.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, OPAQUE_WHITE);
    const flags = FPDF_ANNOT + FPDF_REVERSE_BYTE_ORDER;
    library.FPDF_RenderPageBitmap(bitmap, page, 0, 0, width, height, 0, flags);
    const start = library.FPDFBitmap_GetBuffer(bitmap);
    const pixels = library.pdfium.HEAPU8.slice(
      start,
      start + width * height * 4,
    );
    library.FPDFBitmap_Destroy(bitmap);
    return pixels;
  }
}
