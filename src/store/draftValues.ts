import { listChangedFields, pickFields } from '../services/changedFields';
import type { Draft, DraftDetails, DraftValues } from './draftsSlice';

/** The form shows these under "More details". */
const MORE_DETAIL_NAMES = [
  'audience',
  'size',
  'gauge',
  'techniques',
  'otherNeedlesMm',
  'finishedOn',
] as const;

const DETAIL_NAMES: (keyof DraftDetails)[] = [
  'title',
  'category',
  'craft',
  'difficulty',
  'needleMm',
  'heldWeight',
  'patternNotes',
  'patternName',
  'patternDesigner',
  'patternUrl',
  ...MORE_DETAIL_NAMES,
];

export function getDraftDetails(source: DraftDetails): DraftDetails {
  return pickFields(source, DETAIL_NAMES) as DraftDetails;
}

export function hasMoreDetails(details: DraftDetails): boolean {
  return MORE_DETAIL_NAMES.some(name => details[name]?.length);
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
  const { original = {}, sentFields = [] } = draft;
  const changedFields = listChangedFields(original, getDraftValues(draft));
  return [...new Set([...sentFields, ...changedFields])];
}
