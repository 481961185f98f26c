import { useIsFocused } from '@react-navigation/native';
import type { Message, MessagePage } from '@woolgather/domain/chat/records';
import type { ThreadReference } from '@woolgather/domain/chat/threads';
import { useEffect, useMemo, useState } from 'react';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { usePagedList, type PagedList } from '../../hooks/usePagedList';
import { useViewer } from '../../hooks/useViewer';
import { queryMessages } from '../../services/chatEndpoints';
import { markThreadRead } from '../../store/chatThunks';
import { useAppDispatch } from '../../store/hooks';

const MAX_RECENT_MESSAGES = 200;

export interface ChatHistory extends PagedList<Message, MessagePage> {
  /** Changes when `items` is trimmed or replaces the saved copy, so that a scroll position no longer applies. */
  listKey: string;
  /** The oldest loaded message that was unread when the chat opened. */
  firstUnreadId?: string;
  /** Unloads all but the newest page of a long history, since each new message walks the loaded ones. */
  dropOlderPages: () => void;
}

/** Marks the thread read as far as its loaded messages, while the user can see them. */
function useReadMark(threadId: string, page: MessagePage | undefined): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const { lastSequence = 0, lastReadSequence = 0 } = page ?? {};
  const shouldMark =
    isFocused && isAppActive && lastSequence > lastReadSequence;

  useEffect(() => {
    if (shouldMark) {
      dispatch(markThreadRead(threadId, lastSequence));
    }
  }, [dispatch, shouldMark, threadId, lastSequence]);
}

/** `thread` must not change while the caller is mounted. */
export function useChatHistory(thread: ThreadReference): ChatHistory {
  const viewerId = useViewer().id;
  const list = usePagedList(queryMessages(thread));
  const { data: page, items, isSavedCopy } = list;
  useReadMark(thread.id, page);

  // The read mark is the one at opening, and the last unread message the server's first answer says.
  const [unreadRange, setUnreadRange] = useState<{
    after: number;
    through: number;
    isSavedCopy: boolean;
  }>();
  if (page && unreadRange?.isSavedCopy !== isSavedCopy) {
    setUnreadRange({
      after: unreadRange?.after ?? page.lastReadSequence,
      through: page.lastSequence,
      isSavedCopy,
    });
  }
  const firstUnreadId = useMemo(() => {
    const { after = 0, through = 0 } = unreadRange ?? {};
    return items
      ?.filter(
        ({ senderId, sequence }) =>
          senderId !== viewerId && sequence > after && sequence <= through,
      )
      .pop()?.id;
  }, [items, unreadRange, viewerId]);

  const [trimCount, setTrimCount] = useState(0);

  async function dropOlderPages(): Promise<void> {
    if (items && items.length > MAX_RECENT_MESSAGES) {
      await list.refresh();
      setTrimCount(count => count + 1);
    }
  }

  return {
    ...list,
    listKey: isSavedCopy ? 'saved' : `server-${trimCount}`,
    firstUnreadId: trimCount === 0 ? firstUnreadId : undefined,
    dropOlderPages,
  };
}
