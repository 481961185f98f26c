export interface Size {
  width: number;
  height: number;
}

/** One number for each pixel or cell, row by row. */
export type Plane = Float32Array;

export function createPlane(
  { width, height }: Size,
  getValue: (index: number, x: number, y: number) => number,
): Plane {
  const plane = new Float32Array(width * height);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      plane[index] = getValue(index, x, y);
    }
  }
  return plane;
}

export function listIndexes(
  plane: Plane,
  isIncluded: (value: number, index: number) => boolean,
): number[] {
  const indexes = [];
  for (let index = 0; index < plane.length; index++) {
    if (isIncluded(plane[index], index)) {
      indexes.push(index);
    }
  }
  return indexes;
}

/** At most about `count` of `indexes`, evenly spread. */
export function sampleIndexes(indexes: number[], count: number): number[] {
  const step = Math.ceil(indexes.length / count);
  return indexes.filter((_index, position) => position % step === 0);
}

export function getQuantile(
  values: ArrayLike<number>,
  fraction: number,
): number {
  return Float32Array.from(values).sort()[
    Math.floor((values.length - 1) * fraction)
  ];
}

export function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Averages along each row, and returns the result transposed. */
function blurRows(
  plane: Plane,
  { width, height }: Size,
  radius: number,
): Plane {
  const blurred = new Float32Array(plane.length);
  const sums = new Float64Array(width + 1);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      sums[x + 1] = sums[x] + plane[y * width + x];
    }
    for (let x = 0; x < width; x++) {
      const start = Math.max(x - radius, 0);
      const end = Math.min(x + radius + 1, width);
      blurred[x * height + y] = (sums[end] - sums[start]) / (end - start);
    }
  }
  return blurred;
}

/** The mean of the square of `radius` around each position. */
export function blurPlane(plane: Plane, size: Size, radius: number): Plane {
  const transposedSize = { width: size.height, height: size.width };
  return blurRows(blurRows(plane, size, radius), transposedSize, radius);
}

/** The positions that share a side with `index`. */
export function listNeighbors(
  { width, height }: Size,
  index: number,
): number[] {
  const x = index % width;
  const neighbors = [];
  if (x > 0) {
    neighbors.push(index - 1);
  }
  if (x < width - 1) {
    neighbors.push(index + 1);
  }
  if (index >= width) {
    neighbors.push(index - width);
  }
  if (index < width * (height - 1)) {
    neighbors.push(index + width);
  }
  return neighbors;
}
