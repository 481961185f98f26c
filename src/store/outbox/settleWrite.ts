import { t } from '../../i18n';
import { cacheChanged } from '../../services/cache/changes';
import { getErrorMessage, type ApiFailure } from '../../services/errors';
import { postNotice } from '../../services/notices';
import { getWriteDefinition, type Write } from '../../services/writes';
import type { AppThunk } from '../createAppStore';
import { writeFailed, writeRemoved } from './outboxSlice';
import { attemptEnded } from './outboxThunks';

export function confirmWrite(
  { id, kind, payload }: Write,
  result: unknown,
): AppThunk {
  return (dispatch, getState) => {
    // Otherwise its record arrived first, and the reply is older than what the cache holds.
    if (getState().outbox.writes.some(write => write.id === id)) {
      const { listChanges, getConfirmation } = getWriteDefinition(kind);
      dispatch(cacheChanged(listChanges?.(result, payload) ?? []));
      dispatch(writeRemoved(id));
      const message = getConfirmation?.(result, payload);
      if (message) {
        postNotice({ message, tone: 'success' });
      }
    }
    dispatch(attemptEnded({ id, status: 'confirmed' }));
  };
}

export function refuseWrite(
  { id, kind, payload }: Write,
  failure: ApiFailure,
): AppThunk {
  return dispatch => {
    const { describe, isSilent, listRefusalChanges } = getWriteDefinition(kind);
    dispatch(cacheChanged(listRefusalChanges?.(failure, payload) ?? []));
    dispatch(describe ? writeFailed({ id, failure }) : writeRemoved(id));
    dispatch(attemptEnded({ id, status: 'refused', failure }));
    if (!isSilent) {
      const reason = getErrorMessage(failure);
      postNotice({
        message: describe
          ? t(
              'Not sent: {{reason}}. You’ll find it in Settings, under Not sent yet.',
              { reason },
            )
          : reason,
        tone: 'error',
      });
    }
  };
}
