import {
  Children,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '../pager';

export function NativePager({
  ref,
  onPageSelected,
  children,
  ...props
}: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  const pages = Children.toArray(children);
  // iOS rebuilds the pager when its page count changes, so added pages wait until it is at rest.
  const [movingPageCount, setMovingPageCount] = useState<number>();
  useImperativeHandle(ref, () => ({
    setPage: index => pagerRef.current?.setPage(index),
  }));
  return (
    <PagerView
      ref={pagerRef}
      onPageSelected={event => onPageSelected?.(event.nativeEvent.position)}
      onPageScrollStateChanged={({ nativeEvent }) =>
        setMovingPageCount(
          nativeEvent.pageScrollState === 'idle'
            ? undefined
            : (movingPageCount ?? pages.length),
        )
      }
      {...props}
    >
      {pages.slice(0, movingPageCount)}
    </PagerView>
  );
}
