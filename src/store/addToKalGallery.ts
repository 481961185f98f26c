import { isConnectionError } from '../services/errors';
import { kalApi } from '../services/kalEndpoints';
import type { AppThunk } from './createAppStore';
import type { Draft } from './draftsSlice';

/**
 * Adds a published draft to the gallery of the KAL that it was started from. Only a lost connection rejects: a refusal,
 * as after leaving the KAL, would never succeed on retry, and the project is published regardless.
 */
export function addToKalGallery({ id, kal }: Draft): AppThunk<Promise<void>> {
  return async dispatch => {
    if (!kal) {
      return;
    }
    const { error } = await dispatch(
      kalApi.endpoints.setFinishedProject.initiate(
        { kalId: kal.id, projectId: id },
        { track: false },
      ),
    );
    if (isConnectionError(error)) {
      throw error;
    }
  };
}
