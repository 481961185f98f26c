import type { ReactElement, ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The pressable inside reports its long press first, since the drag cancels the press. */
export const LONG_PRESS_DELAY_MS = 250;
const DRAG_DELAY_MS = LONG_PRESS_DELAY_MS + 50;
const DRAGGED_SCALE = 1.08;

interface DraggableTileProps {
  size: number;
  onDrop: (translationX: number, translationY: number) => void;
  children: ReactNode;
}

/** A square that follows the finger after a long press. */
export function DraggableTile({
  size,
  onDrop,
  children,
}: DraggableTileProps): ReactElement {
  const translation = useSharedValue<{ x: number; y: number } | null>(null);

  const drag = usePanGesture({
    activateAfterLongPress: DRAG_DELAY_MS,
    onActivate: () => {
      'worklet';
      translation.set({ x: 0, y: 0 });
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      translation.set({ x: translationX, y: translationY });
    },
    onDeactivate: ({ translationX, translationY, canceled }) => {
      'worklet';
      translation.set(null);
      if (!canceled) {
        scheduleOnRN(onDrop, translationX, translationY);
      }
    },
  });

  const dragStyle = useAnimatedStyle(() => {
    const offset = translation.get();
    return {
      zIndex: offset ? 1 : 0,
      transform: [
        { translateX: offset?.x ?? 0 },
        { translateY: offset?.y ?? 0 },
        { scale: offset ? DRAGGED_SCALE : 1 },
      ],
    };
  });

  return (
    <GestureDetector gesture={drag} touchAction="pan-y">
      <Animated.View style={[{ width: size, minHeight: size }, dragStyle]}>
        {children}
      </Animated.View>
    </GestureDetector>
  );
}
