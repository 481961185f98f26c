import type { ColorPattern } from '@woolgather/domain/stash/color-patterns';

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

const VARIEGATED_RUN_STITCHES = 2.7;
const SPECKLE_SHARE = 0.2;

/** A repeatable number from 0 to 1 that looks random across stitches. */
function getNoise(stitchIndex: number): number {
  return Math.abs(Math.sin(stitchIndex * 12.9898 + 1) * 43758.5453) % 1;
}

/** Returns the SVG paths of stockinette. Swatches of one size share them, so a long list builds them once. */
export function getStitchPaths(
  columnCount: number,
  rowCount: number,
  colorCount: number,
  pattern: ColorPattern = 'self_striping',
): StitchPaths {
  function getColorIndex(rowIndex: number, columnIndex: number): number {
    const stitchIndex = rowIndex * columnCount + columnIndex;
    if (pattern === 'variegated') {
      return Math.floor(
        columnIndex / VARIEGATED_RUN_STITCHES + getNoise(rowIndex) * colorCount,
      );
    }
    if (pattern === 'speckled') {
      const noise = getNoise(stitchIndex) / SPECKLE_SHARE;
      return noise < 1 ? 1 + Math.floor(noise * (colorCount - 1)) : 0;
    }
    return rowCount >= colorCount * 2 ? Math.floor(rowIndex / 2) : rowIndex;
  }

  function createPaths(): StitchPaths {
    const stripes = Array<string>(colorCount).fill('');
    let highlights = '';
    // One more row fills the gaps between the points of the last visible one.
    for (let rowIndex = 0; rowIndex <= rowCount; rowIndex++) {
      for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
        const point = `M${(columnIndex + 0.5) * STITCH_WIDTH} ${(rowIndex + 1) * STITCH_HEIGHT}`;
        stripes[getColorIndex(rowIndex, columnIndex) % colorCount] +=
          point + STITCH;
        highlights += point + HIGHLIGHT;
      }
    }
    return { stripes, highlights };
  }

  const key = [columnCount, rowCount, colorCount, pattern].join();
  const paths = cache.get(key) ?? createPaths();
  cache.set(key, paths);
  return paths;
}
