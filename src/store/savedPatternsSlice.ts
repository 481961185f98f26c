import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { PatternFile } from '@woolgather/domain/pattern-files/records';
import type { PatternStatus } from '@woolgather/domain/saved-patterns/records';

interface Copy {
  directory: string;
  byteCount: number;
}

/** A published project that the member saved. */
export interface SavedPattern {
  projectId: string;
  ownerId: string;
  ownerUsername: string;
  title: string;
  palette: string[];
  searchText: string;
  savedAt: string;
  /** Null from a lapse of Premium until the pattern is downloaded again. */
  copy: (Copy & { revision: string }) | null;
  /** As last heard from the server, so that it also holds offline. */
  status?: Pick<PatternStatus, 'revision' | 'hidden'>;
}

/** Why a file is kept, apart from being the pattern of an entry. */
export interface FileRetention {
  isRequested?: boolean;
  /** The file is a clue of this KAL, and stays while the member has an entry for it. */
  kalId?: string;
}

/** A pattern file whose pages are kept on the phone. */
export interface SavedFile extends FileRetention {
  id: string;
  /** As it was when downloaded. */
  file: PatternFile;
  /** Null from a lapse of Premium until the file is downloaded again. */
  copy: Copy | null;
}

interface SavedPatternsState {
  /** Most recently added first. */
  patterns: SavedPattern[];
  files: SavedFile[];
  /** Directories of unfinished downloads and replaced copies. The next launch removes them. */
  unusedDirectories: string[];
  /** The percent done of each running download, by the id of its project or file. */
  downloads: Record<string, number | undefined>;
}

const initialState: SavedPatternsState = {
  patterns: [],
  files: [],
  unusedDirectories: [],
  downloads: {},
};

type DownloadAction<Fields> = PayloadAction<{ id: string } & Fields>;

function findPattern(
  state: SavedPatternsState,
  projectId: string,
): SavedPattern | undefined {
  return state.patterns.find(pattern => pattern.projectId === projectId);
}

function findFile(
  state: SavedPatternsState,
  fileId: string,
): SavedFile | undefined {
  return state.files.find(saved => saved.id === fileId);
}

export const savedPatternsSlice = createSlice({
  name: 'savedPatterns',
  initialState,
  reducers: {
    downloadStarted(state, { payload }: DownloadAction<{ directory: string }>) {
      state.downloads[payload.id] = 0;
      state.unusedDirectories.push(payload.directory);
    },
    downloadProgressed(
      state,
      { payload }: DownloadAction<{ percent: number }>,
    ) {
      if (payload.id in state.downloads) {
        state.downloads[payload.id] = payload.percent;
      }
    },
    downloadFailed(state, { payload: id }: PayloadAction<string>) {
      delete state.downloads[id];
    },
    downloadFinished(
      state,
      {
        payload: { id, saved },
      }: DownloadAction<{ saved: SavedPattern | SavedFile }>,
    ) {
      const wasRemovedMeanwhile = !(id in state.downloads);
      if (wasRemovedMeanwhile) {
        return;
      }
      delete state.downloads[id];
      state.unusedDirectories = state.unusedDirectories.filter(
        directory => directory !== saved.copy?.directory,
      );
      const previous = findPattern(state, id) ?? findFile(state, id);
      if (previous?.copy) {
        state.unusedDirectories.push(previous.copy.directory);
      }
      if (previous) {
        Object.assign(previous, saved);
      } else if ('file' in saved) {
        state.files.unshift(saved);
      } else {
        state.patterns.unshift(saved);
      }
    },
    statusesReceived(state, { payload }: PayloadAction<PatternStatus[]>) {
      const statuses = new Map(
        payload.map(status => [status.projectId, status]),
      );
      for (const pattern of state.patterns) {
        const status = statuses.get(pattern.projectId);
        if (status) {
          pattern.status = { revision: status.revision, hidden: status.hidden };
        }
      }
    },
    /** Takes the id of a project or of a file. */
    patternRemoved(state, { payload: id }: PayloadAction<string>) {
      state.patterns = state.patterns.filter(
        pattern => pattern.projectId !== id,
      );
      state.files = state.files.filter(saved => saved.id !== id);
      delete state.downloads[id];
    },
    copiesExpired(state) {
      for (const saved of [...state.patterns, ...state.files]) {
        if (saved.copy) {
          state.unusedDirectories.push(saved.copy.directory);
          saved.copy = null;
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
    selectSavedPattern: findPattern,
    selectSavedFiles: state => state.files,
    selectSavedFile: findFile,
    selectDownloadPercent: (state, id: string) => state.downloads[id],
  },
});

export const {
  downloadStarted,
  downloadProgressed,
  downloadFailed,
  downloadFinished,
  statusesReceived,
  patternRemoved,
  copiesExpired,
  directoriesRemoved,
} = savedPatternsSlice.actions;

export const {
  selectSavedPatterns,
  selectSavedPattern,
  selectSavedFiles,
  selectSavedFile,
  selectDownloadPercent,
} = savedPatternsSlice.selectors;

/** Leaves out those that a block hides. */
export const selectVisiblePatterns = createSelector(
  [selectSavedPatterns],
  patterns => patterns.filter(pattern => !pattern.status?.hidden),
);

export const selectVisibleCopies = createSelector(
  [selectVisiblePatterns, selectSavedFiles],
  (patterns, files) =>
    [...patterns, ...files].flatMap(({ copy }) => copy ?? []),
);

export const selectPatternReferences = createSelector(
  [selectSavedPatterns],
  patterns =>
    patterns.map(({ projectId, ownerId }) => ({ projectId, ownerId })),
);

/** It cannot be downloaded again. */
export function isUnpublished({ status }: SavedPattern): boolean {
  return status?.revision === null;
}

export function hasUpdate({ copy, status }: SavedPattern): boolean {
  return Boolean(copy && status?.revision && status.revision !== copy.revision);
}
