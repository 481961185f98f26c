import { SIMILAR_DELTA_E } from '@woolgather/domain/color/distance';
import { hasAdvancedFilters } from '@woolgather/domain/projects/filters';
import { getAverageDeltaE } from '@woolgather/domain/suggestions/rules';
import {
  countSchema,
  numberSchema,
  uuidSchema,
} from '@woolgather/domain/validation/scalars';
import { defineObject, type Infer } from '@woolgather/domain/validation/schema';
import type { SQL } from 'drizzle-orm';
import { buildPage, decodeCursor } from '../core/database/pagination.ts';
import { decodeFeedCursor } from '../feed/feed-order.ts';
import {
  compareIds,
  filterEligibleMatches,
  hasAtMostRows,
  listFeedCandidates,
  readCandidates,
  removeRepeats,
  type Candidate,
} from './candidates.ts';
import {
  listAnchors,
  selectExactNeeds,
  selectFittingNeeds,
  selectNeedsInRing,
  type Anchor,
} from './need-queries.ts';
import { CELL_SIZE } from './project-needs.table.ts';
import type { MatchPage, Search } from './search.ts';

const FIRST_RADIUS_STEP = 0.25;
const BATCH_GROWTH_FACTOR = 4;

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
  /** One more than a page, which shows whether another page follows. */
  private readonly rowCount: number;
  /** The best `rowCount` eligible matches read so far, in order. */
  private best: ReadyMatch[] = [];
  private candidateCount = 0;
  private lookupCount = 0;

  constructor(private readonly search: Search) {
    const { cursor, limit } = search.query;
    this.anchors = listAnchors(search.inventory);
    this.after = cursor ? decodeCursor(cursor, readyMatchSchema) : undefined;
    this.rowCount = limit + 1;
  }

  async findPage(): Promise<MatchPage> {
    const startRadius = this.after?.averageDeltaE ?? 0;
    const isFinished = startRadius === 0 && (await this.readExactColors());
    if (!isFinished) {
      await this.widenRadius(startRadius);
    }
    return buildPage(
      this.best,
      this.search.query.limit,
      ({ averageDeltaE, publishedMs, id }) => ({
        averageDeltaE,
        publishedMs,
        id,
      }),
    );
  }

  /**
   * Thousands of projects can tie at ΔE 0, because members pick the same preset swatches. Reading them newest first,
   * which is their order in the results, lets the search stop at a full page. Returns whether the page is final.
   */
  private async readExactColors(): Promise<boolean> {
    const { transaction, inventory } = this.search;
    let position: Pick<Candidate, 'id' | 'publishedMs'> | undefined =
      this.after;
    for (
      let batchSize = 2 * this.rowCount;
      ;
      batchSize *= BATCH_GROWTH_FACTOR
    ) {
      const expectedCount = this.candidateCount + batchSize;
      await readCandidates(
        transaction,
        selectExactNeeds(inventory, this.anchors, position, batchSize),
        candidates => {
          position = candidates.at(-1) ?? position;
          return this.addCandidates(candidates);
        },
      );
      if (await this.finishPage(0)) {
        return true;
      }
      if (this.candidateCount < expectedCount) {
        return false;
      }
    }
  }

  private async widenRadius(startRadius: number): Promise<void> {
    let innerRadius: number | undefined;
    for (
      let step = FIRST_RADIUS_STEP;
      innerRadius !== SIMILAR_DELTA_E;
      step *= 2
    ) {
      const radius = Math.min(
        startRadius + step,
        this.getWorstMatch()?.averageDeltaE ?? Infinity,
        SIMILAR_DELTA_E,
      );
      await this.readNeeds(
        selectNeedsInRing(
          this.search.inventory,
          this.anchors,
          innerRadius,
          radius,
        ),
      );
      this.lookupCount +=
        this.anchors.length * Math.round((1 + (2 * radius) / CELL_SIZE) ** 2);
      if (await this.finishPage(radius)) {
        return;
      }
      innerRadius = radius;
    }
  }

  /** Returns whether the page is final, given that no unread project averages less than `radius`. */
  private async finishPage(radius: number): Promise<boolean> {
    const worstMatch = this.getWorstMatch();
    return (
      (worstMatch !== undefined && worstMatch.averageDeltaE <= radius) ||
      this.readShortlist()
    );
  }

  /**
   * A stash of scraps, or a narrow filter, rejects nearly every project of a similar color, so the radius would grow
   * very wide. Once scoring every project that passes costs no more than the search has so far, this does that instead.
   * Returns whether it did.
   */
  private async readShortlist(): Promise<boolean> {
    const { transaction, inventory, query } = this.search;
    const fittingNeeds = selectFittingNeeds(inventory);
    if (
      await hasAtMostRows(
        transaction,
        fittingNeeds,
        this.candidateCount + this.lookupCount,
      )
    ) {
      await this.readNeeds(fittingNeeds);
      return true;
    }
    if (!hasAdvancedFilters(query) || this.getWorstMatch()) {
      return false;
    }
    const maxCount = this.candidateCount;
    const filtered = await listFeedCandidates(
      this.search,
      decodeFeedCursor(undefined),
      maxCount + 1,
    );
    if (filtered.length > maxCount) {
      return false;
    }
    await this.addCandidates(filtered);
    return true;
  }

  private readNeeds(needQuery: SQL): Promise<void> {
    return readCandidates(this.search.transaction, needQuery, candidates =>
      this.addCandidates(candidates),
    );
  }

  /** Scores `candidates`, and asks the database about only as many of the best as it takes to fill the page. */
  private async addCandidates(candidates: Candidate[]): Promise<void> {
    this.candidateCount += candidates.length;
    let contenders = removeRepeats(candidates)
      .flatMap(({ id, publishedMs, needs }) => {
        const averageDeltaE = getAverageDeltaE(this.search.inventory, needs);
        return averageDeltaE === null
          ? []
          : [{ id, publishedMs, averageDeltaE }];
      })
      .filter(match => this.improvesPage(match))
      .sort(compareMatches);
    for (
      let batchSize = this.rowCount;
      contenders.length > 0;
      batchSize *= BATCH_GROWTH_FACTOR
    ) {
      const eligible = await filterEligibleMatches(
        this.search,
        contenders.slice(0, batchSize),
      );
      this.best = removeRepeats([...this.best, ...eligible])
        .sort(compareMatches)
        .slice(0, this.rowCount);
      contenders = contenders
        .slice(batchSize)
        .filter(match => this.improvesPage(match));
    }
  }

  private improvesPage(match: ReadyMatch): boolean {
    const worstMatch = this.getWorstMatch();
    return (
      (!this.after || compareMatches(this.after, match) < 0) &&
      (!worstMatch || compareMatches(match, worstMatch) < 0)
    );
  }

  /** Undefined until `best` is full. */
  private getWorstMatch(): ReadyMatch | undefined {
    return this.best.at(this.rowCount - 1);
  }
}
