import type { ReactElement } from 'react';
import { createThemedStyles } from '../../theme/themedStyles';
import { useTheme } from '../../theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { Box } from './Box';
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
  const styles = useStyles();
  const selectedStyle =
    useTheme().scheme === 'dark' ? styles.selectedDark : styles.selectedLight;
  // Two labels still fit at full scale.
  const maxFontScale = options.length > 2 ? MAX_BAR_FONT_SCALE : undefined;

  return (
    <Box role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <Box style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                tone={isSelected ? 'ink' : 'soft'}
                maxFontSizeMultiplier={maxFontScale}
              >
                {option.label}
              </Text>
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADII.md,
    backgroundColor: colors.well,
    paddingHorizontal: 3,
  },
  target: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexGrow: 1,
    paddingVertical: 3,
  },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    paddingHorizontal: 6,
  },
  selectedLight: { backgroundColor: colors.card },
  selectedDark: { backgroundColor: colors.edge },
}));
