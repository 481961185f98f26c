import { CATEGORIES_BY_KIND } from '@woolgather/domain/notifications/kinds';
import type { NotificationRecord } from '@woolgather/domain/notifications/records';
import { ShieldCheckIcon } from 'phosphor-react-native/src/icons/ShieldCheck';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  Avatar,
  Icon,
  IconTile,
  Photo,
  Text,
  Touchable,
} from '../../components/ui';
import { useOpenLink } from '../../contexts/LinkContext';
import { t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/dates';
import { createLink } from '../../navigation/links';
import { CATEGORY_DISPLAY } from './categoryDisplay';

function ActivityIcon({
  notification: { actor, kind },
}: {
  notification: NotificationRecord;
}): ReactElement {
  const category = CATEGORIES_BY_KIND[kind];
  const icon = category ? CATEGORY_DISPLAY[category].icon : ShieldCheckIcon;
  if (!actor) {
    return <IconTile icon={icon} />;
  }
  return (
    <View>
      <Avatar user={actor} size={40} />
      <View className="absolute -bottom-1 -right-1 h-5 w-5 items-center justify-center rounded-full border border-line bg-card">
        <Icon icon={icon} size={12} tone="accent" weight="fill" />
      </View>
    </View>
  );
}

interface ActivityRowProps {
  notification: NotificationRecord;
  isNew: boolean;
}

export function ActivityRow({
  notification,
  isNew,
}: ActivityRowProps): ReactElement {
  const openLink = useOpenLink();
  const time = formatRelativeTime(notification.createdAt);

  return (
    <Touchable
      pressedScale={0.99}
      className="flex-row items-center gap-3 p-3"
      onPress={() => openLink(createLink(notification.path))}
    >
      <ActivityIcon notification={notification} />
      <View className="flex-1">
        <Text variant="label" weight="semibold" numberOfLines={1}>
          {notification.title}
        </Text>
        <Text variant="label" numberOfLines={3}>
          {notification.body}
        </Text>
        <Text
          variant="micro"
          weight={isNew ? 'semibold' : 'regular'}
          tone={isNew ? 'accent' : 'soft'}
          className="mt-0.5"
        >
          {isNew ? t('New · {{time}}', { time }) : time}
        </Text>
      </View>
      {notification.thumbUrl ? (
        <Photo
          aria-hidden
          uri={notification.thumbUrl}
          className="h-12 w-12 rounded-md"
        />
      ) : null}
    </Touchable>
  );
}
