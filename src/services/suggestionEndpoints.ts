import type { Page } from '@woolgather/domain/pagination';
import type { Suggestion } from '@woolgather/domain/suggestions/records';
import type { SuggestionQuery } from '@woolgather/domain/suggestions/requests';
import { baseApi } from './baseApi';
import { createPagedQuery, type Cursor } from './pagination';

type SuggestionListQuery = Omit<SuggestionQuery, 'cursor' | 'limit'>;

const suggestionEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    listSuggestions: build.infiniteQuery<
      Page<Suggestion>,
      SuggestionListQuery,
      Cursor
    >({
      ...createPagedQuery((params: SuggestionListQuery) => ({
        url: '/stash/suggestions',
        params,
      })),
      providesTags: ['Suggestions', 'MemberContent'],
    }),
  }),
});

export const { useListSuggestionsInfiniteQuery } = suggestionEndpoints;
