import { getDeltaE, SIMILAR_DELTA_E } from '@woolgather/domain/color/distance';
import { ColorTree } from '@woolgather/domain/suggestions/color-tree';
import { listSupplies } from '@woolgather/domain/suggestions/supplies';
import { YARN_WEIGHTS } from '@woolgather/domain/yarn/weights';
import { readRoundedNeed, ROUNDING_MARGIN, type Block } from './index/block.ts';
import type { Prefilter, Search } from './search.ts';

// Each test may run for every project, on the needs from `start` up to `end`. It rules out nearly all that the rules in
// `domain` would, and none that they accept.

const MAX_COVERING_DELTA_E = SIMILAR_DELTA_E + ROUNDING_MARGIN;
const SURELY_COVERING_DELTA_E = SIMILAR_DELTA_E - ROUNDING_MARGIN;

/** Tests that the required supply, if there is one, fits a need within `maxDeltaE`. Infinity ignores color. */
function createRequiredSupplyTest({
  inventory: { requiredSupply },
}: Search): (
  block: Block,
  start: number,
  end: number,
  maxDeltaE: number,
) => boolean {
  if (!requiredSupply) {
    return () => true;
  }
  const { yarn, centiyards, lab } = requiredSupply;
  const weightIndex = YARN_WEIGHTS.indexOf(yarn.weight);
  return (block, start, end, maxDeltaE) => {
    for (let index = start; index < end; index++) {
      if (
        block.weights[index] === weightIndex &&
        block.centiyards[index] <= centiyards &&
        (lab ? getDeltaE(lab, readRoundedNeed(block, index).lab) : Infinity) <=
          maxDeltaE
      ) {
        return true;
      }
    }
    return false;
  };
}

/** Both lists are in the order of `YARN_WEIGHTS`, which a block's `weights` index. */
function listByWeight({ inventory }: Search): {
  trees: ColorTree[];
  maxLengths: Float64Array;
} {
  return {
    trees: YARN_WEIGHTS.map(
      weight => inventory.colorTreesByWeight.get(weight) ?? new ColorTree(),
    ),
    maxLengths: Float64Array.from(
      YARN_WEIGHTS,
      weight => listSupplies(inventory, weight)[0]?.centiyards ?? 0,
    ),
  };
}

function isWithinLengths(
  maxLengths: Float64Array,
  { centiyards, weights }: Block,
  start: number,
  end: number,
): boolean {
  for (let index = start; index < end; index++) {
    if (centiyards[index] > maxLengths[weights[index]]) {
      return false;
    }
  }
  return true;
}

/** The averages that can still reach the page. The search lowers `maximum` as it goes. */
export interface AverageRange {
  minimum: number;
  maximum: number;
}

export function createReadyPrefilter(
  search: Search,
  range: AverageRange,
): Prefilter {
  const { trees, maxLengths } = listByWeight(search);
  const usesRequiredSupply = createRequiredSupplyTest(search);
  return (block, start, end) => {
    const maxTotal = (range.maximum + ROUNDING_MARGIN) * (end - start);
    const maxDeltaE = Math.min(maxTotal, MAX_COVERING_DELTA_E);
    if (
      !isWithinLengths(maxLengths, block, start, end) ||
      !usesRequiredSupply(block, start, end, maxDeltaE)
    ) {
      return false;
    }
    let total = 0;
    for (let index = start; index < end && total <= maxTotal; index++) {
      total += trees[block.weights[index]].findNearestDeltaE(
        readRoundedNeed(block, index),
        Math.min(maxTotal - total, maxDeltaE),
      );
    }
    const minTotal = (range.minimum - ROUNDING_MARGIN) * (end - start);
    return total >= minTotal && total <= maxTotal;
  };
}

export function createOneShortPrefilter(search: Search): Prefilter {
  const { trees, maxLengths } = listByWeight(search);
  const usesRequiredSupply = createRequiredSupplyTest(search);
  const findCoveringDeltaE = (block: Block, index: number) =>
    block.centiyards[index] > maxLengths[block.weights[index]]
      ? Infinity
      : trees[block.weights[index]].findNearestDeltaE(
          readRoundedNeed(block, index),
          MAX_COVERING_DELTA_E,
          SURELY_COVERING_DELTA_E,
        );
  return (block, start, end) => {
    if (
      end - start < 2 ||
      !usesRequiredSupply(block, start, end, MAX_COVERING_DELTA_E)
    ) {
      return false;
    }
    let uncoveredCount = 0;
    let mayLackYarn = false;
    for (let index = start; index < end && uncoveredCount <= 1; index++) {
      const deltaE = findCoveringDeltaE(block, index);
      uncoveredCount += Number(deltaE === Infinity);
      mayLackYarn ||= deltaE > SURELY_COVERING_DELTA_E;
    }
    return mayLackYarn && uncoveredCount <= 1;
  };
}

export function createAnyColorPrefilter(search: Search): Prefilter {
  const { maxLengths } = listByWeight(search);
  const usesRequiredSupply = createRequiredSupplyTest(search);
  return (block, start, end) =>
    isWithinLengths(maxLengths, block, start, end) &&
    usesRequiredSupply(block, start, end, Infinity);
}
