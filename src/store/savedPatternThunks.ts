import type { Project } from '@woolgather/domain/projects/records';
import {
  createBookmark,
  findBookmarkedLine,
  splitLines,
} from '@woolgather/domain/saved-patterns/bookmark';
import type {
  PatternDownload,
  PatternStatus,
} from '@woolgather/domain/saved-patterns/records';
import { MAX_SAVED_PATTERNS } from '@woolgather/domain/saved-patterns/requests';
import { t } from '../i18n';
import { ApiError } from '../services/errors';
import { postNotice } from '../services/notices';
import { readPatternFiles, writePatternFiles } from '../services/patternFiles';
import type { AppThunk } from './createAppStore';
import {
  localBookmarkChanged,
  selectLocalBookmark,
} from './patternReaderSlice';
import { downloadCopy, removeSavedPattern } from './patterns/copyThunks';
import type { RootState } from './rootReducer';
import {
  selectSavedPattern,
  selectSavedPatterns,
  statusesReceived,
  type SavedPattern,
} from './savedPatternsSlice';

/** Keeps the whole library within one storage row. */
const MAX_SEARCH_TEXT_LENGTH = 600;

function summarizeProject(project: Project): Omit<SavedPattern, 'copy'> {
  const searchTerms = [
    project.title,
    project.owner.username,
    project.patternName,
    project.patternDesigner,
    ...project.yarns.flatMap(yarn => [yarn.name, yarn.colorName]),
  ];
  return {
    projectId: project.id,
    ownerId: project.ownerId,
    ownerUsername: project.owner.username,
    title: project.title,
    palette: project.palette,
    searchText: searchTerms.join(' ').slice(0, MAX_SEARCH_TEXT_LENGTH),
    savedAt: new Date().toISOString(),
  };
}

function assertLibraryHasRoom(
  { savedPatterns }: RootState,
  projectId: string,
): void {
  const projectIds = new Set([
    projectId,
    ...savedPatterns.patterns.map(pattern => pattern.projectId),
    ...Object.keys(savedPatterns.downloads),
  ]);
  if (projectIds.size > MAX_SAVED_PATTERNS) {
    throw new ApiError({
      code: 'library_full',
      message: t('You can keep {{limit}} patterns offline. Remove one first.', {
        limit: MAX_SAVED_PATTERNS,
      }),
    });
  }
}

/** Saves or updates the offline copy of a project. */
export function savePattern(projectId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, device }) => {
    assertLibraryHasRoom(getState(), projectId);
    await dispatch(
      downloadCopy(projectId, async (directory, onProgress) => {
        const { project, revision } = await api.request<PatternDownload>({
          url: `/saved-patterns/${projectId}`,
        });
        const byteCount = await writePatternFiles(
          device.files,
          directory,
          project,
          onProgress,
        );
        return {
          ...summarizeProject(project),
          copy: { directory, revision, byteCount },
          status: { revision, hidden: false },
        };
      }),
    );
  };
}

/** A block hides a copy without a word. Only a moderator's removal deletes it. */
export function applyStatuses(
  statuses: PatternStatus[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(statusesReceived(statuses));
    for (const { projectId, revoked, hidden } of statuses) {
      const pattern = revoked && selectSavedPattern(getState(), projectId);
      if (pattern && !hidden) {
        postNotice({
          message: t('“{{title}}” is no longer available offline.', {
            title: pattern.title,
          }),
        });
      }
      if (pattern) {
        await dispatch(removeSavedPattern(projectId));
      }
    }
  };
}

/** Downloads again what a lapse removed. Stops at the first failure, which the others would share. */
export function restoreCopies(
  statuses: PatternStatus[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const { projectId, revision } of statuses) {
      if (
        revision &&
        selectSavedPattern(getState(), projectId)?.copy === null
      ) {
        await dispatch(savePattern(projectId));
      }
    }
  };
}

/** Gives each bookmark of version 1 its surroundings, while the notes that it was made in are still on the phone. */
export function anchorLocalBookmarks(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    for (const { projectId, copy } of selectSavedPatterns(getState())) {
      const stored = selectLocalBookmark(getState(), projectId);
      if (copy && stored && !stored.before) {
        const project = await readPatternFiles(device.files, copy.directory);
        const lines = splitLines(project.patternNotes);
        const match = findBookmarkedLine(lines, stored);
        if (match?.isCertain) {
          dispatch(
            localBookmarkChanged({
              projectId,
              bookmark: createBookmark(lines, match.lineIndex),
            }),
          );
        }
      }
    }
  };
}
