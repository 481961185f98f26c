import { cssInterop } from 'nativewind';
import { useState, type ReactElement, type ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';
import { useMotionStyle } from '../../animations/motionStyles';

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

function PressFeedback({
  pressedScale = 0.97,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactElement {
  // Undefined until the first press, so that mounting sets up no transition.
  const [isPressed, setIsPressed] = useState<boolean>();
  const transitionStyle = useMotionStyle(isPressed ? 'press' : 'release');
  const pressStyle = isPressed !== undefined && {
    ...transitionStyle,
    opacity: isPressed ? PRESSED_OPACITY : 1,
    transform: [{ scale: isPressed ? pressedScale : 1 }],
  };

  return (
    <AnimatedPressable
      {...props}
      role={role}
      style={[style, pressStyle]}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
    />
  );
}

cssInterop(PressFeedback, { className: 'style' });

/** A pressable that dips and springs back. It owns `opacity` and `transform`. */
export function Touchable(props: TouchableProps): ReactElement {
  return (
    <PressFeedback {...props} cssInterop={props.className !== undefined} />
  );
}
