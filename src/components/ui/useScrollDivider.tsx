import type { ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

type ScrollHandler = (event: NativeSyntheticEvent<NativeScrollEvent>) => void;

interface ScrollDivider {
  /** Goes directly before the scroll view. It takes no space. */
  divider: ReactElement;
  /** The scroll view's `onScroll`. It also calls the given `onScroll`. */
  handleScroll: ScrollHandler;
}

/** A hairline along the top of a scroll view that shows while content is scrolled under it. */
export function useScrollDivider(onScroll?: ScrollHandler): ScrollDivider {
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return {
    divider: (
      <Animated.View style={[styles.divider, fadeStyle]}>
        <View className="h-px bg-line" />
      </Animated.View>
    ),
    handleScroll(event) {
      opacity.set(event.nativeEvent.contentOffset.y > 0 ? 1 : 0);
      onScroll?.(event);
    },
  };
}

const styles = StyleSheet.create({ divider: { zIndex: 1, marginBottom: -1 } });
