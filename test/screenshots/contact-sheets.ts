import { basename } from 'node:path';
import sharp from 'sharp';
import type { Variant } from './variants.ts';

const MAX_SHEET_WIDTH = 2500;
const MAX_SHEET_HEIGHT = 1850;
const MAX_CELL_WIDTH = 400;
const GAP = 12;
const LABEL_HEIGHT = 28;

async function createCell(path: string, width: number) {
  const label = `<svg width="${width}" height="${LABEL_HEIGHT}"><text y="20" font-family="sans-serif" font-size="16" fill="white">${basename(path, '.png')}</text></svg>`;
  return sharp(path)
    .resize(width)
    .extend({ top: LABEL_HEIGHT, background: 'dimgray' })
    .composite([{ input: Buffer.from(label), top: 0, left: 0 }])
    .toBuffer();
}

/** Lays the captures at `paths` out in labeled grids, written to `<outputPrefix>-1.png` and so on. */
export async function writeContactSheets(
  paths: string[],
  { viewport }: Variant,
  outputPrefix: string,
) {
  const cellWidth = Math.min(viewport.width, MAX_CELL_WIDTH);
  const columnWidth = cellWidth + GAP;
  const rowHeight =
    Math.ceil((viewport.height * cellWidth) / viewport.width) + LABEL_HEIGHT;
  const columnCount = Math.floor(MAX_SHEET_WIDTH / columnWidth);
  const cellCount = columnCount * Math.floor(MAX_SHEET_HEIGHT / rowHeight);

  for (let start = 0; start < paths.length; start += cellCount) {
    const cells = await Promise.all(
      paths.slice(start, start + cellCount).map(async (path, index) => ({
        input: await createCell(path, cellWidth),
        left: GAP + (index % columnCount) * columnWidth,
        top: Math.floor(index / columnCount) * rowHeight,
      })),
    );
    await sharp({
      create: {
        width: GAP + Math.min(cells.length, columnCount) * columnWidth,
        height: GAP + Math.ceil(cells.length / columnCount) * rowHeight,
        channels: 3,
        background: 'dimgray',
      },
    })
      .composite(cells)
      .toFile(`${outputPrefix}-${start / cellCount + 1}.png`);
  }
}
