import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { SPRINGS } from '../../animations/springs';

const FILL_CLASSES = { accent: 'bg-accent', good: 'bg-good', ink: 'bg-ink' };

interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  /** Read by screen readers. */
  label: string;
  tone?: keyof typeof FILL_CLASSES;
  className?: string;
}

export function ProgressBar({
  percent,
  label,
  tone = 'accent',
  className = '',
}: ProgressBarProps): ReactElement {
  const roundedPercent = Math.round(percent);
  const fillStyle = useAnimatedStyle(() => ({
    width: withSpring(`${roundedPercent}%` as const, SPRINGS.progress),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={roundedPercent}
      className={`overflow-hidden rounded-full bg-line ${className}`}
    >
      <Animated.View style={fillStyle}>
        <View className={`h-1.5 rounded-full ${FILL_CLASSES[tone]}`} />
      </Animated.View>
    </View>
  );
}
