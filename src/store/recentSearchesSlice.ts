import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_RECENT_SEARCHES = 8;

export const recentSearchesSlice = createSlice({
  name: 'recentSearches',
  initialState: { queries: [] as string[] },
  reducers: {
    searchRecorded(state, { payload: query }: PayloadAction<string>) {
      const others = state.queries.filter(
        other => other.toLowerCase() !== query.toLowerCase(),
      );
      state.queries = [query, ...others].slice(0, MAX_RECENT_SEARCHES);
    },
    searchesCleared(state) {
      state.queries = [];
    },
  },
  selectors: {
    /** Most recent first. */
    selectRecentSearches: state => state.queries,
  },
});

export const { searchRecorded, searchesCleared } = recentSearchesSlice.actions;
export const { selectRecentSearches } = recentSearchesSlice.selectors;
