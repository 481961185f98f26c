import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ProgressBar, Text } from '../ui';
import { formatPercent } from './kalText';

/** Fits "100%", so that stacked bars have one length. */
const NUMBER_WIDTH = 36;

interface PercentBarProps {
  percent: number;
  /** Read by screen readers. */
  label: string;
}

/** A progress bar with its number. It fills the rest of a row. */
export function PercentBar({ percent, label }: PercentBarProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View className="grow basis-1/2 flex-row items-center gap-2">
      <ProgressBar
        percent={percent}
        label={label}
        tone={percent === COMPLETE_PERCENT ? 'good' : 'accent'}
        className="flex-1"
      />
      <Text
        variant="caption"
        tone="soft"
        className="text-right"
        style={{ minWidth: NUMBER_WIDTH * fontScale }}
      >
        {formatPercent(percent)}
      </Text>
    </View>
  );
}
