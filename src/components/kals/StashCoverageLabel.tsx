import type { KalSummary } from '@woolgather/domain/kals/records';
import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePreferences } from '../../hooks/usePreferences';
import { t } from '../../i18n';
import { Icon, Text } from '../ui';

/** Renders nothing unless the viewer's stash covers the target project of `kal`. */
export function StashCoverageLabel({
  kal,
}: {
  kal: KalSummary;
}): ReactElement | null {
  const { includesReservedYarn } = usePreferences();
  if (!(includesReservedYarn ? kal.coveredWithReserved : kal.coveredByStash)) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={YarnIcon} size={16} tone="good" weight="fill" />
      <Text variant="caption" weight="medium" tone="good" className="shrink">
        {kal.coveredByStash
          ? t('Your stash covers this')
          : t('Your stash covers this, with yarn that is set aside')}
      </Text>
    </View>
  );
}
