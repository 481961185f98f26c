import { isAwaitingRenewal } from '@woolgather/domain/billing/premium';
import { v4 as createUuid } from 'uuid';
import { t } from '../../i18n';
import { queryMembership } from '../../services/billingEndpoints';
import { postNotice } from '../../services/notices';
import { getPageCacheDirectory } from '../../services/patternPages';
import { loadQuery } from '../cache/queryThunks';
import type { AppThunk } from '../createAppStore';
import { refreshPremium } from '../premiumThunks';
import type { RootState } from '../rootReducer';
import {
  copiesExpired,
  directoriesRemoved,
  downloadFailed,
  downloadFinished,
  downloadProgressed,
  downloadStarted,
  patternRemoved,
  selectDownloadPercent,
  type SavedFile,
  type SavedPattern,
} from '../savedPatternsSlice';
import { selectViewer } from '../sessionSlice';

// `id` is always that of a project or of a pattern file.

type CopyWriter = (
  directory: string,
  onProgress: (percent: number) => void,
) => Promise<SavedPattern | SavedFile>;

/** The next launch or connection tries again, and the library shows what is not on the phone. */
export function logSyncFailure(error: unknown): void {
  console.warn('Saved pattern sync failed', error);
}

function getPatternDirectory(state: RootState, id: string): string {
  return `${selectViewer(state).id}/patterns/${id}`;
}

/** All or nothing: each download has its own directory, so a failed one leaves the previous copy intact. */
export function downloadCopy(
  id: string,
  writeCopy: CopyWriter,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    if (selectDownloadPercent(getState(), id) !== undefined) {
      return;
    }
    const directory = `${getPatternDirectory(getState(), id)}/${createUuid()}`;
    dispatch(downloadStarted({ id, directory }));
    try {
      // An offline launch decides by the stored membership whether this copy stays.
      await dispatch(loadQuery(queryMembership()));
      const saved = await writeCopy(directory, percent =>
        dispatch(downloadProgressed({ id, percent })),
      );
      dispatch(downloadFinished({ id, saved }));
    } catch (error) {
      dispatch(downloadFailed(id));
      await device.files.remove(directory);
      throw error;
    }
  };
}

export function removeSavedPattern(id: string): AppThunk<Promise<void>> {
  return (dispatch, getState, { device }) => {
    dispatch(patternRemoved(id));
    return device.files.remove(getPatternDirectory(getState(), id));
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
      removeDirectories([
        getPageCacheDirectory(selectViewer(getState()).id),
        ...getState().savedPatterns.unusedDirectories,
      ]),
    );
    await dispatch(refreshPremium());
    const { patterns, files } = getState().savedPatterns;
    const directories = [...patterns, ...files].flatMap(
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
