import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ApiFailure } from '../services/errors';

/** An upload or a publish that is running or has failed. One that succeeded or was cancelled has no entry. */
export interface Transfer {
  status: 'running' | 'cancelling' | 'failed';
  percent: number;
  failure?: ApiFailure;
}

const initialState: Record<string, Transfer | undefined> = {};

export const transfersSlice = createSlice({
  name: 'transfers',
  initialState,
  reducers: {
    transferStarted(state, { payload: id }: PayloadAction<string>) {
      state[id] = { status: 'running', percent: 0 };
    },
    transferChanged(
      state,
      {
        payload: { id, ...changes },
      }: PayloadAction<Partial<Transfer> & { id: string }>,
    ) {
      Object.assign(state[id] ?? {}, changes);
    },
    transferRemoved(state, { payload: id }: PayloadAction<string>) {
      delete state[id];
    },
  },
  selectors: {
    selectTransfer: (state, id: string) => state[id],
    selectIsTransferring: (state, id: string) =>
      state[id] !== undefined && state[id].status !== 'failed',
  },
});

export const { transferStarted, transferChanged, transferRemoved } =
  transfersSlice.actions;
export const { selectTransfer, selectIsTransferring } =
  transfersSlice.selectors;
