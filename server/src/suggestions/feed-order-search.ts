import { matchProject, type Match } from '@woolgather/domain/suggestions/rules';
import type { SQL } from 'drizzle-orm';
import { buildPage } from '../core/database/pagination.ts';
import { decodeFeedCursor, type FeedPosition } from '../feed/feed-order.ts';
import {
  compareIds,
  filterEligibleMatches,
  hasAtMostRows,
  listFeedCandidates,
  readCandidates,
  removeRepeats,
  type Candidate,
} from './candidates.ts';
import { selectCoveredNeeds, selectFittingNeeds } from './need-queries.ts';
import type { MatchPage, Search } from './search.ts';

const BATCH_GROWTH_FACTOR = 4;
const MAX_BATCH_SIZE = 2000;

/** The index takes over once it has at most this many candidates for each project read in feed order. */
const SHORTLIST_FACTOR = 2;

type FeedMatch = Match & FeedPosition;

function comparePositions(first: FeedPosition, second: FeedPosition): number {
  return second.score - first.score || compareIds(first, second);
}

function matchCandidates<Item extends Candidate>(
  { query, inventory }: Search,
  candidates: Item[],
): (Item & Match)[] {
  return candidates.flatMap(candidate => {
    const match = matchProject(query.mode, inventory, candidate.needs);
    return match ? [{ ...candidate, ...match }] : [];
  });
}

async function findInShortlist(
  search: Search,
  shortlist: SQL,
  after: FeedPosition,
  rowCount: number,
): Promise<FeedMatch[]> {
  let best: FeedMatch[] = [];
  await readCandidates(search.transaction, shortlist, async candidates => {
    const eligible = await filterEligibleMatches(
      search,
      matchCandidates(search, candidates),
    );
    best = removeRepeats([...best, ...eligible])
      .filter(match => comparePositions(after, match) < 0)
      .sort(comparePositions)
      .slice(0, rowCount);
  });
  return best;
}

/**
 * Finds one page of One yarn short or Any color. Testing projects in feed order is fast when many match. When few do,
 * the length index has few candidates, and the search switches to testing all of those.
 */
export async function findPageInFeedOrder(search: Search): Promise<MatchPage> {
  const { transaction, inventory, query } = search;
  const shortlist =
    query.mode === 'one_short'
      ? selectCoveredNeeds(inventory)
      : selectFittingNeeds(inventory);
  const rowCount = query.limit + 1;
  const matches: FeedMatch[] = [];
  let position = decodeFeedCursor(query.cursor);
  let batchSize = rowCount;
  let readCount = 0;

  while (matches.length < rowCount) {
    if (
      readCount > 0 &&
      (await hasAtMostRows(
        transaction,
        shortlist,
        readCount * SHORTLIST_FACTOR,
      ))
    ) {
      matches.push(
        ...(await findInShortlist(search, shortlist, position, rowCount)),
      );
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
