import type { Message, MessagePage } from '@woolgather/domain/chat/records';
import {
  THREAD_KINDS,
  type ThreadReference,
} from '@woolgather/domain/chat/threads';
import { invalidateTags } from '../services/baseApi';
import { chatEndpoints } from '../services/chatEndpoints';
import type { Cursor } from '../services/pagination';
import type { AppThunk } from './createAppStore';
import { outboxMessageRemoved } from './outboxSlice';

const { endpoints, util } = chatEndpoints;

/** A request in flight overwrites the cache when it ends, so `edit` then runs again and must be idempotent. */
function editPages(
  thread: ThreadReference,
  edit: (pages: MessagePage[], cursors: Cursor[]) => void,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const applyEdit = () =>
      dispatch(
        util.updateQueryData('listMessages', thread, ({ pages, pageParams }) =>
          edit(pages, pageParams),
        ),
      );
    applyEdit();
    const runningQuery = dispatch(
      util.getRunningQueryThunk('listMessages', thread),
    );
    if (runningQuery) {
      await runningQuery;
      applyEdit();
    }
  };
}

/** `lastSequence` advances only without a gap, so it marks how far the cached history is known to be complete. */
function insertMessage([newestPage]: MessagePage[], message: Message): void {
  const isNew =
    message.sequence > newestPage.lastSequence &&
    !newestPage.items.some(item => item.id === message.id);
  if (isNew && message.body) {
    newestPage.items.unshift(message);
    newestPage.items.sort((first, second) => second.sequence - first.sequence);
  }
  if (message.sequence === newestPage.lastSequence + 1) {
    newestPage.lastSequence = message.sequence;
  }
}

/** Moves a stored message into its thread's history, and refetches the history if earlier ones are missing. */
export function receiveMessage(message: Message): AppThunk<Promise<void>> {
  const thread: ThreadReference = {
    kind: message.kalId ? 'kal' : 'conversation',
    id: message.threadId,
  };
  return async dispatch => {
    let isComplete = false;
    const insertion = dispatch(
      editPages(thread, pages => {
        insertMessage(pages, message);
        isComplete = pages[0].lastSequence >= message.sequence;
      }),
    );
    dispatch(outboxMessageRemoved(message.id));
    await insertion;
    if (!isComplete) {
      dispatch(invalidateTags([{ type: 'Messages', id: thread.id }]));
    }
  };
}

export function removeMessage({
  id,
  threadId,
}: Pick<Message, 'id' | 'threadId'>): AppThunk {
  return dispatch => {
    for (const kind of THREAD_KINDS) {
      dispatch(
        editPages({ kind, id: threadId }, pages => {
          for (const page of pages) {
            page.items = page.items.filter(item => item.id !== id);
          }
        }),
      );
    }
  };
}

/** Keeps the newest `pageCount` pages of `thread`. */
export function trimHistory(
  thread: ThreadReference,
  pageCount: number,
): AppThunk<Promise<void>> {
  return editPages(thread, (pages, cursors) => {
    pages.splice(pageCount);
    cursors.splice(pageCount);
  });
}

/** After a failure the cached mark stays behind, so the next visit or reconnection tries again. */
export function markThreadRead(
  thread: ThreadReference,
  sequence: number,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const { error } = await dispatch(
      endpoints.markThreadRead.initiate(
        { threadId: thread.id, sequence },
        { track: false },
      ),
    );
    if (!error) {
      dispatch(
        editPages(thread, ([newestPage]) => {
          newestPage.lastReadSequence = Math.max(
            newestPage.lastReadSequence,
            sequence,
          );
        }),
      );
    }
  };
}
