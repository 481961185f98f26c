import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LengthUnit } from '@woolgather/domain/yarn/length';

export interface Preferences {
  lengthUnit: LengthUnit;
  theme: 'system' | 'light' | 'dark';
}

/** Yarn is sold by the meter everywhere but in the United States. */
function getRegionalLengthUnit(): LengthUnit {
  const { locale } = Intl.DateTimeFormat().resolvedOptions();
  return locale.split('-').includes('US') ? 'yd' : 'm';
}

function createInitialState(): Preferences {
  return { lengthUnit: getRegionalLengthUnit(), theme: 'system' };
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: createInitialState,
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
