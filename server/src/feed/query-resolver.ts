import {
  getTermCondition,
  type KeyCondition,
} from '@woolgather/domain/search/keys';
import { parseQuery, type QueryTerm } from '@woolgather/domain/search/terms';
import { splitWords } from '@woolgather/domain/search/words';
import { sql } from 'drizzle-orm';
import { isContentVisibleOrOwn } from '../blocks/content-visibility.ts';
import type { Executor } from '../core/database/database.ts';
import { formatTsquery } from '../core/database/text-search.ts';
import { projects } from '../projects/projects.table.ts';
import { users } from '../users/users.table.ts';
import { estimateFrequencies } from './key-frequencies.ts';
import { projectSearch } from './project-search.table.ts';
import {
  findDistantVocabularyWord,
  isCorrectable,
  isVocabularyWord,
  listRespellings,
} from './spelling.ts';

/** Respellings are compared by their number of projects, up to this. */
const MAX_COUNTED_PROJECTS = 20;

/** A query with more unknown words than this is no typo. */
const MAX_CORRECTED_WORDS = 2;

/** A term with about this many matches is known without looking them up, which takes time for each. */
const COMMON_TERM_COUNT = 4000;

/** For each condition, counts the viewer's matches up to `maxCount`. MATERIALIZED hides that limit, so the index is used. */
async function countMatches(
  executor: Executor,
  viewerId: string,
  conditions: KeyCondition[],
  maxCount: number,
): Promise<number[]> {
  const { rows } = await executor.execute<{ count: number }>(sql`
    select (
      with candidates as materialized (select project_id from ${projectSearch} where keys @@ query)
      select count(*)::integer from (
        select from candidates
        where (
          select ${isContentVisibleOrOwn(viewerId, projects)} from ${projects}
          join ${users} on ${users.id} = ${projects.ownerId} where ${projects.id} = project_id)
        limit ${maxCount}) as matches
    ) as count
    from unnest(${sql.param(conditions.map(formatTsquery))}::tsquery[]) with ordinality as queries(query, position)
    order by position`);
  return rows.map(row => row.count);
}

async function listUnmatchedTerms(
  executor: Executor,
  viewerId: string,
  terms: QueryTerm[],
): Promise<QueryTerm[]> {
  if (terms.length === 0) {
    return [];
  }
  const frequencies = await estimateFrequencies(
    executor,
    terms.map(getTermCondition),
  );
  const rareTerms = terms.filter(
    (_term, index) => frequencies[index] < COMMON_TERM_COUNT,
  );
  const counts = await countMatches(
    executor,
    viewerId,
    rareTerms.map(getTermCondition),
    1,
  );
  return rareTerms.filter((_term, index) => counts[index] === 0);
}

/** Prefers the vocabulary, then the respelling that most projects have. Returns `word` if there is none. */
async function correctWord(
  executor: Executor,
  viewerId: string,
  word: string,
): Promise<string> {
  const respellings = listRespellings(word);
  const knownWord = respellings.find(isVocabularyWord);
  if (knownWord) {
    return knownWord;
  }
  const counts = await countMatches(
    executor,
    viewerId,
    respellings.map(key => [[{ key }]]),
    MAX_COUNTED_PROJECTS,
  );
  return (
    respellings[counts.indexOf(Math.max(1, ...counts))] ??
    findDistantVocabularyWord(word) ??
    word
  );
}

/** A word that no project has is taken as half typed. Returns the words that match nothing even so. */
async function resolveTerms(
  executor: Executor,
  viewerId: string,
  query: string,
): Promise<{ terms: QueryTerm[]; unknownWords: string[] }> {
  const terms = parseQuery(query);
  const unmatchedTerms = await listUnmatchedTerms(
    executor,
    viewerId,
    terms.filter(term => term.meanings.length === 0),
  );
  return {
    terms: terms.map(term => ({
      ...term,
      isIncomplete: unmatchedTerms.includes(term),
    })),
    unknownWords: unmatchedTerms
      .flatMap(term => term.words)
      .filter(isCorrectable),
  };
}

export async function resolveQuery(
  executor: Executor,
  viewerId: string,
  query: string,
): Promise<{ terms: QueryTerm[]; correctedQuery?: string }> {
  const { terms, unknownWords } = await resolveTerms(executor, viewerId, query);
  const corrections = new Map<string, string>();
  for (const word of unknownWords.slice(0, MAX_CORRECTED_WORDS)) {
    corrections.set(word, await correctWord(executor, viewerId, word));
  }
  const words = splitWords(query);
  const correctedQuery = words
    .map(word => corrections.get(word) ?? word)
    .join(' ');
  return correctedQuery === words.join(' ')
    ? { terms }
    : {
        ...(await resolveTerms(executor, viewerId, correctedQuery)),
        correctedQuery,
      };
}
