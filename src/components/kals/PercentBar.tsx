import { COMPLETE_PERCENT } from '@woolgather/domain/kals/progress';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar, Text } from '../ui';
import { formatPercent } from './kalText';

interface PercentBarProps {
  percent: number;
  /** Read by screen readers. */
  label: string;
}

/** A progress bar with its number. It fills the rest of a row. */
export function PercentBar({ percent, label }: PercentBarProps): ReactElement {
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <ProgressBar
        percent={percent}
        label={label}
        tone={percent === COMPLETE_PERCENT ? 'good' : 'accent'}
        className="flex-1"
      />
      <Text variant="caption" tone="soft" className="min-w-9 text-right">
        {formatPercent(percent)}
      </Text>
    </View>
  );
}
