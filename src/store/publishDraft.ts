import { MISSING_UPLOAD_MESSAGE } from '@woolgather/domain/media/uploads';
import type { Project } from '@woolgather/domain/projects/records';
import type { ProjectDetails } from '@woolgather/domain/projects/requests';
import { getFieldErrors } from '../services/errors';
import { projectEndpoints, queryProject } from '../services/projectEndpoints';
import { seedQuery } from './cache/queryThunks';
import type { AppThunk } from './createAppStore';
import { draftChanged, type Draft } from './draftsSlice';
import { deleteDraft } from './draftThunks';
import { uploadDraftPhoto } from './draftUploads';
import { queueWrite } from './outbox/outboxThunks';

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

/** Uploads the photos, then the record. The draft is deleted only once the server has the project. */
export function publishDraft(
  draft: Draft,
  details: ProjectDetails,
): AppThunk<Promise<Project>> {
  return async dispatch => {
    const project = await dispatch(sendDraft(draft, details)).catch(error =>
      dispatch(sendDraft(removeExpiredUrls(draft, error), details)),
    );
    dispatch(seedQuery(queryProject(project.id), project));
    if (draft.kal) {
      dispatch(
        queueWrite('finishedProject', {
          kalId: draft.kal.id,
          projectId: project.id,
        }),
      );
    }
    dispatch(deleteDraft(draft.id));
    return project;
  };
}
