import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text } from './ui';

/** Stands where withheld content would be. Its parent is pressable. */
export function SpoilerCover({
  label,
  className = '',
}: {
  label: string;
  className?: string;
}): ReactElement {
  return (
    <View
      className={`min-h-16 flex-row items-center justify-center gap-1.5 bg-well px-3 ${className}`}
    >
      <Icon icon={EyeSlashIcon} size={16} tone="soft" />
      <Text variant="caption" tone="soft" className="shrink">
        {label}
      </Text>
    </View>
  );
}
