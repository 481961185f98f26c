import type { Project } from '@woolgather/domain/projects/records';
import type {
  ProjectDetails,
  UpdateProjectRequest,
} from '@woolgather/domain/projects/requests';
import { pickFields } from '../services/changedFields';
import { isOutcomeUnknown } from '../services/errors';
import { projectEndpoints } from '../services/projectEndpoints';
import type { AppThunk } from './createAppStore';
import {
  draftChanged,
  type Draft,
  type DraftPhoto,
  type DraftValues,
} from './draftsSlice';
import { uploadDraftPhoto } from './draftUploads';
import { getDraftValues, getProjectId, listUnsavedFields } from './draftValues';
import { assertNotCancelled } from './transferThunks';

const { createProject, updateProject, withdrawPublish } =
  projectEndpoints.endpoints;

const UNTRACKED = { track: false };

function listPhotoUrls(photos: DraftPhoto[]): string[] {
  return photos.flatMap(photo => photo.url ?? []);
}

function sendFields(
  id: string,
  values: DraftValues,
  fields: string[],
): AppThunk<Promise<Project>> {
  const { photos, skipsDeduction, ...details } = pickFields(values, fields);
  const request = {
    ...(details as UpdateProjectRequest),
    id,
    photoUrls: photos && listPhotoUrls(photos),
    stashDeducted: skipsDeduction === undefined ? undefined : !skipsDeduction,
  };
  return dispatch =>
    dispatch(updateProject.initiate(request, UNTRACKED)).unwrap();
}

/** A request that has left can't be recalled, so cancelling waits for it and then restores the original values. */
function sendEdit(
  draft: Draft,
  signal: AbortSignal,
): AppThunk<Promise<Project>> {
  return async dispatch => {
    const sentFields = listUnsavedFields(draft);
    dispatch(draftChanged(draft.id, { sentFields }));
    const sending = dispatch(
      sendFields(draft.id, getDraftValues(draft), sentFields),
    );
    const mayBeStored = await sending.then(() => true, isOutcomeUnknown);
    if (signal.aborted && draft.original) {
      if (mayBeStored) {
        await dispatch(sendFields(draft.id, draft.original, sentFields));
      }
      assertNotCancelled(signal);
    }
    return sending;
  };
}

function sendPublish(
  draft: Draft,
  details: ProjectDetails,
  signal: AbortSignal,
): AppThunk<Promise<Project>> {
  return async dispatch => {
    if (draft.withdrawnProjectId) {
      // The outbox sends this too, but the yarn must be back before it is deducted again.
      await dispatch(
        withdrawPublish.initiate(draft.withdrawnProjectId, UNTRACKED),
      ).unwrap();
      assertNotCancelled(signal);
    }
    const id = getProjectId(draft);
    const values = getDraftValues(draft);
    const isFirstAttempt = draft.stage === 'new';
    const sentFields = isFirstAttempt ? [] : listUnsavedFields(draft);
    dispatch(
      draftChanged(
        draft.id,
        isFirstAttempt
          ? { stage: 'submitted', original: values }
          : { sentFields },
      ),
    );

    const creating = dispatch(
      createProject.initiate(
        {
          ...details,
          id,
          photoUrls: listPhotoUrls(values.photos),
          yarns: values.yarns,
          notebookEntryId: draft.notebookEntryId,
          deductFromStash: !values.skipsDeduction,
        },
        UNTRACKED,
      ),
    );
    signal.addEventListener('abort', () => creating.abort());
    const project = await creating.unwrap();
    // A repeated create returns the project as it was first stored, without the changes made to the draft since.
    return sentFields.length > 0
      ? dispatch(sendFields(id, values, [...sentFields, 'skipsDeduction']))
      : project;
  };
}

/** Makes one attempt to store `draft` on the server. */
export function sendDraft(
  draft: Draft,
  details: ProjectDetails,
  signal: AbortSignal,
): AppThunk<Promise<Project>> {
  return async dispatch => {
    const checkCancelled = () => assertNotCancelled(signal);
    const photos = await Promise.all(
      draft.photos.map(photo => dispatch(uploadDraftPhoto(draft.id, photo))),
    ).finally(checkCancelled);
    return draft.stage === 'published'
      ? dispatch(sendEdit({ ...draft, photos }, signal))
      : dispatch(sendPublish({ ...draft, photos }, details, signal)).finally(
          checkCancelled,
        );
  };
}
