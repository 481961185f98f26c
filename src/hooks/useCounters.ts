import { listLinkedCounters } from '@woolgather/domain/notebook/counters';
import type { Counter } from '@woolgather/domain/notebook/records';
import {
  listNextReminders,
  type ReminderOccurrence,
} from '@woolgather/domain/notebook/reminders';
import { useDevice } from '../contexts/DeviceContext';
import type { HapticEffect } from '../device/haptics';
import { useAppSelector, useAppStore } from '../store/hooks';
import { counterSelected } from '../store/notebook/countersSlice';
import { stepCounter, undoCountChange } from '../store/notebook/counterThunks';
import { selectNotebookEntry } from '../store/notebook/entrySelectors';
import type { RootState } from '../store/rootReducer';
import { useFocusedSelector } from './useFocusedSelector';

export interface Counters {
  counters: Counter[];
  /** The one that a tap moves. Undefined if the entry has none. */
  selected: Counter | undefined;
  /** Of the selected counter and those linked to it, nearest first. */
  reminders: ReminderOccurrence[];
  canUndo: boolean;
  selectCounter: (counterId: string) => void;
  stepSelected: (step: 1 | -1) => void;
  undoChange: () => void;
}

const NO_COUNTERS: Counter[] = [];

function selectCounters(state: RootState, entryId: string): Counter[] {
  return selectNotebookEntry(state, entryId)?.counters ?? NO_COUNTERS;
}

/** A row that needs attention feels different, since the member's eyes are on the work. */
function getHapticEffect(movedCounters: Counter[]): HapticEffect {
  if (listNextReminders(movedCounters)[0]?.distance === 0) {
    return 'warning';
  }
  return movedCounters.some(({ count, goal }) => count === goal)
    ? 'success'
    : 'impact';
}

/** An entry's counters. A tap shows at once, and reaches the server through the outbox. */
export function useCounters(entryId: string): Counters {
  const store = useAppStore();
  const { haptics } = useDevice();
  const counters = useFocusedSelector(state => selectCounters(state, entryId));
  const selectedId = useAppSelector(
    state => state.counters.selectedIds[entryId],
  );
  const canUndo = useAppSelector(state =>
    Boolean(state.counters.undoSteps[entryId]?.length),
  );
  const selected =
    counters.find(({ id }) => id === selectedId) ?? counters.at(0);
  const counterId = selected?.id ?? '';

  return {
    counters,
    selected,
    reminders: listNextReminders(listLinkedCounters(counters, counterId)),
    canUndo,
    selectCounter(id) {
      store.dispatch(counterSelected({ entryId, counterId: id }));
    },
    stepSelected(step) {
      store.dispatch(stepCounter(entryId, counterId, step));
      const moved = listLinkedCounters(
        selectCounters(store.getState(), entryId),
        counterId,
      );
      haptics.trigger(getHapticEffect(moved));
    },
    undoChange() {
      store.dispatch(undoCountChange(entryId));
      haptics.trigger('selection');
    },
  };
}
