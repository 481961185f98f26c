import { useEffect } from 'react';
import { t } from '../i18n';
import { postNotice } from '../services/notices';
import { useAppStore } from '../store/hooks';
import { selectSavedPattern } from '../store/savedPatternsSlice';
import {
  pruneLibrary,
  removePattern,
  restoreCopies,
} from '../store/savedPatternThunks';
import { usePatternStatuses } from './usePatternStatuses';
import { useViewer } from './useViewer';

// The next launch or check tries again, and the library shows what is not on the phone.
function logFailure(error: unknown): void {
  console.warn('Saved pattern sync failed', error);
}

/** Removes lapsed and revoked copies, and restores copies after a renewal. */
export function useLibrarySync(): void {
  const store = useAppStore();
  const { premium } = useViewer();
  const { statuses, isChecking } = usePatternStatuses();

  useEffect(() => {
    store.dispatch(pruneLibrary()).catch(logFailure);
  }, [store]);

  useEffect(() => {
    for (const { projectId, revoked } of statuses ?? []) {
      const pattern =
        revoked && selectSavedPattern(store.getState(), projectId);
      if (pattern) {
        store.dispatch(removePattern(projectId)).catch(logFailure);
        postNotice({
          message: t('“{{title}}” is no longer available offline.', {
            title: pattern.title,
          }),
        });
      }
    }
  }, [statuses, store]);

  useEffect(() => {
    if (premium && statuses && !isChecking) {
      store.dispatch(restoreCopies(statuses)).catch(logFailure);
    }
  }, [premium, statuses, isChecking, store]);
}
