import { listChangedFields } from '../services/changedFields';
import type { Draft, DraftDetails, DraftValues } from './draftsSlice';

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

export function getDraftValues(draft: Draft): DraftValues {
  const { photos, yarns, skipsDeduction = false } = draft;
  return {
    ...getDraftDetails(draft),
    photos,
    yarns,
    // An edit never changes the stash.
    skipsDeduction: draft.stage === 'published' ? undefined : skipsDeduction,
  };
}

export function getProjectId(draft: Draft): string {
  return draft.projectId ?? draft.id;
}

/** The fields in which the server's project may differ from `draft` because of the member's changes on this phone. */
export function listUnsavedFields(draft: Draft): string[] {
  const { original, sentFields = [] } = draft;
  const values = getDraftValues(draft);
  return original
    ? [...new Set([...sentFields, ...listChangedFields(original, values)])]
    : Object.keys(values);
}
