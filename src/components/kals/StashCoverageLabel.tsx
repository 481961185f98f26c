import { YarnIcon } from 'phosphor-react-native/src/icons/Yarn';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { Icon, Text } from '../ui';

export function StashCoverageLabel(): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon icon={YarnIcon} size={16} tone="good" weight="fill" />
      <Text variant="caption" weight="medium" tone="good" className="shrink">
        {t('Your stash covers this')}
      </Text>
    </View>
  );
}
