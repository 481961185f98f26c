import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface PagerHandle {
  setPage(index: number): void;
}

export interface PagerProps {
  ref?: Ref<PagerHandle>;
  initialPage?: number;
  orientation?: 'horizontal' | 'vertical';
  onPageSelected?: (index: number) => void;
  style?: StyleProp<ViewStyle>;
  /** One keyed view per page. */
  children: ReactNode;
}
