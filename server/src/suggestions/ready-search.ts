import { SIMILAR_DELTA_E } from '@woolgather/domain/color/distance';
import { getAverageDeltaE } from '@woolgather/domain/suggestions/rules';
import {
  countSchema,
  numberSchema,
  uuidSchema,
} from '@woolgather/domain/validation/scalars';
import { defineObject, type Infer } from '@woolgather/domain/validation/schema';
import type { SQL } from 'drizzle-orm';
import { buildPage, decodeCursor } from '../core/database/pagination.ts';
import { ConflictError } from '../core/errors.ts';
import { hasAtMostRows, readCandidates, type Candidate } from './candidates.ts';
import {
  listAnchors,
  selectExactNeeds,
  selectFittingNeeds,
  selectNeedsInRing,
  type Anchor,
} from './need-queries.ts';
import { CELL_SIZE } from './project-needs.table.ts';
import { compareIds, Ranking } from './ranking.ts';
import { BATCH_GROWTH_FACTOR, type MatchPage, type Search } from './search.ts';

/** About the distance between neighboring hex colors. */
const MIN_RADIUS = 0.4;

/** The first radius for a stash of one yarn. More yarns share the same volume of color space. */
const SINGLE_ANCHOR_RADIUS = 2.7;

const MIN_RADIUS_FACTOR = 1.25;
const MAX_RADIUS_FACTOR = 2;

/** Cost counts index lookups and candidates. Up to this much, widening further is cheaper than looking for a shortlist. */
const MIN_SHORTLIST_COST = 400;

/** A page reads everything nearer than its cursor, so a very deep one is refused. */
const MAX_COST = 200_000;

const readyMatchSchema = defineObject({
  averageDeltaE: numberSchema.min(0),
  publishedMs: countSchema,
  id: uuidSchema,
});

/** Also serves as the cursor. */
type ReadyMatch = Infer<typeof readyMatchSchema>;

/** Nearest first, then newest first. */
function compareMatches(first: ReadyMatch, second: ReadyMatch): number {
  return (
    first.averageDeltaE - second.averageDeltaE ||
    second.publishedMs - first.publishedMs ||
    compareIds(first, second)
  );
}

/**
 * Finds one page of Ready suggestions without scoring every project.
 *
 * An average is never below its smallest term, so a project whose average ΔE is at most r has a yarn within r of a
 * stash yarn. The search scores the projects that have such a yarn. If a page of them averages at most r, no unread
 * project can belong on that page. Otherwise it widens r, up to the rule's limit.
 */
export class ReadySearch {
  private readonly anchors: Anchor[];
  private readonly after: ReadyMatch | undefined;
  private readonly ranking: Ranking<ReadyMatch>;
  private candidateCount = 0;
  private lookupCount = 0;
  private nextShortlistCost = MIN_SHORTLIST_COST;

  constructor(private readonly search: Search) {
    const { cursor } = search.query;
    this.anchors = listAnchors(search.inventory);
    this.after = cursor ? decodeCursor(cursor, readyMatchSchema) : undefined;
    this.ranking = new Ranking(search, compareMatches, match =>
      this.isAfterCursor(match),
    );
  }

  async findPage(): Promise<MatchPage> {
    const isPastExactColors = Boolean(this.after?.averageDeltaE);
    const isFinal = !isPastExactColors && (await this.readExactColors());
    if (!isFinal) {
      await this.widenRadius();
    }
    return buildPage(
      this.ranking.matches,
      this.search.query.limit,
      ({ averageDeltaE, publishedMs, id }) => ({
        averageDeltaE,
        publishedMs,
        id,
      }),
    );
  }

  private async widenRadius(): Promise<void> {
    let innerRadius: number | undefined;
    let radius = this.getFirstRadius();
    while (innerRadius !== SIMILAR_DELTA_E) {
      radius = Math.min(radius, this.getWorstAverage(), SIMILAR_DELTA_E);
      this.lookupCount +=
        this.anchors.length * Math.round((1 + (2 * radius) / CELL_SIZE) ** 2);
      if (await this.readShortlist()) {
        return;
      }
      this.assertWithinCostLimit(this.lookupCount);
      await this.readNeeds(
        selectNeedsInRing(this.search, this.anchors, innerRadius, radius),
      );
      if (this.getWorstAverage() <= radius) {
        return;
      }
      innerRadius = radius;
      radius = this.getNextRadius(radius);
    }
  }

