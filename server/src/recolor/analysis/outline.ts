import { CELL_PIXELS, type CellGrid, type PixelFeatures } from './features.ts';
import { blurPlane, clampValue, createPlane, type Plane } from './planes.ts';

const OUTLINE_PIXELS = 5;
const SAMPLE_RADIUS_CELLS = 4;
/** Where the two sides differ by less than this, their colors say little, and the smoothed outline decides. */
const MIN_SQUARED_CONTRAST = 0.004;

/** For each cell, the mean color of the nearby cells where `weights` is 1. NaN where there is none. */
function computeLocalColors(grid: CellGrid, weights: Plane): Plane[] {
  const totals = blurPlane(weights, grid, SAMPLE_RADIUS_CELLS);
  return [0, 1, 2].map(axis =>
    blurPlane(
      weights.map((weight, index) => weight * grid.cells[index][axis]),
      grid,
      SAMPLE_RADIUS_CELLS,
    ).map((sum, index) => (totals[index] > 0 ? sum / totals[index] : NaN)),
  );
}

/** Turns the mask of cells into each pixel's opacity. Near the outline, that is its color's position between the two sides'. */
export function computeOpacity(
  pixels: PixelFeatures,
  grid: CellGrid,
  mask: Plane,
): Plane {
  const getCellIndex = (x: number, y: number) =>
    Math.min(Math.floor(y / CELL_PIXELS), grid.height - 1) * grid.width +
    Math.min(Math.floor(x / CELL_PIXELS), grid.width - 1);
  const coverage = blurPlane(
    createPlane(pixels, (_index, x, y) => mask[getCellIndex(x, y)]),
    pixels,
    OUTLINE_PIXELS,
  );
  const nearbyMask = blurPlane(mask, grid, 1);
  const knitting = computeLocalColors(
    grid,
    nearbyMask.map(value => Number(value === 1)),
  );
  const background = computeLocalColors(
    grid,
    nearbyMask.map(value => Number(value === 0)),
  );

  return createPlane(pixels, (index, x, y) => {
    if (coverage[index] === 0 || coverage[index] === 1) {
      return coverage[index];
    }
    const cellIndex = getCellIndex(x, y);
    const smoothOpacity = clampValue(coverage[index] * 3 - 1, 0, 1);
    let projection = smoothOpacity * MIN_SQUARED_CONTRAST;
    let squaredContrast = MIN_SQUARED_CONTRAST;
    pixels.planes.forEach((plane, axis) => {
      const contrast = knitting[axis][cellIndex] - background[axis][cellIndex];
      projection += (plane[index] - background[axis][cellIndex]) * contrast;
      squaredContrast += contrast ** 2;
    });
    const position = projection / squaredContrast;
    return Number.isNaN(position)
      ? smoothOpacity
      : clampValue(position * 1.4 + coverage[index] - 0.7, 0, 1);
  });
}
