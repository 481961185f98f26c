/** A repeatable pseudorandom number in [0, 1) for a pair of numbers. */
export function getNoise(x: number, y: number): number {
  const value = Math.sin(x * 12.9898 + y * 78.233) * 43758.5453;
  return value - Math.floor(value);
}

// The prime length keeps the repeats from lining up.
const GRAIN = Float32Array.from(
  { length: 10_007 },
  (_, index) => 0.96 + 0.08 * getNoise(index, 0),
);

/** A brightness near 1, which stands for loose fibers and uneven dye. */
export function getGrain(index: number): number {
  return GRAIN[index % GRAIN.length];
}

/** The remainder of `value / period`, never negative. */
export function wrapValue(value: number, period: number): number {
  return value - Math.floor(value / period) * period;
}

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
