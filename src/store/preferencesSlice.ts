import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LengthUnit } from '@woolgather/domain/yarn/length';

export interface Preferences {
  lengthUnit: LengthUnit;
  theme: 'system' | 'light' | 'dark';
}

const initialState: Preferences = { lengthUnit: 'yd', theme: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(
      state,
      { payload }: PayloadAction<Partial<Preferences>>,
    ) {
      Object.assign(state, payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
