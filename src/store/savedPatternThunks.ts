import { isAwaitingRenewal } from '@woolgather/domain/billing/premium';
import type { Project } from '@woolgather/domain/projects/records';
import type {
  PatternDownload,
  PatternStatus,
} from '@woolgather/domain/saved-patterns/records';
import { MAX_SAVED_PATTERNS } from '@woolgather/domain/saved-patterns/requests';
import { foldText } from '@woolgather/domain/validation/text';
import { v4 as createUuid } from 'uuid';
import { t } from '../i18n';
import { queryMembership } from '../services/billingEndpoints';
import { ApiError } from '../services/errors';
import { postNotice } from '../services/notices';
import { writePatternFiles } from '../services/patternFiles';
import { loadQuery } from './cache/queryThunks';
import type { AppThunk } from './createAppStore';
import { refreshPremium } from './premiumThunks';
import type { RootState } from './rootReducer';
import {
  copiesExpired,
  directoriesRemoved,
  downloadFailed,
  downloadFinished,
  downloadProgressed,
  downloadStarted,
  patternRemoved,
  selectDownloadPercent,
  selectSavedPattern,
  selectSavedPatterns,
  type SavedPattern,
} from './savedPatternsSlice';
import { selectViewer } from './sessionSlice';

/** Keeps the whole library within one storage row. */
const MAX_SEARCH_TEXT_LENGTH = 600;

function getPatternDirectory(state: RootState, projectId: string): string {
  return `${selectViewer(state).id}/patterns/${projectId}`;
}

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
    searchText: foldText(searchTerms.join(' ')).slice(
      0,
      MAX_SEARCH_TEXT_LENGTH,
    ),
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

/** Saves or updates a pattern. Each download has its own directory, so a failed one leaves the previous copy intact. */
export function savePattern(projectId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, device: { files } }) => {
    if (selectDownloadPercent(getState(), projectId) !== undefined) {
      return;
    }
    assertLibraryHasRoom(getState(), projectId);
    const directory = `${getPatternDirectory(getState(), projectId)}/${createUuid()}`;
    dispatch(downloadStarted({ projectId, directory }));
    try {
      const [{ project, revision }] = await Promise.all([
        api.request<PatternDownload>({ url: `/saved-patterns/${projectId}` }),
        // An offline launch decides by the stored membership whether this copy stays.
        dispatch(loadQuery(queryMembership())),
      ]);
      const byteCount = await writePatternFiles(
        files,
        directory,
        project,
        percent => dispatch(downloadProgressed({ projectId, percent })),
      );
      dispatch(
        downloadFinished({
          ...summarizeProject(project),
          copy: { directory, revision, byteCount },
        }),
      );
    } catch (error) {
      dispatch(downloadFailed(projectId));
      await files.remove(directory);
      throw error;
    }
  };
}

export function removePattern(projectId: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { device }) => {
    dispatch(patternRemoved(projectId));
    return device.files.remove(getPatternDirectory(getState(), projectId));
  };
}

function removeDirectories(directories: string[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    for (const directory of directories) {
      await device.files.remove(directory);
    }
    dispatch(directoriesRemoved(directories));
  };
}

/** Runs at launch, before any download: removes unused files, and every copy if Premium has lapsed. */
export function pruneLibrary(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(
      removeDirectories(getState().savedPatterns.unusedDirectories),
    );
    await dispatch(refreshPremium());
    const directories = selectSavedPatterns(getState()).flatMap(
      ({ copy }) => copy?.directory ?? [],
    );
    const viewer = selectViewer(getState());
    const subscription = getState().billing.membership?.subscription ?? null;
    const hasLapsed =
      !viewer.premium &&
      !isAwaitingRenewal({ ...viewer, subscription }, new Date());
    if (hasLapsed && directories.length > 0) {
      postNotice({
        message: t(
          'Your Premium has ended, so saved patterns were removed from this phone. Your row counts are kept.',
        ),
      });
      dispatch(copiesExpired());
      await dispatch(removeDirectories(directories));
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
