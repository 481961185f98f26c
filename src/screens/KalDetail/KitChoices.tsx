import { convertHexToLab } from '@woolgather/domain/color/distance';
import { convertLabToHex } from '@woolgather/domain/color/lab';
import type { Kit } from '@woolgather/domain/kals/kits';
import type { StashYarn } from '@woolgather/domain/stash/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ColorLetterTile } from '../../components/kals/ColorLetterTile';
import { StashSwatch } from '../../components/stash/StashSwatch';
import { getYarnTitle } from '../../components/stash/stashText';
import { Touchable } from '../../components/ui';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';
import { t } from '../../i18n';

interface KitSwatchProps {
  yarn: StashYarn | null;
  index: number;
  size?: number;
  /** Shows only the yarn's lightness, as a black-and-white photo would. */
  isGrayscale: boolean;
}

export function KitSwatch({
  yarn,
  index,
  size = 40,
  isGrayscale,
}: KitSwatchProps): ReactElement {
  if (!yarn) {
    return <ColorLetterTile index={index} size={size} />;
  }
  return isGrayscale && yarn.colorHex ? (
    <YarnSwatch
      color={convertLabToHex({ ...convertHexToLab(yarn.colorHex), a: 0, b: 0 })}
      size={size}
    />
  ) : (
    <StashSwatch yarn={yarn} size={size} />
  );
}

interface KitChoicesProps extends Pick<KitSwatchProps, 'isGrayscale'> {
  kits: Kit<StashYarn>[];
  selectedKit: Kit<StashYarn>;
  onSelect: (kit: Kit<StashYarn>) => void;
}

export function KitChoices({
  kits,
  selectedKit,
  isGrayscale,
  onSelect,
}: KitChoicesProps): ReactElement {
  return (
    <View
      role="radiogroup"
      aria-label={t('Kits from your stash')}
      className="flex-row flex-wrap gap-2"
    >
      {kits.map((kit, kitIndex) => {
        const isSelected = kit.every(
          (yarn, index) => yarn === selectedKit[index],
        );
        return (
          <Touchable
            key={kitIndex}
            role="radio"
            aria-checked={isSelected}
            aria-label={kit
              .map(yarn => (yarn ? getYarnTitle(yarn) : t('To buy')))
              .join(', ')}
            className="min-w-[45%] max-w-full grow"
            onPress={() => onSelect(kit)}
          >
            <View
              className={`flex-row flex-wrap justify-center gap-1 rounded-lg border-2 bg-card p-2.5 ${isSelected ? 'border-ink' : 'border-line'}`}
            >
              {kit.map((yarn, index) => (
                <KitSwatch
                  key={index}
                  yarn={yarn}
                  index={index}
                  size={44}
                  isGrayscale={isGrayscale}
                />
              ))}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
