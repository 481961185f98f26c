import { cssInterop } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { SPRINGS } from '../../animations/springs';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.75;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A pressable that dips and springs back. It owns `opacity` and `transform`. */
export function Touchable({
  pressedScale = 0.97,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - (1 - PRESSED_OPACITY) * pressProgress.get(),
    transform: [{ scale: 1 - (1 - pressedScale) * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      {...props}
      role={role}
      style={[style, pressStyle]}
      onPressIn={() => pressProgress.set(withSpring(1, SPRINGS.press))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRINGS.release))}
    />
  );
}

cssInterop(Touchable, { className: 'style' });
