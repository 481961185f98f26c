import {
  hasWordPrefix,
  type KeyCondition,
} from '@woolgather/domain/search/keys';
import { sql } from 'drizzle-orm';
import type { Executor } from '../core/database/database.ts';
import { matchesKeys } from '../core/database/text-search.ts';
import { projectSearch } from './project-search.table.ts';
import { isInSample, SAMPLE_INTERVALS } from './search-rows.ts';

const [SAMPLE_INTERVAL] = SAMPLE_INTERVALS;

/** PostgreSQL collects all matches of a prefix before it intersects them, which is slow from about this many. */
const MAX_PREFIX_MATCHES = 20_000;

export interface IndexLookup {
  /** Looked up in the index, in this order. */
  conditions: KeyCondition[];
  /** Tested on each project that is found. */
  testedConditions?: KeyCondition[];
}

/** Roughly how many projects meet each condition, judged by the smallest sample. */
export async function estimateFrequencies(
  executor: Executor,
  conditions: KeyCondition[],
): Promise<number[]> {
  const counts = conditions.map(
    condition =>
      sql`count(*) filter (where ${matchesKeys(projectSearch.keys, condition)})`,
  );
  const [row] = await executor
    .select({
      counts: sql<
        number[]
      >`to_json(array[${sql.join(counts, sql`, `)}]::integer[])`,
    })
    .from(projectSearch)
    .where(matchesKeys(projectSearch.keys, isInSample(SAMPLE_INTERVAL)[0]));
  return row.counts.map(count => count * SAMPLE_INTERVAL);
}

/** Puts the rarest condition first, since PostgreSQL reads a condition's keys only where the earlier ones agree. */
export async function planLookup(
  executor: Executor,
  conditions: KeyCondition[],
): Promise<IndexLookup> {
  if (conditions.length < 2) {
    return { conditions };
  }
  const frequencies = await estimateFrequencies(executor, conditions);
  const getFrequency = (condition: KeyCondition) =>
    frequencies[conditions.indexOf(condition)];
  const sortedConditions = conditions.toSorted(
    (first, second) => getFrequency(first) - getFrequency(second),
  );
  const testedConditions = sortedConditions
    .slice(1)
    .filter(
      condition =>
        getFrequency(condition) > MAX_PREFIX_MATCHES &&
        hasWordPrefix(condition),
    );
  return {
    conditions: sortedConditions.filter(
      condition => !testedConditions.includes(condition),
    ),
    testedConditions,
  };
}
