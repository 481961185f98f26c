import {
  cubicBezier,
  useReducedMotion,
  type CSSAnimationProperties,
  type CSSTransitionProperties,
} from 'react-native-reanimated';
import type { ViewStyle } from 'react-native';

type MotionStyle =
  CSSTransitionProperties<ViewStyle> | CSSAnimationProperties<ViewStyle>;

// For what a screen has many of. Unlike a spring, these need no shared value or worklet.
const MOTION_STYLES = {
  press: {
    transitionProperty: ['opacity', 'transform'],
    transitionDuration: 90,
  },
  release: {
    transitionProperty: ['opacity', 'transform'],
    transitionDuration: 260,
    transitionTimingFunction: cubicBezier(0.34, 1.56, 0.64, 1),
  },
  progress: { transitionProperty: 'width', transitionDuration: 400 },
  pop: {
    animationName: {
      from: { transform: [{ scale: 1 }] },
      '20%': { transform: [{ scale: 1.4 }] },
      '60%': { transform: [{ scale: 0.92 }] },
      to: { transform: [{ scale: 1 }] },
    },
    animationDuration: 420,
  },
} satisfies Record<string, MotionStyle>;

/** For the `style` of an animated component. Undefined under Reduce Motion. */
export function useMotionStyle(
  name: keyof typeof MOTION_STYLES,
): MotionStyle | undefined {
  return useReducedMotion() ? undefined : MOTION_STYLES[name];
}
