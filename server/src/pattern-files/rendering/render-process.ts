// A child process that answers each `RenderRequest` with a `RenderReply`, and exits when its parent does.
import { readFile } from 'node:fs/promises';
import { MAX_PATTERN_PAGES } from '@woolgather/domain/pattern-files/limits';
import { getEachMessage, sendMessage } from 'execa';
import sharp from 'sharp';
import { renderPdfPage, renderPhotoPage } from './page-rendering.ts';
import { PdfDocument } from './pdf-document.ts';
import {
  UnreadableFileError,
  type RenderReply,
  type RenderRequest,
} from './render-protocol.ts';

sharp.cache(false);
sharp.concurrency(1);

let openPdf: { path: string; document: PdfDocument } | undefined;

async function renderPdf({
  path,
  password,
  pageNumber,
}: RenderRequest): Promise<RenderReply> {
  try {
    if (openPdf?.path !== path) {
      const document = await PdfDocument.open(await readFile(path), password);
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

for await (const message of getEachMessage()) {
  const request = message as RenderRequest;
  const render = request.kind === 'pdf' ? renderPdf : renderPhoto;
  await sendMessage(await render(request));
}
