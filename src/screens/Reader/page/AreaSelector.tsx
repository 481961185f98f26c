import type { Area } from '@woolgather/domain/pattern-files/records';
import type { Point } from '@woolgather/domain/readings/highlights';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { COLORS } from '../../../theme/tokens';
import type { PageFrame } from './ZoomablePage';

/** A level stroke selects a band of this height, as a highlighter pen does. */
const MIN_SELECTION_HEIGHT = 16;
const TAP_RADIUS = 16;

interface AreaSelectorProps {
  frame: PageFrame;
  /** `radius` is that of a fingertip, as a fraction of the page. */
  onTap: (point: Point, radius: number) => void;
  onSelect: (area: Area) => void;
}

/** Covers the view, and reports taps and dragged rectangles in the page's coordinates. */
export function AreaSelector({
  frame,
  onTap,
  onSelect,
}: AreaSelectorProps): ReactElement {
  const start = useSharedValue({ x: 0, y: 0 });
  const selection = useSharedValue<Area | null>(null);

  function toPagePoint(x: number, y: number): Point {
    const page = frame.get();
    return {
      x: clamp((x - page.x) / page.width, 0, 1),
      y: clamp((y - page.y) / page.height, 0, 1),
    };
  }

  function handleTap(x: number, y: number): void {
    onTap(toPagePoint(x, y), TAP_RADIUS / frame.get().width);
  }

  function handleSelect({ x, y, width, height }: Area): void {
    const first = toPagePoint(x, y);
    const last = toPagePoint(x + width, y + height);
    if (last.x > first.x && last.y > first.y) {
      onSelect({ ...first, width: last.x - first.x, height: last.y - first.y });
    }
  }

  const tap = useTapGesture({
    onActivate: ({ x, y }) => {
      'worklet';
      scheduleOnRN(handleTap, x, y);
    },
  });
  const drag = usePanGesture({
    minDistance: 6,
    onBegin: ({ x, y }) => {
      'worklet';
      start.set({ x, y });
    },
    onUpdate: ({ x, y }) => {
      'worklet';
      const origin = start.get();
      const height = Math.max(Math.abs(y - origin.y), MIN_SELECTION_HEIGHT);
      selection.set({
        x: Math.min(x, origin.x),
        y: (y + origin.y - height) / 2,
        width: Math.max(Math.abs(x - origin.x), 1),
        height,
      });
    },
    onDeactivate: () => {
      'worklet';
      const area = selection.get();
      selection.set(null);
      if (area) {
        scheduleOnRN(handleSelect, area);
      }
    },
  });

  const selectionStyle = useAnimatedStyle(() => {
    const { x = 0, y = 0, width = 0, height = 0 } = selection.get() ?? {};
    return { left: x, top: y, width, height, opacity: height > 0 ? 1 : 0 };
  });

  return (
    <GestureDetector gesture={useCompetingGestures(drag, tap)}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Animated.View style={[styles.selection, selectionStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  selection: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: 3,
    borderColor: COLORS.light.accent,
  },
});
