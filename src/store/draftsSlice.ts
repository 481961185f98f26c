import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { Difficulty } from '@woolgather/domain/projects/difficulties';
import type {
  ProjectDetails,
  ProjectYarnInput,
} from '@woolgather/domain/projects/requests';
import { hasMoreDetails, listUnsavedFields } from './draftValues';

export interface DraftPhoto {
  id: string;
  /** The copy in the `FileStore`. Absent for a photo that a published project already has. */
  file?: { path: string; name: string; type: string };
  /** Present once the photo is uploaded. */
  url?: string;
}

/** The values of the Publish form's fields. An optional one is absent until it is set, so an edit leaves it alone. */
export interface DraftDetails extends Omit<
  ProjectDetails,
  'difficulty' | 'needleMm'
> {
  difficulty: Difficulty | null;
  needleMm: number | null;
  patternNotes: string;
  patternName: string;
  patternDesigner: string;
  patternUrl: string;
}

/** All of a draft that is sent to the server. */
export interface DraftValues extends DraftDetails {
  photos: DraftPhoto[];
  yarns: ProjectYarnInput[];
  /** Publishing leaves the stash as it is, although `yarns` came from it. */
  skipsDeduction?: boolean;
}

export interface EditedYarn {
  /** Equal to the number of yarns for a new one. */
  index: number;
  yarn: Partial<ProjectYarnInput>;
}

export interface Draft extends DraftValues {
  /** Becomes the project's id, so a repeated publish creates one project. */
  id: string;
  /** `submitted` means that a publish was sent and may have been stored. `published` is an edit of an existing project. */
  stage: 'new' | 'submitted' | 'published';
  /** The notebook entry that it comes from, which has already deducted its yarn. */
  notebookEntryId?: string;
  /** Null until the member changes something. */
  updatedAt: string | null;
  createdAt: string;
  /** The KAL whose Finished gallery will show the project. */
  kal?: { id: string; name: string };
  /** Replaces `id` as the project's id after a publish was withdrawn or its project deleted. */
  projectId?: string;
  withdrawnProjectId?: string;
  /** The values that an edit started from, or that a publish first sent. Absent while `stage` is `new`. */
  original?: DraftValues;
  /** The fields that a request may have changed from `original` on the server. */
  sentFields?: string[];
  /** The yarn whose sheet is open. */
  editedYarn?: EditedYarn;
}

export type DraftChanges = Partial<
  Omit<Draft, 'id' | 'createdAt' | 'updatedAt'>
>;

interface DraftsState {
  byId: Record<string, Draft>;
}

const initialState: DraftsState = { byId: {} };

/** False for a draft whose removal would lose nothing. */
export function hasDraftContent(draft: Draft): boolean {
  if (draft.editedYarn) {
    return true;
  }
  if (draft.stage === 'published') {
    return draft.updatedAt !== null && listUnsavedFields(draft).length > 0;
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
  return (
    [
      title,
      patternNotes,
      patternName,
      patternDesigner,
      patternUrl,
      photos,
      yarns,
    ].some(field => field.length > 0) || hasMoreDetails(draft)
  );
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
    photoUploaded(
      state,
      {
        payload,
      }: PayloadAction<{ draftId: string; photoId: string; url: string }>,
    ) {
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
  },
});

export const { draftAdded, draftChanged, draftRemoved, photoUploaded } =
  draftsSlice.actions;
export const { selectDraft, selectDrafts } = draftsSlice.selectors;
