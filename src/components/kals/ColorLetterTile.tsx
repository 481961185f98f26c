import { getColorLetter } from '@woolgather/domain/kals/supplies';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { MAX_BAR_FONT_SCALE } from '../../theme/tokens';
import { Text } from '../ui';

/** Stands for one of a KAL's colors before a yarn is chosen for it. */
export function ColorLetterTile({
  index,
  size = 40,
}: {
  index: number;
  size?: number;
}): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center rounded-md border border-dashed border-edge"
      style={{ width: size, height: size }}
    >
      <Text
        variant="lead"
        tone="soft"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {getColorLetter(index)}
      </Text>
    </View>
  );
}
