import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CountDelta } from '@woolgather/domain/notebook/counters';

const MAX_UNDO_STEPS = 100;

/** Each is by entry id. The counts themselves belong to the entry. */
interface CountersState {
  selectedIds: Record<string, string | undefined>;
  /** Oldest first. Not stored. */
  undoSteps: Record<string, CountDelta[][] | undefined>;
}

type EntryAction<Fields = object> = PayloadAction<{ entryId: string } & Fields>;

const initialState: CountersState = { selectedIds: {}, undoSteps: {} };

export const countersSlice = createSlice({
  name: 'counters',
  initialState,
  reducers: {
    counterSelected(state, { payload }: EntryAction<{ counterId: string }>) {
      state.selectedIds[payload.entryId] = payload.counterId;
    },
    undoStepAdded(
      state,
      { payload }: EntryAction<{ countDeltas: CountDelta[] }>,
    ) {
      const steps = (state.undoSteps[payload.entryId] ??= []);
      if (steps.push(payload.countDeltas) > MAX_UNDO_STEPS) {
        steps.shift();
      }
    },
    undoStepRemoved(state, { payload }: EntryAction) {
      state.undoSteps[payload.entryId]?.pop();
    },
  },
});

export const { counterSelected, undoStepAdded, undoStepRemoved } =
  countersSlice.actions;
