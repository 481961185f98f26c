import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { PercentBar } from '../../components/kals/PercentBar';
import { Text } from '../../components/ui';
import { useResponsive } from '../../hooks/useResponsive';

interface ProgressRowProps {
  leading: ReactNode;
  title: string;
  subtitle?: string;
  percent: number;
  /** Names the bar for screen readers. */
  label: string;
}

export function ProgressRow({
  leading,
  title,
  subtitle,
  percent,
  label,
}: ProgressRowProps): ReactElement {
  const { hasLargeText } = useResponsive();
  return (
    <View className="flex-row items-center gap-2">
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
        <View className={hasLargeText ? 'w-full' : 'w-[40%]'}>
          <Text variant="label" weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="micro" tone="soft">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <PercentBar percent={percent} label={label} />
      </View>
    </View>
  );
}
