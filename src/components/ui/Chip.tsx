import { XIcon } from 'phosphor-react-native/src/icons/X';
import { Children, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { t } from '../../i18n';
import { createThemedStyles } from '../../theme/themedStyles';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { Box } from './Box';
import { Deferred } from './Deferred';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** About as many chips as a phone shows in a row. The others mount after the first frame. */
const FIRST_FRAME_CHIP_COUNT = 5;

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
  const styles = useStyles();
  const tone = selected ? 'page' : 'ink';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}
      {...props}
    >
      <Box style={[styles.outline, selected && styles.selected]}>
        {leading}
        {icon && <Icon icon={icon} size={16} tone={tone} />}
        <Text variant="label" weight="medium" tone={tone} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} tone={tone} />}
      </Box>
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
  const chips = Children.toArray(children);
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View className="flex-row items-center gap-2 px-4">
          <Deferred placeholder={chips.slice(0, FIRST_FRAME_CHIP_COUNT)}>
            {chips}
          </Deferred>
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { maxWidth: '100%', paddingVertical: 4 },
  outline: {
    minHeight: 36,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.md,
    borderWidth: 1,
    borderColor: colors.edge,
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  selected: { borderColor: colors.ink, backgroundColor: colors.ink },
  label: { flexShrink: 1 },
}));
