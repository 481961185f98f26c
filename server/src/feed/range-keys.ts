// An inverted index matches only equal keys. To search it by range, a value is stored under the block of 1, 16, 256 and
// 4,096 consecutive values that contains it, and a range is looked up as the few blocks that make it up.

const BLOCK_SIZES = [4096, 256, 16, 1];

export const MAX_RANGE_VALUE = 0xffff;

function clampValue(value: number): number {
  return Math.min(Math.max(Math.floor(value), 0), MAX_RANGE_VALUE);
}

function getBlockKey(level: number, value: number): number {
  return level * (MAX_RANGE_VALUE + 1) + Math.floor(value / BLOCK_SIZES[level]);
}

/** The keys to store for `value`, which is rounded down and clamped to 0–`MAX_RANGE_VALUE`. */
export function getValueKeys(value: number): number[] {
  return BLOCK_SIZES.map((_size, level) =>
    getBlockKey(level, clampValue(value)),
  );
}

/** The keys to look up for the values from `minimum` to `maximum`, which are rounded and clamped likewise. */
export function getRangeKeys(minimum: number, maximum: number): number[] {
  const keys: number[] = [];
  const end = clampValue(maximum) + 1;
  for (let start = clampValue(minimum); start < end;) {
    const level = BLOCK_SIZES.findIndex(
      size => start % size === 0 && start + size <= end,
    );
    keys.push(getBlockKey(level, start));
    start += BLOCK_SIZES[level];
  }
  return keys;
}

/** Widens each bound by up to a third of itself or of the range, to the edge of a block. A lookup slows with each key. */
export function getRoughRangeKeys(minimum: number, maximum: number): number[] {
  const [start, end] = [minimum, maximum].map(clampValue);
  const [startSize, endSize] = [start, end].map(
    bound =>
      BLOCK_SIZES.find(size => 3 * size <= Math.min(bound, end - start)) ?? 1,
  );
  return getRangeKeys(
    start - (start % startSize),
    end - (end % endSize) + endSize - 1,
  );
}
