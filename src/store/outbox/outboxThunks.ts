import { addListener, createAction } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';
import type { ApiFailure } from '../../services/errors';
import {
  getWriteDefinition,
  type WriteKind,
  type WritePayload,
} from '../../services/writes';
import type { AppThunk } from '../createAppStore';
import { writeQueued } from './outboxSlice';

export interface AttemptOutcome {
  id: string;
  /** `waiting` means that the outbox will send it again. */
  status: 'confirmed' | 'refused' | 'waiting';
  failure?: ApiFailure;
}

export const attemptEnded = createAction<AttemptOutcome>('outbox/attemptEnded');

/** Stores a write, shows it at once, and sends it when it can. */
export function queueWrite<Kind extends WriteKind>(
  kind: Kind,
  payload: WritePayload<Kind>,
  id: string = createUuid(),
): ReturnType<typeof writeQueued> {
  return writeQueued({
    id,
    kind,
    payload,
    queueId: getWriteDefinition(kind).getQueueId(payload),
    status: 'sending',
    createdAt: new Date().toISOString(),
  });
}

/** `queueWrite` for a write that the user waits for. Resolves when its first attempt ends, or at once if it must wait for one. */
export function sendWrite<Kind extends WriteKind>(
  kind: Kind,
  payload: WritePayload<Kind>,
): AppThunk<Promise<AttemptOutcome>> {
  return (dispatch, getState) =>
    new Promise(resolve => {
      const id = createUuid();
      dispatch(queueWrite(kind, payload, id));
      if (getState().outbox.unattemptedIds.includes(id)) {
        return resolve({ id, status: 'waiting' });
      }
      dispatch(
        addListener({
          actionCreator: attemptEnded,
          effect({ payload: outcome }, { unsubscribe }) {
            if (outcome.id === id) {
              unsubscribe();
              resolve(outcome);
            }
          },
        }),
      );
    });
}
