import { getHexDeltaE } from '@woolgather/domain/color/distance';
import { listIndexes, type Plane } from './planes.ts';
import type { Segmentation } from './segmentation.ts';

const MIN_DELTA_E = 6;
const MIN_PHOTO_COVERAGE = 0.03;
const CERTAIN_LOG_ODDS = 2;
const CERTAIN_WEIGHT = 0.85;

// Each is a fraction of the knitting's area.
const MAX_UNCERTAIN_AREA = 0.03;
const MAX_MISSED_AREA = 0.03;
const MAX_MIXED_AREA = 0.15;

/** Closer colors would be told apart by light and shade instead. */
export function areColorsDistinct(hexes: string[]): boolean {
  return hexes.every((hex, index) =>
    hexes
      .slice(0, index)
      .every(other => getHexDeltaE(hex, other) >= MIN_DELTA_E),
  );
}

/** Whether the knitting stands clear of its background, with nothing like it left outside. */
export function isOutlineReliable({ mask, logOdds }: Segmentation): boolean {
  const countCells = (
    maskValue: number,
    isCounted: (value: number) => boolean,
  ) =>
    listIndexes(
      logOdds,
      (value, index) => mask[index] === maskValue && isCounted(value),
    ).length;
  const area = countCells(1, () => true);
  const uncertainArea = countCells(
    1,
    value => Math.abs(value) < CERTAIN_LOG_ODDS,
  );
  const missedArea = countCells(0, value => value > CERTAIN_LOG_ODDS);
  return (
    area >= mask.length * MIN_PHOTO_COVERAGE &&
    uncertainArea < area * MAX_UNCERTAIN_AREA &&
    missedArea < area * MAX_MISSED_AREA
  );
}

/** Whether nearly every pixel at `indexes` clearly belongs to one yarn. */
export function areYarnsDistinct(
  colorWeights: Plane[],
  indexes: number[],
): boolean {
  const mixedIndexes = indexes.filter(index =>
    colorWeights.every(plane => plane[index] < CERTAIN_WEIGHT),
  );
  return mixedIndexes.length < indexes.length * MAX_MIXED_AREA;
}
