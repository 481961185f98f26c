import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type SavedValues = Record<string, unknown>;

interface SavedFormsState {
  /** The changed fields of each form that was neither submitted nor discarded. */
  valuesByKey: Record<string, SavedValues | undefined>;
}

const initialState: SavedFormsState = { valuesByKey: {} };

export const savedFormsSlice = createSlice({
  name: 'savedForms',
  initialState,
  reducers: {
    formSaved(
      state,
      { payload }: PayloadAction<{ key: string; values: SavedValues }>,
    ) {
      state.valuesByKey[payload.key] = payload.values;
    },
    formDiscarded(state, { payload: key }: PayloadAction<string>) {
      delete state.valuesByKey[key];
    },
  },
  selectors: {
    selectSavedForm: (state, key: string) => state.valuesByKey[key],
  },
});

export const { formSaved, formDiscarded } = savedFormsSlice.actions;
export const { selectSavedForm } = savedFormsSlice.selectors;
