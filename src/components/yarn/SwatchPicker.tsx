import { SWATCH_COLORS } from '@woolgather/domain/color/names';
import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { MIN_TOUCH_SIZE, SCREEN_PADDING } from '../../theme/tokens';
import { Icon, Touchable, useIsPastFirstFrame } from '../ui';
import { YarnSwatch } from './YarnSwatch';

const CELL_SIZE = MIN_TOUCH_SIZE + 4;

interface SwatchPickerProps {
  selectedHexes: readonly string[];
  onPress: (hex: string) => void;
  role?: 'radio' | 'checkbox';
}

/** The named colors as a grid of knitted swatches, as wide as the content column. */
export function SwatchPicker({
  selectedHexes,
  onPress,
  role = 'radio',
}: SwatchPickerProps): ReactElement {
  const gridWidth = useResponsive().columnWidth - 2 * SCREEN_PADDING;
  const columnCount = Math.floor(gridWidth / CELL_SIZE);
  const cellWidth = Math.floor(gridWidth / columnCount);

  // The first frame only reserves the space, so that the sheet opens without waiting for the swatches.
  const isReady = useIsPastFirstFrame();
  if (!isReady) {
    const rowCount = Math.ceil(SWATCH_COLORS.length / columnCount);
    return <View style={{ height: rowCount * CELL_SIZE }} />;
  }

  return (
    <View className="flex-row flex-wrap">
      {SWATCH_COLORS.map(({ name, hex }) => {
        const isSelected = selectedHexes.includes(hex);
        return (
          <Touchable
            key={hex}
            role={role}
            aria-label={t(name)}
            aria-checked={isSelected}
            pressedScale={0.9}
            onPress={() => onPress(hex)}
            className="items-center"
            style={{ width: cellWidth }}
          >
            <View
              className={`items-center justify-center rounded-[14px] border-2 p-0.5 ${isSelected ? 'border-ink' : 'border-ink/0'}`}
            >
              <YarnSwatch color={hex} />
              {isSelected && (
                <View className="absolute rounded-full bg-ink p-1">
                  <Icon icon={CheckIcon} size={12} tone="page" weight="bold" />
                </View>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
