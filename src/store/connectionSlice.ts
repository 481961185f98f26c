import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    isOnline: true,
    /** Rises at each sign that the server can be reached again, which ends every backoff. */
    connectionCount: 0,
    isUpdateRequired: false,
  },
  reducers: {
    updateRequirementChanged(state, { payload }: PayloadAction<boolean>) {
      state.isUpdateRequired = payload;
      state.connectionCount += Number(!payload);
    },
    connectivityChanged(state, { payload: isOnline }: PayloadAction<boolean>) {
      state.isOnline = isOnline;
      state.connectionCount += Number(isOnline);
    },
  },
});

export const { connectivityChanged, updateRequirementChanged } =
  connectionSlice.actions;
