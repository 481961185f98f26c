import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withSpring,
} from 'react-native-reanimated';
import { SPRING } from '../../animations/springs';
import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 18;

interface ChoiceRowProps extends Pick<
  ListRowProps,
  | 'title'
  | 'subtitle'
  | 'icon'
  | 'accessory'
  | 'trailing'
  | 'flush'
  | 'disabled'
> {
  checked: boolean;
}

interface BinaryRowProps extends ChoiceRowProps {
  onChange: (checked: boolean) => void;
}

function ToggleIndicator({ checked }: { checked: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(checked ? THUMB_TRAVEL : 0, SPRING) }],
  }));
  return (
    <View
      className={`w-[46px] rounded-full border p-[3px] ${checked ? 'border-ink bg-ink' : 'border-soft bg-well'}`}
    >
      <Animated.View style={thumbStyle}>
        <View
          className={`h-5 w-5 rounded-full ${checked ? 'bg-page' : 'bg-soft'}`}
        />
      </Animated.View>
    </View>
  );
}

/** A setting that takes effect at once. The whole row is the switch. */
export function ToggleRow({
  checked,
  onChange,
  ...props
}: Omit<BinaryRowProps, 'trailing'>): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={checked}
      trailing={<ToggleIndicator checked={checked} />}
      onPress={() => onChange(!checked)}
      {...props}
    />
  );
}

export function CheckboxRow({
  checked,
  onChange,
  trailing = null,
  ...props
}: BinaryRowProps): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      leading={
        <View
          className={`h-[22px] w-[22px] items-center justify-center rounded-sm border ${checked ? 'border-ink bg-ink' : 'border-soft bg-card'}`}
        >
          {checked && (
            <Icon icon={CheckIcon} size={14} tone="page" weight="bold" />
          )}
        </View>
      }
      trailing={trailing}
      onPress={() => onChange(!checked)}
      {...props}
    />
  );
}

interface RadioRowProps extends ChoiceRowProps {
  onPress: () => void;
}

export function RadioRow({
  checked,
  trailing = null,
  ...props
}: RadioRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={checked}
      leading={
        <View
          className={`h-[22px] w-[22px] items-center justify-center rounded-full border ${checked ? 'border-ink' : 'border-soft'}`}
        >
          {checked && <View className="h-3 w-3 rounded-full bg-ink" />}
        </View>
      }
      trailing={trailing}
      {...props}
    />
  );
}
