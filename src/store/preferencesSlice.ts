import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Craft } from '@woolgather/domain/projects/crafts';
import type { LengthUnit } from '@woolgather/domain/yarn/length';
import { projectEndpoints } from '../services/projectEndpoints';

export interface Preferences {
  lengthUnit: LengthUnit;
  theme: 'system' | 'light' | 'dark';
  /** The craft last chosen for a project or an entry on this device. A new draft, entry or KAL starts with it. */
  craft: Craft;
  /** Stops the reminder to add a recovery address. */
  hasDeclinedRecovery?: boolean;
  /** Matching the stash also counts the lengths that the notebook has set aside. */
  includesReservedYarn?: boolean;
  /** The Stash tab shows rows in place of its grid. */
  showsStashAsList?: boolean;
}

/** Yarn is sold by the meter everywhere but in the United States. */
function getRegionalLengthUnit(): LengthUnit {
  const { locale } = Intl.DateTimeFormat().resolvedOptions();
  return locale.split('-').includes('US') ? 'yd' : 'm';
}

function createInitialState(): Preferences {
  return {
    lengthUnit: getRegionalLengthUnit(),
    theme: 'system',
    craft: 'knit',
  };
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
  extraReducers: builder =>
    builder.addMatcher(
      projectEndpoints.endpoints.createProject.matchFulfilled,
      (state, { payload }) => {
        state.craft = payload.craft;
      },
    ),
});

export const { preferencesChanged } = preferencesSlice.actions;
