import { useNavigation } from '@react-navigation/native';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/ui';
import { t } from '../../i18n';
import { useCountUnreadConversationsQuery } from '../../services/chatEndpoints';

export function MessagesButton(): ReactElement {
  const navigation = useNavigation();
  const { data } = useCountUnreadConversationsQuery();
  return (
    <IconButton
      icon={ChatCircleIcon}
      label={t('Messages')}
      badgeCount={data?.unreadCount}
      onPress={() => navigation.navigate('Messages')}
    />
  );
}
