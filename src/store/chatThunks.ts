import type { UnknownAction } from '@reduxjs/toolkit';
import type { Message } from '@woolgather/domain/chat/records';
import { queryMessages } from '../services/chatEndpoints';
import { findRecord } from './cache/cacheSelectors';
import { seedQuery } from './cache/queryThunks';
import type { AppThunk } from './createAppStore';
import { queueWrite } from './outbox/outboxThunks';

/** Saves a message of a conversation that was never opened on this phone, so that it can be read offline. */
export function seedConversation(message: Message): AppThunk {
  return (dispatch, getState) => {
    const { conversationId: id, sequence } = message;
    if (!id) {
      return;
    }
    // Reading this message must not mark earlier ones that the phone never received.
    const isFirstUnread =
      sequence === 1 ||
      findRecord(getState(), 'conversation', id)?.unreadCount === 0;
    const knownSequence = isFirstUnread ? sequence - 1 : 0;
    dispatch(
      seedQuery(queryMessages({ kind: 'conversation', id }), {
        items: [],
        nextCursor: null,
        previousCursor: null,
        lastSequence: knownSequence,
        lastReadSequence: knownSequence,
      }),
    );
  };
}

export function markThreadRead(
  threadId: string,
  sequence: number,
): UnknownAction {
  return queueWrite('threadRead', { threadId, sequence });
}
