import {
  convertToFailure,
  getErrorStatus,
  isConnectionError,
} from '../services/errors';
import { uploadPhoto } from '../services/media';
import type { AppThunk } from './createAppStore';
import {
  photoUploaded,
  selectDraft,
  uploadStatusChanged,
  type DraftPhoto,
  type UploadStatus,
} from './draftsSlice';

const RETRY_DELAYS_MS = [500, 2000];

const pendingUploadsByPhotoId = new Map<string, Promise<string>>();

function isTransientError(error: unknown): boolean {
  return isConnectionError(error) || (getErrorStatus(error) ?? 0) >= 500;
}

function uploadWithRetries(
  draftId: string,
  photoId: string,
  { path, name, type }: NonNullable<DraftPhoto['file']>,
): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { api, device }) => {
    const file = { uri: device.files.getUri(path), name, type };
    const setStatus = (status: UploadStatus) =>
      dispatch(uploadStatusChanged({ photoId, status }));

    for (let attempt = 0; ; attempt++) {
      setStatus({ percent: 0 });
      try {
        const { url } = await uploadPhoto(api, file, {
          onProgress: fraction => setStatus({ percent: fraction * 100 }),
        });
        dispatch(photoUploaded({ draftId, photoId, url }));
        return url;
      } catch (error) {
        const canRetry =
          attempt < RETRY_DELAYS_MS.length &&
          isTransientError(error) &&
          device.connectivity.isOnline();
        if (!canRetry) {
          setStatus({ failure: convertToFailure(error) });
          throw error;
        }
        await new Promise<void>(resolve =>
          setTimeout(resolve, RETRY_DELAYS_MS[attempt]),
        );
      }
    }
  };
}

/** Resolves to the photo's URL, uploading it first if it has none. Concurrent calls share one upload. */
export function uploadDraftPhoto(
  draftId: string,
  { id, file, url }: DraftPhoto,
): AppThunk<Promise<string>> {
  return async dispatch => {
    if (url) {
      return url;
    }
    if (!file) {
      throw new Error(`Draft photo ${id} has neither url nor file`);
    }
    const upload =
      pendingUploadsByPhotoId.get(id) ??
      dispatch(uploadWithRetries(draftId, id, file)).finally(() =>
        pendingUploadsByPhotoId.delete(id),
      );
    pendingUploadsByPhotoId.set(id, upload);
    return upload;
  };
}

/** Uploads every photo that has no URL yet. A failure is reported through the photo's upload status. */
export function startDraftUploads(draftId: string): AppThunk {
  return (dispatch, getState) => {
    const photos = selectDraft(getState(), draftId)?.photos ?? [];
    Promise.allSettled(
      photos.map(photo => dispatch(uploadDraftPhoto(draftId, photo))),
    );
  };
}
