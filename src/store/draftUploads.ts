import type { AppThunk } from './createAppStore';
import { photoUploaded, selectDraft, type DraftPhoto } from './draftsSlice';
import { uploadFile } from './transferThunks';

/** Resolves to `photo` with its URL, uploading it first if it has none. */
export function uploadDraftPhoto(
  draftId: string,
  photo: DraftPhoto,
): AppThunk<Promise<DraftPhoto>> {
  return async (dispatch, _getState, { device }) => {
    if (photo.url || !photo.file) {
      return photo;
    }
    const { path, name, type } = photo.file;
    const { url } = await dispatch(
      uploadFile(photo.id, { uri: device.files.getUri(path), name, type }),
    );
    dispatch(photoUploaded({ draftId, photoId: photo.id, url }));
    return { ...photo, url };
  };
}

/** Uploads every photo that has no URL yet. A failure is reported through the photo's transfer. */
export function startDraftUploads(draftId: string): AppThunk {
  return (dispatch, getState) => {
    const photos = selectDraft(getState(), draftId)?.photos ?? [];
    Promise.allSettled(
      photos.map(photo => dispatch(uploadDraftPhoto(draftId, photo))),
    );
  };
}
