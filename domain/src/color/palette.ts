import type { Lab } from './distance.ts';
import { getChroma, getHueDistance } from './lab.ts';
import {
  getMeanColor,
  getPixelColor,
  getYarnHex,
  type Pixels,
} from './pixels.ts';

export const MAX_EXTRACTED_COLORS = 5;

const GRID_SIZE = 56;
const CLUSTER_COUNT = 20;
const CLUSTER_ITERATIONS = 5;

/** Light and shade change a yarn's lightness but little of its hue, so lightness counts for less. */
const LIGHTNESS_WEIGHT = 0.45;

/** The outer part of the photo, from each edge, that is taken to show the background. */
const BORDER_RATIO = 0.06;
const CENTER_SPREAD = 0.3;

/** A color with this part of its samples on the border is as likely background as not. */
const EVEN_ODDS_BORDER_SHARE = 0.14;

/** A color of this chroma scores twice as high as a gray. */
const DOUBLING_CHROMA = 50;

/** Colors this far apart have a similarity of 1/e. */
const SHADE_DISTANCE = 11;

/** A color that scores under this part of the best is left out. */
const MIN_SCORE_RATIO = 0.13;

interface Sample {
  color: Lab;
  /** 1 in the middle of the photo, falling toward its edges. */
  centrality: number;
  isOnBorder: boolean;
}

interface Cluster {
  color: Lab;
  samples: Sample[];
}

function getSquaredDistance(first: Lab, second: Lab): number {
  const deltaL = (first.l - second.l) * LIGHTNESS_WEIGHT;
  const deltaA = first.a - second.a;
  const deltaB = first.b - second.b;
  return deltaL * deltaL + deltaA * deltaA + deltaB * deltaB;
}

function takeSamples(pixels: Pixels): Sample[] {
  return Array.from({ length: GRID_SIZE * GRID_SIZE }, (_, index) => {
    const x = ((index % GRID_SIZE) + 0.5) / GRID_SIZE;
    const y = (Math.floor(index / GRID_SIZE) + 0.5) / GRID_SIZE;
    const radius = Math.hypot(x - 0.5, y - 0.5);
    return {
      color: getPixelColor(pixels, x * pixels.width, y * pixels.height),
      centrality: Math.exp(-((radius / CENTER_SPREAD) ** 2) / 2),
      isOnBorder: Math.min(x, y, 1 - x, 1 - y) < BORDER_RATIO,
    };
  });
}

/** Repeatedly takes the color farthest from those taken, so a thin bright stripe gets a cluster of its own. */
function chooseSeeds(samples: Sample[]): Lab[] {
  const seeds = [samples[0].color];
  let distances = samples.map(() => Infinity);
  while (seeds.length < CLUSTER_COUNT) {
    const seed = seeds[seeds.length - 1];
    distances = distances.map((distance, index) =>
      Math.min(distance, getSquaredDistance(samples[index].color, seed)),
    );
    seeds.push(samples[distances.indexOf(Math.max(...distances))].color);
  }
  return seeds;
}

/** One step of k-means. */
function assignSamples(samples: Sample[], centers: Lab[]): Cluster[] {
  const groups = centers.map((): Sample[] => []);
  for (const sample of samples) {
    let nearestIndex = 0;
    let nearestDistance = Infinity;
    for (let index = 0; index < centers.length; index++) {
      const distance = getSquaredDistance(sample.color, centers[index]);
      if (distance < nearestDistance) {
        nearestIndex = index;
        nearestDistance = distance;
      }
    }
    groups[nearestIndex].push(sample);
  }
  return groups
    .filter(group => group.length > 0)
    .map(group => ({
      color: getMeanColor(group.map(sample => sample.color)),
      samples: group,
    }));
}

function findClusters(samples: Sample[]): Cluster[] {
  let clusters = assignSamples(samples, chooseSeeds(samples));
  for (let iteration = 1; iteration < CLUSTER_ITERATIONS; iteration++) {
    clusters = assignSamples(
      samples,
      clusters.map(cluster => cluster.color),
    );
  }
  return clusters;
}

/**
 * From 1 for shades of one yarn or surface to 0 for unrelated colors. Shade and glare change a vivid color's chroma more
 * than a dull one's, so the tolerance for chroma grows with it.
 */
function getSimilarity(first: Lab, second: Lab): number {
  const [firstChroma, secondChroma] = [getChroma(first), getChroma(second)];
  const chroma = Math.sqrt(firstChroma * secondChroma);
  const hueArc = (getHueDistance(first, second) * Math.PI * chroma) / 180;
  const distance = Math.hypot(
    (first.l - second.l) * LIGHTNESS_WEIGHT,
    (firstChroma - secondChroma) / (1 + chroma * 0.04),
    hueArc / (1 + chroma * 0.005),
  );
  return Math.exp(-((distance / SHADE_DISTANCE) ** 2));
}

/** The part of the samples in any shade of `color` that lies on the border. */
function getBorderShare(color: Lab, clusters: Cluster[]): number {
  let borderCount = 0;
  let totalCount = 0;
  for (const { color: otherColor, samples } of clusters) {
    const similarity = getSimilarity(color, otherColor);
    borderCount +=
      similarity * samples.filter(sample => sample.isOnBorder).length;
    totalCount += similarity * samples.length;
  }
  return borderCount / totalCount;
}

/** High for a color that covers much of the middle, stays off the border and is vivid. */
function scoreCluster(
  { color, samples }: Cluster,
  clusters: Cluster[],
): number {
  const area = samples.reduce((sum, sample) => sum + sample.centrality, 0);
  const vividness = 1 + getChroma(color) / DOUBLING_CHROMA;
  const backgroundOdds =
    (getBorderShare(color, clusters) / EVEN_ODDS_BORDER_SHARE) ** 6;
  return (Math.sqrt(area) * vividness) / (1 + backgroundOdds);
}

/** Returns up to five distinct colors of the piece in a photo, the most prominent first. */
export function extractPalette(pixels: Pixels): string[] {
  const clusters = findClusters(takeSamples(pixels));
  let scores = clusters.map(cluster => scoreCluster(cluster, clusters));
  const minScore = Math.max(...scores) * MIN_SCORE_RATIO;
  const palette: string[] = [];
  while (
    palette.length < MAX_EXTRACTED_COLORS &&
    Math.max(...scores) > minScore
  ) {
    const { color, samples } = clusters[scores.indexOf(Math.max(...scores))];
    palette.push(getYarnHex(samples.map(sample => sample.color)));
    scores = scores.map(
      (score, index) =>
        score * (1 - getSimilarity(color, clusters[index].color)) ** 3,
    );
  }
  return palette;
}
