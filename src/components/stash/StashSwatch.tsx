import { listYarnColors } from '@woolgather/domain/stash/listing';
import { QuestionMarkIcon } from 'phosphor-react-native/src/icons/QuestionMark';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../ui';
import { YarnSwatch } from '../yarn/YarnSwatch';
import { getColorCaveat, type YarnDescription } from './stashText';

interface StashSwatchProps {
  yarn: Pick<
    YarnDescription,
    'colorHex' | 'colorGuessed' | 'colorPattern' | 'extraColorHexes'
  >;
  size?: number;
}

/** A swatch with a question mark if its color is guessed or missing. Put `getColorCaveat` in the text beside it. */
export function StashSwatch({ yarn, size }: StashSwatchProps): ReactElement {
  return (
    <View>
      <YarnSwatch
        color={listYarnColors(yarn)}
        pattern={yarn.colorPattern}
        size={size}
      />
      {getColorCaveat(yarn) ? (
        <View className="absolute -bottom-1 -right-1 rounded-full border border-edge bg-card p-0.5">
          <Icon icon={QuestionMarkIcon} size={10} weight="bold" />
        </View>
      ) : null}
    </View>
  );
}
