import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { t } from '../../i18n';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ChipProps extends Pick<TouchableProps, 'role' | 'aria-label'> {
  label: string;
  onPress: () => void;
  /** When given, the chip is a checkbox unless `role` says otherwise. */
  selected?: boolean;
  icon?: IconComponent;
  leading?: ReactNode;
  trailingIcon?: IconComponent;
}

/** The touch target extends 4 dp above and below the outline, which also spaces wrapped rows. */
export function Chip({
  label,
  onPress,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon,
  leading,
  trailingIcon,
  ...props
}: ChipProps): ReactElement {
  const tone = selected ? 'page' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      className="max-w-full py-1"
      {...props}
    >
      <View
        className={`min-h-9 min-w-touch flex-row items-center justify-center gap-1.5 rounded-md border px-3 py-1 ${selected ? 'border-ink bg-ink' : 'border-edge bg-transparent'}`}
      >
        {leading}
        {icon && <Icon icon={icon} size={16} tone={tone} />}
        <Text variant="label" weight="medium" tone={tone} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} tone={tone} />}
      </View>
    </Touchable>
  );
}

interface RemovableChipProps extends Pick<ChipProps, 'label' | 'leading'> {
  onRemove: () => void;
}

export function RemovableChip({
  label,
  leading,
  onRemove,
}: RemovableChipProps): ReactElement {
  return (
    <Chip
      label={label}
      aria-label={t('Remove {{label}}', { label })}
      leading={leading}
      trailingIcon={XIcon}
      onPress={onRemove}
    />
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View className="-my-1 flex-row flex-wrap gap-x-2">{children}</View>;
}

/** One line of chips that scrolls sideways, out through its parent's 16 dp padding. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row items-center gap-2 px-4">{children}</View>
      </ScrollView>
    </View>
  );
}
