import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile, Text } from '../../components/ui';
import { t } from '../../i18n';
import type { Benefit } from './benefits';

export function BenefitList({
  benefits,
}: {
  benefits: Benefit[];
}): ReactElement {
  return (
    <View role="list" aria-label={t('Benefits')} className="gap-3">
      {benefits.map(({ id, icon, title, description }) => (
        <View
          key={id}
          accessible
          role="listitem"
          className="flex-row items-center gap-3.5"
        >
          <IconTile icon={icon} />
          <View className="flex-1">
            <Text weight="semibold">{title}</Text>
            <Text variant="caption" tone="soft">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}
