import type { ReactElement } from 'react';
import { View, type ViewStyle } from 'react-native';
import type { GradientProps } from '../../../src/device/gradient';

export function BrowserGradient({
  colors,
  locations,
  style,
}: GradientProps): ReactElement {
  const stops = colors.map((color, index) =>
    locations ? `${color} ${locations[index] * 100}%` : color,
  );
  const gradientStyle = {
    backgroundImage: `linear-gradient(${stops.join(', ')})`,
    pointerEvents: 'none',
  } as ViewStyle;
  return <View style={[style, gradientStyle]} />;
}
