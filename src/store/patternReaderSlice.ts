import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Bookmark } from '@woolgather/domain/saved-patterns/bookmark';
import {
  MAX_ROW_COUNT,
  type RowCounter,
} from '@woolgather/domain/saved-patterns/requests';
import { t } from '../i18n';
import { patternRemoved } from './savedPatternsSlice';

interface PatternProgress {
  bookmark?: Bookmark;
  /** Never empty. */
  counters: RowCounter[];
  selectedIndex: number;
}

interface PatternReaderState {
  fontSize: number;
  progressByProjectId: Record<string, PatternProgress | undefined>;
}

type ProgressAction<Fields> = PayloadAction<{ projectId: string } & Fields>;

function createProgress(): PatternProgress {
  return { counters: [{ name: t('Rows'), count: 0 }], selectedIndex: 0 };
}

const INITIAL_PROGRESS = createProgress();
const initialState: PatternReaderState = {
  fontSize: 20,
  progressByProjectId: {},
};

function ensureProgress(
  state: PatternReaderState,
  projectId: string,
): PatternProgress {
  return (state.progressByProjectId[projectId] ??= createProgress());
}

export const patternReaderSlice = createSlice({
  name: 'patternReader',
  initialState,
  reducers: {
    fontSizeChanged(state, { payload }: PayloadAction<number>) {
      state.fontSize = payload;
    },
    bookmarkChanged(
      state,
      { payload }: ProgressAction<{ bookmark?: Bookmark }>,
    ) {
      ensureProgress(state, payload.projectId).bookmark = payload.bookmark;
    },
    counterSelected(state, { payload }: ProgressAction<{ index: number }>) {
      ensureProgress(state, payload.projectId).selectedIndex = payload.index;
    },
    counterStepped(state, { payload }: ProgressAction<{ step: 1 | -1 }>) {
      const { counters, selectedIndex } = ensureProgress(
        state,
        payload.projectId,
      );
      const counter = counters[selectedIndex];
      counter.count = Math.min(
        Math.max(counter.count + payload.step, 0),
        MAX_ROW_COUNT,
      );
    },
    /** An `index` past the last counter adds one. */
    counterSaved(
      state,
      { payload }: ProgressAction<{ index: number; counter: RowCounter }>,
    ) {
      const progress = ensureProgress(state, payload.projectId);
      progress.counters[payload.index] = payload.counter;
      progress.selectedIndex = payload.index;
    },
    counterDeleted(state, { payload }: ProgressAction<{ index: number }>) {
      const progress = ensureProgress(state, payload.projectId);
      if (progress.counters.length > 1) {
        progress.counters.splice(payload.index, 1);
        progress.selectedIndex = 0;
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(patternRemoved, (state, { payload: projectId }) => {
      delete state.progressByProjectId[projectId];
    }),
  selectors: {
    selectFontSize: state => state.fontSize,
    selectProgress: (state, projectId: string) =>
      state.progressByProjectId[projectId] ?? INITIAL_PROGRESS,
  },
});

export const {
  fontSizeChanged,
  bookmarkChanged,
  counterSelected,
  counterStepped,
  counterSaved,
  counterDeleted,
} = patternReaderSlice.actions;

export const { selectFontSize, selectProgress } = patternReaderSlice.selectors;
