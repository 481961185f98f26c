import type { NamedColor } from '@woolgather/domain/color/names';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useResponsive } from '../../hooks/useResponsive';
import { SCREEN_PADDING } from '../../theme/tokens';
import { Text, Touchable } from '../ui';
import { YarnSwatch } from '../yarn/YarnSwatch';

const MAX_SWATCH_SIZE = 60;
const SELECTION_RING_SPACE = 12;

interface ColorChoicesProps {
  /** Names the group for screen readers. */
  label: string;
  colors: readonly NamedColor[];
  selectedHex: string | null | undefined;
  onSelect: (hex: string) => void;
}

/** Named swatches, five to a row, of which one is chosen. */
export function ColorChoices({
  label,
  colors,
  selectedHex,
  onSelect,
}: ColorChoicesProps): ReactElement {
  const { columnWidth, hasLargeText } = useResponsive();
  const cellWidth = Math.floor(
    (columnWidth - 2 * SCREEN_PADDING) / (hasLargeText ? 2 : 5),
  );

  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-y-2"
    >
      {colors.map(({ name, hex }) => {
        const isSelected = hex === selectedHex;
        return (
          <Touchable
            key={hex}
            role="radio"
            aria-checked={isSelected}
            pressedScale={0.94}
            onPress={() => onSelect(hex)}
            className="items-center gap-0.5"
            style={{ width: cellWidth }}
          >
            <View
              className={`rounded-[14px] border-2 p-0.5 ${isSelected ? 'border-ink' : 'border-ink/0'}`}
            >
              <YarnSwatch
                color={hex}
                size={Math.min(
                  cellWidth - SELECTION_RING_SPACE,
                  MAX_SWATCH_SIZE,
                )}
              />
            </View>
            <Text
              variant="micro"
              weight={isSelected ? 'semibold' : 'regular'}
              tone={isSelected ? 'ink' : 'soft'}
              className="text-center"
            >
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
