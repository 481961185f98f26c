import { MISSING_UPLOAD_MESSAGE } from '@woolgather/domain/media/uploads';
import type { Project } from '@woolgather/domain/projects/records';
import type { ProjectDetails } from '@woolgather/domain/projects/requests';
import { getFieldErrors, isConnectionError } from '../services/errors';
import { kalEndpoints } from '../services/kalEndpoints';
import { projectEndpoints } from '../services/projectEndpoints';
import type { AppThunk } from './createAppStore';
import { draftChanged, type Draft } from './draftsSlice';
import { deleteDraft } from './draftThunks';
import { uploadDraftPhoto } from './draftUploads';

const { createProject, updateProject } = projectEndpoints.endpoints;

function sendDraft(
  draft: Draft,
  details: ProjectDetails,
): AppThunk<Promise<Project>> {
  return async dispatch => {
    const photoUrls = await Promise.all(
      draft.photos.map(photo => dispatch(uploadDraftPhoto(draft.id, photo))),
    );
    const request = {
      ...details,
      id: draft.id,
      photoUrls,
      yarns: draft.yarns,
      deductFromStash: !draft.skipsDeduction,
    };

    if (draft.stage !== 'published') {
      dispatch(draftChanged(draft.id, { stage: 'submitted' }));
      const project = await dispatch(
        createProject.initiate(request, { track: false }),
      ).unwrap();
      if (draft.stage === 'new') {
        return project;
      }
    }
    // A repeated create returns the project as it was first stored, without the changes made to the draft since.
    return dispatch(updateProject.initiate(request, { track: false })).unwrap();
  };
}

/** Returns the draft without the URLs that the server reported as expired. Rethrows any other `error`. */
function removeExpiredUrls(draft: Draft, error: unknown): Draft {
  const fieldErrors = getFieldErrors(error);
  const expiredPhotos = draft.photos.filter(
    (photo, index) =>
      photo.file &&
      fieldErrors[`photoUrls.${index}`] === MISSING_UPLOAD_MESSAGE,
  );
  if (expiredPhotos.length === 0) {
    throw error;
  }
  return {
    ...draft,
    photos: draft.photos.map(photo =>
      expiredPhotos.includes(photo) ? { ...photo, url: undefined } : photo,
    ),
  };
}

/**
 * Adds a published draft to the gallery of the KAL that it was started from. Only a lost connection rejects: a refusal,
 * as after leaving the KAL, would never succeed on retry, and the project is published regardless.
 */
function addToKalGallery({ id, kal }: Draft): AppThunk<Promise<void>> {
  return async dispatch => {
    if (!kal) {
      return;
    }
    const { error } = await dispatch(
      kalEndpoints.endpoints.setFinishedProject.initiate(
        { kalId: kal.id, projectId: id },
        { track: false },
      ),
    );
    if (isConnectionError(error)) {
      throw error;
    }
  };
}

/** Uploads the photos, then the record. The draft is deleted only once the server has the project. */
export function publishDraft(
  draft: Draft,
  details: ProjectDetails,
): AppThunk<Promise<Project>> {
  return async dispatch => {
    const project = await dispatch(sendDraft(draft, details)).catch(error =>
      dispatch(sendDraft(removeExpiredUrls(draft, error), details)),
    );
    await dispatch(
      projectEndpoints.util.upsertQueryData('getProject', project.id, project),
    );
    await dispatch(addToKalGallery(draft));
    dispatch(deleteDraft(draft.id));
    return project;
  };
}
