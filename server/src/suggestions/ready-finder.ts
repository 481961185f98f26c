import { SIMILAR_DELTA_E } from '@woolgather/domain/color/distance';
import {
  numberSchema,
  uuidSchema,
} from '@woolgather/domain/validation/scalars';
import { defineObject, type Infer } from '@woolgather/domain/validation/schema';
import { decodeCursor } from '../core/database/pagination.ts';
import { createReadyPrefilter } from './prefilters.ts';
import {
  compareIds,
  scanBlock,
  type MatchFinder,
  type Search,
} from './search.ts';

const readyPositionSchema = defineObject({
  averageDeltaE: numberSchema.min(0),
  publishedMs: numberSchema,
  id: uuidSchema,
});
type ReadyPosition = Infer<typeof readyPositionSchema>;

const START_POSITION: ReadyPosition = {
  averageDeltaE: 0,
  publishedMs: Infinity,
  id: '',
};

/** Nearest first, then newest first. */
function comparePositions(first: ReadyPosition, second: ReadyPosition): number {
  return (
    first.averageDeltaE - second.averageDeltaE ||
    second.publishedMs - first.publishedMs ||
    compareIds(first, second)
  );
}

/** Scans every project and keeps the best so far. The worst of those soon rules out nearly all others at a glance. */
export class ReadyFinder implements MatchFinder<ReadyPosition> {
  constructor(private readonly search: Search) {}

  async findMatches(
    after: ReadyPosition,
    count: number,
  ): Promise<ReadyPosition[]> {
    const { blocks, inventory, slicer } = this.search;
    const range = {
      // The prefilter averages the nearest supplies, and a required supply can only raise that.
      minimum: inventory.requiredSupply ? 0 : after.averageDeltaE,
      maximum: SIMILAR_DELTA_E,
    };
    const prefilter = await createReadyPrefilter(this.search, range);
    let best: ReadyPosition[] = [];
    for (const block of blocks) {
      const matches = scanBlock(this.search, block, prefilter);
      if (matches.length > 0) {
        best = [...best, ...(matches as ReadyPosition[])]
          .filter(match => comparePositions(after, match) < 0)
          .sort(comparePositions)
          .slice(0, count);
        range.maximum = best[count - 1]?.averageDeltaE ?? SIMILAR_DELTA_E;
      }
      // Thousands of projects use the same preset swatches, and an older one loses the tie.
      if (range.maximum === 0) {
        break;
      }
      if (slicer.isSliceOver()) {
        await slicer.waitForNextSlice();
      }
    }
    return best;
  }

  decodePosition(cursor: string | undefined): ReadyPosition {
    return cursor ? decodeCursor(cursor, readyPositionSchema) : START_POSITION;
  }

  getPosition({
    averageDeltaE,
    publishedMs,
    id,
  }: ReadyPosition): ReadyPosition {
    return { averageDeltaE, publishedMs, id };
  }
}
