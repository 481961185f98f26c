import type { KalDetail } from '@woolgather/domain/kals/records';
import { PushPinIcon } from 'phosphor-react-native/src/icons/PushPin';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Button, Card, Icon, Text } from '../../components/ui';
import { t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/dates';

const COLLAPSED_LINE_COUNT = 4;
const MAX_UNCOLLAPSED_LENGTH = 240;

export function AnnouncementCard({
  body,
  pinnedAt,
}: NonNullable<KalDetail['announcement']>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    body.length > MAX_UNCOLLAPSED_LENGTH ||
    body.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <Card className="flex-row gap-3 p-3">
      <Icon icon={PushPinIcon} size={22} tone="accent" weight="fill" />
      <View className="flex-1 gap-0.5">
        <Text
          variant="label"
          numberOfLines={
            isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined
          }
        >
          {body}
        </Text>
        <Text variant="micro" tone="soft">
          {t('Pinned by the host · {{time}}', {
            time: formatRelativeTime(pinnedAt),
          })}
        </Text>
        {isLong && (
          <Button
            label={isExpanded ? t('Show less') : t('Read all')}
            variant="link"
            size="small"
            className="-mb-3 -ml-3 self-start"
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
    </Card>
  );
}
