import { useImperativeHandle, useRef, type ReactElement } from 'react';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '../pager';

export function NativePager({
  ref,
  onPageSelected,
  ...props
}: PagerProps): ReactElement {
  const pagerRef = useRef<PagerView>(null);
  useImperativeHandle(ref, () => ({
    setPage: index => pagerRef.current?.setPage(index),
  }));
  return (
    <PagerView
      ref={pagerRef}
      onPageSelected={event => onPageSelected?.(event.nativeEvent.position)}
      {...props}
    />
  );
}
