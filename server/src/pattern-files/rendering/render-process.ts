// A child process that reports when it has loaded, answers each `RenderRequest` with a `RenderReply`, and exits when its parent does.
import { readFile } from 'node:fs/promises';
import type { WrappedPdfiumModule } from '@embedpdf/pdfium';
import { MAX_PATTERN_PAGES } from '@woolgather/domain/pattern-files/limits';
import { getEachMessage, sendMessage } from 'execa';
import sharp from 'sharp';
import { renderPdfPage, renderPhotoPage } from './page-rendering.ts';
import { createPdfium, PdfDocument } from './pdf-document.ts';
import {
  UnreadableFileError,
  type RenderReply,
  type RenderRequest,
} from './render-protocol.ts';

sharp.cache(false);
sharp.concurrency(1);

/** Created between requests, so that a first page does not wait for it. */
let unusedLibrary: Promise<WrappedPdfiumModule> | undefined;
let openPdf: { path: string; document: PdfDocument } | undefined;

async function renderPdf({
  path,
  password,
  pageNumber,
}: RenderRequest): Promise<RenderReply> {
  try {
    if (openPdf?.path !== path) {
      const library = await (unusedLibrary ?? createPdfium());
      unusedLibrary = undefined;
      const document = new PdfDocument(library, await readFile(path), password);
      openPdf = { path, document };
    }
    return openPdf.document.pageCount > MAX_PATTERN_PAGES
      ? { failure: 'too_many_pages' }
      : { page: await renderPdfPage(openPdf.document, pageNumber) };
  } catch (error) {
    // PDFium traps when it reaches its memory limit.
    return {
      failure:
        error instanceof UnreadableFileError ? error.failure : 'too_complex',
    };
  }
}

function renderPhoto({ path }: RenderRequest): Promise<RenderReply> {
  return renderPhotoPage(path).then(
    page => ({ page }),
    () => ({ failure: 'damaged_photo' }),
  );
}

await sendMessage('ready');
for await (const message of getEachMessage()) {
  const request = message as RenderRequest;
  const render = request.kind === 'pdf' ? renderPdf : renderPhoto;
  await sendMessage(await render(request));
  unusedLibrary ??= createPdfium();
}
