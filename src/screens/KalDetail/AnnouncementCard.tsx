import type { KalDetail } from '@woolgather/domain/kals/records';
import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import { type ReactElement } from 'react';
import { View } from 'react-native';
import { ExpandableText } from '../../components/ExpandableText';
import { Card, Icon, Text } from '../../components/ui';
import { t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/dates';

export function AnnouncementCard({
  body,
  pinnedAt,
}: NonNullable<KalDetail['announcement']>): ReactElement {
  return (
    <Card className="flex-row gap-3 p-3">
      <Icon icon={PushPinIcon} size={22} tone="accent" weight="fill" />
      <View className="flex-1 gap-0.5">
        <ExpandableText text={body} />
        <Text variant="micro" tone="soft">
          {t('Pinned by the host · {{time}}', {
            time: formatRelativeTime(pinnedAt),
          })}
        </Text>
      </View>
    </Card>
  );
}
