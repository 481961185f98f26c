import type { Message, MessagePage } from '@woolgather/domain/chat/records';
import type { ThreadReference } from '@woolgather/domain/chat/threads';
import { useMemo, useState } from 'react';
import { usePagedList, type PagedList } from '../../hooks/usePagedList';
import { useViewer } from '../../hooks/useViewer';
import { queryMessages } from '../../services/chatEndpoints';
import { useReadMark } from './useReadMark';

const MAX_RECENT_MESSAGES = 200;

export interface ChatHistory extends PagedList<Message, MessagePage> {
  /** Changes when `items` is replaced, so that a scroll position no longer applies. */
  listKey: string;
  /** The oldest loaded message that was unread when the chat opened. */
  firstUnreadId?: string;
  /** Loads the newest page in place of a long or distant history, since each new message walks the loaded ones. */
  showLatestPage: () => void;
  /** Takes the sequence of the newest message on screen. */
  reportShown: (sequence: number) => void;
}

interface Opening {
  lastReadSequence: number;
  lastSequence: number;
  /** The server had not answered yet. */
  isProvisional: boolean;
  /** The first unread message is older than the newest page. */
  isDistant: boolean;
}

/** The read mark is the one at opening, and the last unread message the one in the server's first answer. */
function useOpening({
  data: page,
  isSavedCopy,
}: PagedList<Message, MessagePage>): Opening | undefined {
  const [opening, setOpening] = useState<Opening>();
  if (page && (!opening || (opening.isProvisional && !isSavedCopy))) {
    const lastReadSequence = opening?.lastReadSequence ?? page.lastReadSequence;
    const oldestSequence = page.items.at(-1)?.sequence ?? 0;
    setOpening({
      lastReadSequence,
      lastSequence: page.lastSequence,
      isProvisional: isSavedCopy,
      isDistant:
        page.nextCursor !== null && oldestSequence > lastReadSequence + 1,
    });
  }
  return opening;
}

/** `thread` must not change while the caller is mounted. `stepId` filters by clue, and null by "general". */
export function useChatHistory(
  thread: ThreadReference,
  stepId: string | null | undefined,
): ChatHistory {
  const viewerId = useViewer().id;
  const [jumpCount, setJumpCount] = useState(0);
  const isFiltered = stepId !== undefined;
  const latestList = usePagedList(queryMessages(thread, { stepId }));
  const opening = useOpening(latestList);
  const unreadRange = jumpCount === 0 && !isFiltered ? opening : undefined;
  const around = unreadRange?.isDistant
    ? unreadRange.lastReadSequence
    : undefined;
  const distantList = usePagedList(
    around === undefined ? undefined : queryMessages(thread, { around }),
  );
  const list = around === undefined ? latestList : distantList;
  const { items } = list;

  const firstUnreadId = useMemo(() => {
    const { lastReadSequence = 0, lastSequence = 0 } = unreadRange ?? {};
    return items
      ?.filter(
        ({ senderId, sequence }) =>
          senderId !== viewerId &&
          sequence > lastReadSequence &&
          sequence <= lastSequence,
      )
      .pop()?.id;
  }, [items, unreadRange, viewerId]);

  async function showLatestPage(): Promise<void> {
    const isLong = (latestList.items?.length ?? 0) > MAX_RECENT_MESSAGES;
    if (isLong) {
      await latestList.refresh();
    }
    if (isLong || around !== undefined) {
      setJumpCount(count => count + 1);
    }
  }

  return {
    ...list,
    listKey: [list.isSavedCopy, stepId, around, jumpCount].map(String).join(),
    firstUnreadId,
    showLatestPage,
    reportShown: useReadMark(thread.id, isFiltered ? undefined : list.data),
  };
}
