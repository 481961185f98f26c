import { useNavigation } from '@react-navigation/native';
import { BellIcon } from 'phosphor-react-native/src/icons/Bell';
import { memo, type ReactElement } from 'react';
import { IconButton } from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import { queryUnreadNotifications } from '../../services/notificationEndpoints';

export const ActivityButton = memo(
  function ActivityButtonContent(): ReactElement {
    const navigation = useNavigation();
    const { data } = useQuery(queryUnreadNotifications());
    return (
      <IconButton
        icon={BellIcon}
        label={t('Activity')}
        badgeCount={data?.unreadKeys.length}
        onPress={() => navigation.navigate('Activity')}
      />
    );
  },
);