  // The choice of radii affects only the speed. The result is the same for any growing sequence.
  private getFirstRadius(): number {
    const cursorRadius = (this.after?.averageDeltaE ?? 0) * MIN_RADIUS_FACTOR;
    // A required supply already reaches several times as far as the radius.
    const stashRadius = this.search.inventory.requiredSupply
      ? 0
      : SINGLE_ANCHOR_RADIUS / Math.cbrt(this.anchors.length);
    return Math.max(cursorRadius, stashRadius, MIN_RADIUS);
  }

  /** Estimates the radius that fills the page, since the number of matches grows with its cube. */
  private getNextRadius(radius: number): number {
    const matchCount = this.ranking.matches.filter(
      match => match.averageDeltaE <= radius,
    ).length;
    const factor =
      MIN_RADIUS_FACTOR * Math.cbrt(this.search.query.limit / matchCount);
    return radius * Math.min(factor, MAX_RADIUS_FACTOR);
  }

  /**
   * Thousands of projects can tie at ΔE 0, because members pick the same preset swatches. Reading them newest first,
   * which is their order in the results, lets the search stop at a full page. Returns whether the page is final.
   */
  private async readExactColors(): Promise<boolean> {
    let position: Pick<Candidate, 'id' | 'publishedMs'> | undefined =
      this.after;
    let batchSize = this.search.query.limit;
    do {
      batchSize *= BATCH_GROWTH_FACTOR;
      const countAfterFullBatch = this.candidateCount + batchSize;
      await readCandidates(
        this.search.transaction,
        selectExactNeeds(this.search, this.anchors, position, batchSize),
        candidates => {
          position = candidates.at(-1) ?? position;
          return this.addCandidates(candidates);
        },
      );
      if (this.getWorstAverage() === 0) {
        return true;
      }
      if (this.candidateCount < countAfterFullBatch) {
        return false;
      }
    } while (!(await this.readShortlist()));
    return true;
  }

  /**
   * A stash of scraps, or a narrow filter, rejects nearly every project of a similar color, so the radius would grow
   * very wide. Once scoring every project that passes costs no more than the search itself, this does that instead.
   * Returns whether it did, which makes the page final.
   */
  private async readShortlist(): Promise<boolean> {
    const cost = this.candidateCount + this.lookupCount;
    if (cost < this.nextShortlistCost) {
      return false;
    }
    this.nextShortlistCost = Math.min(cost * BATCH_GROWTH_FACTOR, MAX_COST);
    const shortlist = selectFittingNeeds(this.search);
    const isCheaper = await hasAtMostRows(
      this.search.transaction,
      shortlist,
      Math.min(cost, MAX_COST),
    );
    if (isCheaper) {
      await this.readNeeds(shortlist);
    }
    return isCheaper;
  }

  private readNeeds(needQuery: SQL): Promise<void> {
    return readCandidates(this.search.transaction, needQuery, candidates =>
      this.addCandidates(candidates),
    );
  }

  private addCandidates(candidates: Candidate[]): Promise<void> {
    this.candidateCount += candidates.length;
    this.assertWithinCostLimit(this.candidateCount);
    const matches = candidates.flatMap(({ id, publishedMs, needs }) => {
      const averageDeltaE = getAverageDeltaE(this.search.inventory, needs);
      return averageDeltaE === null ? [] : [{ id, publishedMs, averageDeltaE }];
    });
    return this.ranking.addMatches(
      matches.filter(match => this.isAfterCursor(match)),
    );
  }

  private assertWithinCostLimit(cost: number): void {
    if (this.after && cost > MAX_COST) {
      throw new ConflictError(
        'list_too_deep',
        'That’s as far as this list goes. Use a filter to see other projects',
      );
    }
  }

  private isAfterCursor(match: ReadyMatch): boolean {
    return !this.after || compareMatches(this.after, match) < 0;
  }

  private getWorstAverage(): number {
    return this.ranking.getWorstMatch()?.averageDeltaE ?? Infinity;
  }
}
