import { listYarnColors } from '@woolgather/domain/stash/listing';
import type { StashYarn } from '@woolgather/domain/stash/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Photo } from '../../components/ui';
import { YarnSwatch } from '../../components/yarn/YarnSwatch';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { SCREEN_PADDING } from '../../theme/tokens';

const SWATCH_HEIGHT = 132;
const PHOTO_HEIGHT = 190;

/** A swatch as wide as the content column, beside the yarn's photo if it has one. */
export function YarnPicture({ yarn }: { yarn: StashYarn }): ReactElement {
  const { photoUrl } = yarn;
  const width = useResponsive().columnWidth - 2 * SCREEN_PADDING;
  return (
    <View className="flex-row overflow-hidden rounded-lg">
      {photoUrl ? (
        <Photo
          uri={photoUrl}
          label={t('Photo of the yarn')}
          className="flex-1"
        />
      ) : null}
      <YarnSwatch
        color={listYarnColors(yarn)}
        pattern={yarn.colorPattern}
        width={photoUrl ? Math.round(width / 3) : width}
        height={photoUrl ? PHOTO_HEIGHT : SWATCH_HEIGHT}
        borderRadius={0}
      />
    </View>
  );
}
