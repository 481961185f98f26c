import type { RowBar } from '@woolgather/domain/readings/records';
import { getBarTop, getRowIndex } from '@woolgather/domain/readings/row-bar';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { SPRING } from '../../../animations/springs';
import { t } from '../../../i18n';
import { COLORS } from '../../../theme/tokens';
import type { PageFrame } from './ZoomablePage';

const EDGE_WIDTH = 2.5;
const MIN_TARGET_HEIGHT = 44;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RowBarOverlayProps {
  bar: RowBar;
  count: number;
  frame: PageFrame;
  /** Receives the height on the page at which the bar's middle was dropped. */
  onDrop: (y: number) => void;
  onShift: (rowDelta: number) => void;
}

/** Two rules just outside the row, with nothing between them, so that the chart keeps its colors. */
export function RowBarOverlay({
  bar,
  count,
  frame,
  onDrop,
  onShift,
}: RowBarOverlayProps): ReactElement {
  const { rowHeight, rowCount } = bar;
  const row = getRowIndex(bar, count) + 1;
  const restingTop = getBarTop(bar, count);
  const top = useSharedValue(restingTop);
  const startY = useSharedValue(0);

  useEffect(() => {
    top.set(withSpring(restingTop, SPRING));
  }, [top, restingTop]);

  function handleDrop(y: number): void {
    // A drop within the same row changes nothing that the effect would see.
    top.set(withSpring(restingTop, SPRING));
    onDrop(y);
  }

  const drag = usePanGesture({
    minDistance: 2,
    // `translationY` leaves out the movement before activation, so the bar would trail the finger.
    onBegin: ({ absoluteY }) => {
      'worklet';
      startY.set(absoluteY);
    },
    onUpdate: ({ absoluteY }) => {
      'worklet';
      top.set(
        clamp(
          restingTop + (absoluteY - startY.get()) / frame.get().height,
          0,
          1 - rowHeight,
        ),
      );
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(handleDrop, top.get() + rowHeight / 2);
    },
  });

  const targetStyle = useAnimatedStyle(() => {
    const page = frame.get();
    const barHeight = rowHeight * page.height + 2 * EDGE_WIDTH;
    const padding = Math.max(MIN_TARGET_HEIGHT - barHeight, 0) / 2;
    return {
      height: barHeight + 2 * padding,
      paddingTop: padding,
      paddingBottom: padding,
      transform: [
        { translateY: page.y + top.get() * page.height - EDGE_WIDTH - padding },
      ],
    };
  });

  return (
    <GestureDetector gesture={drag}>
      <Animated.View
        accessible
        role="slider"
        aria-label={t('Row bar')}
        aria-valuenow={row}
        aria-valuetext={
          rowCount
            ? t('Row {{row}} of {{rowCount}}', { row, rowCount })
            : t('Row {{row}}', { row })
        }
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onShift(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={[styles.target, targetStyle]}
      >
        <View style={styles.rules}>
          <View style={styles.grip} />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

// The page is white in both themes.
const styles = StyleSheet.create({
  target: { position: 'absolute', top: 0, left: 0, right: 0 },
  rules: {
    flex: 1,
    borderTopWidth: EDGE_WIDTH,
    borderBottomWidth: EDGE_WIDTH,
    borderColor: COLORS.light.accent,
  },
  grip: { flex: 1, width: 6, backgroundColor: COLORS.light.accent },
});
