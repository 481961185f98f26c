import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isRetryable, type ApiFailure } from '../../services/errors';
import { getWriteDefinition, type Write } from '../../services/writes';

interface OutboxState {
  /** In the order made. */
  writes: Write[];
  /** The writes made since launch that were never attempted, and so can still change. Not stored. */
  unattemptedIds: string[];
}

const initialState: OutboxState = { writes: [], unattemptedIds: [] };

/** Whether the write failed for a reason that also holds for those behind it, such as no connection. */
function isInterrupted({ status, failure }: Write): boolean {
  return status === 'failed' && (!failure || isRetryable(failure));
}

/** Resumes the queue's interrupted writes along with `id`, so that none overtakes an earlier one. */
function resumeQueue(
  { writes }: OutboxState,
  { id, queueId, createdAt }: Pick<Write, 'id' | 'queueId' | 'createdAt'>,
): void {
  for (const write of writes) {
    if (
      write.queueId === queueId &&
      (write.id === id || isInterrupted(write))
    ) {
      Object.assign(write, {
        status: 'sending',
        failure: undefined,
        createdAt,
      });
    }
  }
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    writeQueued(state, { payload: write }: PayloadAction<Write>) {
      resumeQueue(state, write);
      const last = state.writes
        .filter(({ queueId }) => queueId === write.queueId)
        .pop();
      const mergedPayload =
        last?.kind === write.kind &&
        state.unattemptedIds.includes(last.id) &&
        getWriteDefinition(write.kind).mergePayloads?.(
          last.payload,
          write.payload,
        );
      if (mergedPayload) {
        last.payload = mergedPayload;
      } else {
        state.writes.push(write);
        state.unattemptedIds.push(write.id);
      }
    },
    writeAttempted(state, { payload: id }: PayloadAction<string>) {
      state.unattemptedIds = state.unattemptedIds.filter(other => other !== id);
    },
    writeRetried: {
      prepare: ({ id, queueId }: Pick<Write, 'id' | 'queueId'>) => ({
        payload: { id, queueId, createdAt: new Date().toISOString() },
      }),
      reducer(
        state,
        { payload }: PayloadAction<Pick<Write, 'id' | 'queueId' | 'createdAt'>>,
      ) {
        resumeQueue(state, payload);
      },
    },
    /** Without `failure` the write timed out. An interruption also fails the writes of its kind behind it. */
    writeFailed(
      state,
      {
        payload: { id, failure },
      }: PayloadAction<{ id: string; failure?: ApiFailure }>,
    ) {
      const failed = state.writes.find(write => write.id === id);
      if (!failed) {
        return;
      }
      Object.assign(failed, { status: 'failed', failure });
      for (const write of isInterrupted(failed) ? state.writes : []) {
        if (
          write.queueId === failed.queueId &&
          write.kind === failed.kind &&
          write.status === 'sending'
        ) {
          Object.assign(write, { status: 'failed', failure });
        }
      }
    },
    writeRemoved(state, { payload: id }: PayloadAction<string>) {
      state.writes = state.writes.filter(write => write.id !== id);
    },
  },
});

export const {
  writeAttempted,
  writeFailed,
  writeQueued,
  writeRemoved,
  writeRetried,
} = outboxSlice.actions;
