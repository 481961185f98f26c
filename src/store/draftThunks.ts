import type { Project } from '@woolgather/domain/projects/records';
import { MAX_PROJECT_PHOTOS } from '@woolgather/domain/projects/requests';
import { v4 as createUuid } from 'uuid';
import type { LocalFile } from '../device/files';
import type { AppThunk } from './createAppStore';
import {
  draftAdded,
  draftChanged,
  draftRemoved,
  hasDraftContent,
  selectDraft,
  type Draft,
  type DraftChanges,
  type DraftDetails,
} from './draftsSlice';
import type { RootState } from './rootReducer';
import { selectViewer } from './sessionSlice';

function getDraftDirectory(state: RootState, draftId: string): string {
  return `${selectViewer(state).id}/drafts/${draftId}`;
}

export function getDraftDetails(source: DraftDetails): DraftDetails {
  const {
    title,
    craft,
    difficulty,
    needleMm,
    patternNotes,
    patternName,
    patternDesigner,
    patternUrl,
  } = source;
  return {
    title,
    craft,
    difficulty,
    needleMm,
    patternNotes,
    patternName,
    patternDesigner,
    patternUrl,
  };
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
    dispatch(draftAdded({ ...draft, id: project.id }));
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

export function deleteDraft(draftId: string): AppThunk {
  return (dispatch, getState, { device }) => {
    dispatch(draftRemoved(draftId));
    const directory = getDraftDirectory(getState(), draftId);
    device.files
      .remove(directory)
      .catch(error => console.warn(`Failed to remove ${directory}`, error));
  };
}
