import type {
  BottomSheetBackdropProps,
  BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useContext, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { IsInSheetContext, TopSheetIdContext } from './overlayContexts';

export function SheetBackdrop({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        tabIndex={-1}
        className="flex-1 bg-black/50"
        onPress={onPress}
      />
    </Animated.View>
  );
}

export function SheetBackground({
  style,
}: BottomSheetBackgroundProps): ReactElement {
  return (
    <View
      style={style}
      className="rounded-t-sheet border border-b-0 border-edge bg-page"
    />
  );
}

/** Ignores presses and screen readers while another sheet covers it, and while it slides out. */
export function SheetDialog({
  sheetId,
  ...props
}: ViewProps & { sheetId: string }): ReactElement {
  const isTopSheet = useContext(TopSheetIdContext) === sheetId;
  return (
    <IsInSheetContext value>
      <View
        role="dialog"
        aria-modal
        aria-hidden={!isTopSheet}
        style={[styles.dialog, !isTopSheet && styles.inactive]}
        {...props}
      />
    </IsInSheetContext>
  );
}

const styles = StyleSheet.create({
  dialog: { flex: 1 },
  inactive: { pointerEvents: 'none' },
});
