import { useIsFocused } from '@react-navigation/native';
import type { Message, MessagePage } from '@woolgather/domain/chat/records';
import type { ThreadReference } from '@woolgather/domain/chat/threads';
import { useEffect, useMemo, useState } from 'react';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useOfflineList } from '../../hooks/useOfflineList';
import { usePagedList, type PagedList } from '../../hooks/usePagedList';
import { useViewer } from '../../hooks/useViewer';
import { useListMessagesInfiniteQuery } from '../../services/chatEndpoints';
import { getErrorStatus } from '../../services/errors';
import { useAppDispatch } from '../../store/hooks';
import { markThreadRead, trimHistory } from '../../store/messageCache';

const RECENT_PAGE_COUNT = 2;

export interface ChatHistory extends PagedList<Message> {
  /** Changes when `items` is trimmed or replaces the saved copy, so that a scroll position no longer applies. */
  listKey: string;
  /** The oldest loaded message that was unread when the chat opened. */
  firstUnreadId?: string;
  /** Unloads all but the recent pages. Each new message walks the loaded pages, and a reconnection refetches them. */
  dropOlderPages: () => void;
}

/** Marks the thread read as far as its loaded messages, while the user can see them. */
function useReadMark(
  { kind, id }: ThreadReference,
  newestPage: MessagePage | undefined,
): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const { lastSequence = 0, lastReadSequence = 0 } = newestPage ?? {};
  const shouldMark =
    isFocused && isAppActive && lastSequence > lastReadSequence;

  useEffect(() => {
    if (shouldMark) {
      dispatch(markThreadRead({ kind, id }, lastSequence));
    }
  }, [dispatch, shouldMark, kind, id, lastSequence]);
}

/** `thread` must not change while the caller is mounted. */
export function useChatHistory(thread: ThreadReference): ChatHistory {
  const viewerId = useViewer().id;
  const dispatch = useAppDispatch();
  const query = useListMessagesInfiniteQuery(thread);
  const list = usePagedList(query);
  const newestPage = query.currentData?.pages[0];
  useReadMark(thread, query.isFetching ? undefined : newestPage);

  const [pageAtOpening, setPageAtOpening] = useState(newestPage);
  if (newestPage && !pageAtOpening) {
    setPageAtOpening(newestPage);
  }
  const firstUnreadId = useMemo(() => {
    const { lastSequence = 0, lastReadSequence = 0 } = pageAtOpening ?? {};
    return list.items
      ?.filter(
        ({ senderId, sequence }) =>
          senderId !== viewerId &&
          sequence > lastReadSequence &&
          sequence <= lastSequence,
      )
      .pop()?.id;
  }, [list.items, pageAtOpening, viewerId]);

  const { items } = useOfflineList(list, {
    name: `messages:${thread.id}`,
    version: 1,
  });
  const isRefused = getErrorStatus(list.error) === 404;

  const [trimCount, setTrimCount] = useState(0);

  function dropOlderPages(): void {
    if ((query.currentData?.pages.length ?? 0) > RECENT_PAGE_COUNT) {
      dispatch(trimHistory(thread, RECENT_PAGE_COUNT));
      setTrimCount(trimCount + 1);
    }
  }

  return {
    ...list,
    items: isRefused ? undefined : items,
    listKey: list.items ? `server-${trimCount}` : 'offline',
    firstUnreadId: trimCount === 0 ? firstUnreadId : undefined,
    dropOlderPages,
  };
}
