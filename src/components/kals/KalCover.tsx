import type { KalSummary } from '@woolgather/domain/kals/records';
import { QuestionMarkIcon } from 'phosphor-react-native/src/icons/QuestionMark';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Photo } from '../ui';
import { YarnSwatch } from '../yarn/YarnSwatch';

export const STRIPE_PALETTES = [
  ['#1F4E79', '#E9DFC9', '#6F8FA6'],
  ['#9E2438', '#E9DFC9', '#C993A8'],
  ['#4F7D68', '#D9B44A', '#E9DFC9'],
  ['#63467A', '#C993A8', '#B5532E'],
];

interface KalCoverProps {
  kal: Pick<KalSummary, 'id' | 'thumbUrl' | 'mystery'>;
  size: number;
}

/** A KAL without a picture gets a striped swatch, which its id chooses. */
export function KalCover({ kal, size }: KalCoverProps): ReactElement {
  const dimensions = { width: size, height: size };
  if (kal.thumbUrl) {
    return (
      <Photo
        aria-hidden
        uri={kal.thumbUrl}
        className="rounded-md"
        style={dimensions}
      />
    );
  }
  const palette =
    STRIPE_PALETTES[parseInt(kal.id[0], 16) % STRIPE_PALETTES.length];
  return (
    <View style={dimensions}>
      <YarnSwatch color={palette} size={size} />
      {kal.mystery && (
        <View className="absolute inset-0 items-center justify-center rounded-md bg-black/50">
          <Icon
            icon={QuestionMarkIcon}
            size={size / 2}
            tone="white"
            weight="bold"
          />
        </View>
      )}
    </View>
  );
}
