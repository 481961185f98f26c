import { SIMILAR_DELTA_E } from '@woolgather/domain/color/distance';
import {
  numberSchema,
  uuidSchema,
} from '@woolgather/domain/validation/scalars';
import { defineObject, type Infer } from '@woolgather/domain/validation/schema';
import { decodeCursor } from '../core/database/pagination.ts';
import { estimateCellCount, type Candidates } from './index/color-index.ts';
import { createReadyPrefilter } from './prefilters.ts';
import {
  compareIds,
  findRequiredCandidates,
  listProjects,
  matchProjects,
  type MatchFinder,
  type Search,
} from './search.ts';

/** The first radius for a stash of one yarn. More yarns share the same volume of color space. */
const SINGLE_SUPPLY_RADIUS = 3;

// Past either limit, scanning all projects costs less than the color index.
const MAX_CANDIDATE_COUNT = 40_000;
const MAX_CELL_COUNT = 400_000;

/** How many of the newest blocks show how narrow the filters are. */
const SAMPLE_BLOCK_COUNT = 2;
const NARROW_FILTER_SHARE = 0.05;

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

/**
 * Lists Ready matches without scoring every project.
 *
 * An average is never below its smallest term, so a project whose average ΔE is at most r has a yarn within r of a
 * stash yarn. If enough of those projects average at most r, no other can come before them. Otherwise r grows.
 */
export class ReadyFinder implements MatchFinder<ReadyPosition> {
  constructor(private readonly search: Search) {}

  async findMatches(
    after: ReadyPosition,
    count: number,
  ): Promise<ReadyPosition[]> {
    const { colorIndex, stash, inventory, slicer } = this.search;
    const { supplies } = stash;
    if (inventory.requiredSupply) {
      const candidates = await findRequiredCandidates(this.search);
      return this.rankProjects(candidates, after, count, SIMILAR_DELTA_E);
    }
    let radius =
      after.averageDeltaE + SINGLE_SUPPLY_RADIUS / Math.cbrt(supplies.length);
    const hasNarrowFilters = this.hasNarrowFilters();
    while (
      !hasNarrowFilters &&
      radius < SIMILAR_DELTA_E &&
      supplies.length * estimateCellCount(radius) <= MAX_CELL_COUNT
    ) {
      const candidates = await colorIndex.findCandidates(
        supplies,
        radius,
        MAX_CANDIDATE_COUNT,
        slicer,
      );
      if (!candidates) {
        break;
      }
      const matches = await this.rankProjects(candidates, after, count, radius);
      if (matches[count - 1]?.averageDeltaE <= radius) {
        return matches;
      }
      radius += radius - after.averageDeltaE;
    }
    return this.rankProjects(null, after, count, SIMILAR_DELTA_E);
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

  private hasNarrowFilters(): boolean {
    return this.search.blocks
      .slice(0, SAMPLE_BLOCK_COUNT)
      .every(
        block =>
          listProjects(this.search, null, block).length <=
          block.projectCount * NARROW_FILTER_SHARE,
      );
  }

  /** The `count` best matches, of which those that average at most `maxAverage` are complete. */
  private async rankProjects(
    candidates: Candidates | null,
    after: ReadyPosition,
    count: number,
    maxAverage: number,
  ): Promise<ReadyPosition[]> {
    const { search } = this;
    const range = {
      // The prefilter averages the nearest supplies, and a required supply can only raise that.
      minimum: search.inventory.requiredSupply ? 0 : after.averageDeltaE,
      maximum: maxAverage,
    };
    const prefilter = createReadyPrefilter(search, range);
    let best: ReadyPosition[] = [];
    for (const block of search.blocks) {
      const indexes = listProjects(this.search, candidates, block);
      const matches = matchProjects(search, prefilter, block, indexes);
      if (matches.length > 0) {
        best = [...best, ...(matches as ReadyPosition[])]
          .filter(match => comparePositions(after, match) < 0)
          .sort(comparePositions)
          .slice(0, count);
        range.maximum = best[count - 1]?.averageDeltaE ?? maxAverage;
      }
      // Thousands of projects use the same preset swatches, and an older one loses the tie.
      if (range.maximum === 0) {
        break;
      }
      if (search.slicer.isSliceOver()) {
        await search.slicer.waitForNextSlice();
      }
    }
    return best;
  }
}
