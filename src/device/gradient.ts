import type { StyleProp, ViewStyle } from 'react-native';

/** A top-to-bottom overlay that ignores touches. */
export interface GradientProps {
  colors: string[];
  /** The position of each color, from 0 to 1. */
  locations?: number[];
  style?: StyleProp<ViewStyle>;
}
