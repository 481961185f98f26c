import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ComposersState {
  /** The unsent text of each message and comment box, by the id of its thread, project or video. */
  textsById: Record<string, string | undefined>;
}

const initialState: ComposersState = { textsById: {} };

export const composersSlice = createSlice({
  name: 'composers',
  initialState,
  reducers: {
    composerTextChanged(
      state,
      { payload: { id, text } }: PayloadAction<{ id: string; text: string }>,
    ) {
      state.textsById[id] = text || undefined;
    },
  },
});

export const { composerTextChanged } = composersSlice.actions;
