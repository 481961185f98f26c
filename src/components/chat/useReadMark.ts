import { useIsFocused } from '@react-navigation/native';
import type { MessagePage } from '@woolgather/domain/chat/records';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { markThreadRead } from '../../store/chatThunks';
import { useAppDispatch } from '../../store/hooks';

/** In a busy chat, a mark for each message would cost every reader a request. */
const MIN_MARK_INTERVAL_MS = 3000;

/**
 * Marks the thread read as far as the user has seen it. Returns the function that reports the newest message on screen.
 * Pass no `page` for a filtered list, which leaves unseen messages between those that it shows.
 */
export function useReadMark(
  threadId: string,
  page: MessagePage | undefined,
): (sequence: number) => void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const lastMarkTimeMs = useRef(0);
  const [shownSequence, setShownSequence] = useState(0);
  const [seenSequence, setSeenSequence] = useState(0);

  if (page && isFocused && isAppActive) {
    // The thread may end in messages that the viewer cannot see.
    const isAtEnd =
      !page.previousCursor && shownSequence >= (page.items[0]?.sequence ?? 0);
    const sequence = isAtEnd
      ? page.lastSequence
      : Math.min(shownSequence, page.lastSequence);
    if (sequence > Math.max(seenSequence, page.lastReadSequence)) {
      setSeenSequence(sequence);
    }
  }

  const markedSequence = useRef(0);
  const sendMark = useEffectEvent(() => {
    if (seenSequence > markedSequence.current) {
      markedSequence.current = seenSequence;
      lastMarkTimeMs.current = Date.now();
      dispatch(markThreadRead(threadId, seenSequence));
    }
  });
  useEffect(() => {
    const timer = setTimeout(
      () => sendMark(),
      Math.max(lastMarkTimeMs.current + MIN_MARK_INTERVAL_MS - Date.now(), 0),
    );
    return () => clearTimeout(timer);
  }, [seenSequence]);
  useEffect(() => () => sendMark(), [isFocused, isAppActive]);

  return sequence => page && setShownSequence(sequence);
}
