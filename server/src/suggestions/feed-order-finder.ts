import { MAX_CURATED_BONUS_MS } from '@woolgather/domain/projects/curated-score';
import { and, sql } from 'drizzle-orm';
import { isPublished } from '../blocks/content-visibility.ts';
import {
  decodeFeedCursor,
  FEED_ORDERS,
  getOrderTerms,
  isAfterPosition,
  type FeedPosition,
} from '../feed/feed-order.ts';
import { projects } from '../projects/projects.table.ts';
import { PUBLISHED_MS } from './index/block-loader.ts';
import { findBlock, findProjectIndex } from './index/block.ts';
import { passesFilters } from './index/filter-columns.ts';
import {
  createAnyColorPrefilter,
  createOneShortPrefilter,
} from './prefilters.ts';
import {
  compareIds,
  findRequiredCandidates,
  getEntryKey,
  listProjects,
  matchProjects,
  type MatchFinder,
  type Prefilter,
  type ProjectMatch,
  type Search,
} from './search.ts';

/** How many projects are tested in feed order, for each match needed, before the scan by time takes over. */
const FEED_ROWS_PER_MATCH = 10;

const POSITION_COLUMNS = {
  id: projects.id,
  score: projects.curatedScore,
  publishedMs: PUBLISHED_MS,
};

type FeedMatch = ProjectMatch & FeedPosition;

function comparePositions(first: FeedPosition, second: FeedPosition): number {
  return second.score - first.score || compareIds(first, second);
}

/**
 * Lists matches in the order of the curated feed. The index holds no scores, since likes change them. So common matches
 * are found by reading the feed, and rare ones by scanning the index and looking up their scores.
 */
export class FeedOrderFinder implements MatchFinder<FeedPosition> {
  private readonly prefilter: Prefilter;

  constructor(
    private readonly search: Search,
    private readonly mode: 'one_short' | 'any_color',
  ) {
    this.prefilter =
      mode === 'one_short'
        ? createOneShortPrefilter(search)
        : createAnyColorPrefilter(search);
  }

  async findMatches(after: FeedPosition, count: number): Promise<FeedMatch[]> {
    const { database, blocks, filterTests, slicer } = this.search;
    const rowCount = count * FEED_ROWS_PER_MATCH;
    const rows = await database
      .select(POSITION_COLUMNS)
      .from(projects)
      .where(
        and(isPublished(projects), isAfterPosition(FEED_ORDERS.curated, after)),
      )
      .orderBy(...getOrderTerms(FEED_ORDERS.curated))
      .limit(rowCount);
    const matches: FeedMatch[] = [];
    for (const { id, score, publishedMs } of rows) {
      const block = findBlock(blocks, publishedMs);
      const index = findProjectIndex(block, id);
      const [match] =
        index !== undefined &&
        passesFilters(filterTests, block.filterColumns, index)
          ? matchProjects(this.search, this.prefilter, block, [index])
          : [];
      if (match && matches.push({ ...match, score }) === count) {
        return matches;
      }
      if (slicer.isSliceOver()) {
        await slicer.waitForNextSlice();
      }
    }
    if (rows.length < rowCount) {
      return matches;
    }
    return matches.concat(
      await this.findRareMatches(rows[rowCount - 1], count - matches.length),
    );
  }

  decodePosition(cursor: string | undefined): FeedPosition {
    return decodeFeedCursor(cursor);
  }

  getPosition({ score, id }: FeedPosition): FeedPosition {
    return { score, id };
  }

  private async findRareMatches(
    after: FeedPosition,
    count: number,
  ): Promise<FeedMatch[]> {
    const matches = await this.scanByTime(after.score, count);
    const rows = await this.search.database
      .select(POSITION_COLUMNS)
      .from(projects)
      .where(
        sql`${projects.id} = any(${sql.param(matches.map(match => match.id))})`,
      );
    const scores = new Map(rows.map(row => [getEntryKey(row), row.score]));
    return matches
      .map(match => ({
        ...match,
        score: scores.get(getEntryKey(match)) ?? match.publishedMs,
      }))
      .filter(match => comparePositions(after, match) < 0)
      .sort(comparePositions)
      .slice(0, count);
  }

  /**
   * Returns at least the `count` best matches that score below `maxScore`. A score lies between the publishing time and
   * that plus the largest bonus.
   */
  private async scanByTime(
    maxScore: number,
    count: number,
  ): Promise<ProjectMatch[]> {
    const { blocks, slicer } = this.search;
    const candidates =
      this.mode === 'one_short'
        ? await findRequiredCandidates(this.search)
        : null;
    const matches: ProjectMatch[] = [];
    let surelyBelowCount = 0;
    let earliestMs = -Infinity;
    for (const block of blocks.filter(({ startMs }) => startMs <= maxScore)) {
      if (block.endMs <= earliestMs) {
        break;
      }
      const indexes = listProjects(this.search, candidates, block);
      for (const match of matchProjects(
        this.search,
        this.prefilter,
        block,
        indexes,
      )) {
        matches.push(match);
        if (match.publishedMs + MAX_CURATED_BONUS_MS < maxScore) {
          surelyBelowCount += 1;
        }
      }
      if (surelyBelowCount >= count) {
        earliestMs = Math.max(earliestMs, block.startMs - MAX_CURATED_BONUS_MS);
      }
      if (slicer.isSliceOver()) {
        await slicer.waitForNextSlice();
      }
    }
    return matches;
  }
}
