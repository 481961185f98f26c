import { useEffect } from 'react';
import { getQueryKey } from '../services/cache/query';
import { queryPatternStatuses } from '../services/savedPatternEndpoints';
import { selectRequestState } from '../store/cache/cacheSelectors';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { logSyncFailure, pruneLibrary } from '../store/patterns/copyThunks';
import {
  selectActiveFileIds,
  syncOfflineFiles,
} from '../store/patterns/offlineFileThunks';
import { selectPatternReferences } from '../store/savedPatternsSlice';
import {
  anchorLocalBookmarks,
  applyStatuses,
  restoreCopies,
} from '../store/savedPatternThunks';
import { useQuery } from './useQuery';
import { useViewer } from './useViewer';

/** Keeps the phone's copies in line with Premium, the notebook and moderation. */
export function useLibrarySync(): void {
  const dispatch = useAppDispatch();
  const { premium } = useViewer();
  const { isOnline, connectionCount } = useAppSelector(
    state => state.connection,
  );
  const activeFileIds = useAppSelector(selectActiveFileIds);
  const references = useAppSelector(selectPatternReferences);
  const query =
    references.length > 0 ? queryPatternStatuses(references) : undefined;
  const statuses = useQuery(query).data;
  const queryKey = query ? getQueryKey(query) : '';
  const isFetching = useAppSelector(
    state => selectRequestState(state, queryKey)?.status === 'pending',
  );
  const canDownload = premium && isOnline;

  useEffect(() => {
    dispatch(anchorLocalBookmarks()).catch(logSyncFailure);
    dispatch(pruneLibrary()).catch(logSyncFailure);
  }, [dispatch]);

  useEffect(() => {
    if (statuses) {
      dispatch(applyStatuses(statuses.items)).catch(logSyncFailure);
    }
  }, [dispatch, statuses]);

  useEffect(() => {
    if (canDownload && statuses && !isFetching) {
      dispatch(restoreCopies(statuses.items)).catch(logSyncFailure);
    }
  }, [dispatch, canDownload, statuses, isFetching]);

  useEffect(() => {
    if (canDownload) {
      dispatch(syncOfflineFiles()).catch(logSyncFailure);
    }
  }, [dispatch, canDownload, activeFileIds, connectionCount]);
}
