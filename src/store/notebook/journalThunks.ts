import { v4 as createUuid } from 'uuid';
import type { LocalFile } from '../../device/files';
import type { JournalFile, NoteFields } from '../../services/journalWrites';
import type { AppThunk } from '../createAppStore';
import { selectDrafts } from '../draftsSlice';
import { queueWrite } from '../outbox/outboxThunks';
import type { RootState } from '../rootReducer';
import { selectSavedForm } from '../savedFormsSlice';
import { selectViewer } from '../sessionSlice';

export const PAST_WORK_FORM_KEY = 'pastWork';

function getJournalDirectory(state: RootState): string {
  return `${selectViewer(state).id}/journal`;
}

/** Copies the picker's temporary file, so that a note can wait in the outbox across a restart. */
export function keepJournalPhoto({
  uri,
  name,
  type,
}: LocalFile): AppThunk<Promise<JournalFile>> {
  return async (_dispatch, getState, { device }) => {
    const path = `${getJournalDirectory(getState())}/${createUuid()}.${type.split('/')[1] ?? 'jpg'}`;
    await device.files.copy(uri, path);
    return { path, name, type };
  };
}

export function addJournalNote(
  entryId: string,
  fields: NoteFields,
): ReturnType<typeof queueWrite> {
  return queueWrite('noteCreation', { entryId, noteId: createUuid(), fields });
}

/** Runs at launch, when no screen still shows a copy. */
export function removeSentJournalPhotos(): AppThunk {
  return (_dispatch, getState, { device }) => {
    const hasUnsentNote = getState().outbox.writes.some(
      ({ kind }) => kind === 'noteCreation' || kind === 'noteUpdate',
    );
    const hasEntryDraft = selectDrafts(getState()).some(
      draft => draft.notebookEntryId,
    );
    const unsavedWork = selectSavedForm(getState(), PAST_WORK_FORM_KEY);
    if (!hasUnsentNote && !hasEntryDraft && !unsavedWork) {
      const directory = getJournalDirectory(getState());
      device.files
        .remove(directory)
        .catch(error => console.warn(`Failed to remove ${directory}`, error));
    }
  };
}
