import { readFile } from 'node:fs/promises';
import { MAX_PHOTO_PIXELS } from '@woolgather/domain/limits';
import { MAX_PATTERN_PHOTO_EDGE_PIXELS } from '@woolgather/domain/pattern-files/limits';
import decodeHeic from 'heic-decode';
import sharp, { type Raw, type Sharp } from 'sharp';
import { detectCharts } from './chart-detection.ts';
import type { PdfDocument } from './pdf-document.ts';
import type { RenderedPage } from './render-protocol.ts';

const THUMBNAIL_EDGE_PIXELS = 560;

export const PAGE_ENCODING = { quality: 80, effort: 2 };

async function encodeImages(
  pixels: Uint8Array,
  raw: Raw,
): Promise<Pick<RenderedPage, 'image' | 'thumbnail'>> {
  const [image, thumbnail] = await Promise.all([
    sharp(pixels, { raw }).removeAlpha().webp(PAGE_ENCODING).toBuffer(),
    sharp(pixels, { raw })
      .flatten()
      .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
        fit: 'inside',
        kernel: 'linear',
      })
      .webp({ quality: 60, effort: 2 })
      .toBuffer(),
  ]);
  return { image, thumbnail };
}

export async function renderPdfPage(
  document: PdfDocument,
  pageNumber: number,
): Promise<RenderedPage> {
  const { pixels, ...content } = document.renderPage(pageNumber);
  const { width, height } = content;
  // sharp encodes on its own threads while this one looks for charts.
  const images = encodeImages(pixels, { width, height, channels: 4 });
  const charts = detectCharts({ data: pixels, width, height });
  return {
    ...(await images),
    content: { ...content, charts },
    pageCount: document.pageCount,
  };
}

async function decodePhoto(path: string): Promise<Sharp> {
  const photo = sharp(path, {
    failOn: 'error',
    limitInputPixels: MAX_PHOTO_PIXELS,
  });
  if ((await photo.metadata()).compression !== 'hevc') {
    return photo.autoOrient();
  }
  const { data, width, height } = await decodeHeic({
    buffer: await readFile(path),
  });
  return sharp(data, { raw: { width, height, channels: 4 } });
}

export async function renderPhotoPage(path: string): Promise<RenderedPage> {
  const { data, info } = await (
    await decodePhoto(path)
  )
    .resize(MAX_PATTERN_PHOTO_EDGE_PIXELS, MAX_PATTERN_PHOTO_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return {
    ...(await encodeImages(data, { width, height, channels })),
    content: { width, height, text: '', sizeGroups: [], charts: [] },
  };
}
