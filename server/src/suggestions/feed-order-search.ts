import { MAX_CURATED_BONUS_MS } from '@woolgather/domain/projects/curated-score';
import { matchProject, type Match } from '@woolgather/domain/suggestions/rules';
import type { SQL } from 'drizzle-orm';
import { buildPage } from '../core/database/pagination.ts';
import { decodeFeedCursor, type FeedPosition } from '../feed/feed-order.ts';
import {
  hasAtMostRows,
  listFeedCandidates,
  readCandidates,
  type FeedCandidate,
} from './candidates.ts';
import { selectCoveredNeeds, selectFittingNeeds } from './need-queries.ts';
import { compareIds, Ranking } from './ranking.ts';
import {
  BATCH_GROWTH_FACTOR,
  MAX_BATCH_SIZE,
  type MatchPage,
  type Search,
} from './search.ts';

/** The index takes over once it has at most this many candidates for each project read in feed order. */
const SHORTLIST_FACTOR = 5;

type FeedMatch = Match & FeedPosition;

function comparePositions(first: FeedPosition, second: FeedPosition): number {
  return second.score - first.score || compareIds(first, second);
}

function matchCandidates(
  { query, inventory }: Search,
  candidates: FeedCandidate[],
): FeedMatch[] {
  return candidates.flatMap(({ id, score, needs }) => {
    const match = matchProject(query.mode, inventory, needs);
    return match ? [{ id, score, averageDeltaE: match.averageDeltaE }] : [];
  });
}

/** The index holds no scores, since likes change them. A score lies between the publishing time and that plus the largest bonus. */
async function findInShortlist(
  search: Search,
  shortlist: SQL,
  after: FeedPosition,
): Promise<FeedMatch[]> {
  const ranking = new Ranking<FeedMatch>(
    search,
    comparePositions,
    match => comparePositions(after, match) < 0,
  );
  await readCandidates(search.transaction, shortlist, candidates => {
    const withHighestScores = candidates
      .filter(({ publishedMs }) => publishedMs <= after.score)
      .map(({ id, publishedMs, needs }) => ({
        id,
        publishedMs,
        needs,
        score: publishedMs + MAX_CURATED_BONUS_MS,
      }));
    return ranking.addMatches(matchCandidates(search, withHighestScores));
  });
  return ranking.matches;
}

/**
 * Finds one page of One yarn short or Any color. Testing projects in feed order is fast when many match. When few do,
 * the length index has few candidates, and the search switches to testing all of those.
 */
export async function findPageInFeedOrder(search: Search): Promise<MatchPage> {
  const { transaction, query } = search;
  const shortlist =
    query.mode === 'one_short'
      ? selectCoveredNeeds(search)
      : selectFittingNeeds(search);
  const rowCount = query.limit + 1;
  const matches: FeedMatch[] = [];
  let position = decodeFeedCursor(query.cursor);
  let batchSize = rowCount;
  let readCount = 0;

  while (matches.length < rowCount) {
    const areMatchesRare =
      readCount > 0 && matches.length * BATCH_GROWTH_FACTOR < rowCount;
    if (
      areMatchesRare &&
      (await hasAtMostRows(
        transaction,
        shortlist,
        readCount * SHORTLIST_FACTOR,
      ))
    ) {
      matches.push(...(await findInShortlist(search, shortlist, position)));
      break;
    }
    batchSize = Math.min(batchSize * BATCH_GROWTH_FACTOR, MAX_BATCH_SIZE);
    const candidates = await listFeedCandidates(search, position, batchSize);
    matches.push(...matchCandidates(search, candidates));
    if (candidates.length < batchSize) {
      break;
    }
    position = candidates[batchSize - 1];
    readCount += batchSize;
  }
  return buildPage(matches, query.limit, ({ score, id }) => ({ score, id }));
}
