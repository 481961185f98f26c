import { useNavigation } from '@react-navigation/native';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/ui';
import { t } from '../../i18n';
import { useCountUnreadNotificationsQuery } from '../../services/notificationEndpoints';

export function ActivityButton(): ReactElement {
  const navigation = useNavigation();
  const { data } = useCountUnreadNotificationsQuery();
  return (
    <IconButton
      icon={BellIcon}
      label={t('Activity')}
      badgeCount={data?.unreadCount}
      onPress={() => navigation.navigate('Activity')}
    />
  );
}
