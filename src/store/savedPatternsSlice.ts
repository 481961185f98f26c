import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

interface PatternCopy {
  directory: string;
  revision: string;
  byteCount: number;
}

export interface SavedPattern {
  projectId: string;
  ownerId: string;
  ownerUsername: string;
  title: string;
  palette: string[];
  /** Folded with `foldText`. */
  searchText: string;
  savedAt: string;
  /** Null from a lapse of Premium until the pattern is downloaded again. */
  copy: PatternCopy | null;
}

interface SavedPatternsState {
  /** Most recently added first. */
  patterns: SavedPattern[];
  /** Directories of unfinished downloads and replaced copies. The next launch removes them. */
  unusedDirectories: string[];
  /** The percent done of each running download, by project id. */
  downloads: Record<string, number | undefined>;
}

const initialState: SavedPatternsState = {
  patterns: [],
  unusedDirectories: [],
  downloads: {},
};

export const savedPatternsSlice = createSlice({
  name: 'savedPatterns',
  initialState,
  reducers: {
    downloadStarted(
      state,
      { payload }: PayloadAction<{ projectId: string; directory: string }>,
    ) {
      state.downloads[payload.projectId] = 0;
      state.unusedDirectories.push(payload.directory);
    },
    downloadProgressed(
      state,
      { payload }: PayloadAction<{ projectId: string; percent: number }>,
    ) {
      if (payload.projectId in state.downloads) {
        state.downloads[payload.projectId] = payload.percent;
      }
    },
    downloadFailed(state, { payload: projectId }: PayloadAction<string>) {
      delete state.downloads[projectId];
    },
    downloadFinished(
      state,
      { payload }: PayloadAction<SavedPattern & { copy: PatternCopy }>,
    ) {
      const wasRemovedMeanwhile = !(payload.projectId in state.downloads);
      if (wasRemovedMeanwhile) {
        return;
      }
      delete state.downloads[payload.projectId];
      state.unusedDirectories = state.unusedDirectories.filter(
        directory => directory !== payload.copy.directory,
      );
      const previous = state.patterns.find(
        ({ projectId }) => projectId === payload.projectId,
      );
      if (previous?.copy) {
        state.unusedDirectories.push(previous.copy.directory);
      }
      if (previous) {
        Object.assign(previous, payload);
      } else {
        state.patterns.unshift(payload);
      }
    },
    patternRemoved(state, { payload: projectId }: PayloadAction<string>) {
      state.patterns = state.patterns.filter(
        pattern => pattern.projectId !== projectId,
      );
      delete state.downloads[projectId];
    },
    copiesExpired(state) {
      for (const pattern of state.patterns) {
        if (pattern.copy) {
          state.unusedDirectories.push(pattern.copy.directory);
          pattern.copy = null;
        }
      }
    },
    directoriesRemoved(state, { payload }: PayloadAction<string[]>) {
      const removed = new Set(payload);
      state.unusedDirectories = state.unusedDirectories.filter(
        directory => !removed.has(directory),
      );
    },
  },
  selectors: {
    selectSavedPatterns: state => state.patterns,
    selectSavedPattern: (state, projectId: string) =>
      state.patterns.find(pattern => pattern.projectId === projectId),
    selectDownloadPercent: (state, projectId: string) =>
      state.downloads[projectId],
  },
});

export const {
  downloadStarted,
  downloadProgressed,
  downloadFailed,
  downloadFinished,
  patternRemoved,
  copiesExpired,
  directoriesRemoved,
} = savedPatternsSlice.actions;

export const {
  selectSavedPatterns,
  selectSavedPattern,
  selectDownloadPercent,
} = savedPatternsSlice.selectors;

export const selectPatternReferences = createSelector(
  [selectSavedPatterns],
  patterns =>
    patterns.map(({ projectId, ownerId }) => ({ projectId, ownerId })),
);
