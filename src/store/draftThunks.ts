import type { Project } from '@woolgather/domain/projects/records';
import { MAX_PROJECT_PHOTOS } from '@woolgather/domain/projects/requests';
import { v4 as createUuid } from 'uuid';
import type { LocalFile } from '../device/files';
import { findRecord } from './cache/cacheSelectors';
import type { AppThunk } from './createAppStore';
import {
  draftAdded,
  draftChanged,
  draftRemoved,
  hasDraftContent,
  selectDraft,
  type Draft,
  type DraftChanges,
} from './draftsSlice';
import { getDraftDetails, getDraftValues, getProjectId } from './draftValues';
import { queueWrite } from './outbox/outboxThunks';
import type { RootState } from './rootReducer';
import { formDiscarded } from './savedFormsSlice';
import { selectViewer } from './sessionSlice';
import { selectIsTransferring } from './transfersSlice';
import { cancelTransfer } from './transferThunks';

function getDraftDirectory(state: RootState, draftId: string): string {
  return `${selectViewer(state).id}/drafts/${draftId}`;
}

export function getYarnFormKey(draftId: string): string {
  return `draft-yarn:${draftId}`;
}

export function createDraft(initialValues: DraftChanges = {}): Draft {
  return {
    id: createUuid(),
    stage: 'new',
    createdAt: new Date().toISOString(),
    updatedAt: null,
    title: '',
    craft: 'knit',
    difficulty: null,
    needleMm: null,
    patternNotes: '',
    patternName: '',
    patternDesigner: '',
    patternUrl: '',
    photos: [],
    yarns: [],
    ...initialValues,
  };
}

/** Adds a draft with the project's id, unless one with unsaved changes exists. */
export function startProjectEdit(project: Project): AppThunk {
  return (dispatch, getState) => {
    const existingDraft = selectDraft(getState(), project.id);
    if (existingDraft && hasDraftContent(existingDraft)) {
      return;
    }
    const draft = createDraft({
      ...getDraftDetails(project),
      stage: 'published',
      photos: project.photos.map(({ url }) => ({ id: createUuid(), url })),
      yarns: project.yarns,
    });
    dispatch(
      draftAdded({ ...draft, id: project.id, original: getDraftValues(draft) }),
    );
  };
}

/** Copies the picker's temporary files, so that they outlive its cache, and appends them to the draft. */
export function addDraftPhotos(
  draftId: string,
  pickedFiles: LocalFile[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    for (const { uri, name, type } of pickedFiles) {
      const id = createUuid();
      const path = `${getDraftDirectory(getState(), draftId)}/${id}.${type.split('/')[1] ?? 'jpg'}`;
      await device.files.copy(uri, path);
      const photos = selectDraft(getState(), draftId)?.photos ?? [];
      if (photos.length < MAX_PROJECT_PHOTOS) {
        dispatch(
          draftChanged(draftId, {
            photos: [...photos, { id, file: { path, name, type } }],
          }),
        );
      }
    }
  };
}

/** Makes `draft` publish as a new project. An earlier publish of it is withdrawn, which returns its yarn. */
export function restartDraft(draft: Draft): AppThunk {
  return dispatch => {
    const withdrawnProjectId =
      draft.stage === 'submitted' ? getProjectId(draft) : undefined;
    if (withdrawnProjectId) {
      dispatch(queueWrite('withdrawal', { projectId: withdrawnProjectId }));
    }
    dispatch(
      draftChanged(draft.id, {
        stage: 'new',
        projectId: createUuid(),
        withdrawnProjectId,
        original: undefined,
        sentFields: undefined,
        skipsDeduction: draft.stage === 'published' || draft.skipsDeduction,
      }),
    );
  };
}

/** Stops sending the draft, and takes back whatever has reached the server. The draft is kept. */
export function cancelPublish(draftId: string): AppThunk {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    if (
      draft?.stage === 'submitted' &&
      selectIsTransferring(getState(), draftId)
    ) {
      dispatch(restartDraft(draft));
    }
    dispatch(cancelTransfer(draftId));
    draft?.photos.forEach(photo => dispatch(cancelTransfer(photo.id)));
  };
}

/** The draft was sent, and the phone has never seen its project. */
export function selectIsPublishUnconfirmed(
  state: RootState,
  draft: Draft,
): boolean {
  return (
    draft.stage === 'submitted' &&
    !findRecord(state, 'project', getProjectId(draft))
  );
}

/** For the member's own decision, which also takes back a publish that is under way or unconfirmed. */
export function deleteDraft(draftId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(cancelPublish(draftId));
    const draft = selectDraft(getState(), draftId);
    if (draft && selectIsPublishUnconfirmed(getState(), draft)) {
      dispatch(restartDraft(draft));
    }
    dispatch(removeDraft(draftId));
  };
}

/** Removes the draft with all that the phone stores for it. */
export function removeDraft(draftId: string): AppThunk {
  return (dispatch, getState, { device }) => {
    dispatch(draftRemoved(draftId));
    dispatch(formDiscarded(getYarnFormKey(draftId)));
    const directory = getDraftDirectory(getState(), draftId);
    device.files
      .remove(directory)
      .catch(error => console.warn(`Failed to remove ${directory}`, error));
  };
}
