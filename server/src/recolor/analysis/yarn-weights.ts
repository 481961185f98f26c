import {
  getPixel,
  getSquaredDistance,
  type Features,
  type PixelFeatures,
} from './features.ts';
import { blurPlane, getQuantile, type Plane } from './planes.ts';

const ROUND_COUNT = 8;
/** How far a yarn's color in the photo is held to the one that its maker gave. */
const STATED_COLOR_WEIGHT = 0.25;

/** Finds how each yarn looks in this light, by k-medians over `samples` from the colors that the maker gave. */
export function findYarnCenters(
  samples: Features[],
  statedColors: Features[],
): Features[] {
  let centers = statedColors;
  for (let round = 0; round < ROUND_COUNT; round++) {
    const clusters = centers.map((): Features[] => []);
    for (const sample of samples) {
      const distances = centers.map(center =>
        getSquaredDistance(sample, center),
      );
      clusters[distances.indexOf(Math.min(...distances))].push(sample);
    }
    centers = statedColors.map((stated, yarnIndex) =>
      stated.map((value, axis) => {
        const median =
          getQuantile(
            clusters[yarnIndex].map(sample => sample[axis]),
            0.5,
          ) ?? value;
        return median + STATED_COLOR_WEIGHT * (value - median);
      }),
    );
  }
  return centers;
}

/** Scales the planes in place so that they add up to 1 at each of `indexes`. */
function normalizeWeights(weights: Plane[], indexes: number[]): Plane[] {
  for (const index of indexes) {
    const total = weights.reduce((sum, plane) => sum + plane[index], 0);
    weights.forEach(plane => (plane[index] /= total));
  }
  return weights;
}

/** How much each pixel at `indexes` belongs to each yarn, by its own color. */
export function computeColorWeights(
  pixels: PixelFeatures,
  indexes: number[],
  centers: Features[],
): Plane[] {
  const weights = centers.map(center => {
    const plane = new Float32Array(pixels.width * pixels.height);
    for (const index of indexes) {
      const distance =
        getSquaredDistance(getPixel(pixels, index), center) + 0.001;
      plane[index] = 1 / (distance * distance * distance);
    }
    return plane;
  });
  return normalizeWeights(weights, indexes);
}

/** Favors the yarn of the surrounding pixels, so that a highlight or the shadow between two stitches keeps its yarn. */
export function smoothWeights(
  pixels: PixelFeatures,
  indexes: number[],
  weights: Plane[],
): Plane[] {
  const smoothed = weights.map(plane =>
    blurPlane(plane, pixels, 2).map(
      (nearby, index) => plane[index] * (nearby + 0.05) ** 2,
    ),
  );
  return normalizeWeights(smoothed, indexes);
}
