import type { ImportLayout } from '@woolgather/domain/stash/import-layout';
import type { ImportedYarn } from '@woolgather/domain/stash/requests';
import { v4 as createUuid } from 'uuid';
import type { LocalFile } from '../device/files';
import type { AppThunk } from './createAppStore';
import type { RootState } from './rootReducer';
import { formDiscarded, formSaved, selectSavedForm } from './savedFormsSlice';
import { selectViewer } from './sessionSlice';

export const IMPORT_FORM_KEY = 'stash-import';

export interface RowEdit {
  /** The row as the member completed it, to be stored as a new yarn. */
  yarn?: ImportedYarn;
  isSkipped?: boolean;
  appliesUpdate?: boolean;
}

/** An import that was neither finished nor discarded. Its preview is fetched again after a restart. */
export type ImportSession = {
  /** The file's copy in the `FileStore`. */
  path: string;
  fileName: string;
  fileType: string;
  layout: ImportLayout;
  editsByRowKey: Record<string, RowEdit | undefined>;
  keepsUsedUp: boolean;
  openRowKey?: string;
};

export function selectImportSession(
  state: RootState,
): ImportSession | undefined {
  return selectSavedForm(state, IMPORT_FORM_KEY) as ImportSession | undefined;
}

export function startImport({
  uri,
  name,
  type,
}: LocalFile): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const path = `${selectViewer(getState()).id}/stash-import/${createUuid()}`;
    await device.files.copy(uri, path);
    const values: ImportSession = {
      path,
      fileName: name,
      fileType: type,
      layout: {},
      editsByRowKey: {},
      keepsUsedUp: true,
    };
    dispatch(formSaved({ key: IMPORT_FORM_KEY, values }));
  };
}

export function updateImport(changes: Partial<ImportSession>): AppThunk {
  return (dispatch, getState) => {
    const session = selectImportSession(getState());
    if (session) {
      dispatch(
        formSaved({ key: IMPORT_FORM_KEY, values: { ...session, ...changes } }),
      );
    }
  };
}

/** Also discards the import's sheets, whose keys start with its own. */
export function endImport(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const session = selectImportSession(getState());
    Object.keys(getState().savedForms.valuesByKey)
      .filter(key => key.startsWith(IMPORT_FORM_KEY))
      .forEach(key => dispatch(formDiscarded(key)));
    if (session) {
      await device.files.remove(session.path);
    }
  };
}
