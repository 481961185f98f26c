import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
import type { Option } from './options';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** One choice among a few. Segments wrap when their labels don't fit on one line. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const selectedClass = useTheme().scheme === 'dark' ? 'bg-edge' : 'bg-card';
  // Two labels still fit at full scale.
  const maxFontScale = options.length > 2 ? MAX_BAR_FONT_SCALE : undefined;

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap rounded-md bg-well px-[3px]"
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-touch min-w-touch grow py-[3px]"
          >
            <View
              className={`grow items-center justify-center rounded-[8px] px-1.5 ${isSelected ? selectedClass : 'bg-well'}`}
            >
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                tone={isSelected ? 'ink' : 'soft'}
                maxFontSizeMultiplier={maxFontScale}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
