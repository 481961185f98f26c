import type { ReactElement } from 'react';
import LinearGradient from 'react-native-linear-gradient';
import type { GradientProps } from '../gradient';

export function NativeGradient(props: GradientProps): ReactElement {
  return <LinearGradient pointerEvents="none" {...props} />;
}
