import {
  Children,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type CSSProperties,
  type ReactElement,
  type UIEvent,
} from 'react';
import { View } from 'react-native';
import type { PagerProps } from '../../../src/device/pager';

const MIN_SWIPE_PIXELS = 40;

const PAGE_STYLE: CSSProperties = {
  display: 'grid',
  gridTemplate: '100% / 100%',
  flex: '0 0 100%',
  overflow: 'hidden',
  scrollSnapAlign: 'start',
  scrollSnapStop: 'always',
};

// Only one axis overflows, so the other offset has no effect.
function scrollToPage(track: HTMLElement, index: number): void {
  track.scrollTo(index * track.clientWidth, index * track.clientHeight);
}

/** Pages by CSS scroll snapping. A mouse drag stands in for a swipe. */
export function BrowserPager({
  ref,
  initialPage = 0,
  orientation = 'horizontal',
  onPageSelected,
  style,
  children,
}: PagerProps): ReactElement {
  const trackRef = useRef<HTMLDivElement>(null);
  const pageIndexRef = useRef(initialPage);
  const dragStartRef = useRef(0);
  const isHorizontal = orientation === 'horizontal';
  const coordinate = isHorizontal ? 'clientX' : 'clientY';

  useImperativeHandle(ref, () => ({
    setPage: index => scrollToPage(trackRef.current!, index),
  }));
  useLayoutEffect(() => {
    // Scrolling forces a layout, which the first page does not need.
    if (pageIndexRef.current > 0) {
      scrollToPage(trackRef.current!, pageIndexRef.current);
    }
  }, []);

  function handleScroll({ currentTarget: track }: UIEvent): void {
    const index = Math.round(
      isHorizontal
        ? track.scrollLeft / track.clientWidth
        : track.scrollTop / track.clientHeight,
    );
    if (Number.isFinite(index) && index !== pageIndexRef.current) {
      pageIndexRef.current = index;
      onPageSelected?.(index);
    }
  }

  const trackStyle: CSSProperties = {
    position: 'absolute',
    inset: 0,
    display: 'flex',
    flexDirection: isHorizontal ? 'row' : 'column',
    overflow: 'auto',
    scrollSnapType: 'both mandatory',
  };

  return (
    <View style={style}>
      <div
        ref={trackRef}
        data-testid="pager"
        tabIndex={0}
        style={trackStyle}
        onScroll={handleScroll}
        onPointerDownCapture={event => {
          dragStartRef.current = event[coordinate];
        }}
        onClickCapture={event => {
          const distance = dragStartRef.current - event[coordinate];
          const isPointerClick = event.detail > 0;
          if (isPointerClick && Math.abs(distance) >= MIN_SWIPE_PIXELS) {
            event.stopPropagation();
            scrollToPage(
              event.currentTarget,
              pageIndexRef.current + Math.sign(distance),
            );
          }
        }}
      >
        {Children.map(
          children,
          child => child && <div style={PAGE_STYLE}>{child}</div>,
        )}
      </div>
    </View>
  );
}
