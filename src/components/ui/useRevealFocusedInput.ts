import type { BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useRef, type RefObject } from 'react';
import { TextInput, type ScrollViewProps, type View } from 'react-native';

/** Leaves room under the input for its error. */
const INPUT_MARGIN = 32;

interface RevealBindings {
  /** For the scroll view's only child. */
  contentRef: RefObject<View | null>;
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll'> & {
    ref: RefObject<BottomSheetScrollViewMethods | null>;
  };
}

/** Keeps the focused input visible while the keyboard shrinks a sheet's scroll view. Only Android does so unaided. */
export function useRevealFocusedInput(): RevealBindings {
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  function revealInput(viewportHeight: number): void {
    const input = TextInput.State.currentlyFocusedInput();
    if (!input || !contentRef.current) {
      return;
    }
    input.measureLayout(contentRef.current, (_x, y, _width, height) => {
      const minOffset = y + height + INPUT_MARGIN - viewportHeight;
      if (scrollOffset.current < minOffset) {
        scrollRef.current?.scrollTo({ y: minOffset, animated: false });
      }
    });
  }

  return {
    contentRef,
    scrollViewProps: {
      ref: scrollRef,
      onLayout: event => revealInput(event.nativeEvent.layout.height),
      onScroll: event => {
        scrollOffset.current = event.nativeEvent.contentOffset.y;
      },
    },
  };
}
