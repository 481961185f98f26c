import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

const MAX_SHOWN_COUNT = 99;

interface BadgeProps {
  count: number;
  className?: string;
}

/** An unread count. Renders nothing at zero. */
export function Badge({
  count,
  className = '',
}: BadgeProps): ReactElement | null {
  if (count <= 0) {
    return null;
  }
  return (
    <View
      className={`min-h-[18px] min-w-[18px] items-center justify-center rounded-full bg-accent px-1 ${className}`}
    >
      <Text
        variant="micro"
        weight="bold"
        tone="page"
        maxFontSizeMultiplier={1.3}
      >
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
