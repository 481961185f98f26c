import type { Page } from '@woolgather/domain/pagination';
import { hasFilters } from '@woolgather/domain/projects/filter-names';
import type {
  BestSuggestions,
  Suggestion,
} from '@woolgather/domain/suggestions/records';
import type {
  BestSuggestionsQuery,
  SuggestionQuery,
} from '@woolgather/domain/suggestions/requests';
import type { Query } from './cache/query';
import { FEED_MAX_AGE_MS } from './projectEndpoints';

function isUnfiltered(params: BestSuggestionsQuery): boolean {
  return !params.yarnId && !hasFilters(params);
}

export function querySuggestions(
  params: Omit<SuggestionQuery, 'cursor' | 'limit'>,
): Query<Page<Suggestion>> {
  return {
    url: '/stash/suggestions',
    params,
    kind: 'suggestion',
    maxAgeMs: FEED_MAX_AGE_MS,
    isSaved: isUnfiltered(params),
  };
}

export function queryBestSuggestions(
  params: BestSuggestionsQuery,
): Query<BestSuggestions> {
  return {
    url: '/stash/suggestions/best',
    params,
    kind: 'suggestion',
    maxAgeMs: FEED_MAX_AGE_MS,
    isSaved: isUnfiltered(params),
  };
}
