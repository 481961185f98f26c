import {
  computeCellGrid,
  computePixelFeatures,
  getColorFeatures,
  getLightness,
  getPixel,
  type RgbImage,
} from './features.ts';
import {
  areColorsDistinct,
  areYarnsDistinct,
  isOutlineReliable,
} from './gate.ts';
import { computeOpacity } from './outline.ts';
import {
  getQuantile,
  listIndexes,
  sampleIndexes,
  type Plane,
} from './planes.ts';
import { computePrior, findSeeds } from './seeds.ts';
import { segmentKnitting } from './segmentation.ts';
import {
  computeColorWeights,
  findYarnCenters,
  smoothWeights,
} from './yarn-weights.ts';

const SAMPLE_COUNT = 3000;

export interface StatedYarn {
  colorHex: string;
  yardsNeeded: number;
}

/** How one yarn is lit in the photo. */
export interface YarnLighting {
  /** The lightness at which it shows its own color. */
  lightness: number;
  /** The spread of the logarithm of its lightness. */
  spread: number;
}

export interface YarnLayer extends YarnLighting {
  /** How much of each pixel is this yarn. */
  coverage: Plane;
}

function measureLighting({ data }: RgbImage, indexes: number[]): YarnLighting {
  const values = indexes.map(index =>
    getLightness(data[index * 3], data[index * 3 + 1], data[index * 3 + 2]),
  );
  const [low, lightness, high] = [0.16, 0.6, 0.84].map(fraction =>
    getQuantile(values, fraction),
  );
  return { lightness, spread: Math.log(high / low) / 2 };
}

/** Finds where each of `yarns` is in the photo. Undefined if a recoloring would probably look wrong. */
export function analyzePhoto(
  image: RgbImage,
  yarns: StatedYarn[],
): YarnLayer[] | undefined {
  if (!areColorsDistinct(yarns.map(yarn => yarn.colorHex))) {
    return undefined;
  }
  const totalYards = yarns.reduce((sum, yarn) => sum + yarn.yardsNeeded, 0);
  const colors = yarns.map(yarn => ({
    features: getColorFeatures(yarn.colorHex),
    share: yarn.yardsNeeded / totalYards,
  }));
  const pixels = computePixelFeatures(image);
  const grid = computeCellGrid(pixels);
  const prior = computePrior(grid);
  const segmentation = segmentKnitting(
    grid,
    prior,
    findSeeds(grid, prior, colors),
  );
  if (!segmentation || !isOutlineReliable(segmentation)) {
    return undefined;
  }

  const opacity = computeOpacity(pixels, grid, segmentation.mask);
  const indexes = listIndexes(opacity, value => value > 0);
  const sampledIndexes = sampleIndexes(
    listIndexes(opacity, value => value === 1),
    SAMPLE_COUNT,
  );
  const centers = findYarnCenters(
    sampledIndexes.map(index => getPixel(pixels, index)),
    colors.map(color => color.features),
  );
  const colorWeights = computeColorWeights(pixels, indexes, centers);
  if (!areYarnsDistinct(colorWeights, sampledIndexes)) {
    return undefined;
  }

  return smoothWeights(pixels, indexes, colorWeights).map(weights => {
    const ownIndexes = sampledIndexes.filter(index => weights[index] > 0.5);
    return {
      ...measureLighting(
        image,
        ownIndexes.length > 0 ? ownIndexes : sampledIndexes,
      ),
      coverage: weights.map((weight, index) => weight * opacity[index]),
    };
  });
}
