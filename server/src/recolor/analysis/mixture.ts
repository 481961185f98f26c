import type { Features } from './features.ts';
import { sampleIndexes } from './planes.ts';

const SAMPLE_COUNT = 1200;
const ROUND_COUNT = 5;
/** Keeps a flat backdrop's model from ruling out its own shadows. */
const MIN_VARIANCES = [0.0008, 0.0003, 0.0003, 0.008];

interface Gaussian {
  mean: Features;
  precision: Features;
  logScale: number;
}

/** A model of how some cells look. */
export type Mixture = Gaussian[];

function getMean(
  points: Features[],
  getValue: (point: Features) => number,
): number {
  return (
    points.reduce((sum, point) => sum + getValue(point), 0) / points.length
  );
}

function fitGaussian(points: Features[], totalCount: number): Gaussian {
  const mean = MIN_VARIANCES.map((_value, axis) =>
    getMean(points, point => point[axis]),
  );
  const precision = MIN_VARIANCES.map(
    (minVariance, axis) =>
      1 /
      (minVariance + getMean(points, point => (point[axis] - mean[axis]) ** 2)),
  );
  const determinant = precision.reduce((product, value) => product * value);
  return {
    mean,
    precision,
    logScale: Math.log((points.length / totalCount) * Math.sqrt(determinant)),
  };
}

function getGaussianLogDensity(
  { mean, precision, logScale }: Gaussian,
  point: Features,
): number {
  let sum = 0;
  for (let axis = 0; axis < mean.length; axis++) {
    sum += (point[axis] - mean[axis]) ** 2 * precision[axis];
  }
  return logScale - sum / 2;
}

function findBestGaussian(mixture: Mixture, point: Features): Gaussian {
  let best = mixture[0];
  let bestDensity = -Infinity;
  for (const gaussian of mixture) {
    const density = getGaussianLogDensity(gaussian, point);
    if (density > bestDensity) {
      best = gaussian;
      bestDensity = density;
    }
  }
  return best;
}

export function getLogDensity(mixture: Mixture, point: Features): number {
  return getGaussianLogDensity(findBestGaussian(mixture, point), point);
}

/** Halves the widest cluster along its widest axis until there are `count`. */
function splitClusters(points: Features[], count: number): Features[][] {
  const describeCluster = (members: Features[]) => {
    const { mean, precision } = fitGaussian(members, 1);
    const spreads = precision.map(
      (value, axis) => 1 / (value * MIN_VARIANCES[axis]) - 1,
    );
    const axis = spreads.indexOf(Math.max(...spreads));
    return {
      members,
      axis,
      middle: mean[axis],
      error: spreads[axis] * members.length,
    };
  };
  const clusters = [describeCluster(points)];
  for (let splitCount = 1; splitCount < count; splitCount++) {
    const { members, axis, middle } = clusters
      .sort((first, second) => first.error - second.error)
      .pop()!;
    const halves = [true, false].map(isLow =>
      members.filter(point => point[axis] < middle === isLow),
    );
    clusters.push(
      ...halves.filter(half => half.length > 0).map(describeCluster),
    );
  }
  return clusters.map(cluster => cluster.members);
}

/** Fits up to `count` Gaussians to the cells at `indexes`, which must not be empty. */
export function fitMixture(
  cells: Features[],
  indexes: number[],
  count: number,
): Mixture {
  const points = sampleIndexes(indexes, SAMPLE_COUNT).map(
    index => cells[index],
  );
  const fitClusters = (clusters: Features[][]) =>
    clusters
      .filter(members => members.length > 0)
      .map(members => fitGaussian(members, points.length));

  let mixture = fitClusters(splitClusters(points, count));
  for (let round = 0; round < ROUND_COUNT; round++) {
    const clusters = new Map(
      mixture.map(gaussian => [gaussian, [] as Features[]]),
    );
    for (const point of points) {
      clusters.get(findBestGaussian(mixture, point))!.push(point);
    }
    mixture = fitClusters([...clusters.values()]);
  }
  return mixture;
}
