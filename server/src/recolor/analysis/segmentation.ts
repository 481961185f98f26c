import { getSquaredDistance, type CellGrid } from './features.ts';
import { fitMixture, getLogDensity } from './mixture.ts';
import {
  blurPlane,
  clampValue,
  listIndexes,
  listNeighbors,
  type Plane,
} from './planes.ts';
import { cleanMask } from './regions.ts';
import type { Seeds } from './seeds.ts';

const ROUND_COUNT = 4;
const SMOOTHING_PASS_COUNT = 6;
const MAX_LOG_ODDS = 5;
const PRIOR_WEIGHT = 0.6;
/** The background is not learned this close to the outline, where it may still hold knitting. */
const OUTLINE_MARGIN_CELLS = 3;

export interface Segmentation {
  /** 1 for a cell of knitting, and 0 for one of background. */
  mask: Plane;
  /** How much more each cell, by itself, looks like the knitting than like the background. */
  logOdds: Plane;
}

/** Returns a function that averages a plane among alike neighbors, and so not across an edge. */
function createSmoother(grid: CellGrid): (plane: Plane) => Plane {
  const neighborLists = grid.cells.map((_cell, index) =>
    listNeighbors(grid, index),
  );
  const weightLists = neighborLists.map((neighbors, index) =>
    neighbors.map(other =>
      Math.exp(
        -getSquaredDistance(grid.cells[index], grid.cells[other]) / 0.02,
      ),
    ),
  );
  const smoothOnce = (plane: Plane) =>
    plane.map((value, index) => {
      let sum = value;
      let totalWeight = 1;
      neighborLists[index].forEach((other, position) => {
        sum += plane[other] * weightLists[index][position];
        totalWeight += weightLists[index][position];
      });
      return sum / totalWeight;
    });
  return plane => {
    let smoothed = plane;
    for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass++) {
      smoothed = smoothOnce(smoothed);
    }
    return smoothed;
  };
}

/** Alternates between learning how each side looks and reassigning the cells. Undefined if either side ends up empty. */
export function segmentKnitting(
  grid: CellGrid,
  prior: Plane,
  seeds: Seeds,
): Segmentation | undefined {
  const { cells } = grid;
  const smoothPlane = createSmoother(grid);
  let knittingIndexes = seeds.yarnIndexLists.flat();
  let { backgroundIndexes } = seeds;
  let segmentation: Segmentation | undefined;

  for (let round = 0; round < ROUND_COUNT; round++) {
    const knitting = fitMixture(
      cells,
      knittingIndexes,
      2 + 2 * seeds.yarnIndexLists.length,
    );
    const background = fitMixture(cells, backgroundIndexes, 10);
    const logOdds = Float32Array.from(cells, cell =>
      clampValue(
        getLogDensity(knitting, cell) - getLogDensity(background, cell),
        -MAX_LOG_ODDS,
        MAX_LOG_ODDS,
      ),
    );
    const scores = smoothPlane(
      logOdds.map((value, index) => value + PRIOR_WEIGHT * prior[index]),
    );
    const mask = cleanMask(
      scores.map(score => Number(score > 0)),
      grid,
    );

    knittingIndexes = listIndexes(mask, value => value === 1);
    backgroundIndexes = listIndexes(
      blurPlane(mask, grid, OUTLINE_MARGIN_CELLS),
      value => value === 0,
    );
    if (knittingIndexes.length === 0 || backgroundIndexes.length === 0) {
      return undefined;
    }
    segmentation = { mask, logOdds };
  }
  return segmentation;
}
