import { FILTER_GROUPS } from '@woolgather/domain/projects/filter-names';
import type { Relaxation } from '@woolgather/domain/search/records';
import { formatTerms } from '@woolgather/domain/search/terms';
import type { Executor } from '../core/database/database.ts';
import type { ResolvedFilters } from './filter-definitions.ts';
import { createFirstSearch, findSummaries } from './filtered-feed.ts';

const MAX_RELAXATIONS = 3;

/** Each candidate costs a search. */
const MAX_CANDIDATES = 12;

type Candidate = [Relaxation, Partial<ResolvedFilters>];

function listCandidates(filters: ResolvedFilters): Candidate[] {
  const { terms = [] } = filters;
  const wordCandidates = terms.map((term): Candidate => {
    const others = terms.filter(other => other !== term);
    return [
      { filter: 'q', word: formatTerms([term]), q: formatTerms(others) },
      { terms: others.length > 0 ? others : undefined },
    ];
  });
  const filterCandidates = Object.entries(FILTER_GROUPS)
    .filter(([, names]) => names.some(name => filters[name] !== undefined))
    .map(([filter, names]): Candidate => [
      { filter: filter as Relaxation['filter'] },
      Object.fromEntries(names.map(name => [name, undefined])),
    ]);
  return [...wordCandidates, ...filterCandidates].slice(0, MAX_CANDIDATES);
}

/** The words and filters without any one of which a search has results. */
export async function findRelaxations(
  executor: Executor,
  viewerId: string,
  filters: ResolvedFilters,
): Promise<Relaxation[]> {
  const relaxations: Relaxation[] = [];
  for (const [relaxation, changes] of listCandidates(filters)) {
    const search = createFirstSearch(viewerId, { ...filters, ...changes }, 1);
    if ((await findSummaries(executor, search)).length > 0) {
      relaxations.push(relaxation);
    }
    if (relaxations.length === MAX_RELAXATIONS) {
      break;
    }
  }
  return relaxations;
}
