import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { Text, type Tone } from './Text';

interface TagProps {
  label: string;
  icon?: IconComponent;
  tone?: Tone;
  /** `overlay` is for a tag drawn over a photo. */
  variant?: 'outlined' | 'overlay';
  className?: string;
}

/** A short fact that is not pressable. */
export function Tag({
  label,
  icon,
  variant = 'outlined',
  tone = variant === 'overlay' ? 'white' : 'soft',
  className = '',
}: TagProps): ReactElement {
  const variantClass =
    variant === 'overlay' ? 'bg-black/70' : 'border border-edge';
  return (
    <View
      className={`shrink flex-row items-center gap-1 rounded-sm px-2 py-0.5 ${variantClass} ${className}`}
    >
      {icon && <Icon icon={icon} size={12} tone={tone} weight="fill" />}
      <Text variant="micro" weight="medium" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
