import type { Page } from '@woolgather/domain/pagination';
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

export function querySuggestions(
  params: Omit<SuggestionQuery, 'cursor' | 'limit'>,
): Query<Page<Suggestion>> {
  return {
    url: '/stash/suggestions',
    params,
    kind: 'suggestion',
    maxAgeMs: FEED_MAX_AGE_MS,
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
  };
}
