export const STITCH_WIDTH = 10;
export const STITCH_HEIGHT = 8;

// A stitch is a V of two leaning ellipses. The coordinates are relative to the point of the V.
export const STITCH =
  'm-.4 0a2.3 5.9 -21 0 0 -4.2 -11a2.3 5.9 -21 0 0 4.2 11m.8 0a2.3 5.9 21 0 0 4.2 -11a2.3 5.9 21 0 0 -4.2 11';
export const HIGHLIGHT = 'm-1.9 -3.4l-1.7 -4.4m5.5 4.4l1.7 -4.4';

export interface StitchPaths {
  /** One path for each color, holding all of its stitches. */
  stripes: string[];
  highlights: string;
}

const cache = new Map<string, StitchPaths>();

function createRowPath(
  shape: string,
  rowIndex: number,
  columnCount: number,
): string {
  return Array.from(
    { length: columnCount },
    (_, columnIndex) =>
      `M${(columnIndex + 0.5) * STITCH_WIDTH} ${(rowIndex + 1) * STITCH_HEIGHT}${shape}`,
  ).join('');
}

function createStitchPaths(
  columnCount: number,
  rowCount: number,
  colorCount: number,
): StitchPaths {
  const stripes = Array<string>(colorCount).fill('');
  const rowsPerStripe = rowCount >= colorCount * 2 ? 2 : 1;
  let highlights = '';
  // One more row fills the gaps between the points of the last visible one.
  for (let rowIndex = 0; rowIndex <= rowCount; rowIndex++) {
    stripes[Math.floor(rowIndex / rowsPerStripe) % colorCount] += createRowPath(
      STITCH,
      rowIndex,
      columnCount,
    );
    highlights += createRowPath(HIGHLIGHT, rowIndex, columnCount);
  }
  return { stripes, highlights };
}

/** Returns the SVG paths of striped stockinette. Swatches of one size share them, so a long list builds them once. */
export function getStitchPaths(
  columnCount: number,
  rowCount: number,
  colorCount: number,
): StitchPaths {
  const key = [columnCount, rowCount, colorCount].join();
  const paths =
    cache.get(key) ?? createStitchPaths(columnCount, rowCount, colorCount);
  cache.set(key, paths);
  return paths;
}
