import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ThreadReference } from '@woolgather/domain/chat/threads';
import { v4 as createUuid } from 'uuid';
import { chatEndpoints } from '../services/chatEndpoints';

export interface OutboxMessage {
  /** Sent with every attempt, so the server stores the message once. */
  id: string;
  thread: ThreadReference;
  body: string;
  status: 'sending' | 'failed';
  /** When the user last pressed Send or retried. */
  createdAt: string;
  /** The server's reason for refusing it. Absent after a timeout. */
  errorMessage?: string;
}

interface OutboxState {
  /** In the order of sending. */
  messages: OutboxMessage[];
  /** The unsent text in each thread's composer. */
  draftsByThreadId: Record<string, string | undefined>;
}

const initialState: OutboxState = { messages: [], draftsByThreadId: {} };

function removeById({ messages }: OutboxState, id: string): void {
  const index = messages.findIndex(message => message.id === id);
  if (index >= 0) {
    messages.splice(index, 1);
  }
}

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    /** Pass the `id` of a failed message to retry it. */
    outboxMessageQueued: {
      prepare: ({
        id = createUuid(),
        thread,
        body,
      }: Pick<OutboxMessage, 'thread' | 'body'> & { id?: string }) => ({
        payload: {
          id,
          thread,
          body,
          status: 'sending' as const,
          createdAt: new Date().toISOString(),
        },
      }),
      reducer(state, { payload }: PayloadAction<OutboxMessage>) {
        removeById(state, payload.id);
        state.messages.push(payload);
      },
    },
    outboxMessageFailed(
      state,
      { payload }: PayloadAction<Pick<OutboxMessage, 'id' | 'errorMessage'>>,
    ) {
      const message = state.messages.find(({ id }) => id === payload.id);
      if (message) {
        message.status = 'failed';
        message.errorMessage = payload.errorMessage;
      }
    },
    outboxMessageRemoved(state, { payload: id }: PayloadAction<string>) {
      removeById(state, id);
    },
    messageDraftChanged(
      state,
      {
        payload: { threadId, text },
      }: PayloadAction<{ threadId: string; text: string }>,
    ) {
      state.draftsByThreadId[threadId] = text || undefined;
    },
  },
  extraReducers: builder => {
    // A message in the history was stored, although its acknowledgement was lost.
    builder.addMatcher(
      chatEndpoints.endpoints.listMessages.matchFulfilled,
      (state, { payload }) => {
        for (const { id } of payload.pages.flatMap(page => page.items)) {
          removeById(state, id);
        }
      },
    );
  },
});

export const {
  messageDraftChanged,
  outboxMessageFailed,
  outboxMessageQueued,
  outboxMessageRemoved,
} = outboxSlice.actions;
