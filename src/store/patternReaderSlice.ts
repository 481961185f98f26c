import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Bookmark } from '@woolgather/domain/saved-patterns/bookmark';
import { patternRemoved } from './savedPatternsSlice';

interface PatternReaderState {
  fontSize: number;
  /** The bookmarks that version 1 kept on the phone. Each stands until the member marks a line of that pattern. */
  progressByProjectId: Record<string, { bookmark?: Bookmark } | undefined>;
}

const initialState: PatternReaderState = {
  fontSize: 20,
  progressByProjectId: {},
};

export const patternReaderSlice = createSlice({
  name: 'patternReader',
  initialState,
  reducers: {
    fontSizeChanged(state, { payload }: PayloadAction<number>) {
      state.fontSize = payload;
    },
    localBookmarkChanged(
      state,
      {
        payload: { projectId, bookmark },
      }: PayloadAction<{ projectId: string; bookmark?: Bookmark }>,
    ) {
      state.progressByProjectId[projectId] = bookmark && { bookmark };
    },
  },
  extraReducers: builder =>
    builder.addCase(patternRemoved, (state, { payload: projectId }) => {
      delete state.progressByProjectId[projectId];
    }),
  selectors: {
    selectFontSize: state => state.fontSize,
    selectLocalBookmark: (state, projectId: string) =>
      state.progressByProjectId[projectId]?.bookmark,
  },
});

export const { fontSizeChanged, localBookmarkChanged } =
  patternReaderSlice.actions;

export const { selectFontSize, selectLocalBookmark } =
  patternReaderSlice.selectors;
