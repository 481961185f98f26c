import {
  getTapDeltas,
  type CountDelta,
} from '@woolgather/domain/notebook/counters';
import type { AppThunk } from '../createAppStore';
import { queueWrite } from '../outbox/outboxThunks';
import { undoStepAdded, undoStepRemoved } from './countersSlice';
import { selectNotebookEntry } from './entrySelectors';

/** Moves only the counters that `countDeltas` names. */
export function changeCounts(
  entryId: string,
  countDeltas: CountDelta[],
): AppThunk {
  return dispatch => {
    if (countDeltas.some(({ delta }) => delta !== 0)) {
      dispatch(queueWrite('count', { entryId, countDeltas }));
      dispatch(undoStepAdded({ entryId, countDeltas }));
    }
  };
}

/** Moves a counter and those linked to it. */
export function stepCounter(
  entryId: string,
  counterId: string,
  step: number,
): AppThunk {
  return (dispatch, getState) => {
    const counters = selectNotebookEntry(getState(), entryId)?.counters ?? [];
    dispatch(changeCounts(entryId, getTapDeltas(counters, counterId, step)));
  };
}

/** Takes back this phone's last change of a count, and none made on another. */
export function undoCountChange(entryId: string): AppThunk {
  return (dispatch, getState) => {
    const countDeltas = getState()
      .counters.undoSteps[entryId]?.at(-1)
      ?.map(({ counterId, delta }) => ({ counterId, delta: -delta }));
    if (countDeltas) {
      dispatch(queueWrite('count', { entryId, countDeltas }));
      dispatch(undoStepRemoved({ entryId }));
    }
  };
}
