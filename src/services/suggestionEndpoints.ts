import type { Page } from '@woolgather/domain/pagination';
import type { Suggestion } from '@woolgather/domain/suggestions/records';
import type { SuggestionQuery } from '@woolgather/domain/suggestions/requests';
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
