import type { Area } from '@woolgather/domain/pattern-files/records';
import { MAX_ZOOM } from '@woolgather/domain/readings/records';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { clamp, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  ResumableZoom,
  type CommonZoomState,
  type ResumableZoomRefType,
  type SwipeDirection,
} from 'react-native-zoom-toolkit';
import type { Viewport } from '../usePosition';
import type { Size } from './PageImage';

/** Where the page is in the view, in points. It follows every frame of a gesture. */
export type PageFrame = SharedValue<Area>;

/** The share of the view's height, at each edge, in which the followed row counts as out of view. */
const FOLLOW_MARGIN = 0.1;

interface ZoomablePageProps {
  viewSize: Size;
  aspectRatio: number;
  /** Applied once, when the page has been measured. */
  viewport: Viewport;
  frame: PageFrame;
  /** A height on the page that is brought into view whenever it changes. */
  followedY: number | undefined;
  onViewportChange: (viewport: Viewport) => void;
  onTurn: (step: 1 | -1) => void;
  children: (pageWidth: number) => ReactNode;
}

export function ZoomablePage({
  viewSize,
  aspectRatio,
  viewport,
  frame,
  followedY,
  onViewportChange,
  onTurn,
  children,
}: ZoomablePageProps): ReactElement {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [isMeasured, setIsMeasured] = useState(false);
  const pageSize = fitContainer(aspectRatio, viewSize);
  const scalePerZoom = viewSize.width / pageSize.width;

  function readViewport(): Viewport {
    const { x, y, width, height } = frame.get();
    return {
      zoom: Math.min(width / viewSize.width, MAX_ZOOM),
      x: clamp((viewSize.width / 2 - x) / width, 0, 1),
      y: clamp((viewSize.height / 2 - y) / height, 0, 1),
    };
  }

  function showViewport({ zoom, x, y }: Viewport, isAnimated: boolean): void {
    const scale = zoom * scalePerZoom;
    const translateX = (0.5 - x) * pageSize.width * scale;
    const translateY = (0.5 - y) * pageSize.height * scale;
    zoomRef.current?.setTransformState(
      { scale, translateX, translateY },
      isAnimated,
    );
  }

  function handleGestureEnd(): void {
    // A fling can come to rest after the page was turned.
    if (zoomRef.current) {
      onViewportChange(readViewport());
    }
  }

  const handleUpdate = ({
    containerSize,
    childSize,
    translateX,
    translateY,
    scale,
  }: CommonZoomState<number>) => {
    'worklet';
    const width = childSize.width * scale;
    const height = childSize.height * scale;
    const x = (containerSize.width - width) / 2 + translateX;
    const y = (containerSize.height - height) / 2 + translateY;
    frame.set({ x, y, width, height });
    // The library starts with sizes of 1, and limits a transform by the sizes that it has.
    if (
      !isMeasured &&
      containerSize.width > 1 &&
      childSize.width + childSize.height > 2
    ) {
      scheduleOnRN(setIsMeasured, true);
    }
  };

  const handleSwipe = (direction: SwipeDirection) => {
    'worklet';
    if (direction === 'left' || direction === 'right') {
      scheduleOnRN(onTurn, direction === 'left' ? 1 : -1);
    } else {
      scheduleOnRN(handleGestureEnd);
    }
  };

  const restoreViewport = useEffectEvent(() => showViewport(viewport, false));
  useEffect(() => {
    if (isMeasured) {
      restoreViewport();
    }
  }, [isMeasured]);

  const revealRow = useEffectEvent((y: number) => {
    const viewFraction =
      (frame.get().y + y * frame.get().height) / viewSize.height;
    if (isMeasured && Math.abs(viewFraction - 0.5) > 0.5 - FOLLOW_MARGIN) {
      const followingViewport = { ...readViewport(), y };
      showViewport(followingViewport, true);
      onViewportChange(followingViewport);
    }
  });
  useEffect(() => {
    if (followedY !== undefined) {
      revealRow(followedY);
    }
  }, [followedY]);

  return (
    <ResumableZoom
      ref={zoomRef}
      extendGestures
      maxScale={MAX_ZOOM * scalePerZoom}
      onUpdate={handleUpdate}
      onSwipe={handleSwipe}
      onGestureEnd={handleGestureEnd}
    >
      <View
        className={`overflow-hidden bg-white ${isMeasured ? 'opacity-100' : 'opacity-0'}`}
        style={pageSize}
      >
        {children(pageSize.width)}
      </View>
    </ResumableZoom>
  );
}
