import type { ReactElement } from 'react';
import Animated from 'react-native-reanimated';
import { useMotionStyle } from '../../animations/motionStyles';
import { createThemedStyles } from '../../theme/themedStyles';
import { RADII } from '../../theme/tokens';
import { Box } from './Box';

interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  /** Read by screen readers. */
  label: string;
  tone?: 'accent' | 'good' | 'ink';
  className?: string;
}

export function ProgressBar({
  percent,
  label,
  tone = 'accent',
  className,
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const transitionStyle = useMotionStyle('progress');
  const roundedPercent = Math.round(percent);

  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={roundedPercent}
      className={className}
      style={styles.track}
    >
      <Animated.View
        style={[
          styles.fill,
          styles[tone],
          { ...transitionStyle, width: `${roundedPercent}%` },
        ]}
      />
    </Box>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    overflow: 'hidden',
    borderRadius: RADII.full,
    backgroundColor: colors.line,
  },
  fill: { height: 6, borderRadius: RADII.full },
  accent: { backgroundColor: colors.accent },
  good: { backgroundColor: colors.good },
  ink: { backgroundColor: colors.ink },
}));
