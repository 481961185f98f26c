import type { StashYarn } from '@woolgather/domain/stash/records';
import type { SharedYarn } from '@woolgather/domain/suggestions/pairing';
import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatLength } from '../../hooks/useFormatLength';
import { t } from '../../i18n';
import { Icon, Text } from '../ui';
import { getYarnTitle } from './stashText';

export function SharedYarnNote({
  shared,
}: {
  shared: SharedYarn<StashYarn>;
}): ReactElement {
  const formatLength = useFormatLength();
  const isShort = shared.shortfallYards > 0;

  return (
    <View className="flex-row items-center gap-2 px-3 py-2.5">
      <Icon icon={InfoIcon} size={16} tone={isShort ? 'danger' : 'soft'} />
      <View className="flex-1">
        <Text variant="caption" tone="soft">
          {t('Your {{name}} stands in for {{needCount}} of these yarns.', {
            name: getYarnTitle(shared.yarn),
            needCount: shared.needCount,
          })}
        </Text>
        {isShort && (
          <Text variant="caption" tone="danger">
            {t('Together they need {{length}} more than you have.', {
              length: formatLength(shared.shortfallYards),
            })}
          </Text>
        )}
      </View>
    </View>
  );
}
