import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Craft } from '@woolgather/domain/projects/crafts';
import type { Difficulty } from '@woolgather/domain/projects/difficulties';
import type { ProjectYarnInput } from '@woolgather/domain/projects/requests';
import type { ApiFailure } from '../services/errors';

export interface DraftPhoto {
  id: string;
  /** The copy in the `FileStore`. Absent for a photo that a published project already has. */
  file?: { path: string; name: string; type: string };
  /** Present once the photo is uploaded. */
  url?: string;
}

/** The values of the Publish form's fields. */
export interface DraftDetails {
  title: string;
  craft: Craft;
  difficulty: Difficulty | null;
  needleMm: number | null;
  patternNotes: string;
  patternName: string;
  patternDesigner: string;
  patternUrl: string;
}

export interface Draft extends DraftDetails {
  /** Becomes the project's id, so a repeated publish creates one project. */
  id: string;
  /** `submitted` means that a publish was sent and may have been stored. `published` is an edit of an existing project. */
  stage: 'new' | 'submitted' | 'published';
  /** Null until the member changes something. */
  updatedAt: string | null;
  createdAt: string;
  /** The KAL whose Finished gallery will show the project. */
  kal?: { id: string; name: string };
  photos: DraftPhoto[];
  yarns: ProjectYarnInput[];
  /** Publishing leaves the stash as it is, although `yarns` came from it. */
  skipsDeduction?: boolean;
}

export type DraftChanges = Partial<
  Omit<Draft, 'id' | 'createdAt' | 'updatedAt'>
>;

export type UploadStatus =
  | { percent: number; failure?: undefined }
  | { percent?: undefined; failure: ApiFailure };

interface DraftsState {
  byId: Record<string, Draft>;
  /** Unfinished uploads by photo id. Not persisted. */
  uploads: Record<string, UploadStatus | undefined>;
}

const initialState: DraftsState = { byId: {}, uploads: {} };

/** False for a draft whose removal would lose nothing. */
export function hasDraftContent(draft: Draft): boolean {
  if (draft.stage === 'published') {
    return draft.updatedAt !== null;
  }
  const {
    title,
    patternNotes,
    patternName,
    patternDesigner,
    patternUrl,
    photos,
    yarns,
  } = draft;
  return [
    title,
    patternNotes,
    patternName,
    patternDesigner,
    patternUrl,
    photos,
    yarns,
  ].some(field => field.length > 0);
}

export function getDraftTimestamp(draft: Draft): string {
  return draft.updatedAt ?? draft.createdAt;
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftAdded(state, { payload: draft }: PayloadAction<Draft>) {
      state.byId[draft.id] = draft;
    },
    draftChanged: {
      prepare: (id: string, changes: DraftChanges) => ({
        payload: { ...changes, id, updatedAt: new Date().toISOString() },
      }),
      reducer(
        state,
        {
          payload,
        }: PayloadAction<DraftChanges & Pick<Draft, 'id' | 'updatedAt'>>,
      ) {
        if (payload.id in state.byId) {
          Object.assign(state.byId[payload.id], payload);
        }
      },
    },
    draftRemoved(state, { payload: id }: PayloadAction<string>) {
      delete state.byId[id];
    },
    uploadStatusChanged(
      state,
      { payload }: PayloadAction<{ photoId: string; status: UploadStatus }>,
    ) {
      state.uploads[payload.photoId] = payload.status;
    },
    photoUploaded(
      state,
      {
        payload,
      }: PayloadAction<{ draftId: string; photoId: string; url: string }>,
    ) {
      delete state.uploads[payload.photoId];
      const photo = state.byId[payload.draftId]?.photos.find(
        ({ id }) => id === payload.photoId,
      );
      if (photo) {
        photo.url = payload.url;
      }
    },
  },
  selectors: {
    selectDraft: (state, id: string): Draft | undefined => state.byId[id],
    /** The drafts that have content, most recently changed first. */
    selectDrafts: createSelector([(state: DraftsState) => state.byId], byId =>
      Object.values(byId)
        .filter(hasDraftContent)
        .sort(
          (first, second) =>
            Date.parse(getDraftTimestamp(second)) -
            Date.parse(getDraftTimestamp(first)),
        ),
    ),
    selectUploadStatus: (state, photoId: string) => state.uploads[photoId],
  },
});

export const {
  draftAdded,
  draftChanged,
  draftRemoved,
  uploadStatusChanged,
  photoUploaded,
} = draftsSlice.actions;
export const { selectDraft, selectDrafts, selectUploadStatus } =
  draftsSlice.selectors;
