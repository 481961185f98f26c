import { randomUUID } from 'node:crypto';
import { drawPatternPdf } from '../../dev/seed/patterns/draw-pattern-pdf.ts';
import { getBody, type ApiClient } from './api-client.ts';

/** A PDF unlike any other. Its pages are small, so that they render quickly. */
export function createPdf({
  pageCount = 1,
  text = 'Knit.',
  ...options
}: { pageCount?: number; text?: string } & PDFKit.PDFDocumentOptions = {}) {
  const pages = Array.from({ length: pageCount }, (_value, index) => [
    { heading: `Part ${index + 1}`, paragraphs: [text] },
  ]);
  return drawPatternPdf(
    { title: 'Hat', designer: randomUUID().slice(0, 8), pages },
    { size: [140, 200], margin: 4, ...options },
  );
}

export async function uploadPattern(
  user: ApiClient,
  bytes?: Uint8Array | string,
  fileName = 'pattern.pdf',
) {
  return user.uploadFile(
    '/pattern-files',
    bytes ?? (await createPdf()),
    fileName,
  );
}

/** Uploads a file, runs the worker, and returns the outcome. */
export async function addPattern(
  server: { runJobs(): Promise<void> },
  user: ApiClient,
  bytes?: Uint8Array,
  fileName?: string,
) {
  const { id } = await getBody(uploadPattern(user, bytes, fileName));
  await server.runJobs();
  return getBody(user.get(`/pattern-files/${id}`));
}

export async function downloadBytes(user: ApiClient, path: string) {
  const response = await fetch(user.baseUrl + path, {
    headers: { authorization: `Bearer ${user.accessToken}` },
  });
  return Buffer.from(await response.arrayBuffer());
}

export function buildMark(text = 'Two stitches fewer') {
  const area = { x: 0.5, y: 0.5, width: 0, height: 0 };
  return { id: randomUUID(), kind: 'note', page: 1, area, text };
}
