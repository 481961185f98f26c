import { UPLOAD_EXPIRED_CODE } from '@woolgather/domain/media/uploads';
import type { Project } from '@woolgather/domain/projects/records';
import type { ProjectDetails } from '@woolgather/domain/projects/requests';
import { t } from '../i18n';
import { listChangedFields } from '../services/changedFields';
import {
  ApiError,
  getErrorCode,
  getErrorStatus,
  getFieldErrors,
} from '../services/errors';
import type { AppThunk } from './createAppStore';
import { sendDraft } from './draftRequests';
import {
  draftChanged,
  selectDraft,
  selectDrafts,
  type Draft,
} from './draftsSlice';
import { removeDraft, restartDraft } from './draftThunks';
import {
  getDraftDetails,
  getProjectId,
  listUnsavedFields,
} from './draftValues';
import { queueWrite } from './outbox/outboxThunks';
import { assertNotCancelled, runTransfer } from './transferThunks';

/** Deletes a draft that the server has, and adds its project to the gallery of the KAL that it was started from. */
function finishDraft(draft: Draft, projectId: string): AppThunk {
  return dispatch => {
    if (draft.kal) {
      dispatch(
        queueWrite('finishedProject', { kalId: draft.kal.id, projectId }),
      );
    }
    dispatch(removeDraft(draft.id));
  };
}

/** Changes the draft so that sending it again avoids `error`. Rethrows an error that the member must see. */
function repairDraft(draft: Draft, error: unknown): AppThunk {
  return dispatch => {
    if (getErrorCode(error) === UPLOAD_EXPIRED_CODE) {
      const photos = draft.photos.map((photo, index) =>
        photo.file && `photoUrls.${index}` in getFieldErrors(error)
          ? { ...photo, url: undefined }
          : photo,
      );
      dispatch(draftChanged(draft.id, { photos }));
      return;
    }
    if (getErrorStatus(error) !== 404) {
      throw error;
    }
    dispatch(restartDraft(draft));
    if (draft.stage === 'published') {
      throw new ApiError({
        code: 'project_deleted',
        status: 404,
        message: t('This project was deleted. You can publish it again'),
      });
    }
  };
}

/** Uploads the photos, then the record, as the transfer `draft.id`. The draft is deleted only once the server has it. */
export function publishDraft(
  draft: Draft,
  details: ProjectDetails,
): AppThunk<Promise<Project>> {
  return runTransfer(draft.id, signal => async (dispatch, getState) => {
    const getDraft = () => selectDraft(getState(), draft.id) ?? draft;
    let sentDraft = draft;
    function sendCurrentDraft(): Promise<Project> {
      sentDraft = getDraft();
      return dispatch(sendDraft(sentDraft, details, signal));
    }

    let project = await sendCurrentDraft().catch(error => {
      if (signal.aborted) {
        throw error;
      }
      dispatch(repairDraft(getDraft(), error));
      return sendCurrentDraft();
    });
    // The form ignores touches while it is sent, but a hardware keyboard can still type into it.
    while (
      listChangedFields(sentDraft, getDraftDetails(getDraft())).length > 0
    ) {
      project = await sendCurrentDraft();
    }
    dispatch(finishDraft(draft, project.id));
    return project;
  });
}

/** Finishes each draft that was published although the answer was lost, unless it has changed since. */
export function finishPublishedDrafts(): AppThunk<Promise<unknown>> {
  return (dispatch, getState, { api }) => {
    const drafts = selectDrafts(getState()).filter(
      draft =>
        draft.stage === 'submitted' &&
        !draft.editedYarn &&
        listUnsavedFields(draft).length === 0,
    );
    const checkDraft = (draft: Draft) =>
      runTransfer(draft.id, signal => async () => {
        const project = await api
          .request<Project>({ url: `/projects/${getProjectId(draft)}`, signal })
          .catch(() => undefined);
        assertNotCancelled(signal);
        if (project) {
          dispatch(finishDraft(draft, project.id));
        }
      });
    return Promise.allSettled(drafts.map(draft => dispatch(checkDraft(draft))));
  };
}
