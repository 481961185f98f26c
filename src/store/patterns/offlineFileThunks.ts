import { createSelector } from '@reduxjs/toolkit';
import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import type { PatternFile } from '@woolgather/domain/pattern-files/records';
import { shallowEqual } from 'react-redux';
import { getErrorStatus } from '../../services/errors';
import { queryOpenEntries } from '../../services/notebookEndpoints';
import { queryPatternFile } from '../../services/patternFileEndpoints';
import { runFileWrites } from '../../services/patternFiles';
import { listPageDownloads } from '../../services/patternPages';
import { queryReading } from '../../services/readingEndpoints';
import { loadQuery } from '../cache/queryThunks';
import type { AppThunk } from '../createAppStore';
import { selectOpenEntries } from '../notebook/entrySelectors';
import {
  selectSavedFile,
  selectSavedFiles,
  type FileRetention,
  type SavedFile,
} from '../savedPatternsSlice';
import { selectViewer } from '../sessionSlice';
import { downloadCopy, logSyncFailure, removeSavedPattern } from './copyThunks';

export const selectActiveFileIds = createSelector(
  [selectOpenEntries],
  entries =>
    entries.flatMap(
      entry => (entry.status === 'active' && entry.patternFileId) || [],
    ),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export function isInUse(
  { id, kalId }: SavedFile,
  entries: NotebookEntry[],
): boolean {
  return entries.some(
    entry =>
      entry.status === 'active' &&
      (entry.patternFileId === id || entry.kalId === kalId),
  );
}

/** `file` must be ready. */
export function saveFileOffline(
  file: PatternFile,
  retention?: FileRetention,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, dependencies) =>
    dispatch(
      downloadCopy(file.id, async (directory, onProgress) => {
        const downloads = listPageDownloads(dependencies, file, directory);
        const byteCount = await runFileWrites(
          dependencies.device.files,
          downloads,
          onProgress,
        );
        return {
          ...retention,
          id: file.id,
          file,
          copy: { directory, byteCount },
        };
      }),
    );
}

/** Downloads a file unless it has a complete copy, or is not ready. */
export function refreshCopy(
  fileId: string,
  retention?: FileRetention,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    try {
      const file = await dispatch(loadQuery(queryPatternFile(fileId)));
      const saved = selectSavedFile(getState(), fileId);
      const isComplete = saved?.copy && saved.file.pageCount === file.pageCount;
      if (file.status === 'ready' && !isComplete) {
        await dispatch(saveFileOffline(file, retention));
      }
    } catch (error) {
      if (getErrorStatus(error) !== 404) {
        throw error;
      }
      await dispatch(removeSavedPattern(fileId));
    }
  };
}

/** Downloads a file that is to be kept as soon as the worker has finished it. */
export function followFileChange({ id, status }: PatternFile): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const isKept =
      selectActiveFileIds(state).includes(id) || selectSavedFile(state, id);
    if (isKept && status === 'ready' && selectViewer(state).premium) {
      dispatch(refreshCopy(id)).catch(logSyncFailure);
    }
  };
}

/**
 * For a Premium member: downloads the patterns and marks of active entries and whatever a lapse removed, and drops the
 * automatic copies that no entry needs. Stops at the first failure, which the other downloads would share.
 */
export function syncOfflineFiles(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const listUnneeded = () =>
      selectSavedFiles(getState()).filter(
        saved =>
          !saved.isRequested && !isInUse(saved, selectOpenEntries(getState())),
      );
    if (listUnneeded().length > 0) {
      // Nothing is removed on the word of a list that may be missing or outdated.
      await dispatch(loadQuery(queryOpenEntries('active')));
      await Promise.all(
        listUnneeded().map(({ id }) => dispatch(removeSavedPattern(id))),
      );
    }
    for (const { id, status, patternFileId } of selectOpenEntries(getState())) {
      if (status === 'active' && patternFileId) {
        await dispatch(
          loadQuery(queryReading({ documentId: patternFileId, entryId: id })),
        );
      }
    }
    const expiredIds = selectSavedFiles(getState()).flatMap(saved =>
      saved.copy ? [] : saved.id,
    );
    for (const fileId of new Set([
      ...selectActiveFileIds(getState()),
      ...expiredIds,
    ])) {
      await dispatch(refreshCopy(fileId));
    }
  };
}
