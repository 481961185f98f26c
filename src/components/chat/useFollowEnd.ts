import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const END_THRESHOLD = 80;

interface FollowEnd<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  isFollowing: boolean;
  startFollowing: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  /** For changes of the list's size, as when the keyboard opens, and of its content's size. */
  handleResize: () => void;
}

/**
 * Keeps a list at its end until the user scrolls back. FlashList's own autoscroll judges by distance alone, so it
 * stops following when a tall row arrives or the list shrinks. With `hasUnloadedEnd`, reaching the last row does not
 * start following, which would skip each page as it loads.
 */
export function useFollowEnd<Item>(
  isInitiallyFollowing: boolean,
  hasUnloadedEnd: boolean,
): FollowEnd<Item> {
  const listRef = useRef<FlashListRef<Item>>(null);
  const previousOffset = useRef(0);
  const [isFollowing, setIsFollowing] = useState(isInitiallyFollowing);

  function scrollToEnd(): void {
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  return {
    listRef,
    isFollowing,
    startFollowing() {
      setIsFollowing(true);
      scrollToEnd();
    },
    handleScroll({
      nativeEvent: { contentOffset, contentSize, layoutMeasurement },
    }) {
      if (
        contentSize.height - layoutMeasurement.height - contentOffset.y <=
        END_THRESHOLD
      ) {
        setIsFollowing(!hasUnloadedEnd);
      } else if (contentOffset.y < previousOffset.current) {
        setIsFollowing(false);
      }
      previousOffset.current = contentOffset.y;
    },
    handleResize() {
      if (isFollowing) {
        scrollToEnd();
      }
    },
  };
}
